import { getCalendars, getLocales } from 'expo-localization';

const MONDAY = 2;

export function getLocale() {
  const [{ languageTag, decimalSeparator, currencyCode }] = getLocales();
  const [{ firstWeekday }] = getCalendars();
  return {
    languageTag,
    decimalSeparator: decimalSeparator ?? '.',
    currencyCode,
    // expo-localization numbers Sunday 1, and weekStart numbers it 0.
    weekStart: (firstWeekday ?? MONDAY) - 1,
  };
}
