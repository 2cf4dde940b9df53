import { useTranslation } from 'react-i18next';

import { Card, IconTile, Row, Tag, Text, TitleBlock } from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../utils/text';
import { ACTION_TILES } from './moderationIcons';

/** `children` are the card's buttons. */
export function DecisionCard({ decision, children }) {
  const { t } = useTranslation('moderation');
  const { formatDateTime, formatDisplayName } = useFormat();
  const outcome = t(`outcomes.${decision.action}`, { context: decision.targetType });
  const subjectName = formatDisplayName(decision.subject);
  const text = decision.reason ?? decision.excerpt;

  return (
    <Card gap="sm" role="group" aria-label={joinDetails([outcome, subjectName])}>
      <Row gap="md">
        <IconTile {...ACTION_TILES[decision.action]} />
        <TitleBlock variant="bodyStrong" title={outcome} subtitle={subjectName} />
      </Row>
      {Boolean(text) && <Text>{text}</Text>}
      <Text variant="caption" color="textSecondary">
        {joinDetails([
          t('history.decidedBy', { name: formatDisplayName(decision.moderator) }),
          formatDateTime(decision.createdAt),
        ])}
      </Text>
      {decision.reversedAt !== null && (
        <Row>
          <Tag
            icon="undo"
            tone="info"
            label={joinDetails([
              t('history.reversedBy', { name: formatDisplayName(decision.reversedBy) }),
              formatDateTime(decision.reversedAt),
            ])}
          />
        </Row>
      )}
      {children}
    </Card>
  );
}
