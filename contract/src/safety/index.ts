export const safetyRoutes = {};
