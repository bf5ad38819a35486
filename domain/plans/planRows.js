// A row is a target of planTargets.js with the amountCents of its allocation, null when empty.
import { isChannel } from './planTargets';
import { projectTotals } from './projection';
import { sumBy } from '../arrays';
import { calculatePacing } from '../budgets/pacing';
import { sumTotals } from '../metrics';

/** Returns a row for each allocation, in the order of targets. */
export function createRows(allocations, targets) {
  const amountsById = new Map(allocations.map((row) => [row.targetId, row.amountCents]));
  return targets
    .filter(({ targetId }) => amountsById.has(targetId))
    .map((target) => ({ ...target, amountCents: amountsById.get(target.targetId) }));
}

export function hasAmount({ amountCents }) {
  return amountCents !== null;
}

/**
 * Returns the rows that count each amount once: a channel's amount includes its campaigns, so a
 * campaign counts only when its channel has no amount.
 */
export function listCountedRows(rows) {
  const fundedRows = rows.filter(hasAmount);
  const fundedChannelIds = new Set(fundedRows.filter(isChannel).map((row) => row.channelId));
  return fundedRows.filter((row) => isChannel(row) || !fundedChannelIds.has(row.channelId));
}

export function calculatePlanTotalCents(rows) {
  return sumBy(listCountedRows(rows), (row) => row.amountCents);
}

/** rows carry totals. Returns the plan's amountCents and totals, with no campaign counted twice. */
export function sumCountedRows(rows) {
  return { ...sumTotals(listCountedRows(rows)), amountCents: calculatePlanTotalCents(rows) };
}

/** Returns a row, or a sum of rows, as a budget with pacing. spendCents is the period's spend. */
export function createPacedBudget({ amountCents, spendCents }, { periodStart, periodEnd }, today) {
  const budget = { amountCents, periodStart, periodEnd };
  const spend = { actualCents: spendCents, scheduledCents: 0, hasSpendToday: true };
  return { ...budget, pacing: calculatePacing(budget, spend, today) };
}

/** Returns [{ channelId, name, color, amountCents }], largest first. They sum to the total. */
export function listChannelShares(rows) {
  const sharesById = new Map();
  for (const { channelId, channelName, name, color, amountCents } of listCountedRows(rows)) {
    const share = sharesById.get(channelId) ?? { channelId, name: channelName ?? name, color };
    sharesById.set(channelId, { ...share, amountCents: (share.amountCents ?? 0) + amountCents });
  }
  return [...sharesById.values()].sort((first, second) => second.amountCents - first.amountCents);
}

/**
 * Returns what a channel's row leaves after its campaigns' rows, negative when they exceed it.
 * Returns null unless row is a channel with an amount and a campaign with an amount.
 */
export function calculateUnassignedCents(row, rows) {
  if (!isChannel(row) || !hasAmount(row)) return null;
  const campaignRows = rows.filter(
    (other) => !isChannel(other) && other.channelId === row.channelId && hasAmount(other),
  );
  if (campaignRows.length === 0) return null;
  return row.amountCents - sumBy(campaignRows, (campaignRow) => campaignRow.amountCents);
}

export function listExceededRows(rows) {
  return rows.filter((row) => calculateUnassignedCents(row, rows) < 0);
}

/**
 * rows carry their baseline totals. Returns { totals, excludedRows }: the projected totals, null
 * when no row has a projection, and the counted rows without baseline spend or conversions.
 */
export function projectPlan(rows) {
  const projections = [];
  const excludedRows = [];
  for (const row of listCountedRows(rows)) {
    const projection = projectRow(row);
    if (projection) projections.push(projection);
    else excludedRows.push(row);
  }
  return { totals: projections.length > 0 ? sumTotals(projections) : null, excludedRows };
}

function projectRow(row) {
  if (row.spendCents === 0) return null;
  const budgetChangePct = (100 * (row.amountCents - row.spendCents)) / row.spendCents;
  return projectTotals(row, { budgetChangePct, ctrChangePct: 0 });
}
