export const budgetRoutes = [];
