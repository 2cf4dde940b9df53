// Most provinces' main town is a district named "Merkez" (center).
const CENTRAL_DISTRICT = 'Merkez';

/** Returns "Kadıköy", or "Isparta Merkez". */
export function formatDistrictName({ district, province }) {
  return district === CENTRAL_DISTRICT ? `${province} ${district}` : district;
}

/** Returns "Kadıköy, İstanbul", or "Isparta Merkez". */
export function formatPlaceName(place) {
  return place.district === CENTRAL_DISTRICT
    ? formatDistrictName(place)
    : `${place.district}, ${place.province}`;
}

/** Returns the street address above the district, leaving out whichever is missing. */
export function formatAddress({ address, province, district }) {
  return [address, district && formatPlaceName({ province, district })].filter(Boolean).join('\n');
}
