import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Row, Stack, Text } from '../../components/Common';
import { NotificationIcon } from '../../components/Notifications/NotificationIcon';
import { useAuth } from '../../context/AuthContext';
import { useStyles } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../utils/text';

export function NotificationRow({ notification, onPress }) {
  const { t } = useTranslation('notifications');
  const { activeRole } = useAuth();
  const { formatRelativeTime, localizeText } = useFormat();
  const styles = useStyles(createStyles);
  const { createdAt, isRead, role, service } = notification;

  const title = localizeText(notification.title);
  const details = joinDetails([
    service && localizeText(service.name),
    formatRelativeTime(createdAt),
  ]);
  const otherRole = role && role !== activeRole && t(`otherRole.${role}`);

  return (
    <Card
      padding="md"
      aria-label={joinDetails([!isRead && t('unread'), title, details, otherRole])}
      onPress={onPress}
    >
      <Row gap="md">
        <NotificationIcon notification={notification} />
        <Stack gap="none" grow>
          <Text variant={isRead ? 'body' : 'bodyStrong'}>{title}</Text>
          <Text variant="caption" color="textSecondary">
            {details}
          </Text>
          {Boolean(otherRole) && (
            <Text variant="label" color="accent">
              {otherRole}
            </Text>
          )}
        </Stack>
        {!isRead && <View style={styles.unreadDot} />}
      </Row>
    </Card>
  );
}

const createStyles = ({ colors, radii }) => ({
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.accent },
});
