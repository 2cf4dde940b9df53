const KM_PER_LATITUDE_DEGREE = 111.195;

/** @typedef {{lat: number, lng: number, latDelta: number, lngDelta: number}} MapRegion */

/**
 * Returns the smallest region that contains the circle of `radiusKm` around `center`.
 * @returns {MapRegion}
 */
export function getRegionAround({ lat, lng }, radiusKm) {
  const latDelta = (2 * radiusKm) / KM_PER_LATITUDE_DEGREE;
  return { lat, lng, latDelta, lngDelta: latDelta / Math.cos((lat * Math.PI) / 180) };
}
