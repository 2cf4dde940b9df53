import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState, ErrorState, Row, Skeleton, SkeletonBlock } from '../../components/Common';
import { radii, spacing } from '../../theme/tokens';

const SKELETON_BUBBLES = [
  { justify: 'end', width: '64%', height: 62 },
  { justify: 'start', width: '52%', height: 42 },
  { justify: 'end', width: '40%', height: 42 },
  { justify: 'start', width: '68%', height: 62 },
];

/** What a chat without messages shows. A new chat needs no history, so it also works offline. */
export function ChatPlaceholder({ query, isNew }) {
  const { t } = useTranslation('chat');

  function renderContent() {
    if (query.data || (isNew && query.isError)) {
      return (
        <EmptyState
          artwork={['chat', 'handshake', 'sparkles']}
          title={t('empty.title')}
          message={t('empty.message')}
        />
      );
    }
    if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return (
      <Skeleton>
        {SKELETON_BUBBLES.map(({ justify, ...size }) => (
          <Row key={size.width} justify={justify}>
            <SkeletonBlock radius={radii.card} {...size} />
          </Row>
        ))}
      </Skeleton>
    );
  }

  return <ScrollView contentContainerStyle={styles.content}>{renderContent()}</ScrollView>;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', padding: spacing.gutter },
});
