const KM_PER_LATITUDE_DEGREE = 111.195;
// Leaves a margin between a service area's circle and the edge of a static map.
export const CIRCLE_MARGIN_FACTOR = 1.15;

/** @typedef {{lat: number, lng: number, latDelta: number, lngDelta: number}} MapRegion */

/**
 * Returns the smallest region that contains the circle of `radiusKm` around `center`.
 * @returns {MapRegion}
 */
export function getRegionAround({ lat, lng }, radiusKm) {
  const latDelta = (2 * radiusKm) / KM_PER_LATITUDE_DEGREE;
  return { lat, lng, latDelta, lngDelta: latDelta / Math.cos((lat * Math.PI) / 180) };
}
