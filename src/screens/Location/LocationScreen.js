import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Illustration, Screen, ScreenHeader, Stack, Text } from '../../components/Common';
import { LocateFailureNotice } from '../../components/Location/LocateFailureNotice';
import { PlaceSearch } from '../../components/Location/PlaceSearch';
import { useSearchCenter } from '../../context/SearchCenterContext';
import { useLocatePlace } from '../../hooks/usePlaces';

/** Sets the search center. On first run there is no previous screen, and the navigator moves on. */
export function LocationScreen({ navigation }) {
  const { t } = useTranslation('location');
  const { searchCenter, setSearchCenter } = useSearchCenter();
  const [isSearchShown, setIsSearchShown] = useState(searchCenter !== null);
  const { locate, cancel, isLocating, failure } = useLocatePlace(selectPlace);

  function selectPlace(place) {
    setSearchCenter(place);
    if (navigation.canGoBack()) navigation.goBack();
  }

  function showSearch() {
    cancel();
    setIsSearchShown(true);
  }

  function retryLocate() {
    setIsSearchShown(true);
    locate();
  }

  if (isSearchShown || failure) {
    return (
      <Screen
        header={<ScreenHeader title={t('search.title')} hasBackButton={navigation.canGoBack()} />}
      >
        <LocateFailureNotice failure={failure} />
        <PlaceSearch onSelect={selectPlace} autoFocus={searchCenter === null && !failure} />
        <Button
          variant="secondary"
          icon="crosshairs-gps"
          label={t('useMyLocation')}
          isBusy={isLocating}
          onPress={retryLocate}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <Button
        icon="crosshairs-gps"
        label={t('useMyLocation')}
        isBusy={isLocating}
        onPress={() => locate()}
      />
      <Button variant="secondary" icon="magnify" label={t('typeDistrict')} onPress={showSearch} />
    </>
  );

  return (
    <Screen footer={footer}>
      <Stack grow justify="center" gap="xxl" padding="lg">
        <Illustration artwork={['map', 'pin', 'house']} size={196} />
        <Stack>
          <Text variant="display" align="center" role="heading">
            {t('intro.title')}
          </Text>
          <Text color="textSecondary" align="center">
            {t('intro.message')}
          </Text>
        </Stack>
        <Text variant="caption" color="textSecondary" align="center">
          {t('intro.privacy')}
        </Text>
      </Stack>
    </Screen>
  );
}
