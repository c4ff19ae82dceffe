export const scoreRoutes = {};
