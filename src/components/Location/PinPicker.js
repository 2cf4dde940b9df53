import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';

import { useAdapters } from '../../context/AdaptersContext';
import { useLocatePlace } from '../../hooks/usePlaces';
import { getRegionAround } from '../../utils/mapRegion';
import { Button, Screen, ScreenHeader, Text } from '../Common';
import { CenterPin } from './CenterPin';
import { LocateFailureNotice } from './LocateFailureNotice';

const INITIAL_RADIUS_KM = 1.5;

/** A full-screen map that moves under a fixed pin. `onConfirm` receives the pin's place. */
export function PinPicker({ initialPosition, onConfirm, onClose, onMapFailure }) {
  const { t } = useTranslation('location');
  const { MapView } = useAdapters();
  const mapRef = useRef(null);
  const [region, setRegion] = useState(() => getRegionAround(initialPosition, INITIAL_RADIUS_KM));
  const { locate, isLocating, failure } = useLocatePlace(onConfirm);

  const footer = (
    <>
      <LocateFailureNotice failure={failure} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('pin.hint')}
      </Text>
      <Button label={t('pin.confirm')} isBusy={isLocating} onPress={() => locate(region)} />
    </>
  );

  return (
    <Modal
      aria-label={t('pin.title')}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen
        scroll={false}
        header={<ScreenHeader title={t('pin.title')} onBack={onClose} />}
        footer={footer}
      >
        <View style={StyleSheet.absoluteFill}>
          <MapView
            ref={mapRef}
            style={StyleSheet.absoluteFill}
            initialRegion={region}
            onRegionChange={setRegion}
            onPress={(position) => mapRef.current.moveTo({ ...region, ...position })}
            onFailure={onMapFailure}
          />
          <CenterPin />
        </View>
      </Screen>
    </Modal>
  );
}
