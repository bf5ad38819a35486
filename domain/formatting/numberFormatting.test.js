import { createNumberFormatter } from './numberFormatting';

function createTestFormatter(overrides) {
  const defaults = { languageTag: 'en-US', decimalSeparator: '.', currency: 'USD' };
  return createNumberFormatter({ ...defaults, ...overrides });
}

const formatter = createTestFormatter();

test.each([
  ['formatMoney', 10000, '$100.00'],
  ['formatMoney', 99_999_999_900, '$999,999,999.00'],
  ['formatMoney', 123_456_789_012_345, '$1,234,567,890,123.45'],
  ['formatMoneyShort', 10000, '$100'],
  ['formatMoneyShort', 99999, '$999.99'],
  ['formatMoneyShort', 123456, '$1,235'],
  ['formatMoneyShort', 99_999_949, '$999,999'],
  ['formatMoneyShort', 99_999_950, '$1M'],
  ['formatMoneyShort', 3_060_000_000, '$30.6M'],
  ['formatMoneyShort', 99_999_999_900, '$1B'],
  ['formatMoneyTick', 125000, '$1.25K'],
  ['formatCount', 25881, '25,881'],
  ['formatCount', 66.00000000000001, '66'],
  ['formatRatio', 3, '3.00'],
  ['formatRatio', 1.005, '1.01'],
  ['formatRatio', null, '—'],
  ['formatPercent', 800 / 1700, '47%'],
  ['formatPercent', -0.001, '0%'],
  ['formatAmountInput', 1999, '19.99'],
  ['formatAmountInput', null, ''],
])('%s formats %p as "%s"', (formatName, value, expected) => {
  expect(formatter[formatName](value)).toBe(expected);
});

test('formatValueShort abbreviates a count from 1,000,000', () => {
  expect(formatter.formatValueShort(1_500_000, 'count')).toBe('1.5M');
});

test('omits the decimals of a whole JPY amount', () => {
  expect(createTestFormatter({ currency: 'JPY' }).formatMoney(150000)).toBe('¥1,500');
});

test('keeps the decimals of a fractional amount relabelled as JPY', () => {
  expect(createTestFormatter({ currency: 'JPY' }).formatMoney(1999)).toBe('¥19.99');
});

test('places the abbreviation before a trailing currency symbol', () => {
  const { formatMoneyShort } = createTestFormatter({ languageTag: 'de-DE', currency: 'EUR' });

  expect(formatMoneyShort(3_060_000_000)).toBe('30,6M\u00a0€');
});

test('formats editable text with the device decimalSeparator', () => {
  expect(createTestFormatter({ decimalSeparator: ',' }).formatAmountInput(123456)).toBe('1234,56');
});

test.each([
  [0.12, '+12%'],
  [-0.12, '−12%'],
  [-0.001, '0%'],
])('formatSigned formats the change %p as "%s"', (change, expected) => {
  expect(formatter.formatSigned(change, formatter.formatPercent)).toBe(expected);
});
