import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, ListRow, Section } from '../../components/Common';
import { StaticMap } from '../../components/Location/StaticMap';
import { formatPlaceName } from '../../utils/placeName';

export function AreaSection({ provider }) {
  const { t } = useTranslation('providerProfile');
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const { lat, lng, radiusKm } = provider;

  return (
    <Section title={t('area')}>
      <Card padding="none" gap="none">
        {!hasMapFailed && (
          <View style={styles.map}>
            <StaticMap
              lat={lat}
              lng={lng}
              radiusKm={radiusKm}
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
  map: { height: 150 },
});
