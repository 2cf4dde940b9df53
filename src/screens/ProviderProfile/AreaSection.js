import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ListRow, Section } from '../../components/Common';
import { useAdapters } from '../../context/AdaptersContext';
import { CIRCLE_MARGIN_FACTOR, getRegionAround } from '../../utils/mapRegion';
import { formatPlaceName } from '../../utils/placeName';

export function AreaSection({ provider }) {
  const { t } = useTranslation('providerProfile');
  const { MapView } = useAdapters();
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const { lat, lng, radiusKm } = provider;

  return (
    <Section title={t('area')}>
      <Card padding="none" gap="none">
        {!hasMapFailed && (
          <View aria-hidden style={styles.map}>
            <MapView
              key={`${lat},${lng},${radiusKm}`}
              style={StyleSheet.absoluteFill}
              initialRegion={getRegionAround({ lat, lng }, radiusKm * CIRCLE_MARGIN_FACTOR)}
              circle={{ lat, lng, radiusKm }}
              isInteractive={false}
              onFailure={() => setHasMapFailed(true)}
            />
          </View>
        )}
        <ListRow
          icon="map-marker-radius-outline"
          title={formatPlaceName(provider)}
          subtitle={t('areaRadius', { radius: radiusKm })}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  map: { height: 150, pointerEvents: 'none' },
});
