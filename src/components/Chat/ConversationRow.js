import { useNavigation } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAuth } from '../../context/AuthContext';
import { useFormat } from '../../hooks/useFormat';
import { Routes } from '../../navigation/routeNames';
import { spacing } from '../../theme/tokens';
import { joinDetails } from '../../utils/text';
import { Avatar, Badge, Icon, Row, Stack, Text, Touchable, VerifiedBadge } from '../Common';
import { STATUS_ICONS } from './statusIcons';

/** Returns the status of the previewed message, or null unless the account wrote it. */
function getPreviewStatus({ unsentEntry, conversation }, accountId) {
  if (unsentEntry) return unsentEntry.status === 'pending' ? 'sending' : 'failed';
  const message = conversation.lastMessage;
  if (message?.senderId !== accountId) return null;
  return message.readAt ? 'read' : 'sent';
}

function getRouteParams({ conversation, unsentEntry }) {
  const conversationId = conversation?.id ?? unsentEntry.target.conversationId;
  return conversationId ? { conversationId } : unsentEntry.target.opening;
}

/** `item` comes from `useConversationItems`. A compact row has no service line. */
function ConversationRowContent({ item, isCompact = false }) {
  const { t } = useTranslation('chat');
  const { account, activeRole } = useAuth();
  const navigation = useNavigation();
  const { formatDisplayName, formatTimeOrDay, localizeText } = useFormat();
  const { conversation, unsentEntry, timeMs } = item;
  const { counterpart } = conversation ?? unsentEntry.target;
  const unreadCount = conversation?.unreadCount ?? 0;
  const isUnread = unreadCount > 0;

  const name = formatDisplayName(counterpart);
  const message = unsentEntry ?? conversation.lastMessage;
  const preview = message ? (message.text ?? t('photo')) : t('list.noMessages');
  const status = getPreviewStatus(item, account.id);
  const time = formatTimeOrDay(timeMs);
  const context = joinDetails([
    conversation && conversation.role !== activeRole && t(`list.role.${conversation.role}`),
    !isCompact && conversation?.request && localizeText(conversation.request.service.name),
  ]);
  const statusLabel = status && t(`status.${status}`);
  const unreadLabel = isUnread && t('list.unread', { count: unreadCount });

  return (
    <Touchable
      aria-label={joinDetails([name, context, preview, statusLabel, time, unreadLabel])}
      onPress={() => navigation.navigate(Routes.Chat, getRouteParams(item))}
      style={styles.row}
    >
      <Avatar user={counterpart} size={isCompact ? 48 : 54} />
      <Stack gap="none" grow>
        <Row>
          <Row gap="xs" grow>
            <Text variant="bodyStrong" numberOfLines={1}>
              {name}
            </Text>
            {conversation?.isCounterpartVerified && <VerifiedBadge />}
          </Row>
          <Text
            variant={isUnread ? 'tinyStrong' : 'tiny'}
            color={isUnread ? 'accent' : 'textSecondary'}
          >
            {time}
          </Text>
        </Row>
        {Boolean(context) && (
          <Text variant="tinyStrong" color="accent" numberOfLines={1} style={styles.context}>
            {context}
          </Text>
        )}
        <Row gap="xs">
          {status && <Icon size={15} {...STATUS_ICONS[status]} />}
          {message?.text === null && <Icon name="image-outline" size={15} color="textSecondary" />}
          <Text
            variant={isUnread ? 'label' : 'caption'}
            color={isUnread ? 'text' : 'textSecondary'}
            numberOfLines={1}
            grow
          >
            {preview}
          </Text>
          <Badge count={unreadCount} tone="accent" />
        </Row>
      </Stack>
    </Touchable>
  );
}

// A refetch that reorders the list gives every conversation a new object.
export const ConversationRow = memo(
  ConversationRowContent,
  (previous, next) => replaceEqualDeep(previous, next) === previous,
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  context: { marginBottom: 2 },
});
