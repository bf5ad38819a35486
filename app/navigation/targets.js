const DETAIL_ROUTE_NAMES = { channel: 'ChannelDetail', campaign: 'CampaignDetail' };

/** Opens the detail screen of the channel or campaign that a signal, budget or scenario targets. */
export function openTarget(navigation, { targetType, targetId }) {
  navigation.navigate(DETAIL_ROUTE_NAMES[targetType], { id: targetId });
}
