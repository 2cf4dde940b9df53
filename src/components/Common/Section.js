import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { TitleBlock } from './TitleBlock';
import { Touchable } from './Touchable';

/**
 * @param {object} props
 * @param {{ label: string, icon?: string, onPress: () => void }} [props.action]
 */
export function Section({ title, subtitle, action, gap = 'md', children }) {
  return (
    <Stack gap={gap}>
      <Row>
        <TitleBlock title={title} subtitle={subtitle} variant="heading" role="heading" />
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            {action.icon && <Icon name={action.icon} size={18} color="accent" />}
            <Text variant="label" color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    // The touch target must not make the title row higher.
    marginVertical: -spacing.md,
  },
});
