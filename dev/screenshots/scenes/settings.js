export const settingsScenes = [];
