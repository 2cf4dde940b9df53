import { useTranslation } from 'react-i18next';

import { ConversationRow } from '../../components/Chat/ConversationRow';
import { useConversationItems } from '../../components/Chat/useConversationItems';
import { EmptyState, LargeHeader, PagedList, Screen } from '../../components/Common';
import { useAuth } from '../../context/AuthContext';
import { useCatchUpOptions, useConversations } from '../../hooks/useConversations';
import { Routes } from '../../navigation/routeNames';

const EMPTY_ACTION_ROUTES = { customer: Routes.Categories, provider: Routes.Leads };

const renderItem = ({ item }) => <ConversationRow item={item} />;

export function ChatListScreen({ navigation }) {
  const { t } = useTranslation('chat');
  const { activeRole } = useAuth();
  const query = useConversations(useCatchUpOptions());
  const items = useConversationItems(query.items);

  return (
    <Screen scroll={false} header={<LargeHeader title={t('navigation:tabs.chats')} />}>
      <PagedList
        query={query}
        items={items}
        renderItem={renderItem}
        skeleton="list"
        separator="divider"
        empty={
          <EmptyState
            artwork={['chat', 'mechanic', 'sparkles']}
            title={t('list.empty.title')}
            message={t(`list.empty.${activeRole}.message`)}
            action={{
              label: t(`list.empty.${activeRole}.action`),
              onPress: () => navigation.navigate(EMPTY_ACTION_ROUTES[activeRole]),
            }}
          />
        }
      />
    </Screen>
  );
}
