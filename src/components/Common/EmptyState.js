import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button } from './Button';
import { Illustration } from './Illustration';
import { Stack } from './Stack';
import { Text } from './Text';

// On a shorter screen, the full illustration would push the actions under the tab bar.
const MIN_TALL_SCREEN_HEIGHT = 700;

/**
 * @param {object} props
 * @param {string[]} props.artwork The names for an Illustration.
 * @param {object} [props.action] The props of the primary Button: `{ label, onPress }`.
 * @param {object} [props.secondaryAction] The props of the secondary Button.
 * @param {boolean} [props.isCompact] For a section of a screen rather than the whole screen.
 */
export function EmptyState({
  artwork,
  title,
  message,
  action,
  secondaryAction,
  isCompact = false,
}) {
  const isTallScreen = useWindowDimensions().height >= MIN_TALL_SCREEN_HEIGHT;
  const regularStyle = [styles.regular, !isTallScreen && styles.short];
  const illustrationSize = isTallScreen ? 168 : 112;
  const buttonSize = isCompact ? 'small' : 'regular';
  return (
    <View style={isCompact ? styles.compact : regularStyle}>
      <Illustration artwork={artwork} size={isCompact ? 88 : illustrationSize} />
      <Stack gap={isCompact ? 'xs' : 'sm'}>
        <Text variant={isCompact ? 'bodyStrong' : 'title'} role="heading" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant={isCompact ? 'caption' : 'body'} color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Stack>
      {(action || secondaryAction) && (
        <Stack align={isCompact ? 'center' : 'stretch'}>
          {action && <Button size={buttonSize} {...action} />}
          {secondaryAction && <Button size={buttonSize} variant="secondary" {...secondaryAction} />}
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  regular: { gap: spacing.xxl, paddingHorizontal: spacing.md, paddingVertical: spacing.xxxl },
  short: { gap: spacing.lg, paddingVertical: spacing.md },
  compact: { gap: spacing.md, padding: spacing.md },
});
