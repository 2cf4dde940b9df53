import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import {
  BackButton,
  Button,
  Illustration,
  InfoRow,
  Logo,
  Row,
  Screen,
  ScreenHeader,
  Stack,
  Text,
} from '../../components/Common';
import { LocateFailureNotice } from '../../components/Location/LocateFailureNotice';
import { PlaceSearch } from '../../components/Location/PlaceSearch';
import { useSearchCenter } from '../../context/SearchCenterContext';
import { useLocatePlace } from '../../hooks/usePlaces';
import { formatPlaceName } from '../../utils/placeName';
import { ExitButton } from './ExitButton';

const MAX_ILLUSTRATION_SIZE = 196;

/** Sets the search center. On first run there is no previous screen, and the navigator moves on. */
export function LocationScreen({ navigation }) {
  const { t } = useTranslation('location');
  const { searchCenter, setSearchCenter } = useSearchCenter();
  const [isSearchShown, setIsSearchShown] = useState(searchCenter !== null);
  const { locate, cancel, isLocating, failure } = useLocatePlace(selectPlace);
  const illustrationSize = Math.min(useWindowDimensions().height / 4, MAX_ILLUSTRATION_SIZE);
  const isFirstScreen = !navigation.canGoBack();

  function selectPlace(place) {
    setSearchCenter(place);
    if (!isFirstScreen) navigation.goBack();
  }

  function showSearch() {
    cancel();
    setIsSearchShown(true);
  }

  function showIntro() {
    cancel();
    setIsSearchShown(false);
  }

  function retryLocate() {
    setIsSearchShown(true);
    locate();
  }

  if (isSearchShown || failure) {
    return (
      <Screen
        header={
          <ScreenHeader title={t('search.title')} onBack={searchCenter ? undefined : showIntro} />
        }
      >
        {searchCenter && (
          <InfoRow
            icon="map-marker"
            text={t('search.current', { place: formatPlaceName(searchCenter) })}
          />
        )}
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
      <Row justify="between">
        {isFirstScreen ? <Logo /> : <BackButton />}
        {isFirstScreen && <ExitButton />}
      </Row>
      <Stack grow justify="center" gap="xl">
        <Illustration artwork={['map', 'pin', 'house']} size={illustrationSize} />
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
