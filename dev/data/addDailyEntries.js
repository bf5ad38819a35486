import { containsDate, getLocalNoon, getTrailingRange, listDates } from '@/domain/dates';

// Relative demand from Sunday, and from January.
const WEEKDAY_FACTORS = [1.14, 1.04, 0.97, 0.94, 0.96, 0.9, 1.05];
const MONTH_FACTORS = [0.94, 0.92, 0.98, 1.02, 1.04, 0.98, 0.92, 0.94, 1, 1.04, 1.18, 1.14];

// The window of the CPA rise signal.
const RECENT_DAY_COUNT = 14;

/** Returns { date, demand, isRecent } for each of the dayCount days through today. */
export function listDemandDays(today, dayCount) {
  return listDates(getTrailingRange(today, dayCount)).map((date, index) => {
    const noon = getLocalNoon(date);
    const demand = WEEKDAY_FACTORS[noon.getDay()] * MONTH_FACTORS[noon.getMonth()];
    return { date, demand, isRecent: index >= dayCount - RECENT_DAY_COUNT };
  });
}

/** Returns a rounding function that carries remainders, so that small daily rates add up. */
function createAccumulator() {
  let remainder = 0.5;
  return (value) => {
    const quantity = Math.floor(remainder + value);
    remainder += value - quantity;
    return quantity;
  };
}

/**
 * Adds media spend, impressions, clicks and conversions for each of `days` on which campaign runs.
 * profile has dailySpendCents, cpcCents and ctr; roas and orderCents for sales; costPerLeadCents
 * for leads; and recentEfficiency, which multiplies the conversions of recent days.
 */
export function addDailyEntries(builder, campaign, days, profile) {
  const { addNoise } = builder.random;
  const { dailySpendCents, cpcCents, ctr, roas, orderCents, costPerLeadCents } = profile;
  const campaignId = campaign.id;
  const range = { startDate: campaign.startDate, endDate: campaign.endDate ?? builder.today };
  const roundSales = createAccumulator();
  const roundLeads = createAccumulator();

  for (const { date, demand, isRecent } of days.filter((day) => containsDate(range, day.date))) {
    const addResult = (type, quantity, revenueCents = null) => {
      if (quantity > 0) builder.addResultEntry({ campaignId, date, type, quantity, revenueCents });
    };
    const amountCents = Math.round(addNoise(dailySpendCents * demand, 0.12));
    const clicks = Math.round(addNoise(amountCents / cpcCents, 0.15));
    const efficiency = addNoise(isRecent ? (profile.recentEfficiency ?? 1) : 1, 0.2);

    builder.addSpendEntry({ campaignId, date, amountCents });
    addResult('impressions', Math.round(addNoise(clicks / ctr, 0.15)));
    addResult('clicks', clicks);
    if (costPerLeadCents) {
      addResult('leads', roundLeads((amountCents * efficiency) / costPerLeadCents));
    }
    if (roas) {
      const sales = roundSales((amountCents * efficiency * roas) / orderCents);
      addResult('sales', sales, Math.round(sales * addNoise(orderCents, 0.12)));
    }
  }
}
