import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useLocatePlace } from '../../hooks/usePlaces';
import { formatPlaceName } from '../../utils/placeName';
import { Button, Card, Icon, Row, Sheet, Stack, Text } from '../Common';
import { FieldFrame, TextField } from '../Form';
import { DistrictChoices } from './DistrictChoices';
import { LocateFailureNotice } from './LocateFailureNotice';
import { PlaceSearch } from './PlaceSearch';
import { PositionPreview } from './PositionPreview';

function usePlaceController(control, name) {
  const latController = useController({ control, name: `${name}.lat` });
  const controllers = Object.entries({
    lat: latController,
    lng: useController({ control, name: `${name}.lng` }),
    province: useController({ control, name: `${name}.province` }),
    district: useController({ control, name: `${name}.district` }),
  });
  const place = Object.fromEntries(controllers.map(([key, { field }]) => [key, field.value]));

  return {
    ref: latController.field.ref,
    place: place.district ? place : null,
    error: controllers.map(([, { fieldState }]) => fieldState.error).find(Boolean),
    setPlace: (nextPlace) =>
      controllers.forEach(([key, { field }]) => field.onChange(nextPlace[key])),
  };
}

/**
 * A position from GPS, a district or a pin, and a street address. The form value is
 * `{lat, lng, province, district, address}`: see `EMPTY_LOCATION` and `buildLocationSchema`.
 *
 * @param {object} props Also accepts the props of FieldFrame.
 * @param {object} [props.addressProps] Props of the street address's TextField.
 * @param {number} [props.radiusKm] Draws a service area around the position.
 * @param {import('react').ReactNode} [props.children] Shown between the map and the street address.
 */
export function LocationField({ control, name, addressProps, radiusKm, children, ...frameProps }) {
  const { t } = useTranslation('location');
  const { ref, place, error, setPlace } = usePlaceController(control, name);
  const { locate, cancel, isLocating, failure } = useLocatePlace(setPlace);
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function selectPlace(selectedPlace) {
    cancel();
    setIsSearchOpen(false);
    setPlace(selectedPlace);
  }

  return (
    <Stack gap="lg">
      <FieldFrame {...frameProps} ref={ref} error={error}>
        <Stack>
          <Row wrap>
            <Button
              grow
              variant="secondary"
              size="small"
              icon="crosshairs-gps"
              label={t('useMyLocation')}
              isBusy={isLocating}
              onPress={() => locate()}
            />
            <Button
              grow
              variant="secondary"
              size="small"
              icon="magnify"
              label={t('typeDistrict')}
              onPress={() => setIsSearchOpen(true)}
            />
          </Row>
          <LocateFailureNotice failure={failure} />
          {place && (
            <Card padding="none" gap="none">
              <PositionPreview
                lat={place.lat}
                lng={place.lng}
                radiusKm={radiusKm}
                onMove={selectPlace}
              />
              <Stack padding="lg" gap="sm">
                <Row gap="xs">
                  <Icon name="map-marker" color="accent" />
                  <Text variant="heading">{formatPlaceName(place)}</Text>
                </Row>
                <DistrictChoices place={place} onChange={selectPlace} />
              </Stack>
            </Card>
          )}
        </Stack>
      </FieldFrame>
      {children}
      <TextField
        control={control}
        name={`${name}.address`}
        label={t('field.address')}
        placeholder={t('field.addressPlaceholder')}
        autoComplete="street-address"
        {...addressProps}
      />
      <Sheet
        isOpen={isSearchOpen}
        onClose={() => setIsSearchOpen(false)}
        title={t('search.title')}
        scroll={false}
      >
        {/* At full height, the input stays still while the suggestions change. */}
        <ScrollView keyboardShouldPersistTaps="handled">
          <Stack padding="lg">
            <PlaceSearch onSelect={selectPlace} />
          </Stack>
        </ScrollView>
      </Sheet>
    </Stack>
  );
}
