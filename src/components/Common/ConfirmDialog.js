import { useTranslation } from 'react-i18next';
import { Modal, Platform, ScrollView, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useStyles } from '../../context/ThemeContext';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';

// iOS cannot present a Modal from the root while a Sheet's Modal is presented.
function DialogLayer({ label, onRequestClose, children }) {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}

/** The dialog behind `useConfirm`. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  hasCancelButton = true,
  alternative,
  onClose,
}) {
  const { t } = useTranslation('common');
  const styles = useStyles(createStyles);
  const cancel = () => onClose(false);

  function chooseAlternative() {
    cancel();
    alternative.onPress();
  }

  return (
    <DialogLayer label={title} onRequestClose={cancel}>
      <View style={styles.layer} onAccessibilityEscape={cancel}>
        <Backdrop onPress={cancel} />
        <View role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <Stack gap="sm">
              <Text variant="title" role="heading">
                {title}
              </Text>
              {Boolean(message) && <Text color="textSecondary">{message}</Text>}
            </Stack>
            <Stack gap="sm">
              <Button
                label={confirmLabel ?? t('confirm')}
                variant={isDestructive ? 'destructive' : 'primary'}
                onPress={() => onClose(true)}
              />
              {alternative && (
                <Button label={alternative.label} variant="secondary" onPress={chooseAlternative} />
              )}
              {hasCancelButton && (
                <Button label={cancelLabel ?? t('cancel')} variant="secondary" onPress={cancel} />
              )}
            </Stack>
          </ScrollView>
        </View>
      </View>
    </DialogLayer>
  );
}

const createStyles = ({ colors, radii, shadows, spacing }) => ({
  layer: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    maxHeight: '80%',
    width: '88%',
    maxWidth: 400,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: { padding: spacing.xxl, gap: spacing.xl },
});
