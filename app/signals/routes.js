export const signalRoutes = [];
