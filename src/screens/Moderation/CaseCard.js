import { useTranslation } from 'react-i18next';

import { Card, IconTile, Row, Tag, TitleBlock } from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../utils/text';
import { TARGET_ICONS } from './moderationIcons';
import { SnapshotView } from './SnapshotView';
import { StatusTag } from './StatusTag';

export function CaseCard({ moderationCase, onPress }) {
  const { t } = useTranslation('moderation');
  const { formatDisplayName, formatRelativeTime } = useFormat();
  const { targetType, subject, reasons, reportCount, sanctionCount } = moderationCase;

  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconTile icon={TARGET_ICONS[targetType]} />
        <TitleBlock
          variant="bodyStrong"
          numberOfLines={1}
          title={formatDisplayName(subject)}
          subtitle={joinDetails([
            t(`targetTypes.${targetType}`),
            formatRelativeTime(moderationCase.createdAt),
          ])}
        />
      </Row>
      <SnapshotView snapshot={moderationCase.snapshot} isPreview />
      <Row wrap>
        <Tag
          label={t('queue.reportCount', { count: reportCount })}
          tone={reportCount > 1 ? 'error' : 'neutral'}
        />
        {reasons.map((reason) => (
          <Tag key={reason} label={t(`safety:reasons.${reason}`)} tone="warning" />
        ))}
        {sanctionCount > 0 && (
          <Tag icon="history" label={t('queue.sanctionCount', { count: sanctionCount })} />
        )}
        <StatusTag status={moderationCase.subjectStatus} />
      </Row>
    </Card>
  );
}
