export const entryScenes = [];
