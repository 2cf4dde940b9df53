export const moderationRoutes = [];
