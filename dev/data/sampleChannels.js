// The profiles of the sample shop. Display meets the Waste rule, Email the Scale rule and TikTok
// the CPA rise rule, each by a margin wider than the noise and the seasons.

function createCreativeCost(offset, amountCents, note) {
  return { offset, category: 'creative', amountCents, note };
}

// The latest billing period started 10 days ago, so its remaining days are always scheduled.
const AGENCY_FEES = Array.from({ length: 14 }, (_, index) => ({
  offset: -400 + index * 30,
  dayCount: 30,
  category: 'agency',
  amountCents: 900_00,
  note: 'Monthly agency fee',
}));

const META = { cpcCents: 85, ctr: 0.016, orderCents: 68_00 };
const SEARCH = { cpcCents: 110, ctr: 0.048, orderCents: 82_00 };
const EMAIL = { cpcCents: 14, ctr: 0.031, orderCents: 74_00 };

export const SAMPLE_CHANNELS = [
  {
    name: 'Meta',
    kind: 'social',
    budgetStatus: 'over',
    campaigns: [
      {
        ...META,
        name: 'Spring sale',
        notes: '20% off the new range. Carousel and Reels placements.',
        startOffset: -75,
        endOffset: 35,
        dailySpendCents: 70_00,
        roas: 4.1,
        budgetStatus: 'onTrack',
        costs: [
          createCreativeCost(-75, 480_00, 'Product photo shoot'),
          createCreativeCost(-5, 60_00, 'New carousel images'),
        ],
      },
      {
        ...META,
        name: 'Lookalike prospecting',
        dailySpendCents: 65_00,
        roas: 2.5,
        costPerLeadCents: 14_00,
        costs: [
          createCreativeCost(-310, 650_00, 'Brand video edit'),
          createCreativeCost(-128, 320_00, 'Story ad templates'),
        ],
      },
      { ...META, name: 'Cart reminders', dailySpendCents: 43_00, roas: 4.6 },
      {
        ...META,
        name: 'Warehouse clearance',
        notes: 'Ended when the old stock sold out.',
        startOffset: -190,
        endOffset: -76,
        dailySpendCents: 62_00,
        roas: 3.4,
        costs: [createCreativeCost(-190, 240_00, 'Clearance banners')],
      },
      {
        ...META,
        name: 'New collection launch',
        notes: 'Teaser video first, then catalogue ads.',
        startOffset: 12,
        endOffset: 41,
      },
    ],
  },
  {
    name: 'Google Search',
    kind: 'search',
    budgetStatus: 'onTrack',
    campaigns: [
      { ...SEARCH, name: 'Brand terms', dailySpendCents: 45_00, cpcCents: 48, roas: 6.4 },
      { ...SEARCH, name: 'Shopping feed', dailySpendCents: 105_00, roas: 4.3, costs: AGENCY_FEES },
    ],
  },
  {
    name: 'Email',
    kind: 'email',
    budgetStatus: 'under',
    campaigns: [
      {
        ...EMAIL,
        name: 'Weekly newsletter',
        dailySpendCents: 21_00,
        roas: 14.5,
        costs: [createCreativeCost(-220, 180_00, 'Template redesign')],
      },
      { ...EMAIL, name: 'Win-back offers', dailySpendCents: 10_00, roas: 12 },
    ],
  },
  {
    name: 'Display',
    kind: 'display',
    budgetStatus: 'onTrack',
    campaigns: [
      {
        name: 'Retargeting banners',
        dailySpendCents: 137_00,
        cpcCents: 62,
        ctr: 0.005,
        orderCents: 58_00,
        roas: 0.78,
        costs: [createCreativeCost(-96, 350_00, 'Animated banner set')],
      },
    ],
  },
  {
    name: 'TikTok',
    kind: 'social',
    budgetStatus: 'onTrack',
    campaigns: [
      {
        name: 'Creator videos',
        startOffset: -270,
        dailySpendCents: 73_00,
        cpcCents: 55,
        ctr: 0.011,
        orderCents: 49_00,
        roas: 2.9,
        recentEfficiency: 0.68,
        costPerLeadCents: 19_00,
        costs: [
          createCreativeCost(-270, 600_00, 'Three creator videos'),
          createCreativeCost(-58, 400_00, 'Unboxing video'),
        ],
      },
    ],
  },
];
