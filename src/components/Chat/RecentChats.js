import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useConversations } from '../../hooks/useConversations';
import { Routes } from '../../navigation/routeNames';
import { spacing } from '../../theme/tokens';
import { ArtworkTile, Card, Divider, QueryView, Row, Section, TitleBlock } from '../Common';
import { ConversationRow } from './ConversationRow';
import { useConversationItems } from './useConversationItems';

const RECENT_CHAT_COUNT = 3;

export function RecentChats() {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const query = useConversations();
  const items = useConversationItems(query.items).slice(0, RECENT_CHAT_COUNT);
  const action = { label: t('common:seeAll'), onPress: () => navigation.navigate(Routes.Chats) };

  if (items.length === 0) {
    return (
      <Section title={t('recent.title')}>
        <QueryView query={query} skeleton="rows" isCompact>
          {() => (
            <Card>
              <Row gap="md">
                <ArtworkTile name="chat" size={48} />
                <TitleBlock
                  variant="bodyStrong"
                  title={t('list.empty.title')}
                  subtitle={t('recent.empty')}
                />
              </Row>
            </Card>
          )}
        </QueryView>
      </Section>
    );
  }

  return (
    <Section title={t('recent.title')} action={action}>
      <Card padding="none" gap="none" style={styles.card}>
        {items.map((item, index) => (
          <Fragment key={item.id}>
            {index > 0 && <Divider />}
            <ConversationRow item={item} isCompact />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
});
