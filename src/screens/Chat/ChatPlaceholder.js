import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  EmptyState,
  ErrorState,
  Row,
  Skeleton,
  SkeletonBlock,
  Stack,
} from '../../components/Common';
import { radii, spacing } from '../../theme/tokens';

const SKELETON_BUBBLES = [
  { justify: 'end', width: '64%', height: 62 },
  { justify: 'start', width: '52%', height: 42 },
  { justify: 'end', width: '40%', height: 42 },
  { justify: 'start', width: '68%', height: 62 },
];

function MessageSkeleton() {
  return (
    <Stack grow justify="end" padding="gutter">
      <Skeleton>
        {SKELETON_BUBBLES.map(({ justify, ...size }) => (
          <Row key={size.width} justify={justify}>
            <SkeletonBlock radius={radii.card} {...size} />
          </Row>
        ))}
      </Skeleton>
    </Stack>
  );
}

/** What a chat without messages shows. A new chat needs no history, so it also works offline. */
export function ChatPlaceholder({ query, isNew }) {
  const { t } = useTranslation('chat');
  const isEmpty = Boolean(query.data) || (isNew && query.isError);
  if (!isEmpty && !query.isError) return <MessageSkeleton />;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {isEmpty ? (
        <EmptyState
          artwork={['chat', 'handshake', 'sparkles']}
          title={t('empty.title')}
          message={t('empty.message')}
        />
      ) : (
        <ErrorState error={query.error} onRetry={query.refetch} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.gutter },
});
