import { StyleSheet } from 'react-native';
import { Snackbar as PaperSnackbar } from 'react-native-paper';

import { radii, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const ICONS = { success: 'check-circle', info: 'information', error: 'alert-circle' };

// Clears a screen's footer and the tab bar with its raised action.
const BOTTOM_OFFSET = 84;

/** The snackbar behind `useSnackbar`. */
export function Snackbar({ message, tone, action, onDismiss }) {
  const needsAttention = tone === 'error' || Boolean(action);
  return (
    <PaperSnackbar
      visible
      action={action}
      duration={needsAttention ? PaperSnackbar.DURATION_MEDIUM : PaperSnackbar.DURATION_SHORT}
      onDismiss={onDismiss}
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      <Row gap="md">
        <Icon name={ICONS[tone]} color={tone === 'error' ? 'onInverse' : 'accentOnInverse'} />
        <Text variant="label" color="onInverse" grow>
          {message}
        </Text>
      </Row>
    </PaperSnackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: BOTTOM_OFFSET },
  snackbar: { marginHorizontal: spacing.gutter, borderRadius: radii.control },
});
