import { getPageLayout, getReportFileName } from './reportFile';

const range = { startDate: '2027-03-01', endDate: '2027-03-18' };

test.each([
  ['en-US', 612],
  ['fr-CA', 612],
  ['en-GB', 595],
  ['ca-ES', 595],
])('the page for %s is %i points wide', (languageTag, expectedWidth) => {
  expect(getPageLayout(languageTag).width).toBe(expectedWidth);
});

test('the file name holds the range', () => {
  expect(getReportFileName({ channel: null, range }, 'csv')).toBe(
    'spendlight-report-2027-03-01-to-2027-03-18.csv',
  );
});

test('the file name holds no path character of the channel name', () => {
  expect(getReportFileName({ channel: { name: '../Café #1?' }, range }, 'pdf')).toBe(
    'spendlight-report-café-1-2027-03-01-to-2027-03-18.pdf',
  );
});
