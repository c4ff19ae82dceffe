export const changeLogRoutes = {};
