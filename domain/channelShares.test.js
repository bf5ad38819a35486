import { calculateChannelMix, listChannelLabelIds } from './channelShares';

function createChannel(spendCents, revenueCents, conversions = 0) {
  return { spendCents, revenueCents, conversions };
}

function listFirstChannelLabelIds(channels, conversionEvent) {
  const mix = calculateChannelMix(channels, conversionEvent);
  return listChannelLabelIds(mix.channels[0], mix);
}

test('calculateChannelMix divides each total by the sum over all channels', () => {
  const mix = calculateChannelMix([createChannel(10, 50, 3), createChannel(90, 50, 1)], 'sales');

  expect(mix.channels[0]).toMatchObject({
    spendShare: 0.1,
    revenueShare: 0.5,
    conversionShare: 0.75,
  });
});

test('calculateChannelMix returns null for a share of 0', () => {
  expect(calculateChannelMix([createChannel(10, 0)], 'sales').channels[0].revenueShare).toBeNull();
});

test.each([
  ['a revenue share 1 cent above the spend share', createChannel(100_00, 300_01), ['profitEngine']],
  ['equal shares', createChannel(100_00, 300_00), ['costCentre']],
  ['a ROAS of exactly 1', createChannel(100_00, 100_00), ['costCentre']],
  ['a ROAS below 1', createChannel(100_00, 99_99), ['costCentre', 'belowBreakEven']],
  ['revenue without spend', createChannel(0, 1), ['profitEngine']],
  ['neither spend nor revenue', createChannel(0, 0), ['noActivity']],
])('listChannelLabelIds labels %s', (_, channel, expected) => {
  const channels = [channel, createChannel(900_00, 2700_00)];

  expect(listFirstChannelLabelIds(channels, 'sales')).toEqual(expected);
});

test('listChannelLabelIds gives no label to leads without any revenue', () => {
  expect(listFirstChannelLabelIds([createChannel(100_00, 0, 4)], 'leads')).toEqual([]);
});
