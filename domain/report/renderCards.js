import { LIGHT_COLORS, TONES } from '@/constants/theme';

import { html } from './html';
import { renderBadge, renderSection } from './renderSection';
import { splitIntoChunks } from '../arrays';
import { PACING_STATUSES } from '../budgets/pacing';
import { describeBudgetOutlook, describeBudgetProgress } from '../budgets/pacingText';
import { getPeriodRange } from '../dates';
import { describeTarget } from '../plans/planTargets';
import { describeSignal } from '../signals/describeSignal';

const CARDS_PER_ROW = 2;

export function renderPacing({ budgets, today }, formatter) {
  return renderSection({
    title: 'Budget pacing',
    caption: `As of ${formatter.formatDate(today)}. The line on each bar marks expected spend.`,
    blocks: arrangeInRows(budgets.map((budget) => renderBudgetCard(budget, formatter))),
  });
}

export function renderSignals({ signals, today }, formatter) {
  return renderSection({
    title: 'Signals',
    caption: `As of ${formatter.formatDate(today)}`,
    blocks: arrangeInRows(signals.map((signal) => renderSignalCard(signal, formatter))),
  });
}

function arrangeInRows(cards) {
  return splitIntoChunks(cards, CARDS_PER_ROW).map((row) => html`<div class="cards">${row}</div>`);
}

function renderCard({ title, badge, content }) {
  return html`<div class="card">
    <div class="row title">
      <h3>${title}</h3>
      ${renderBadge(badge)}
    </div>
    ${content}
  </div>`;
}

function renderBudgetCard(budget, formatter) {
  const { formatMoney, formatPercent, formatRange } = formatter;
  const { phase, status, actualCents, expectedCents, utilisation } = budget.pacing;
  const badge = PACING_STATUSES[status];
  const details = [
    describeTarget(budget),
    formatRange(getPeriodRange(budget)),
    phase === 'running' && describeBudgetProgress(budget, formatter),
  ];
  const fillColor = LIGHT_COLORS[TONES[badge.tone].color];
  const fillPercent = Math.min(utilisation, 1) * 100;
  const markerPercent = (expectedCents / budget.amountCents) * 100;

  const content = html`<p class="muted">${details.filter(Boolean).join(' · ')}</p>
    <div class="track">
      <div class="fill" style="width: ${fillPercent}%; background: ${fillColor}"></div>
      <div class="marker" style="left: ${markerPercent}%"></div>
    </div>
    <div class="row">
      <p>${formatMoney(actualCents)} of ${formatMoney(budget.amountCents)}</p>
      <b class="fixed">${formatPercent(utilisation)}</b>
    </div>
    <p class="muted">${describeBudgetOutlook(budget, formatter)}</p>`;
  return renderCard({ title: budget.targetName, badge, content });
}

function renderSignalCard(signal, formatter) {
  const { title, sentence, evidence, periodLabel, severityLabel, tone } = describeSignal(
    signal,
    formatter,
  );
  const content = html`<p>${sentence}</p>
    <p class="muted">${periodLabel}: ${evidence}</p>`;
  return renderCard({ title, badge: { label: severityLabel, tone }, content });
}
