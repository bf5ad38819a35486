// These tests check the calls to a mocked native module, and not a device's response to them.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PortalHost } from '@/components/overlay/Portal';
import { getLocalNoon } from '@/domain/dates';
import { TODAY } from '@/test/builders';
import { fireAndFlush, pressButton } from '@/test/interactions';
import { flushUpdates } from '@/test/renderApp';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: (props) => <View testID="calendar" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  };
});

const MAXIMUM_DATE = '2028-03-18';
const EXPECTED_OPTIONS = {
  mode: 'date',
  value: getLocalNoon(TODAY),
  maximumDate: getLocalNoon(MAXIMUM_DATE),
};
const LATE_ON_4_MAY = new Date(2027, 4, 4, 23, 30);

let onSelect;
let onClose;

function createPickerElement() {
  return (
    <PortalHost>
      <DatePicker
        title="Date"
        value={TODAY}
        maximumDate={MAXIMUM_DATE}
        weekStart={0}
        onSelect={onSelect}
        onClose={onClose}
      />
    </PortalHost>
  );
}

beforeEach(async () => {
  DateTimePickerAndroid.open.mockClear();
  onSelect = jest.fn();
  onClose = jest.fn();
  render(createPickerElement());
  await flushUpdates();
});

if (Platform.OS === 'android') {
  describe('dialog', () => {
    const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

    test('opens with value, maximumDate and weekStart', () => {
      expect(getDialogOptions()).toMatchObject({ ...EXPECTED_OPTIONS, firstDayOfWeek: 0 });
    });

    test('does not open again when a callback prop changes', () => {
      onSelect = jest.fn();

      screen.rerender(createPickerElement());

      expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });

    test('calls onSelect with the local date', () => {
      getDialogOptions().onValueChange({}, LATE_ON_4_MAY);

      expect(onSelect).toHaveBeenCalledWith('2027-05-04');
    });

    test.each(['onDismiss', 'onError'])('calls onClose from %s', (callbackName) => {
      getDialogOptions()[callbackName]();

      expect(onClose).toHaveBeenCalledTimes(1);
    });
  });
}

if (Platform.OS === 'ios') {
  describe('inline calendar', () => {
    const changeCalendarValue = (instant) =>
      fireAndFlush(screen.getByTestId('calendar'), 'valueChange', {}, instant);

    test('opens with value and maximumDate', () => {
      expect(screen.getByTestId('calendar').props).toMatchObject(EXPECTED_OPTIONS);
    });

    test('calls onSelect with the local date on Done', async () => {
      await changeCalendarValue(LATE_ON_4_MAY);

      await pressButton('Done');

      expect(onSelect.mock.calls).toEqual([['2027-05-04']]);
    });

    test('discards a changed value on Close', async () => {
      await changeCalendarValue(LATE_ON_4_MAY);

      await pressButton('Close');

      expect(onClose).toHaveBeenCalledTimes(1);
      expect(onSelect).not.toHaveBeenCalled();
    });
  });
}
