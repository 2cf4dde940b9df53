import { getResultsRegion } from '../../../src/screens/Search/framing';

const center = { lat: 41, lng: 29 };
const providers = Array.from({ length: 21 }, (_, index) => ({ lat: 41, lng: 29 + index * 0.01 }));

test.each([
  ['the nearest ten providers at the default radius', 10, 29.045],
  ['every provider at a widened radius', 25, 29.1],
])('the map centers on %s', (_, radiusKm, expectedLng) => {
  const region = getResultsRegion({ center, radiusKm, providers });

  expect(region.lng).toBeCloseTo(expectedLng, 6);
});
