import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, spacing } from '../../theme/tokens';
import { Artwork } from './Artwork';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { TitleBlock } from './TitleBlock';
import { Touchable } from './Touchable';

/**
 * @param {object} props Also accepts the props of Touchable when `onPress` is set.
 * @param {string} [props.icon] Drawn in an IconTile of `tone`; or pass `artwork` or `leading`.
 * @param {string} [props.value] Secondary text at the trailing edge; or pass `trailing`.
 * @param {boolean} [props.hasChevron] Defaults to true for a pressable row.
 * @param {boolean} [props.isInsideGutter] Set when the parent already has the page gutter.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  artwork,
  leading,
  value,
  trailing,
  isDestructive = false,
  hasChevron,
  isInsideGutter = false,
  ...containerProps
}) {
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;
  return (
    <Container style={[styles.row, isInsideGutter && styles.insideGutter]} {...containerProps}>
      {leading}
      {icon && <IconTile icon={icon} tone={isDestructive ? 'error' : tone} />}
      {artwork && <Artwork name={artwork} size={28} />}
      <TitleBlock title={title} subtitle={subtitle} color={isDestructive ? 'error' : 'text'} />
      {Boolean(value) && (
        <Text variant="label" color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {(hasChevron ?? isPressable) && <Icon name="chevron-right" color="placeholder" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  insideGutter: { paddingHorizontal: 0, paddingVertical: spacing.md },
  value: { maxWidth: '45%' },
});
