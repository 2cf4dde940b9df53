import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuth } from '../../context/AuthContext';
import { findCachedConversation } from '../../hooks/chatCache';
import { useFormat } from '../../hooks/useFormat';
import { useMarkNotificationsRead } from '../../hooks/useNotifications';
import { navigationRef } from '../../navigation/navigationRef';
import {
  getShownTargetId,
  getTargetRoute,
  isChatOfConversation,
} from '../../navigation/notificationTargets';
import { Routes } from '../../navigation/routeNames';
import { fetchConversation } from '../../services/api/conversations';
import { Avatar } from '../Common';
import { NotificationIcon } from './NotificationIcon';
import { useOpenRoute } from './useOpenRoute';

/** False while a screen such as DeletionPending has replaced the routes that a banner opens. */
function canOpenTargets() {
  return (
    navigationRef.isReady() &&
    navigationRef.getRootState().routeNames.includes(Routes.Notifications)
  );
}

/** Resolves to null if the conversation cannot be loaded. The tab's badge still shows the message. */
async function loadConversation(queryClient, conversationId) {
  const cachedConversation = findCachedConversation(queryClient, ({ id }) => id === conversationId);
  // Not a query: the 'conversation:update' event that follows a message would cancel it.
  return cachedConversation ?? fetchConversation(conversationId).catch(() => null);
}

/** Holds the props of the newest banner. An event that the visible screen shows itself gets none. */
export function useBanner() {
  const { t } = useTranslation('notifications');
  const { account } = useAuth();
  const { formatDisplayName, localizeText } = useFormat();
  const queryClient = useQueryClient();
  const { mutate: markRead } = useMarkNotificationsRead();
  const openRoute = useOpenRoute();
  const [banner, setBanner] = useState(null);
  const hideBanner = useCallback(() => setBanner(null), []);

  function showNotification(notification) {
    if (!account.bannersEnabled || !canOpenTargets()) return;
    const { id, role, service, targetId, title } = notification;
    const route = navigationRef.getCurrentRoute();
    if (route.name === Routes.Notifications || getShownTargetId(route) === targetId) return;

    setBanner({
      id,
      leading: <NotificationIcon notification={notification} />,
      title: localizeText(title),
      subtitle: service && localizeText(service.name),
      onPress() {
        markRead({ targetId });
        openRoute(getTargetRoute(notification) ?? { name: Routes.Notifications }, role);
      },
    });
  }

  async function showMessage({ id, conversationId, senderId, text }) {
    if (!account.bannersEnabled || senderId === account.id) return;
    const conversation = await loadConversation(queryClient, conversationId);
    if (!conversation || !canOpenTargets()) return;
    const route = navigationRef.getCurrentRoute();
    if (route.name === Routes.Chats || isChatOfConversation(route, conversation)) return;

    setBanner({
      id,
      leading: <Avatar user={conversation.counterpart} />,
      title: formatDisplayName(conversation.counterpart),
      subtitle: text ?? t('banner.photo'),
      onPress: () =>
        openRoute({ name: Routes.Chat, params: { conversationId } }, conversation.role),
    });
  }

  return { banner, showNotification, showMessage, hideBanner };
}
