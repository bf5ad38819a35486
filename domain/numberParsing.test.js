import fc from 'fast-check';

import { MAX_AMOUNT_CENTS } from '@/constants/limits';

import { createNumberFormatter } from './formatting/numberFormatting';
import { parseAmount, parseQuantity } from './numberParsing';

describe.each(['.', ','])('parseAmount with decimalSeparator "%s"', (decimalSeparator) => {
  test.each([
    ['14,99', 1499],
    ['14.99', 1499],
    ['1,234.56', 123456],
    ['1.234,56', 123456],
    ['1 234,56', 123456],
    ["1'234.56", 123456],
    ['$1,234.56', 123456],
    ['1,23,456.50', 12345650],
    ['۱۲٫۵', 1250],
    ['١٢٫٥', 1250],
    ['.5', 50],
    ['5.', 500],
    [' 12 ', 1200],
    ['12 €', 1200],
    ['R$ 12', 1200],
    ['KRW 500', 50000],
    ['RSD 500', 50000],
  ])('parses "%s" as %i cents', (text, cents) => {
    expect(parseAmount(text, decimalSeparator)).toEqual({ cents });
  });

  test.each([
    ['', 'empty'],
    ['  ', 'empty'],
    ['-5', 'negative'],
    ['$-5', 'negative'],
    ['1e3', 'syntax'],
    ['12abc', 'syntax'],
    ['1,2,3', 'syntax'],
    ['12 34', 'syntax'],
    ['.', 'syntax'],
    ['$', 'syntax'],
    ['5k€', 'syntax'],
    ['2M$', 'syntax'],
    ['50¢', 'syntax'],
    ['10²', 'syntax'],
    ['1,234.567', 'precision'],
  ])('refuses "%s" with errorCode %s', (text, errorCode) => {
    expect(parseAmount(text, decimalSeparator)).toEqual({ errorCode });
  });
});

test.each([
  ['5,555', '.', { cents: 555500 }],
  ['5.555', ',', { cents: 555500 }],
  ['1.234', '.', { errorCode: 'precision' }],
  ['1,234', ',', { errorCode: 'precision' }],
  ['0,123', '.', { errorCode: 'syntax' }],
])('resolves the ambiguous "%s" by decimalSeparator "%s"', (text, decimalSeparator, expected) => {
  expect(parseAmount(text, decimalSeparator)).toEqual(expected);
});

test.each([
  ['25,881', { quantity: 25881 }],
  ['12.00', { quantity: 12 }],
  ['12.5', { errorCode: 'precision' }],
  ['12.000', { errorCode: 'precision' }],
])('parseQuantity reads "%s" as %j', (text, expected) => {
  expect(parseQuantity(text, '.')).toEqual(expected);
});

describe.each([
  ['en-US', '.', 'USD'],
  ['de-DE', ',', 'EUR'],
  ['de-DE', ',', 'CAD'],
  ['fr-FR', ',', 'EUR'],
  ['de-CH', '.', 'CHF'],
  ['en-IN', '.', 'INR'],
  ['pt-BR', ',', 'BRL'],
  ['sv-SE', ',', 'SEK'],
  ['ja-JP', '.', 'JPY'],
  ['id-ID', ',', 'IDR'],
  ['ar-EG', '٫', 'USD'],
])('round trip in %s with "%s" and %s', (languageTag, decimalSeparator, currency) => {
  const formatter = createNumberFormatter({ languageTag, decimalSeparator, currency });
  const centsArbitrary = fc.oneof(
    fc.bigInt({ min: 1n, max: BigInt(MAX_AMOUNT_CENTS) }).map(Number),
    fc.integer({ min: 1, max: 999_999 }).map((units) => units * 100),
  );

  test.each(['formatAmountInput', 'formatMoney'])('parseAmount inverts %s', (formatName) => {
    const property = fc.property(centsArbitrary, (cents) => {
      expect(parseAmount(formatter[formatName](cents), decimalSeparator)).toEqual({ cents });
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

test('reads a dash in place of the fraction as a whole amount', () => {
  expect(parseAmount('1.200,- €', ',')).toEqual({ cents: 120000 });
});

test('never reads the Arabic decimal separator as a group separator', () => {
  expect(parseAmount('١٫٢٣٤', ',')).toEqual({ errorCode: 'precision' });
});
