import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row, Tag, Text, Touchable } from '../../components/Common';
import { useStyles } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { hasMessageOptions } from './MessageActionSheet';
import { MessagePhoto } from './MessagePhoto';
import { MessageStatus } from './MessageStatus';

const BUBBLE_STYLE_NAMES = { received: 'received', sent: 'sent', read: 'sent' };

/** `message` is a stored message or an outbox entry. The props come from `buildMessageRows`. */
function MessageRowContent({ id, message, time, status, startsDay, onOpenPhoto, onSelect }) {
  const { t } = useTranslation('chat');
  const styles = useStyles(createStyles);
  const { formatDay } = useFormat();
  const styleName = BUBBLE_STYLE_NAMES[status] ?? 'unsent';
  const bubbleStyle = [styles.bubble, styles[styleName]];

  const selectRow = () => onSelect(id);
  const selectionProps = hasMessageOptions({ message, status }) && {
    onLongPress: selectRow,
    accessibilityActions: [{ name: 'longpress', label: t('message.options') }],
    onAccessibilityAction: selectRow,
  };

  return (
    <View testID="message" style={styles.row}>
      {startsDay && (
        <Row justify="center" style={styles.day}>
          <Tag label={formatDay(time)} />
        </Row>
      )}
      <View style={status === 'received' ? styles.start : styles.end}>
        {message.text === null ? (
          <MessagePhoto
            message={message}
            onOpen={onOpenPhoto}
            style={bubbleStyle}
            {...selectionProps}
          />
        ) : (
          <Touchable role="none" style={[bubbleStyle, styles.text]} {...selectionProps}>
            <Text color={styleName === 'sent' ? 'onAccent' : 'text'}>{message.text}</Text>
          </Touchable>
        )}
        <MessageStatus message={message} time={time} status={status} />
      </View>
    </View>
  );
}

export const MessageRow = memo(MessageRowContent);

const createStyles = ({ colors, isDark, radii, spacing }) => ({
  row: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  day: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  start: { alignItems: 'flex-start', gap: spacing.xs },
  end: { alignItems: 'flex-end', gap: spacing.xs },
  bubble: { maxWidth: '82%', borderRadius: radii.card + 2, overflow: 'hidden' },
  text: { paddingHorizontal: 14, paddingVertical: 10 },
  received: {
    borderBottomLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: isDark ? colors.muted : colors.card,
  },
  sent: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.accent },
  unsent: { borderBottomRightRadius: spacing.xs, backgroundColor: colors.accentTint },
});
