import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  ScreenHeader,
} from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { useBlockedUsers } from '../../hooks/useSafety';
import { useBlockActions } from '../../hooks/useSafetyActions';
import { joinDetails } from '../../utils/text';

function BlockedUserRow({ user, onUnblock }) {
  const { t } = useTranslation('safety');
  const { formatDate, formatDisplayName } = useFormat();
  const name = formatDisplayName(user);
  return (
    <ListRow
      isInsideGutter
      leading={<Avatar user={user} />}
      title={name}
      subtitle={t('blocked.since', { date: formatDate(user.blockedAt) })}
      trailing={
        <Button
          label={t('blocked.unblock')}
          aria-label={joinDetails([t('unblock.label'), name])}
          variant="secondary"
          size="small"
          onPress={onUnblock}
        />
      }
    />
  );
}

export function BlockedUsersScreen() {
  const { t } = useTranslation('safety');
  const query = useBlockedUsers();
  const { confirmUnblock } = useBlockActions();

  return (
    <Screen header={<ScreenHeader title={t('blocked.title')} />} scroll={false}>
      <PagedList
        query={query}
        skeleton="list"
        separator="divider"
        renderItem={({ item }) => (
          <BlockedUserRow user={item} onUnblock={() => confirmUnblock(item)} />
        )}
        empty={
          <EmptyState
            artwork={['shield', 'chat', 'check']}
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
