import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LargeHeader, Screen, SegmentedControl } from '../../components/Common';
import { JobList } from '../../components/Jobs/JobList';
import { spacing } from '../../theme/tokens';
import { RequestList } from './RequestList';

const SEGMENTS = ['requests', 'jobs'];

/** The segment and the filter are route params, so that other screens can choose them. */
export function RequestsScreen({ navigation, route }) {
  const { t } = useTranslation('requests');
  const segment = route.params?.segment === 'jobs' ? 'jobs' : 'requests';

  return (
    <Screen scroll={false} header={<LargeHeader title={t('title', { context: segment })} />}>
      <View style={styles.segments}>
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      </View>
      {segment === 'jobs' ? (
        <JobList role="customer" />
      ) : (
        <RequestList
          filter={route.params?.filter}
          onFilterChange={(filter) => navigation.setParams({ filter })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
