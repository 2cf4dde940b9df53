import { useTranslation } from 'react-i18next';

import { LargeHeader, Screen } from '../../components/Common';
import { JobList } from '../../components/Jobs/JobList';

export function JobsScreen() {
  const { t } = useTranslation('navigation');

  return (
    <Screen scroll={false} header={<LargeHeader title={t('tabs.jobs')} />}>
      <JobList role="provider" />
    </Screen>
  );
}
