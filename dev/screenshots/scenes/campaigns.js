export const campaignScenes = [];
