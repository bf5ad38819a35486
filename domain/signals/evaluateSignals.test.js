import { createTestFormatter, MARCH, TODAY } from '@/test/builders';

import { calculatePacing } from '../budgets/pacing';
import { calculateChannelMix } from '../channels/channelShares';
import { ZERO_TOTALS } from '../metrics';
import { describeSignal } from './describeSignal';
import { evaluateSignals } from './evaluateSignals';

// Each record's id is its name.
function createChannel(name, spendCents = 0, revenueCents = 0) {
  return { ...ZERO_TOTALS, id: name, name, spendCents, revenueCents };
}

/** A campaign of Meta with 10 conversions and 100.00 of previous spend. */
function createCampaign(name, recentSpendCents) {
  const record = { ...ZERO_TOTALS, id: name, name, channelId: 'Meta', channelName: 'Meta' };
  return {
    previous: { ...record, conversions: 10, spendCents: 100_00 },
    recent: { ...record, conversions: 10, spendCents: recentSpendCents },
  };
}

/** Meta's budget of 6,200.00 for March, of which 3,600.00 is expected by TODAY. */
function createBudget(actualCents) {
  const budget = { amountCents: 6200_00, ...MARCH };
  const spend = { actualCents, scheduledCents: 0, hasSpendToday: true };
  return {
    targetType: 'channel',
    targetId: 'Meta',
    targetName: 'Meta',
    channelId: 'Meta',
    amountCents: budget.amountCents,
    pacing: calculatePacing(budget, spend, TODAY),
  };
}

function evaluateFixture({
  channels = [createChannel('Meta')],
  campaigns = [],
  budgets = [],
  conversionEvent = 'sales',
  channelId,
}) {
  const input = {
    mix: calculateChannelMix(channels, conversionEvent),
    recentCampaigns: campaigns.map(({ recent }) => recent),
    previousCampaigns: campaigns.map(({ previous }) => previous),
    budgets,
  };
  return evaluateSignals(input, channelId);
}

function listSignalKeys(fixture) {
  return evaluateFixture(fixture).signals.map(({ key }) => key);
}

const EVERY_RULE = {
  channels: [
    createChannel('Email', 100_00, 1200_00),
    createChannel('Meta', 600_00, 600_00),
    createChannel('Display', 300_00, 200_00),
  ],
  campaigns: [createCampaign('Spring sale', 130_00)],
  budgets: [createBudget(4500_00)],
};
const ONE_RISING_CAMPAIGN = {
  campaigns: [createCampaign('Spring sale', 130_00), createCampaign('Lookalikes', 90_00)],
};

describe('evaluateSignals', () => {
  test('orders signals by rule', () => {
    const expected = ['pacing Meta', 'waste Display', 'cpaRise Meta', 'scale Email'];

    expect(listSignalKeys(EVERY_RULE)).toEqual(expected);
  });

  test("orders one rule's signals by spend", () => {
    const channels = [createChannel('Display', 400_00), createChannel('Meta', 600_00)];

    expect(listSignalKeys({ channels })).toEqual(['waste Meta', 'waste Display']);
  });

  test('measures the channel of channelId against all channels', () => {
    expect(listSignalKeys({ ...EVERY_RULE, channelId: 'Email' })).toEqual(['scale Email']);
  });

  test('has no pacing signal at exactly 110% of expected spend', () => {
    expect(listSignalKeys({ budgets: [createBudget(3960_00)] })).toEqual([]);
  });

  test('has a pacing signal 1 cent above 110% of expected spend', () => {
    expect(listSignalKeys({ budgets: [createBudget(3960_01)] })).toEqual(['pacing Meta']);
  });

  test("reports a campaign's CPA rise when its channel has none", () => {
    expect(listSignalKeys(ONE_RISING_CAMPAIGN)).toEqual(['cpaRise Spring sale']);
  });

  test("omits a campaign's CPA rise when its channel has one", () => {
    const campaigns = [createCampaign('Spring sale', 130_00)];

    expect(listSignalKeys({ campaigns })).toEqual(['cpaRise Meta']);
  });

  test('has no waste signal for leads without any revenue', () => {
    const channels = [createChannel('Meta', 600_00)];

    expect(listSignalKeys({ channels, conversionEvent: 'leads' })).toEqual([]);
  });

  test('has a waste signal for leads once any channel has revenue', () => {
    const channels = [createChannel('Meta', 600_00), createChannel('Email', 0, 1)];

    expect(listSignalKeys({ channels, conversionEvent: 'leads' })).toEqual(['waste Meta']);
  });

  test.each([
    ['no entries', {}, false],
    ['spend alone', { channels: [createChannel('Meta', 1)], conversionEvent: 'leads' }, false],
    ['a budget without spend', { budgets: [createBudget(0)] }, false],
    ['spend and revenue', { channels: [createChannel('Meta', 100_00, 300_00)] }, true],
    ['two comparable CPA windows', { campaigns: [createCampaign('Spring sale', 100_00)] }, true],
    ['a budget with spend', { budgets: [createBudget(3600_00)] }, true],
  ])('sets hasEnoughData for %s', (_, fixture, expected) => {
    expect(evaluateFixture(fixture).hasEnoughData).toBe(expected);
  });
});

describe('describeSignal', () => {
  const formatter = createTestFormatter();

  function describeFixture(fixture, ruleId) {
    const signal = evaluateFixture(fixture).signals.find((other) => other.ruleId === ruleId);
    return describeSignal(signal, formatter);
  }

  test.each([
    ['pacing', '$4,500 spent, against $3,600 expected'],
    ['waste', 'ROAS 0.67 on 30% of spend'],
    ['cpaRise', 'CPA rose 30%, from $10.00 to $13.00'],
    ['scale', 'ROAS 12.00 against 2.00 overall, with 60% of revenue from 10% of spend'],
  ])('gives the evidence for %s', (ruleId, expected) => {
    expect(describeFixture(EVERY_RULE, ruleId).evidence).toBe(expected);
  });

  test.each([
    ['pacing', 'High priority'],
    ['waste', 'High priority'],
    ['cpaRise', 'Medium priority'],
    ['scale', 'Opportunity'],
  ])('labels the severity of %s as "%s"', (ruleId, expected) => {
    expect(describeFixture(EVERY_RULE, ruleId).severityLabel).toBe(expected);
  });

  test('gives the projected overspend of a budget', () => {
    expect(describeFixture(EVERY_RULE, 'pacing').sentence).toBe(
      'At this pace it ends $1,550 over its $6,200 budget.',
    );
  });

  test('gives the actual overspend of an exhausted budget', () => {
    expect(describeFixture({ budgets: [createBudget(6300_00)] }, 'pacing').sentence).toBe(
      'It is already $100 over its $6,200 budget.',
    );
  });

  test("names a campaign's channel", () => {
    expect(describeFixture(ONE_RISING_CAMPAIGN, 'cpaRise').title).toBe(
      'CPA is rising on Spring sale (Meta)',
    );
  });
});
