export const leadsRoutes = [];
