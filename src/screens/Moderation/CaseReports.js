import { useTranslation } from 'react-i18next';

import { Card, Row, Section, Tag, Text } from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../utils/text';
import { SnapshotView } from './SnapshotView';

export function CaseReports({ moderationCase: { reports, reportCount } }) {
  const { t } = useTranslation('moderation');
  const { formatDisplayName, formatRelativeTime } = useFormat();

  return (
    <Section
      title={t('queue.reportCount', { count: reportCount })}
      subtitle={reports.length < reportCount && t('case.firstReports', { limit: reports.length })}
      gap="sm"
    >
      {reports.map((report) => (
        <Card key={report.id} gap="sm">
          <Row>
            <Tag label={t(`safety:reasons.${report.reason}`)} tone="warning" />
          </Row>
          {Boolean(report.details) && <Text>{report.details}</Text>}
          {report.snapshot && (
            <>
              <Text variant="label" color="textSecondary">
                {t('case.reporterSnapshot')}
              </Text>
              <SnapshotView snapshot={report.snapshot} />
            </>
          )}
          <Text variant="caption" color="textSecondary">
            {joinDetails([
              formatDisplayName(report.reporter),
              formatRelativeTime(report.createdAt),
            ])}
          </Text>
        </Card>
      ))}
    </Section>
  );
}
