const KM_PER_DEGREE = 111.195;

// An inland grid in Anatolia whose points are 55 km or more apart, beyond the widest search radius.
const GRID = { lat: 37.6, lng: 28.2, latStep: 0.5, lngStep: 0.7, rowCount: 7, columnCount: 21 };

/** Returns the grid point with the given `index`. */
export function getGridPosition(index) {
  const row = Math.floor(index / GRID.columnCount) % GRID.rowCount;
  const column = index % GRID.columnCount;
  return {
    lat: Number((GRID.lat + row * GRID.latStep).toFixed(2)),
    lng: Number((GRID.lng + column * GRID.lngStep).toFixed(2)),
  };
}

export function moveNorth(location, distanceKm) {
  return { ...location, lat: location.lat + distanceKm / KM_PER_DEGREE };
}
