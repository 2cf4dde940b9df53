import { createApiClient } from './api';

const KM_PER_DEGREE = 111.195;

// An inland grid in Anatolia whose points are 55 km or more apart, beyond the widest search radius.
const GRID = { lat: 37.3, lng: 28.2, latStep: 0.5, lngStep: 0.66, rowCount: 7, columnCount: 24 };

/** The search center of every test without a location of its own. It is far from the grid. */
export const SHARED_LOCATION = { lat: 41.68, lng: 26.56, province: 'Edirne', district: 'Merkez' };

/** Resolves to the grid point with the given `index`, with its province and district. */
export async function fetchGridLocation(index) {
  const row = Math.floor(index / GRID.columnCount);
  if (row >= GRID.rowCount) {
    throw new Error(`The location grid has no index ${index}. Run the tests in shards.`);
  }
  const lat = Number((GRID.lat + row * GRID.latStep).toFixed(2));
  const lng = Number((GRID.lng + (index % GRID.columnCount) * GRID.lngStep).toFixed(2));
  const { items } = await createApiClient().get(`/geo/reverse?lat=${lat}&lng=${lng}`);
  return { lat, lng, province: items[0].province, district: items[0].district };
}

export function moveNorth(location, distanceKm) {
  return { ...location, lat: location.lat + distanceKm / KM_PER_DEGREE };
}
