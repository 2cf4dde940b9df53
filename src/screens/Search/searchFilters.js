export const RADIUS_OPTIONS_KM = [2, 5, 10, 25, 50];
export const MIN_RATING_OPTIONS = [3, 4, 4.5];

/** The filters beside `categoryId` and `serviceId`, which come from the route. */
export const DEFAULT_FILTERS = { radiusKm: 10, minRating: undefined, availableNow: false };
