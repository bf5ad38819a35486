import { LIGHT_COLORS } from '@/constants/theme';

import {
  createTrendGeometry,
  formatBucketTick,
  getLabelIndexes,
  getTrendTicks,
} from '../chartGeometry';
import { html } from './html';
import { renderDot, renderSection } from './renderSection';
import { estimateTextWidth } from '../formatting/textWidth';

const { border, revenueSeries, spendSeries, textSecondary } = LIGHT_COLORS;
const WIDTH = 700;
const HEIGHT = 240;
const FONT_SIZE = 10;
const LABEL_GAP = 8;
const MAX_X_LABEL_COUNT = 8;
const MAX_DOTTED_BUCKET_COUNT = 31;
const MAX_THICK_LINE_BUCKET_COUNT = 200;

export function renderTrend(report, formatter) {
  const { buckets, granularity, showsRevenue } = report;
  const legendItems = [
    html`${renderDot(spendSeries)}Spend`,
    showsRevenue && html`${renderDot(revenueSeries)}Revenue (right axis)`,
    buckets.some((bucket) => bucket.isPartial) && `Dashed: partial ${granularity}`,
  ];
  return renderSection({
    title: `Trend by ${granularity}`,
    caption: legendItems.filter(Boolean).map((item) => html`<span class="legend">${item}</span>`),
    blocks: [renderChart(report, formatter)],
  });
}

function renderChart({ buckets, granularity, showsRevenue }, formatter) {
  const { formatMoneyTick } = formatter;
  const { spendTicks, revenueTicks } = getTrendTicks(buckets);
  const tickLabels = [...spendTicks, ...revenueTicks].map(formatMoneyTick);
  const axisWidth = Math.max(...tickLabels.map(estimateTextWidth)) * FONT_SIZE + 2 * LABEL_GAP;
  const plot = { left: axisWidth, right: WIDTH - axisWidth, top: 8, bottom: HEIGHT - 22 };
  const { gridlines, spend, revenue } = createTrendGeometry(buckets, plot);

  const yAxes = gridlines.map(({ y, spendCents, revenueCents }) => [
    html`<path d="M${plot.left},${y}H${plot.right}" stroke="${border}" />`,
    renderLabel(formatMoneyTick(spendCents), [plot.left - LABEL_GAP, y], 'end', spendSeries),
    showsRevenue &&
      renderLabel(
        formatMoneyTick(revenueCents),
        [plot.right + LABEL_GAP, y],
        'start',
        revenueSeries,
      ),
  ]);
  const xAxis = getLabelIndexes(buckets.length, MAX_X_LABEL_COUNT).map((index) => {
    const text = formatBucketTick(formatter, buckets, index, granularity);
    return renderLabel(text, [spend.points[index][0], plot.bottom + 15], 'middle', textSecondary);
  });

  return html`<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" font-size="${FONT_SIZE}">
    ${yAxes} ${xAxis}
    <path d="${revenue.areaPath}" fill="${revenueSeries}" fill-opacity="0.08" />
    ${renderSeries(spend, spendSeries)} ${showsRevenue && renderSeries(revenue, revenueSeries)}
  </svg>`;
}

function renderLabel(text, [x, y], anchor, color) {
  return html`<text x="${x}" y="${y}" dy="0.35em" text-anchor="${anchor}" fill="${color}"
    >${text}</text
  >`;
}

function renderSeries({ points, solidPath, dashedPath }, color) {
  const strokeWidth = points.length > MAX_THICK_LINE_BUCKET_COUNT ? 0.75 : 2;
  const dots =
    points.length <= MAX_DOTTED_BUCKET_COUNT &&
    points.map(([x, y]) => html`<circle cx="${x}" cy="${y}" r="2.25" fill="${color}" />`);
  return html`<g fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round">
      <path d="${solidPath}" />
      <path d="${dashedPath}" stroke-dasharray="3 5" />
    </g>
    ${dots}`;
}
