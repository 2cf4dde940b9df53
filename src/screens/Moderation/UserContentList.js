import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  PagedList,
  Row,
  Section,
  SegmentedControl,
  Tag,
  Text,
} from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { useHideContent, useUserContent } from '../../hooks/useModeration';
import { SnapshotView } from './SnapshotView';
import { useDecisionFeedback } from './useDecisionFeedback';

const PROVIDER_CONTENT_TYPES = ['portfolio', 'reply', 'review'];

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
  const isProvider = user.roles.includes('provider');
  const [targetType, setTargetType] = useState(isProvider ? 'portfolio' : 'review');

  return (
    <PagedList
      query={useUserContent(user.id, targetType)}
      header={
        <>
          {header}
          {isProvider ? (
            <SegmentedControl
              label={t('user.contentLabel')}
              value={targetType}
              onChange={setTargetType}
              options={PROVIDER_CONTENT_TYPES.map((value) => ({
                value,
                label: t(`filters.${value}`),
              }))}
            />
          ) : (
            <Section title={t('filters.review')} />
          )}
        </>
      }
      renderItem={({ item }) => <ContentCard key={item.id} content={item} />}
      empty={<EmptyState artwork={['inbox']} title={t(`user.empty.${targetType}`)} isCompact />}
    />
  );
}
