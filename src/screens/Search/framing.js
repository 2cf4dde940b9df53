import { getRegionAround } from '../../utils/mapRegion';
import { DEFAULT_FILTERS } from './searchFilters';

const FRAMED_PROVIDER_COUNT = 10;
const MIN_RESULTS_SPAN_DEGREES = 0.012;
// Leaves room for the width of the outermost pins.
const MARGIN_FACTOR = 1.5;

export function getRegionContaining(positions, minSpanDegrees = 0) {
  const lats = positions.map(({ lat }) => lat);
  const lngs = positions.map(({ lng }) => lng);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lngs), Math.max(...lngs)];
  const span = Math.max(MARGIN_FACTOR * Math.max(north - south, east - west), minSpanDegrees);
  return { lat: (south + north) / 2, lng: (west + east) / 2, latDelta: span, lngDelta: span };
}

/**
 * Frames the nearest providers, because in a city the whole circle shows only clusters. A customer
 * who widens the radius wants to look farther, so then it frames them all.
 */
export function getResultsRegion({ center, radiusKm, providers }) {
  if (providers.length === 0) return getRegionAround(center, radiusKm);
  const isWidened = radiusKm > DEFAULT_FILTERS.radiusKm;
  const framedProviders = isWidened ? providers : providers.slice(0, FRAMED_PROVIDER_COUNT);
  return getRegionContaining([center, ...framedProviders], MIN_RESULTS_SPAN_DEGREES);
}
