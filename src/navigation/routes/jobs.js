export const jobsRoutes = [];
