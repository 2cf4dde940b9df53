import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row, Stack, Text, Touchable } from '../../components/Common';
import { NotificationIcon } from '../../components/Notifications/NotificationIcon';
import { useAuth } from '../../context/AuthContext';
import { useStyles } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../utils/text';

/** Without `onPress`, the row is not a button. */
export function NotificationRow({ notification, onPress }) {
  const { t } = useTranslation('notifications');
  const { activeRole } = useAuth();
  const { formatRelativeTime, localizeText } = useFormat();
  const styles = useStyles(createStyles);
  const { createdAt, isRead, role, service } = notification;
  const Container = onPress ? Touchable : View;

  const title = localizeText(notification.title);
  const serviceName = service && localizeText(service.name);
  const age = formatRelativeTime(createdAt);
  const otherRole = role && role !== activeRole && t(`otherRole.${role}`);
  const label = joinDetails([!isRead && t('unread'), title, serviceName, age, otherRole]);

  return (
    <Container accessible aria-label={onPress && label} onPress={onPress} style={styles.row}>
      <NotificationIcon notification={notification} />
      <Stack gap="none" grow>
        <Text variant={isRead ? 'body' : 'bodyStrong'}>{title}</Text>
        <Row gap="none">
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {serviceName}
          </Text>
          <Text variant="caption" color="textSecondary" style={styles.age}>
            {serviceName ? ` · ${age}` : age}
          </Text>
        </Row>
        {Boolean(otherRole) && (
          <Text variant="label" color="accent">
            {otherRole}
          </Text>
        )}
      </Stack>
      {!isRead && <View style={styles.unreadDot} />}
    </Container>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.md },
  age: { flexShrink: 0 },
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.accent },
});
