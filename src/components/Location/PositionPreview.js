import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button, Stack, Text } from '../Common';
import { CenterPin } from './CenterPin';
import { PinPicker } from './PinPicker';
import { StaticMap } from './StaticMap';

/** A static map of a position, with a button that opens the pin picker. */
export function PositionPreview({ lat, lng, radiusKm, onMove }) {
  const { t } = useTranslation('location');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [hasMapFailed, setHasMapFailed] = useState(false);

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
      <StaticMap lat={lat} lng={lng} radiusKm={radiusKm} onFailure={() => setHasMapFailed(true)} />
      <CenterPin />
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
  action: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  failure: { paddingBottom: 0 },
});
