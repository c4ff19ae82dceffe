export const bagOrderRoutes = {};
