import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { BackButton } from './BackButton';
import { Row } from './Row';
import { Text } from './Text';

/**
 * @param {object} props
 * @param {() => void} [props.onBack] Defaults to the navigator's back action.
 * @param {import('react').ReactNode} [props.actions] IconButtons or an OverflowMenu.
 * @param {import('react').ReactNode} [props.children] Replaces the centered title.
 */
export function ScreenHeader({ title, hasBackButton = true, onBack, actions, children }) {
  return (
    <Row style={styles.header}>
      <View style={styles.side}>{hasBackButton && <BackButton onPress={onBack} />}</View>
      <View style={styles.center}>
        {children}
        {Boolean(title) && (
          <Text variant="heading" role="heading" align="center" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {(actions || !children) && (
        <Row justify="end" style={styles.side}>
          {actions}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  side: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  center: { flex: 1 },
});
