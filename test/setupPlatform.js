jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
// Metro loads this entry from its source, in which Babel finds the worklets. Jest would load the build.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Fake timers make list batching, toasts and animations deterministic.
jest.useFakeTimers();

// Any console error or warning fails the test that caused it.
let consoleSpies;

beforeEach(() => {
  consoleSpies = ['error', 'warn'].map((method) => jest.spyOn(console, method).mockClear());
});

afterEach(() => {
  expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
