import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState, PagedList, SearchField, Text } from '../../components/Common';
import { useUserMatches } from '../../hooks/useModeration';
import { spacing } from '../../theme/tokens';
import { UserRow } from './UserRow';

// The server searches only for text that has a word of three letters or digits.
const SEARCHABLE_TEXT = /[\p{L}\p{N}]{3}/u;

function UserMatches({ text }) {
  const { t } = useTranslation('moderation');
  const query = useUserMatches(text);
  return (
    <PagedList
      query={query}
      items={query.data?.items ?? []}
      skeleton="list"
      separator="divider"
      header={
        query.data?.hasMore && (
          <Text variant="caption" color="textSecondary">
            {t('users.hasMore')}
          </Text>
        )
      }
      renderItem={({ item }) => (
        <UserRow user={item} status={item.status} subtitle={item.email} isInsideGutter />
      )}
      empty={
        <EmptyState
          artwork={['search']}
          title={t('users.emptyTitle')}
          message={t('users.emptyMessage')}
        />
      }
    />
  );
}

export function UserSearch() {
  const { t } = useTranslation('moderation');
  const [text, setText] = useState('');
  const searchText = text.trim();

  return (
    <>
      <View style={styles.searchField}>
        <SearchField value={text} onChangeText={setText} placeholder={t('users.placeholder')} />
      </View>
      {SEARCHABLE_TEXT.test(searchText) ? (
        <UserMatches text={searchText} />
      ) : (
        <ScrollView contentContainerStyle={styles.prompt}>
          <EmptyState
            artwork={['search']}
            title={t('users.promptTitle')}
            message={t('users.promptMessage')}
            isCompact
          />
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  prompt: { padding: spacing.gutter },
});
