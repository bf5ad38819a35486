import { LIGHT_COLORS } from '@/constants/theme';

import { calculateChange, classifyChange, KPI_LABELS, METRICS, roundChange } from '../metrics';
import { html } from './html';

const CHANGE_COLORS = {
  favourable: LIGHT_COLORS.success,
  unfavourable: LIGHT_COLORS.danger,
  neutral: LIGHT_COLORS.textSecondary,
};

export function renderKpis({ totals, comparisonTotals, metricIds }, formatter) {
  const tiles = metricIds.map((metricId) => {
    const { getValue, unit } = METRICS[metricId];
    const value = getValue(totals);
    const previousValue = getValue(comparisonTotals);
    const change = roundChange(calculateChange(value, previousValue));
    const previousText = formatter.formatValueShort(previousValue, unit);
    return html`<div class="kpi">
      <p class="muted">${KPI_LABELS[metricId]}</p>
      <p class="value">${formatter.formatValueShort(value, unit)}</p>
      ${change !== null && renderChange(metricId, change, previousText, formatter)}
    </div>`;
  });
  return html`<div class="kpis">${tiles}</div>`;
}

function renderChange(metricId, change, previousText, { formatPercent, formatSigned }) {
  const color = CHANGE_COLORS[classifyChange(metricId, change)];
  const changeText = formatSigned(change, (magnitude) => formatPercent(magnitude, 1));
  return html`<p><b style="color: ${color}">${changeText}</b></p>
    <p class="muted">from ${previousText}</p>`;
}
