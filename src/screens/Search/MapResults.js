import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton } from '../../components/Common';
import { LocateFailureNotice } from '../../components/Location/LocateFailureNotice';
import { ProviderCard } from '../../components/Search/ProviderCard';
import { useProviderPins } from '../../hooks/useProviderSearch';
import { spacing } from '../../theme/tokens';
import { ClusterSheet } from './ClusterSheet';
import { HeaderScrim } from './HeaderScrim';
import { MapStatus } from './MapStatus';
import { NoProviders } from './NoProviders';
import { ProviderMap } from './ProviderMap';

/** @param {object} props.area The result of `useSearchArea`. */
export function MapResults({
  header,
  listQuery,
  area,
  filters,
  onChangeFilters,
  onShowList,
  onFailure,
}) {
  const { t } = useTranslation('search');
  const insets = useSafeAreaInsets();
  const pinsQuery = useProviderPins(area.center, filters);
  const [selectedIds, setSelectedIds] = useState([]);
  const [pan, setPan] = useState(null);
  const [areaRadiusKm, setAreaRadiusKm] = useState(null);

  const providers = pinsQuery.data ?? listQuery.items;
  const selectedProviders = providers.filter(({ id }) => selectedIds.includes(id));
  const selectedProvider = selectedProviders.length === 1 ? selectedProviders[0] : null;
  const isEmpty = pinsQuery.data?.length === 0 && !pinsQuery.isPlaceholderData;
  const isAtPannedArea = area.isAreaSearch && areaRadiusKm === filters.radiusKm;

  function searchPannedArea() {
    setAreaRadiusKm(filters.radiusKm);
    area.searchAround(pan.region);
  }

  function handlePan(region) {
    area.clearFailure();
    setPan(region && { region, from: area.center });
  }

  return (
    <View style={styles.screen}>
      <ProviderMap
        providers={providers}
        center={area.center}
        radiusKm={filters.radiusKm}
        keepsCamera={isAtPannedArea || pinsQuery.isPlaceholderData}
        selectedId={selectedProvider?.id}
        onSelect={setSelectedIds}
        onPan={handlePan}
        onFailure={onFailure}
      />
      <View style={styles.passThrough}>
        <HeaderScrim>{header}</HeaderScrim>
        <View style={styles.overlay}>
          <LocateFailureNotice failure={area.failure} />
          <MapStatus pinsQuery={pinsQuery} listQuery={listQuery} />
          {pan?.from === area.center && (
            <View style={styles.centered}>
              <Button
                label={t('map.searchArea')}
                icon="magnify"
                shape="pill"
                size="small"
                isBusy={area.isLocatingArea}
                onPress={searchPannedArea}
              />
            </View>
          )}
        </View>
      </View>
      <View style={[styles.overlay, { paddingBottom: insets.bottom + spacing.xxl }]}>
        <View style={styles.passThrough}>
          <View style={styles.centered}>
            <Button
              label={t('showList')}
              icon="format-list-bulleted"
              variant="inverse"
              shape="pill"
              size="small"
              onPress={onShowList}
            />
          </View>
          <View style={styles.locate}>
            <IconButton
              icon="crosshairs-gps"
              label={t('location:useMyLocation')}
              isBusy={area.isLocatingDevice}
              onPress={area.searchAroundDevice}
            />
          </View>
        </View>
        {selectedProvider && <ProviderCard provider={selectedProvider} isFloating />}
        {isEmpty && <NoProviders filters={filters} onChangeFilters={onChangeFilters} isFloating />}
      </View>
      <ClusterSheet providers={selectedProviders} onClose={() => setSelectedIds([])} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'space-between' },
  passThrough: { pointerEvents: 'box-none' },
  overlay: { gap: spacing.md, paddingHorizontal: spacing.gutter, pointerEvents: 'box-none' },
  centered: { alignSelf: 'center' },
  locate: { position: 'absolute', right: 0 },
});
