export const planScenes = [];
