import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  Card,
  EmptyState,
  PagedList,
  Row,
  Screen,
  ScreenHeader,
  TitleBlock,
} from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { useBlockedUsers } from '../../hooks/useSafety';
import { useBlockActions } from '../../hooks/useSafetyActions';

function BlockedUserCard({ user, onUnblock }) {
  const { t } = useTranslation('safety');
  const { formatDay, formatDisplayName } = useFormat();
  return (
    <Card>
      <Row gap="md">
        <Avatar user={user} size={44} />
        <TitleBlock title={formatDisplayName(user)} subtitle={formatDay(user.blockedAt)} />
        <Button label={t('unblock.label')} variant="secondary" size="small" onPress={onUnblock} />
      </Row>
    </Card>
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
        skeleton="rows"
        renderItem={({ item }) => (
          <BlockedUserCard user={item} onUnblock={() => confirmUnblock(item)} />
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
