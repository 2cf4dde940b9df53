import {
  createClusterIndex,
  getZoomLevel,
  listClusters,
} from '../../../src/screens/Search/clustering';
import { getRegionContaining } from '../../../src/screens/Search/framing';

const MAP_WIDTH_PX = 390;
const CENTER = { lat: 41, lng: 29 };

function listClusterSizes(providers, region) {
  const zoom = getZoomLevel(region, MAP_WIDTH_PX);
  return listClusters(createClusterIndex(providers), zoom).map(
    (cluster) => cluster.providers.length,
  );
}

function buildProviderRow(count, stepDegrees) {
  return Array.from({ length: count }, (_, index) => ({
    id: `provider-${index}`,
    lat: CENTER.lat,
    lng: CENTER.lng + index * stepDegrees,
  }));
}

test('neighbors form a cluster on a map of the whole city', () => {
  expect(listClusterSizes(buildProviderRow(2, 0.002), { lngDelta: 0.3 })).toEqual([2]);
});

test('the region that contains a cluster separates its pins', () => {
  const providers = buildProviderRow(2, 0.002);

  expect(listClusterSizes(providers, getRegionContaining(providers))).toEqual([1, 1]);
});

test('45 providers at one position stay one cluster at the closest zoom', () => {
  expect(listClusterSizes(buildProviderRow(45, 0), { lngDelta: 0.000001 })).toEqual([45]);
});
