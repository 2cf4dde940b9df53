import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../context/ThemeContext';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Icon } from './Icon';
import { SlideUpView } from './SlideUpView';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = { success: 'check-circle', info: 'information', error: 'alert-circle' };
const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

// Clears a screen's footer and the tab bar with its raised action.
const BOTTOM_OFFSET = 92;

/** The snackbar behind `useSnackbar`. Without an action, touches pass through it. */
export function Snackbar({ message, tone, action, onDismiss }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const durationMs = tone === 'error' || action ? LONG_DURATION_MS : SHORT_DURATION_MS;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timeoutId = setTimeout(onDismiss, durationMs);
    return () => clearTimeout(timeoutId);
  }, [message, durationMs, onDismiss]);

  function runAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[
        styles.layer,
        { bottom: insets.bottom + BOTTOM_OFFSET, pointerEvents: action ? 'auto' : 'none' },
      ]}
    >
      <SlideUpView style={styles.snackbar}>
        <Icon name={ICONS[tone]} color={tone === 'error' ? 'onInverse' : 'accentOnInverse'} />
        <Text variant="label" color="onInverse" grow style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={runAction} style={styles.action}>
            <Text variant="label" color="accentOnInverse">
              {action.label}
            </Text>
          </Touchable>
        )}
      </SlideUpView>
    </KeyboardStickyView>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }) => ({
  layer: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
  },
  message: { paddingVertical: spacing.md },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
