export const providerRoutes = [];
