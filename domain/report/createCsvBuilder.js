import Papa from 'papaparse';

import { calculateCpaCents, calculateRatio, ZERO_TOTALS } from '../metrics';

// Without it, Excel reads the file in a legacy encoding and corrupts accents.
const BYTE_ORDER_MARK = '\ufeff';
const NEWLINE = '\r\n';
// papaparse's default pattern misses a formula that contains a line break.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

const COLUMNS = [
  { title: 'Start date' },
  { title: 'End date' },
  { title: 'Channel', isUserText: true },
  { title: 'Campaign', isUserText: true },
  { title: 'Currency' },
  { title: 'Spend' },
  { title: 'Revenue' },
  { title: 'Conversions' },
  { title: 'ROAS' },
  { title: 'CPA' },
];

/**
 * Returns a builder of CSV text with one row per campaign and bucket. Campaigns are added one at a
 * time, so that the caller can report progress between them.
 */
export function createCsvBuilder({ buckets, currency, decimalSeparator }) {
  // A spreadsheet that writes decimal commas expects semicolons between cells.
  const usesDecimalComma = decimalSeparator === ',';
  const options = {
    delimiter: usesDecimalComma ? ';' : ',',
    newline: NEWLINE,
    escapeFormulae: FORMULA_PREFIX,
    // Quotes keep a name in one cell when a spreadsheet also splits on the other delimiter.
    quotes: COLUMNS.map(({ isUserText }) => isUserText),
  };

  /** Formats 1250 as 12.50 without grouping, and null as an empty cell. */
  function formatHundredths(hundredths) {
    if (hundredths === null) return '';
    const text = (Math.round(hundredths) / 100).toFixed(2);
    return usesDecimalComma ? text.replace('.', ',') : text;
  }

  function createRow(campaign, bucket, totals = ZERO_TOTALS) {
    return [
      bucket.startDate,
      bucket.endDate,
      campaign.channelName,
      campaign.name,
      currency,
      formatHundredths(totals.spendCents),
      formatHundredths(totals.revenueCents),
      totals.conversions,
      formatHundredths(calculateRatio(totals.revenueCents * 100, totals.spendCents)),
      formatHundredths(calculateCpaCents(totals)),
    ];
  }

  const sections = [Papa.unparse([COLUMNS.map(({ title }) => title)], options)];
  return {
    /** totalsByKey maps a bucket's key to the campaign's totals in it. */
    addCampaign(campaign, totalsByKey) {
      const rows = buckets.map((bucket) =>
        createRow(campaign, bucket, totalsByKey.get(bucket.key)),
      );
      sections.push(Papa.unparse(rows, options));
    },
    getText: () => BYTE_ORDER_MARK + sections.join(NEWLINE) + NEWLINE,
  };
}
