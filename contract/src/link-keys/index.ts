export const linkKeyRoutes = {};
