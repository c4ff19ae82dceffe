export const assignmentRoutes = {};
