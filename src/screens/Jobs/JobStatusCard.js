import { useTranslation } from 'react-i18next';

import { Card, Notice, Row, TitleBlock } from '../../components/Common';
import { getCounterpart } from '../../components/Jobs/getCounterpart';
import { JobStateTag } from '../../components/Jobs/JobStateTag';
import { useFormat } from '../../hooks/useFormat';
import { JobTracker } from './JobTracker';

export function JobStatusCard({ job }) {
  const { t } = useTranslation('jobs');
  const { formatDate, formatDisplayName, localizeText } = useFormat();

  return (
    <Card gap="lg">
      <Row>
        <TitleBlock
          variant="title"
          role="heading"
          title={localizeText(job.service.name)}
          subtitle={
            job.completedAt
              ? t('detail.completedOn', { date: formatDate(job.completedAt) })
              : t('detail.hiredOn', { date: formatDate(job.createdAt) })
          }
        />
        <JobStateTag state={job.state} />
      </Row>
      {job.state === 'cancelled' ? (
        <Notice
          tone="neutral"
          icon="close-circle-outline"
          title={
            job.cancelledBy === job.role
              ? t('detail.cancelledByYou')
              : t('detail.cancelledBy', { name: formatDisplayName(getCounterpart(job)) })
          }
          message={job.cancellationReason}
        />
      ) : (
        <JobTracker job={job} />
      )}
    </Card>
  );
}
