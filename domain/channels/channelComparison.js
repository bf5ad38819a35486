import { calculateCtr, METRICS } from '../metrics';

export const COMPARED_CHANNEL_LIMITS = { min: 2, max: 4 };

function defineShareMetric(label, property, polarity) {
  return { label, unit: 'share', polarity, getValue: (channel) => channel[property] };
}

const CTR = { label: 'CTR', unit: 'rate', polarity: 1, getValue: calculateCtr };
const SPEND_SHARE = defineShareMetric('Spend share', 'spendShare', 0);

const REVENUE_METRICS = [
  METRICS.spend,
  METRICS.revenue,
  METRICS.roas,
  METRICS.conversions,
  METRICS.cpa,
  CTR,
  SPEND_SHARE,
  defineShareMetric('Revenue share', 'revenueShare', 1),
];

const LEADS_METRICS = [
  METRICS.spend,
  { ...METRICS.conversions, label: 'Leads' },
  { ...METRICS.cpa, label: 'Cost per lead' },
  CTR,
  SPEND_SHARE,
  defineShareMetric('Lead share', 'conversionShare', 1),
];

const PERCENT_DECIMAL_COUNTS = { share: 0, rate: 2 };

/**
 * Returns [{ label, cells }] with a cell for each of channels, which carry their shares, clicks and
 * impressions. A cell is { text, shortText, fraction, isBest }, where fraction is its bar's length.
 */
export function createComparisonRows({ channels, isLeadsOnly }, formatter) {
  return (isLeadsOnly ? LEADS_METRICS : REVENUE_METRICS).map((metric) => {
    const values = channels.map(metric.getValue);
    const fullBarValue =
      metric.unit === 'share' ? 1 : Math.max(...values.map((value) => value ?? 0));
    const cells = values.map((value) => ({
      value,
      ...formatCell(value, metric.unit, formatter),
      fraction: value ? value / fullBarValue : 0,
    }));
    const bestText = findBestText(cells, metric.polarity);
    return {
      label: metric.label,
      cells: cells.map((cell) => ({ ...cell, isBest: cell.text === bestText })),
    };
  });
}

function formatCell(value, unit, { formatPercent, formatValue, formatValueShort }) {
  if (unit in PERCENT_DECIMAL_COUNTS) {
    const text = formatPercent(value, PERCENT_DECIMAL_COUNTS[unit]);
    return { text, shortText: text };
  }
  return { text: formatValue(value, unit), shortText: formatValueShort(value, unit) };
}

/** Values that display alike are tied. Returns null unless one known value beats another. */
function findBestText(cells, polarity) {
  const rankedCells = cells
    .filter(({ value }) => value !== null)
    .sort((first, second) => polarity * (second.value - first.value));
  const hasDifference = rankedCells.some(({ text }) => text !== rankedCells[0].text);
  return polarity !== 0 && hasDifference ? rankedCells[0].text : null;
}
