import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  PagedList,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '../../components/Common';
import { useOpenRoute } from '../../components/Notifications/useOpenRoute';
import { useAuth } from '../../context/AuthContext';
import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '../../hooks/useNotifications';
import { useRunAction } from '../../hooks/useRunAction';
import { getTargetRoute } from '../../navigation/notificationTargets';
import { Routes } from '../../navigation/routeNames';
import { NotificationRow } from './NotificationRow';

const MAX_SHOWN_COUNT = 99;

function UnreadSummary({ unreadCount }) {
  const { t } = useTranslation('notifications');
  const { account } = useAuth();
  const runAction = useRunAction();
  const { mutateAsync: markRead, isPending } = useMarkNotificationsRead();
  const shownCount = unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount;

  const markAllRead = () => runAction(() => markRead({}));

  return (
    <Row justify="between" wrap>
      <Text variant="label" color="textSecondary">
        {t('newCount', { shownCount })}
      </Text>
      {account.status === 'active' && (
        <Button
          variant="text"
          size="small"
          icon="check-all"
          label={t('markAllRead')}
          isBusy={isPending}
          onPress={markAllRead}
        />
      )}
    </Row>
  );
}

export function NotificationsScreen({ navigation }) {
  const { t } = useTranslation('notifications');
  const { activeRole } = useAuth();
  const notifications = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const { mutate: markRead } = useMarkNotificationsRead();
  const openRoute = useOpenRoute();
  const hasUnreadItems = unreadCount > 0 && notifications.items.length > 0;

  function renderNotification({ item: notification }) {
    const { isRead, role, targetId } = notification;
    const route = getTargetRoute(notification);

    function openNotification() {
      if (!isRead) markRead({ targetId });
      if (route) openRoute(route, role);
    }

    const onPress = route || !isRead ? openNotification : undefined;
    return <NotificationRow notification={notification} onPress={onPress} />;
  }

  function runEmptyAction() {
    if (activeRole === 'provider') navigation.popTo(Routes.Tabs, { screen: Routes.Leads });
    else navigation.navigate(Routes.RequestWizard);
  }

  return (
    <Screen header={<ScreenHeader title={t('title')} />} scroll={false}>
      <PagedList
        query={notifications}
        skeleton="list"
        separator="divider"
        header={hasUnreadItems && <UnreadSummary unreadCount={unreadCount} />}
        renderItem={renderNotification}
        empty={
          <EmptyState
            artwork={['bell', 'mailbox', 'sparkles']}
            title={t('empty.title')}
            message={t(`empty.${activeRole}`)}
            action={{ label: t(`empty.${activeRole}Action`), onPress: runEmptyAction }}
          />
        }
      />
    </Screen>
  );
}
