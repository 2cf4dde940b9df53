import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen, ScreenHeader, SegmentedControl } from '../../components/Common';
import { useOpenCounts } from '../../hooks/useModeration';
import { spacing } from '../../theme/tokens';
import { CaseQueue } from './CaseQueue';
import { CertificationQueue } from './CertificationQueue';
import { HistoryButton } from './HistoryButton';
import { UserSearch } from './UserSearch';

const TAB_COMPONENTS = {
  reports: CaseQueue,
  certifications: CertificationQueue,
  users: UserSearch,
};

export function ModerationScreen() {
  const { t } = useTranslation('moderation');
  const [tab, setTab] = useState('reports');
  const { caseCount, certificationCount } = useOpenCounts();
  const badgeCounts = { reports: caseCount, certifications: certificationCount };
  const TabComponent = TAB_COMPONENTS[tab];

  return (
    <Screen header={<ScreenHeader title={t('title')} actions={<HistoryButton />} />} scroll={false}>
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('title')}
          value={tab}
          onChange={setTab}
          options={Object.keys(TAB_COMPONENTS).map((value) => ({
            value,
            label: t(`tabs.${value}`),
            badgeCount: badgeCounts[value],
          }))}
        />
      </View>
      <TabComponent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
