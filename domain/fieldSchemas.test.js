import {
  createAmountTextSchema,
  createEntryDateSchema,
  createQuantityTextSchema,
  customRangeSchema,
  getFieldErrors,
} from './fieldSchemas';
import { revenueCentsSchema } from './schemas';

function getFirstMessage(schema, value) {
  return schema.safeParse(value).error?.issues[0].message;
}

describe('amount text', () => {
  const schema = createAmountTextSchema('.');

  test.each([
    ['0.01', 1],
    ['999,999,999', 99_999_999_900],
  ])('parses the limit "%s"', (text, cents) => {
    expect(schema.parse(text)).toBe(cents);
  });

  test.each([
    ['', 'Enter an amount'],
    ['0', 'Enter an amount above 0'],
    ['-5', 'An amount cannot be negative'],
    ['1.234', 'Use at most 2 decimals'],
    ['12abc', 'Enter a number, such as 1250'],
    ['999999999.01', 'Enter at most 999,999,999'],
    ['99999999999999999999', 'Enter at most 999,999,999'],
  ])('refuses "%s" with "%s"', (text, message) => {
    expect(getFirstMessage(schema, text)).toBe(message);
  });
});

test.each([
  ['', null],
  ['0', 0],
])('revenue text "%s" parses as %p', (text, expected) => {
  const schema = createAmountTextSchema('.', { valueSchema: revenueCentsSchema, isOptional: true });

  expect(schema.parse(text)).toBe(expected);
});

test.each([
  ['0', 'Enter at least 1'],
  ['2.5', 'Use a whole number'],
  ['1,000,000,000', 'Enter at most 999,999,999'],
])('quantity text "%s" is refused with "%s"', (text, message) => {
  expect(getFirstMessage(createQuantityTextSchema('.'), text)).toBe(message);
});

test.each([
  ['2028-03-18', undefined],
  ['2028-03-19', 'Choose a date at most 1 year ahead'],
  ['2027-02-29', 'Choose a date'],
])('on 18 March 2027 the entry date %s has the error %p', (date, message) => {
  expect(getFirstMessage(createEntryDateSchema('2027-03-18'), date)).toBe(message);
});

describe('custom range', () => {
  test('accepts exactly 3 years', () => {
    const range = { startDate: '2024-01-01', endDate: '2026-12-31' };

    expect(customRangeSchema.parse(range)).toEqual(range);
  });

  test.each([
    ['2024-01-01', '2027-01-01', { endDate: 'Choose a range of at most 3 years' }],
    ['2027-01-02', '2027-01-01', { endDate: 'The end date must be on or after the start date' }],
    ['', '2027-01-01', { startDate: 'Choose a date' }],
  ])('refuses "%s" to "%s"', (startDate, endDate, expected) => {
    const { error } = customRangeSchema.safeParse({ startDate, endDate });

    expect(getFieldErrors(error)).toEqual(expected);
  });
});
