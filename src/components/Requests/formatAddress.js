import { formatPlaceName } from '../../utils/placeName';

/** Returns the street address, if there is one, above the district. */
export function formatAddress({ address, province, district }) {
  return [address, formatPlaceName({ province, district })].filter(Boolean).join('\n');
}
