import { useTranslation } from 'react-i18next';

import { useNearbyPlaces } from '../../hooks/usePlaces';
import { formatDistrictName, formatPlaceName } from '../../utils/placeName';
import { Chip, ChipRow, Stack, Text } from '../Common';

/** Corrects the district of `place` without moving it: the nearest center may be a neighbor's. */
export function DistrictChoices({ place, onChange }) {
  const { t } = useTranslation('location');
  const { data: nearbyPlaces = [] } = useNearbyPlaces(place);
  if (nearbyPlaces.length < 2) return null;

  return (
    <Stack gap="xs">
      <Text variant="caption" color="textSecondary">
        {t('field.correctDistrict')}
      </Text>
      <ChipRow isInsideGutter role="radiogroup" aria-label={t('field.correctDistrict')}>
        {nearbyPlaces.map((nearbyPlace) => (
          <Chip
            role="radio"
            key={formatPlaceName(nearbyPlace)}
            label={formatDistrictName(nearbyPlace)}
            isSelected={formatPlaceName(nearbyPlace) === formatPlaceName(place)}
            onPress={() => onChange({ ...nearbyPlace, lat: place.lat, lng: place.lng })}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}
