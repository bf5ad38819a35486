import { isLeadsOnly, METRICS } from '../metrics';
import { html } from './html';
import { renderPacing, renderSignals } from './renderCards';
import { renderKpis } from './renderKpis';
import { renderStyles } from './renderStyles';
import { renderTotalsTable } from './renderTotalsTable';
import { renderTrend } from './renderTrend';

const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";
const LEADS_ONLY_METRIC_IDS = ['spend', 'conversions', 'cpa'];

/** Returns a self-contained document for a result of loadReport. page is from getPageLayout. */
export function buildReportHtml(report, { formatter, settings, page }) {
  const { channel, channels, campaigns } = report;
  const title = channel?.name ?? 'All channels';
  // Without revenue, a ROAS of 0.00 would tell the client of a leads business that it made a loss.
  const omitsRevenue = isLeadsOnly(report.totals, settings.conversionEvent);
  const metricIds = omitsRevenue ? LEADS_ONLY_METRIC_IDS : Object.keys(METRICS);
  const channelTable = { title: 'Channels', nameTitle: 'Channel', records: channels, metricIds };
  const campaignTable = {
    title: 'Campaigns',
    nameTitle: 'Campaign',
    records: campaigns,
    metricIds,
    showsChannelName: !channel,
  };
  const sections = [
    renderHeader(title, report, formatter),
    renderKpis({ ...report, metricIds }, formatter),
    renderNotes({ ...report, isLeadsOnly: omitsRevenue }, settings, formatter),
    renderTrend({ ...report, showsRevenue: !omitsRevenue }, formatter),
    !channel && renderTotalsTable(channelTable, formatter),
    renderTotalsTable(campaignTable, formatter),
    renderPacing(report, formatter),
    renderSignals(report, formatter),
  ];

  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
          <title>Advertising report: ${title}</title>
          ${renderStyles(page)}
        </head>
        <body>
          ${sections}
        </body>
      </html>`,
  );
}

/** Unlike formatRange, this always includes the year, because a report is read later. */
function formatFullRange({ startDate, endDate }, { formatDateAs }) {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  return dates.map((date) => formatDateAs(date, 'monthDayYear')).join(' – ');
}

function renderHeader(title, { range, comparisonRange }, formatter) {
  return html`<header class="row">
    <div>
      <p class="eyebrow">Advertising report</p>
      <h1>${title}</h1>
    </div>
    <div class="details fixed">
      <p class="range">${formatFullRange(range, formatter)}</p>
      <p>Compared with ${formatFullRange(comparisonRange, formatter)}</p>
    </div>
  </header>`;
}

// The notes follow the KPIs, because at the end they could fill a page of their own.
function renderNotes(
  { today, isLeadsOnly: omitsRevenue },
  { currency, conversionEvent },
  { formatDateAs },
) {
  return html`<div class="notes row muted">
    <p>
      Amounts in ${currency}. Conversions are ${conversionEvent}. CPA = spend ÷ conversions.
      ${!omitsRevenue && 'ROAS = revenue ÷ spend.'}
    </p>
    <p class="fixed">Made with Spendlight on ${formatDateAs(today, 'monthDayYear')}</p>
  </div>`;
}
