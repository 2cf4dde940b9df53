import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  PagedList,
  Row,
  SegmentedControl,
  Tag,
  Text,
} from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { useHideContent, useUserContent } from '../../hooks/useModeration';
import { SnapshotView } from './SnapshotView';
import { useDecisionFeedback } from './useDecisionFeedback';

const CONTENT_TYPES = ['portfolio', 'reply', 'review'];

function ContentCard({ content }) {
  const { t } = useTranslation('moderation');
  const { formatDateTime } = useFormat();
  const { mutateAsync, isPending } = useHideContent();
  const { announceDecision } = useDecisionFeedback();
  const target = { targetType: content.targetType, targetId: content.id };

  return (
    <Card>
      <SnapshotView snapshot={content.snapshot} />
      <Row>
        <Text variant="caption" color="textSecondary" grow>
          {formatDateTime(content.createdAt)}
        </Text>
        {content.isHidden ? (
          <Tag label={t('hidden')} icon="eye-off-outline" tone="warning" />
        ) : (
          <Button
            label={t('actions.hide')}
            icon="eye-off-outline"
            variant="secondary"
            size="small"
            isBusy={isPending}
            onPress={() => announceDecision(mutateAsync(target))}
          />
        )}
      </Row>
    </Card>
  );
}

/** The public content that `user` wrote, below `header`. */
export function UserContentList({ user, header }) {
  const { t } = useTranslation('moderation');
  const [targetType, setTargetType] = useState(
    user.roles.includes('provider') ? 'portfolio' : 'review',
  );

  return (
    <PagedList
      query={useUserContent(user.id, targetType)}
      header={
        <>
          {header}
          <SegmentedControl
            label={t('user.contentLabel')}
            value={targetType}
            onChange={setTargetType}
            options={CONTENT_TYPES.map((value) => ({ value, label: t(`filters.${value}`) }))}
          />
        </>
      }
      renderItem={({ item }) => <ContentCard key={item.id} content={item} />}
      empty={<EmptyState artwork={['inbox']} title={t(`user.empty.${targetType}`)} isCompact />}
    />
  );
}
