import { CampaignDetailScreen } from './CampaignDetailScreen';
import { CampaignFormScreen } from './CampaignFormScreen';
import { CampaignsScreen } from './CampaignsScreen';

export const campaignRoutes = [
  { name: 'Campaigns', component: CampaignsScreen, tabIcon: 'megaphone' },
  { name: 'CampaignDetail', component: CampaignDetailScreen },
  { name: 'CampaignForm', component: CampaignFormScreen, isForm: true },
];
