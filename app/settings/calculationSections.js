import { PACING_STATUSES } from '@/domain/budgets/pacing';
import { CHANNEL_LABELS } from '@/domain/channels/channelShares';

/** The content of CalculationsScreen. A term with a tone is shown as the badge that it explains. */
export const CALCULATION_SECTIONS = [
  {
    title: 'Figures',
    terms: [
      { label: 'Spend', text: 'All media, creative and agency costs dated in the range.' },
      { label: 'Revenue', text: 'The revenue of all sales entries dated in the range.' },
      { label: 'Conversions', text: 'Sales or leads, whichever is your conversion event.' },
      { label: 'ROAS', text: 'Revenue ÷ spend.' },
      { label: 'CPA', text: 'Spend ÷ conversions.' },
      { label: 'CTR', text: 'Clicks ÷ impressions.' },
      {
        label: 'Change',
        text: 'Against the same number of days just before the range. A month so far is compared with the same days of the month before, and whole months with the whole months before.',
      },
    ],
    note: 'Ratios come from totals, never from averaging other ratios. A dash means there was nothing to divide by.',
  },
  {
    title: 'Budget pacing',
    terms: [
      {
        label: 'Expected',
        text: 'Budget × the share of its days that have begun, including today.',
      },
      { ...PACING_STATUSES.onTrack, text: 'Spend so far is 90% to 110% of expected.' },
      { ...PACING_STATUSES.over, text: 'Spend so far is more than 110% of expected.' },
      { ...PACING_STATUSES.under, text: 'Spend so far is less than 90% of expected.' },
      { ...PACING_STATUSES.notStarted, text: 'The budget period has not begun.' },
      { label: 'Utilisation', text: 'Spend so far ÷ budget. It is the percentage under each bar.' },
      { label: 'Heading for', text: 'Average daily spend so far × the days in the period.' },
      { label: 'Left per day', text: 'What is neither spent nor scheduled ÷ the days left.' },
    ],
    note: 'Spend dated after today is scheduled, not spent. Forecasts count today as a day left until you enter its spend.',
  },
  {
    title: 'Channels',
    terms: [
      {
        ...CHANNEL_LABELS.profitEngine,
        text: 'Its share of revenue is greater than its share of spend.',
      },
      {
        ...CHANNEL_LABELS.costCentre,
        text: 'Its share of revenue is no greater than its share of spend.',
      },
      { label: 'Below break-even', text: 'Its ROAS is under 1.' },
      { ...CHANNEL_LABELS.noActivity, text: 'It has no spend and no revenue in the range.' },
    ],
    note: 'If you count leads and record no revenue, channels show share of leads and cost per lead instead.',
  },
  {
    title: 'Signals',
    terms: [
      { label: 'Pacing', text: 'A running budget is Over.' },
      {
        label: 'Waste',
        text: 'In the last 30 days, a channel had a ROAS under 1 and at least 20% of all spend. Not used if you count leads and record no revenue.',
      },
      {
        label: 'CPA rise',
        text: 'CPA in the last 14 days is at least 20% above the 14 days before, with at least 5 conversions in each.',
      },
      {
        label: 'Scale',
        text: 'In the last 30 days, a channel’s ROAS was at least 1 and at least 1.25 × overall ROAS, and its share of spend was 10 points or more below its share of revenue.',
      },
    ],
    note: 'Signals look back from today, whatever range you choose. A dismissed signal stays hidden for 14 days.',
  },
  {
    title: 'Scenarios',
    terms: [
      { label: 'Projected spend', text: 'Baseline spend × (1 + budget change).' },
      {
        label: 'Projected conversions',
        text: 'Baseline conversions × (1 + budget change) × (1 + CTR change).',
      },
      {
        label: 'Projected revenue',
        text: 'Projected conversions × baseline revenue per conversion.',
      },
    ],
    note: 'A scenario assumes that new spend and extra clicks perform like the baseline.',
  },
];
