import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnreadNotificationCount } from '../../hooks/useNotifications';
import { Routes } from '../../navigation/routeNames';
import { IconButton } from '../Common';

export function NotificationBell() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();

  return (
    <IconButton
      icon="bell-outline"
      label={unreadCount > 0 ? t('bellWithUnread', { unreadCount }) : t('title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate(Routes.Notifications)}
    />
  );
}
