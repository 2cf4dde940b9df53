import Supercluster from 'supercluster';

const TILE_SIZE_PX = 256;
const CLUSTER_RADIUS_PX = 64;
// Past the map's own limit, so that providers at one position are a cluster at every zoom level.
const MAX_ZOOM = 22;
const WORLD_BOUNDS = [-180, -85, 180, 85];

export function getZoomLevel(region, mapWidthPx) {
  const zoom = Math.log2((360 / region.lngDelta) * (mapWidthPx / TILE_SIZE_PX));
  // Rounding up would shrink the cluster radius on screen, and pins would overlap.
  return Math.min(Math.floor(zoom), MAX_ZOOM);
}

export function createClusterIndex(providers) {
  const points = providers.map((provider) => ({
    type: 'Feature',
    properties: { provider },
    geometry: { type: 'Point', coordinates: [provider.lng, provider.lat] },
  }));
  const options = { radius: CLUSTER_RADIUS_PX, extent: TILE_SIZE_PX, maxZoom: MAX_ZOOM };
  return new Supercluster(options).load(points);
}

/** Returns `{id, lat, lng, providers}` for each pin and cluster. A pin's id is its provider's. */
export function listClusters(index, zoom) {
  return index.getClusters(WORLD_BOUNDS, zoom).map((feature) => {
    const { cluster: isCluster, cluster_id: clusterId } = feature.properties;
    const points = isCluster ? index.getLeaves(clusterId, Infinity) : [feature];
    const providers = points.map((point) => point.properties.provider);
    const [lng, lat] = feature.geometry.coordinates;
    return { id: isCluster ? `cluster-${clusterId}` : providers[0].id, lat, lng, providers };
  });
}

export function isAtOnePosition([first, ...others]) {
  return others.every(({ lat, lng }) => lat === first.lat && lng === first.lng);
}
