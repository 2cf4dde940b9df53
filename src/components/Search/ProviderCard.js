import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCatalog } from '../../hooks/useCatalog';
import { useFormat } from '../../hooks/useFormat';
import { Routes } from '../../navigation/routeNames';
import { spacing } from '../../theme/tokens';
import { formatDistrictName } from '../../utils/placeName';
import { joinDetails } from '../../utils/text';
import { Card, Divider, ProviderIdentity, Row, Tag, Text } from '../Common';
import { FavoriteButton } from './FavoriteButton';

function AvailabilityTag({ provider }) {
  const { t } = useTranslation('search');
  if (provider.availableNow) return <Tag label={t('availableNow')} tone="success" hasDot />;
  if (!provider.coversCenter) return <Tag label={t('outsideServiceArea')} tone="warning" />;
  return <Tag label={formatDistrictName(provider)} icon="map-marker-outline" />;
}

/**
 * A `ProviderListing` that opens the provider's profile.
 *
 * @param {() => void} [props.onOpen] Called before the profile opens.
 */
export const ProviderCard = memo(function ProviderCard({ provider, isFloating, onOpen }) {
  const navigation = useNavigation();
  const { localizeText, formatDistance } = useFormat();
  const { data: catalog } = useCatalog();
  const { service } = provider;
  const category = catalog?.categoriesById[service.categoryId];

  function openProfile() {
    onOpen?.();
    navigation.navigate(Routes.ProviderProfile, { providerId: provider.id, serviceId: service.id });
  }

  return (
    <View testID="provider-card">
      <Card isFloating={isFloating} onPress={openProfile} style={styles.card}>
        <ProviderIdentity
          provider={provider}
          size="large"
          subtitle={joinDetails([
            category && localizeText(category.name),
            localizeText(service.name),
          ])}
          detail={formatDistance(provider.distanceKm)}
          trailing={<View style={styles.favoriteSpacer} />}
        />
        <Divider />
        <Row justify="between" wrap>
          <AvailabilityTag provider={provider} />
          <Text variant="label">{provider.priceHint}</Text>
        </Row>
      </Card>
      {/* A sibling of the card, because a screen reader cannot reach a nested button. */}
      <View style={styles.favorite}>
        <FavoriteButton providerId={provider.id} />
      </View>
    </View>
  );
});

/** The `renderItem` of a list of providers. */
export function renderProviderCard({ item }) {
  return <ProviderCard provider={item} />;
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md + 2 },
  favoriteSpacer: { width: spacing.xxxl },
  favorite: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
