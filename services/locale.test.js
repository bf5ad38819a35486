import { getCalendars, getLocales } from 'expo-localization';

import { getLocale } from './locale';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

const GERMAN = { languageTag: 'de-DE', decimalSeparator: ',', currencyCode: 'EUR' };
const ENGLISH = { languageTag: 'en-US', decimalSeparator: '.', currencyCode: 'USD' };

beforeEach(() => {
  getLocales.mockReturnValue([GERMAN, ENGLISH]);
  getCalendars.mockReturnValue([{ firstWeekday: 2 }]);
});

test("returns the first of the device's locales", () => {
  expect(getLocale()).toMatchObject(GERMAN);
});

test('defaults a null decimalSeparator to a point', () => {
  getLocales.mockReturnValue([{ ...GERMAN, decimalSeparator: null }]);

  expect(getLocale().decimalSeparator).toBe('.');
});

test.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 1],
])('converts firstWeekday %p to weekStart %i', (firstWeekday, expected) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);

  expect(getLocale().weekStart).toBe(expected);
});
