import Papa from 'papaparse';

import { createCsvBuilder } from './createCsvBuilder';

const WEEK = { key: '2027-03-01', startDate: '2027-03-03', endDate: '2027-03-07' };
const TOTALS = { spendCents: 123456, revenueCents: 370368, conversions: 7 };

function buildCsv({ name = 'Spring sale', totals = TOTALS, decimalSeparator = '.' } = {}) {
  const builder = createCsvBuilder({ buckets: [WEEK], currency: 'EUR', decimalSeparator });
  builder.addCampaign({ name, channelName: 'Meta' }, new Map(totals ? [[WEEK.key, totals]] : []));
  return builder.getText();
}

function parseFirstRow(text) {
  return Papa.parse(text, { header: true }).data[0];
}

test('starts with a byte-order mark', () => {
  expect(buildCsv()[0]).toBe('\ufeff');
});

test('writes clipped ISO dates and ungrouped exact amounts', () => {
  expect(buildCsv().split('\r\n')[1]).toBe(
    '2027-03-03,2027-03-07,"Meta","Spring sale",EUR,1234.56,3703.68,7,3.00,176.37',
  );
});

test('uses semicolons and decimal commas when decimalSeparator is a comma', () => {
  expect(buildCsv({ decimalSeparator: ',' }).split('\r\n')[1]).toBe(
    '2027-03-03;2027-03-07;"Meta";"Spring sale";EUR;1234,56;3703,68;7;3,00;176,37',
  );
});

test('writes zero amounts and empty ratios for a bucket without entries', () => {
  expect(parseFirstRow(buildCsv({ totals: null }))).toMatchObject({
    Spend: '0.00',
    ROAS: '',
    CPA: '',
  });
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\n2'])('escapes the formula %j', (name) => {
  expect(parseFirstRow(buildCsv({ name })).Campaign).toBe(`'${name}`);
});

test.each(['Café "été", 2027', 'a;b', '日本語'])('keeps the name %j in one cell', (name) => {
  expect(parseFirstRow(buildCsv({ name })).Campaign).toBe(name);
});
