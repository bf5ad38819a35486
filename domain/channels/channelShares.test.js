import { calculateChannelMix, getChannelLabelId } from './channelShares';

function createChannel(spendCents, revenueCents, conversions = 0) {
  return { spendCents, revenueCents, conversions };
}

function getFirstChannelLabelId(channels, conversionEvent) {
  const mix = calculateChannelMix(channels, conversionEvent);
  return getChannelLabelId(mix.channels[0], mix);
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
  ['a revenue share 1 cent above the spend share', createChannel(100_00, 300_01), 'profitEngine'],
  ['equal shares', createChannel(100_00, 300_00), 'costCentre'],
  ['spend without revenue', createChannel(100_00, 0), 'costCentre'],
  ['revenue without spend', createChannel(0, 1), 'profitEngine'],
  ['neither spend nor revenue', createChannel(0, 0), 'noActivity'],
])('getChannelLabelId labels %s', (_, channel, expected) => {
  const channels = [channel, createChannel(900_00, 2700_00)];

  expect(getFirstChannelLabelId(channels, 'sales')).toBe(expected);
});

test('getChannelLabelId gives no label to leads without any revenue', () => {
  expect(getFirstChannelLabelId([createChannel(100_00, 0, 4)], 'leads')).toBeNull();
});
