// Every figure in the app comes from these queries. `filter` is described in entryFilter.js.
import { RESULT_TYPES, SPEND_CATEGORIES } from '@/constants/options';
import { createBuckets } from '@/domain/buckets';
import { ZERO_TOTALS } from '@/domain/metrics';

import { campaignQueries } from './campaigns';
import { channelQueries } from './channels';
import { ANY_RESULT_TYPE, compileEntryFilter } from './entryFilter';

const CONVERSION_EVENT = '(SELECT conversion_event FROM settings)';

// Entries are summed per entryKey first, so that groupKey is evaluated once per day or campaign.
// The unary + stops the planner from scanning a whole campaign index to avoid a sort.
const GROUPINGS = {
  none: { entryKey: 'NULL', groupKey: 'NULL' },
  day: { entryKey: 'date', groupKey: 'entry_key' },
  week: { entryKey: 'date', groupKey: "date(entry_key, '-6 days', :weekdayModifier)" },
  month: { entryKey: 'date', groupKey: "date(entry_key, 'start of month')" },
  campaign: { entryKey: '+campaign_id', groupKey: 'entry_key' },
  channel: {
    entryKey: '+campaign_id',
    groupKey: '(SELECT channel_id FROM campaigns WHERE id = entry_key)',
  },
};

/** Returns a Map from group key to totals. Groups without entries are absent. */
async function selectTotalsByKey(connection, filter, grouping, weekStart = 0) {
  const { condition, values } = compileEntryFilter(filter);
  const { entryKey, groupKey } = GROUPINGS[grouping];
  const groupClause = grouping === 'none' ? '' : 'GROUP BY 1';
  // Spend and results are summed separately, because a join would multiply their rows.
  const rows = await connection.selectAll(
    `SELECT ${groupKey} AS key,
       ifnull(sum(spend), 0) AS spendCents,
       ifnull(sum(revenue), 0) AS revenueCents,
       ifnull(sum(conversions), 0) AS conversions
     FROM (
       SELECT ${entryKey} AS entry_key, sum(amount_cents) AS spend, 0 AS revenue, 0 AS conversions
       FROM spend_entries WHERE ${condition} ${groupClause}
       UNION ALL
       SELECT ${entryKey}, 0, sum(revenue_cents), sum(quantity) * (${CONVERSION_EVENT} = 'sales')
       FROM result_entries WHERE type = 'sales' AND ${condition} ${groupClause}
       UNION ALL
       SELECT ${entryKey}, 0, 0, sum(quantity)
       FROM result_entries
       WHERE ${CONVERSION_EVENT} = 'leads' AND type = 'leads' AND ${condition} ${groupClause}
     ) GROUP BY 1`,
    { ...values, weekdayModifier: `weekday ${weekStart}` },
  );
  return new Map(rows.map(({ key, ...totals }) => [key, totals]));
}

function attachTotals(records, totalsById) {
  return records.map((record) => ({ ...record, ...(totalsById.get(record.id) ?? ZERO_TOTALS) }));
}

/** Returns an object with a sum for every key of optionTable. rows are { key, sum }. */
function fillSums(optionTable, rows) {
  return Object.fromEntries(
    Object.keys(optionTable).map((key) => [key, rows.find((row) => row.key === key)?.sum ?? 0]),
  );
}

export const aggregateQueries = {
  /** Returns { spendCents, revenueCents, conversions }. */
  async getTotals(connection, filter) {
    return (await selectTotalsByKey(connection, filter, 'none')).get(null);
  },

  /** Returns the buckets of createBuckets. filter.range is required. */
  async listBuckets(connection, { granularity, weekStart, ...filter }) {
    const totalsByKey = await selectTotalsByKey(connection, filter, granularity, weekStart);
    return createBuckets({ range: filter.range, granularity, weekStart, totalsByKey });
  },

  /** Returns a Map from bucket key to totals. Buckets without entries are absent. */
  getTotalsByBucketKey(connection, { granularity, weekStart, ...filter }) {
    return selectTotalsByKey(connection, filter, granularity, weekStart);
  },

  /** Returns every campaign in filter.scope with its totals, ordered by name. */
  async listCampaignTotals(connection, filter) {
    const campaigns = await campaignQueries.listCampaigns(connection, filter);
    return attachTotals(campaigns, await selectTotalsByKey(connection, filter, 'campaign'));
  },

  /** Returns every channel with its totals, ordered by name. */
  async listChannelTotals(connection, { range }) {
    const channels = await channelQueries.listChannels(connection);
    return attachTotals(channels, await selectTotalsByKey(connection, { range }, 'channel'));
  },

  /** Returns a Map from date to spendCents. Dates without spend are absent. */
  async getSpendByDate(connection, filter) {
    const { condition, values } = compileEntryFilter(filter);
    const rows = await connection.selectAll(
      `SELECT date, sum(amount_cents) AS spendCents FROM spend_entries
       WHERE ${condition} GROUP BY date`,
      values,
    );
    return new Map(rows.map(({ date, spendCents }) => [date, spendCents]));
  },

  /** Returns { media, creative, agency } in cents. */
  async getSpendByCategory(connection, filter) {
    const { condition, values } = compileEntryFilter(filter);
    const rows = await connection.selectAll(
      `SELECT category AS key, sum(amount_cents) AS sum FROM spend_entries
       WHERE ${condition} GROUP BY 1`,
      values,
    );
    return fillSums(SPEND_CATEGORIES, rows);
  },

  /** Returns { impressions, clicks, leads, sales }. */
  async getQuantityByType(connection, filter) {
    const { condition, values } = compileEntryFilter(filter);
    const rows = await connection.selectAll(
      `SELECT type AS key, sum(quantity) AS sum FROM result_entries
       WHERE ${ANY_RESULT_TYPE} AND ${condition} GROUP BY 1`,
      values,
    );
    return fillSums(RESULT_TYPES, rows);
  },

  async hasEntries(connection, filter) {
    const { condition, values } = compileEntryFilter(filter);
    const { isFound } = await connection.selectFirst(
      `SELECT EXISTS (SELECT 1 FROM spend_entries WHERE ${condition})
         OR EXISTS (SELECT 1 FROM result_entries WHERE ${ANY_RESULT_TYPE} AND ${condition})
         AS isFound`,
      values,
    );
    return isFound === 1;
  },

  /** Returns the range from the first to the last entry that matches filter, or null. */
  async getEntryRange(connection, filter) {
    const { condition, values } = compileEntryFilter(filter);
    const range = await connection.selectFirst(
      `SELECT min(date) AS startDate, max(date) AS endDate FROM (
         SELECT date FROM spend_entries WHERE ${condition}
         UNION ALL
         SELECT date FROM result_entries WHERE ${ANY_RESULT_TYPE} AND ${condition}
       )`,
      values,
    );
    return range.startDate === null ? null : range;
  },

  async countEntries(connection, filter) {
    const { condition, values } = compileEntryFilter(filter);
    const { entryCount } = await connection.selectFirst(
      `SELECT (SELECT count(*) FROM spend_entries WHERE ${condition})
         + (SELECT count(*) FROM result_entries WHERE ${ANY_RESULT_TYPE} AND ${condition})
         AS entryCount`,
      values,
    );
    return entryCount;
  },
};
