export const channelScenes = [];
