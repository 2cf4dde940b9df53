import { StyleSheet, View } from 'react-native';

import { Avatar, Row, Stack, Text, Touchable, VerifiedBadge } from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';

/** Each line is truncated, so that a long name takes no height from the messages. */
export function ChatTitle({ user, isVerified = false, subtitle, onPress }) {
  const { formatDisplayName } = useFormat();
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={styles.title}>
      <Avatar user={user} size={38} />
      <Stack gap="none" grow>
        <Row gap="xs">
          <Text variant="bodyStrong" numberOfLines={1}>
            {formatDisplayName(user)}
          </Text>
          {isVerified && <VerifiedBadge />}
        </Row>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Stack>
    </Container>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: MIN_TOUCH_SIZE },
});
