import { CHANNEL_COLORS } from '@/constants/theme';

import { findLeastUsedColor } from './channelForm';

const COLORS = CHANNEL_COLORS.map(({ value }) => value);
const createChannels = (colors) => colors.map((color) => ({ color }));

test('findLeastUsedColor returns the first unused colour', () => {
  expect(findLeastUsedColor(createChannels([COLORS[0], COLORS[2]]))).toBe(COLORS[1]);
});

test('findLeastUsedColor cycles once every colour is used', () => {
  expect(findLeastUsedColor(createChannels([...COLORS, COLORS[0]]))).toBe(COLORS[1]);
});
