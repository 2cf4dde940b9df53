import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Notice, OfflineNotice, Row, Spinner, Text } from '../../components/Common';
import { spacing } from '../../theme/tokens';

// The server's limit for `GET /providers/pins`.
const MAX_PIN_COUNT = 200;

function StatusPill({ label, isBusy }) {
  return (
    <Card isFloating padding="sm" role="status" style={styles.pill}>
      <Row>
        {isBusy && <Spinner />}
        <Text variant="label">{label}</Text>
      </Row>
    </Card>
  );
}

/** The loading, offline and error states of the map. Offline, it shows the list's cached results. */
export function MapStatus({ pinsQuery, listQuery }) {
  const { t } = useTranslation('search');
  const { data: pins, error } = pinsQuery;

  if (pinsQuery.isPending || pinsQuery.isPlaceholderData) {
    return <StatusPill label={t('map.loading')} isBusy />;
  }
  if (pins) {
    return (
      <>
        <OfflineNotice query={pinsQuery} />
        {pins.length === MAX_PIN_COUNT && (
          <StatusPill label={t('map.pinLimit', { count: pins.length })} />
        )}
      </>
    );
  }

  const retry = () => Promise.all([pinsQuery.refetch(), listQuery.refetch()]);
  if (listQuery.data && (error.code === 'offline' || listQuery.isRefetchError)) {
    return <OfflineNotice query={{ ...listQuery, refetch: retry }} />;
  }
  return (
    <Notice
      tone="error"
      title={t(error.isNetworkError ? 'common:offline.title' : 'common:error.title')}
      message={error.message}
      action={{ label: t('common:retry'), onPress: retry }}
    />
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center', paddingHorizontal: spacing.md },
});
