import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Notice, PagedList, Text } from '../../components/Common';
import { renderProviderCard } from '../../components/Search/ProviderCard';
import { spacing } from '../../theme/tokens';
import { formatPlaceName } from '../../utils/placeName';
import { DETAIL_SEPARATOR } from '../../utils/text';
import { NoProviders } from './NoProviders';

export function ListResults({
  header,
  listQuery,
  center,
  filters,
  hasMapFailed,
  onChangeFilters,
  onShowMap,
}) {
  const { t } = useTranslation('search');
  const insets = useSafeAreaInsets();
  const hasProviders = listQuery.items.length > 0;

  const listHeader = (hasMapFailed || hasProviders) && (
    <>
      {hasMapFailed && (
        <Notice
          icon="map-marker-off-outline"
          title={t('map.failureTitle')}
          message={t('map.failureMessage')}
          action={{ label: t('common:retry'), onPress: onShowMap }}
        />
      )}
      {hasProviders && (
        <Text variant="caption" color="textSecondary">
          <Text variant="label">{t('nearestFirst')}</Text>
          {DETAIL_SEPARATOR + formatPlaceName(center)}
        </Text>
      )}
    </>
  );

  return (
    <View style={[styles.screen, { marginBottom: insets.bottom }]}>
      {header}
      {/* The key scrolls a new search to its top. */}
      <PagedList
        key={JSON.stringify([center, filters])}
        query={listQuery}
        renderItem={renderProviderCard}
        header={listHeader}
        empty={<NoProviders filters={filters} onChangeFilters={onChangeFilters} />}
      />
      {!hasMapFailed && (
        <View style={styles.toggle}>
          <Button
            label={t('showMap')}
            icon="map-outline"
            variant="inverse"
            shape="pill"
            size="small"
            onPress={onShowMap}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  toggle: { position: 'absolute', bottom: spacing.lg, alignSelf: 'center' },
});
