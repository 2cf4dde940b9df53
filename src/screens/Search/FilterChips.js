import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { Routes } from '../../navigation/routeNames';
import { formatDistrictName, formatPlaceName } from '../../utils/placeName';
import { MIN_RATING_OPTIONS } from './searchFilters';

const HIGHEST_MIN_RATING = Math.max(...MIN_RATING_OPTIONS);

export function FilterChips({ center, filters, onChange, onOpenFilters }) {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const { formatDistance, formatRating } = useFormat();
  const { radiusKm, availableNow, minRating } = filters;

  return (
    <ChipRow>
      <Chip
        label={formatDistrictName(center)}
        aria-label={t('changeCenter', { place: formatPlaceName(center) })}
        icon="map-marker"
        iconColor="accent"
        onPress={() => navigation.navigate(Routes.Location)}
      />
      <Chip label={formatDistance(radiusKm)} trailingIcon="chevron-down" onPress={onOpenFilters} />
      <Chip
        role="checkbox"
        label={t('availableNow')}
        icon={availableNow ? 'check' : undefined}
        isSelected={availableNow}
        onPress={() => onChange({ availableNow: !availableNow })}
      />
      <Chip
        role="checkbox"
        label={`${formatRating(minRating ?? HIGHEST_MIN_RATING)}+`}
        icon="star"
        iconColor="star"
        isSelected={Boolean(minRating)}
        onPress={() => onChange({ minRating: minRating ? undefined : HIGHEST_MIN_RATING })}
      />
    </ChipRow>
  );
}
