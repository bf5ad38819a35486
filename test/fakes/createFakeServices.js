import { View } from 'react-native';

import { getLocalNoon } from '@/domain/dates';
import { TODAY } from '@/test/builders';

import { createFakeFiles } from './createFakeFiles';

const DEFAULT_LOCALE = {
  languageTag: 'en-US',
  decimalSeparator: '.',
  currencyCode: 'USD',
  weekStart: 0,
};

/** Tests choose a date by firing this view's select event. */
function FakeDatePicker(props) {
  return <View testID="date-picker" {...props} />;
}

export function createFakeServices({ repository, today = TODAY, locale }) {
  return {
    appVersion: '1.2.3',
    clock: { getNow: jest.fn(() => getLocalNoon(today)) },
    DatePicker: FakeDatePicker,
    files: createFakeFiles(),
    getLocale: () => ({ ...DEFAULT_LOCALE, ...locale }),
    haptics: { playConfirmation: jest.fn() },
    openRepository: async () => repository,
    printer: { sharePdf: jest.fn(async () => {}) },
  };
}
