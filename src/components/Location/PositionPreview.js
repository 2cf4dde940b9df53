import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../context/AdaptersContext';
import { spacing } from '../../theme/tokens';
import { CIRCLE_MARGIN_FACTOR, getRegionAround } from '../../utils/mapRegion';
import { Button, Stack, Text } from '../Common';
import { CenterPin } from './CenterPin';
import { PinPicker } from './PinPicker';

const DEFAULT_VIEW_RADIUS_KM = 2;

/** A static map of a position, with a button that opens the pin picker. */
export function PositionPreview({ lat, lng, radiusKm, onMove }) {
  const { t } = useTranslation('location');
  const { MapView } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [hasMapFailed, setHasMapFailed] = useState(false);
  const viewRadiusKm = radiusKm ? radiusKm * CIRCLE_MARGIN_FACTOR : DEFAULT_VIEW_RADIUS_KM;

  function confirmPin(place) {
    setIsPickerOpen(false);
    onMove(place);
  }

  if (hasMapFailed) {
    return (
      <Stack padding="lg" style={styles.failure}>
        <Text variant="caption" color="textSecondary">
          {t('field.mapUnavailable')}
        </Text>
      </Stack>
    );
  }

  return (
    <View style={styles.preview}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.map]}>
        <MapView
          key={`${lat},${lng},${radiusKm}`}
          style={StyleSheet.absoluteFill}
          initialRegion={getRegionAround({ lat, lng }, viewRadiusKm)}
          circle={radiusKm ? { lat, lng, radiusKm } : undefined}
          isInteractive={false}
          onFailure={() => setHasMapFailed(true)}
        />
        <CenterPin />
      </View>
      <View style={styles.action}>
        <Button
          variant="secondary"
          size="small"
          icon="cursor-move"
          label={t('field.movePin')}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {isPickerOpen && (
        <PinPicker
          initialPosition={{ lat, lng }}
          onConfirm={confirmPin}
          onClose={() => setIsPickerOpen(false)}
          onMapFailure={() => setHasMapFailed(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: 196 },
  map: { pointerEvents: 'none' },
  action: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  failure: { paddingBottom: 0 },
});
