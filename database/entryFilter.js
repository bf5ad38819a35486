// An entry filter is { range, scope }. range is null for all dates, and either of its ends may be
// omitted. scope is null for all campaigns, or { targetType, targetId } for one channel or campaign.

const UNBOUNDED_RANGE = { startDate: '0000-01-01', endDate: '9999-12-31' };

const SCOPE_CONDITIONS = {
  campaign: 'campaign_id = :targetId',
  channel: 'campaign_id IN (SELECT id FROM campaigns WHERE channel_id = :targetId)',
};

// result_entries_by_type leads with type, so a date search over every type must list the types.
export const ANY_RESULT_TYPE = "type IN ('impressions', 'clicks', 'leads', 'sales')";

/** Returns the SQL condition that applies filter to either entry table, and its parameter values. */
export function compileEntryFilter({ range, scope }) {
  const scopeCondition = scope ? ` AND ${SCOPE_CONDITIONS[scope.targetType]}` : '';
  return {
    condition: `date BETWEEN :startDate AND :endDate${scopeCondition}`,
    values: { ...UNBOUNDED_RANGE, ...range, targetId: scope?.targetId },
  };
}
