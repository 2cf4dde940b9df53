import {
  createClusterIndex,
  getZoomLevel,
  listClusters,
} from '../../../src/screens/Search/clustering';
import { getRegionContaining, getResultsRegion } from '../../../src/screens/Search/framing';

const MAP_WIDTH_PX = 390;
const CENTER = { lat: 41, lng: 29 };

function listClusterSizes(providers, region) {
  const zoom = getZoomLevel(region, MAP_WIDTH_PX);
  return listClusters(createClusterIndex(providers), zoom).map((each) => each.providers.length);
}

function buildRow(count, stepDegrees) {
  return Array.from({ length: count }, (_, index) => ({
    id: `provider-${index}`,
    lat: CENTER.lat,
    lng: CENTER.lng + index * stepDegrees,
  }));
}

test('neighbors form a cluster on a map of the whole city', () => {
  expect(listClusterSizes(buildRow(2, 0.002), { lngDelta: 0.3 })).toEqual([2]);
});

test('the region that contains a cluster separates its pins', () => {
  const providers = buildRow(2, 0.002);

  expect(listClusterSizes(providers, getRegionContaining(providers))).toEqual([1, 1]);
});

test('45 providers at one position stay one cluster at the closest zoom', () => {
  expect(listClusterSizes(buildRow(45, 0), { lngDelta: 0.000001 })).toEqual([45]);
});

test.each([
  ['the nearest ten providers at the default radius', 10, 29.045],
  ['every provider at a widened radius', 25, 29.1],
])('the map centers on %s', (_, radiusKm, expectedLng) => {
  const region = getResultsRegion({ center: CENTER, radiusKm, providers: buildRow(21, 0.01) });

  expect(region.lng).toBeCloseTo(expectedLng, 6);
});
