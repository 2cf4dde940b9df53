import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, TextInput, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../context/ThemeContext';
import { useKeyboardDidShow } from '../../hooks/useKeyboardDidShow';
import { spacing } from '../../theme/tokens';
import { Backdrop } from './Backdrop';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { SlideUpView } from './SlideUpView';
import { Text } from './Text';
import { scrollToView, ScrollViewContext } from './useScrollIntoView';

const FIELD_LABEL_HEIGHT = 40;

/**
 * A bottom sheet. Its children are mounted only while it is open.
 *
 * @param {object} props
 * @param {() => void} props.onClose Called by the close button, the backdrop and Android's back.
 * @param {import('react').ReactNode} [props.footer] Stays below the scrolling content.
 * @param {boolean} [props.scroll] When false, the sheet is full height and has no padding, for a
 *   child that scrolls itself.
 */
export function Sheet({ isOpen, ...props }) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ onClose, title, footer, scroll = true, children }) {
  const { t } = useTranslation('common');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef(null);

  // The keyboard shortens the content, and iOS then leaves the focused input under the footer.
  useKeyboardDidShow(() =>
    scrollToView(
      scrollViewRef.current,
      TextInput.State.currentlyFocusedInput(),
      FIELD_LABEL_HEIGHT,
    ),
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Backdrop onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.layer, { paddingTop: insets.top + spacing.xxl }]}
      >
        <SlideUpView
          style={[styles.sheet, !scroll && styles.fill, { paddingBottom: insets.bottom }]}
        >
          <Row style={styles.header}>
            <Text variant="title" role="heading" grow>
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </Row>
          <ScrollViewContext value={scrollViewRef}>
            {scroll ? (
              <ScrollView
                ref={scrollViewRef}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={styles.fill}>{children}</View>
            )}
          </ScrollViewContext>
          <ScrollViewContext value={null}>
            {footer && <View style={styles.footer}>{footer}</View>}
          </ScrollViewContext>
        </SlideUpView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = ({ colors, isDark, radii }) => ({
  layer: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    // The scrim alone does not separate a dark sheet from a dark screen.
    boxShadow: isDark ? `0px -1px 0px ${colors.controlBorder}` : undefined,
  },
  fill: { flex: 1 },
  header: { padding: spacing.gutter, paddingBottom: spacing.sm },
  content: { gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, padding: spacing.gutter, paddingTop: spacing.sm },
});
