import { ChannelDetailScreen } from './ChannelDetailScreen';
import { ChannelsScreen } from './ChannelsScreen';
import { CompareScreen } from './CompareScreen';

export const channelRoutes = [
  { name: 'Channels', component: ChannelsScreen, tabIcon: 'grid' },
  { name: 'ChannelDetail', component: ChannelDetailScreen },
  { name: 'Compare', component: CompareScreen },
];
