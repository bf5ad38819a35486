import { CampaignDetailScreen } from './CampaignDetailScreen';
import { CampaignFormScreen } from './CampaignFormScreen';
import { CampaignsScreen } from './CampaignsScreen';
import { ChannelFormScreen } from '../channelForm/ChannelFormScreen';

export const campaignRoutes = [
  { name: 'Campaigns', component: CampaignsScreen, tabIcon: 'megaphone' },
  { name: 'CampaignDetail', component: CampaignDetailScreen },
  { name: 'CampaignForm', component: CampaignFormScreen, isForm: true },
  { name: 'ChannelForm', component: ChannelFormScreen, isForm: true },
];
