import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlaceSuggestions } from '../../hooks/usePlaces';
import { formatDistrictName, formatPlaceName } from '../../utils/placeName';
import {
  Chip,
  ChipRow,
  ListRow,
  Notice,
  RowGroup,
  SearchField,
  Spinner,
  Stack,
  Text,
} from '../Common';

const LARGEST_CITIES = ['İstanbul', 'Ankara', 'İzmir', 'Bursa', 'Antalya'];

/** A district search with suggestions. `onSelect` receives `{province, district, lat, lng}`. */
export function PlaceSearch({ onSelect, autoFocus = true }) {
  const { t } = useTranslation('location');
  const [text, setText] = useState('');
  const query = text.trim();

  return (
    <Stack>
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder={t('search.placeholder')}
        autoFocus={autoFocus}
      />
      {query ? (
        <PlaceSuggestions query={query} onSelect={onSelect} />
      ) : (
        <ChipRow wrap>
          {LARGEST_CITIES.map((city) => (
            <Chip key={city} label={city} onPress={() => setText(`${city} `)} />
          ))}
        </ChipRow>
      )}
    </Stack>
  );
}

function PlaceSuggestions({ query, onSelect }) {
  const { t } = useTranslation('location');
  const { data: places, error, refetch } = usePlaceSuggestions(query);

  if (error) {
    const action = { label: t('common:retry'), onPress: () => refetch() };
    return <Notice tone="error" message={error.message} action={action} />;
  }
  if (!places) return <Spinner />;
  if (places.length === 0) {
    return (
      <Notice tone="info" title={t('search.empty.title')} message={t('search.empty.message')} />
    );
  }

  return (
    <>
      <RowGroup>
        {places.map((place) => (
          <ListRow
            key={formatPlaceName(place)}
            icon="map-marker-outline"
            hasChevron={false}
            title={formatDistrictName(place)}
            subtitle={place.province}
            onPress={() => onSelect(place)}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="textSecondary">
        {t('search.approximate')}
      </Text>
    </>
  );
}
