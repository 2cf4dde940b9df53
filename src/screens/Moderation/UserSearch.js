import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyState, PagedList, SearchField, Stack, Text } from '../../components/Common';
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
      skeleton="rows"
      header={
        query.data?.hasMore && (
          <Text variant="caption" color="textSecondary">
            {t('users.hasMore')}
          </Text>
        )
      }
      renderItem={({ item }) => (
        <Card padding="none">
          <UserRow user={item} status={item.status} subtitle={item.email} />
        </Card>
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
  const searchText = useDeferredValue(text.trim());

  return (
    <>
      <Stack style={{ paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs }}>
        <SearchField value={text} onChangeText={setText} placeholder={t('users.placeholder')} />
      </Stack>
      {SEARCHABLE_TEXT.test(searchText) ? (
        <UserMatches text={searchText} />
      ) : (
        <Stack padding="lg">
          <EmptyState
            artwork={['search']}
            title={t('users.promptTitle')}
            message={t('users.promptMessage')}
            isCompact
          />
        </Stack>
      )}
    </>
  );
}
