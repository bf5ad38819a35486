import { html } from './html';
import { renderDot, renderSection } from './renderSection';
import { CELL_PADDING, TABLE_FONT_SIZE } from './renderStyles';
import { splitIntoChunks } from '../arrays';
import { estimateTextWidth } from '../formatting/textWidth';
import { METRICS, sumTotals } from '../metrics';

// iOS does not repeat a table's header after a page break, so a long table is a run of short ones.
const BLOCK_ROW_COUNT = 17;
const MIN_COLUMN_WIDTH = 72;

/** records is channels or campaigns with their totals. A record's channelName follows its name. */
export function renderTotalsTable(
  { title, nameTitle, records, metricIds, showsChannelName },
  formatter,
) {
  const totals = sumTotals(records);
  const columns = metricIds.map((metricId) => {
    const { label, unit, getValue } = METRICS[metricId];
    // Amounts stay exact. Only an enormous ratio is abbreviated, to leave room for the name.
    const format = unit === 'ratio' ? formatter.formatValueShort : formatter.formatValue;
    const formatCell = (record) => format(getValue(record), unit);
    const width = getColumnWidth([label, ...[totals, ...records].map(formatCell)]);
    return { label, formatCell, width };
  });

  const headerCells = columns.map(
    ({ label, width }) => html`<th style="width: ${width}px">${label}</th>`,
  );
  const renderCells = (record) =>
    columns.map(({ formatCell }) => html`<td>${formatCell(record)}</td>`);
  const renderRow = (record) =>
    html`<tr>
      <td>${renderName(record, showsChannelName)}</td>
      ${renderCells(record)}
    </tr>`;
  const totalRow = html`<tr class="total">
    <td>Total</td>
    ${renderCells(totals)}
  </tr>`;

  const chunks = splitIntoChunks(records, BLOCK_ROW_COUNT);
  const blocks = chunks.map(
    (chunk) =>
      html`<table>
        <thead>
          <tr>
            <th>${nameTitle}</th>
            ${headerCells}
          </tr>
        </thead>
        <tbody>
          ${chunk.map(renderRow)} ${chunk === chunks.at(-1) && totalRow}
        </tbody>
      </table>`,
  );
  return renderSection({ title, caption: 'By spend, highest first', blocks });
}

/** Fixed widths align the columns of all blocks, and leave the remainder to the name. */
function getColumnWidth(texts) {
  const textWidth = Math.max(...texts.map(estimateTextWidth)) * TABLE_FONT_SIZE;
  return Math.max(Math.ceil(textWidth) + 2 * CELL_PADDING, MIN_COLUMN_WIDTH);
}

function renderName({ name, color, channelName }, showsChannelName) {
  const channelText =
    showsChannelName && html`<span class="muted"> · <bdi>${channelName}</bdi></span>`;
  return html`${renderDot(color)}<bdi>${name}</bdi>${channelText}`;
}
