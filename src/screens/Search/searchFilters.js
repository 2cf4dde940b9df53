export const RADIUS_OPTIONS_KM = [2, 5, 10, 25, 50];
export const MIN_RATING_OPTIONS = [3, 4, 4.5];

/** The filters beside `categoryId` and `serviceId`, which come from the route. */
export const DEFAULT_FILTERS = { radiusKm: 10, minRating: undefined, availableNow: false };

/** Counts the filters that hide some of the service's providers within the radius. */
export function countRestrictions({ minRating, availableNow }) {
  return [minRating, availableNow].filter(Boolean).length;
}
