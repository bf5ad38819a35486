import { ChannelDetailScreen } from './ChannelDetailScreen';
import { ChannelsScreen } from './ChannelsScreen';
import { CompareScreen } from './CompareScreen';
import { ChannelFormScreen } from '../channelForm/ChannelFormScreen';

export const channelRoutes = [
  { name: 'Channels', component: ChannelsScreen, tabIcon: 'grid' },
  { name: 'ChannelDetail', component: ChannelDetailScreen },
  { name: 'Compare', component: CompareScreen },
  { name: 'ChannelForm', component: ChannelFormScreen, isForm: true },
];
