import { LIGHT_COLORS as COLORS } from '@/constants/theme';

import { html } from './html';

export const TABLE_FONT_SIZE = 11;
export const CELL_PADDING = 8;

/** page is a result of getPageLayout. System fonts keep the document free of requests. */
export function renderStyles({ width, height, margin }) {
  // prettier-ignore
  return html`<style>
    @page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
    body {
      color: ${COLORS.textPrimary};
      font: 12px/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif;
      overflow-wrap: anywhere;
    }
    h1 { font-size: 26px; line-height: 1.2; }
    h2 { font-size: 16px; }
    h3 { font-size: 12px; }
    .muted { color: ${COLORS.textSecondary}; font-weight: 400; }
    .row { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
    .block { break-inside: avoid; }
    .heading { margin: 20px 0 8px; align-items: baseline; }
    .heading h2, .fixed { flex: none; }
    .dot { display: inline-block; width: 8px; height: 8px; margin-right: 6px; border-radius: 4px; }
    .badge { padding: 2px 9px; border-radius: 10px; font-size: 10px; font-weight: 700; white-space: nowrap; }

    header { padding: 20px 24px; border-radius: 16px; background: ${COLORS.headerBackground}; color: ${COLORS.headerText}; }
    header .eyebrow { margin-bottom: 4px; color: ${COLORS.accent}; font-weight: 700; }
    header .details { color: ${COLORS.headerTextSecondary}; text-align: right; }
    header .range { color: ${COLORS.headerText}; font-size: 14px; font-weight: 700; }
    .notes { margin-top: 8px; font-size: 10px; }

    .kpis { display: flex; gap: 8px; margin-top: 12px; }
    .kpi { flex: 1 1 auto; padding: 12px; border-radius: 12px; background: ${COLORS.background}; font-size: 11px; white-space: nowrap; }
    .kpi .value { font-size: 22px; font-weight: 700; }

    .legend { margin-left: 16px; }
    svg { display: block; width: 100%; }

    table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: ${TABLE_FONT_SIZE}px; font-variant-numeric: tabular-nums; }
    th, td { padding: 4px ${CELL_PADDING}px; border-bottom: 1px solid ${COLORS.border}; text-align: right; }
    th { background: ${COLORS.background}; color: ${COLORS.textSecondary}; font-size: 10px; }
    th:first-child, td:first-child { text-align: left; }
    .total td { border-bottom: 0; font-weight: 700; }

    .cards { display: flex; gap: 8px; margin-bottom: 8px; }
    .card { width: calc(50% - 4px); padding: 9px 12px; border: 1px solid ${COLORS.border}; border-radius: 12px; font-size: 11px; }
    .card .title { align-items: flex-start; margin-bottom: 2px; }
    .track { position: relative; height: 8px; margin: 8px 0 6px; border-radius: 4px; background: ${COLORS.progressTrack}; }
    .fill { height: 8px; border-radius: 4px; }
    .marker { position: absolute; top: -2px; width: 2px; height: 12px; margin-left: -1px; background: ${COLORS.textPrimary}; }
  </style>`;
}
