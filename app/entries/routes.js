export const entryRoutes = [];
