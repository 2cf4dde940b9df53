import { StyleSheet, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';
import { Avatar } from './Avatar';
import { RatingLabel } from './RatingLabel';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { VerifiedBadge } from './VerifiedBadge';

const SIZES = {
  regular: { avatarSize: 44, avatarShape: 'round', nameVariant: 'bodyStrong', align: 'center' },
  large: { avatarSize: 60, avatarShape: 'square', nameVariant: 'heading', align: 'start' },
};
const SEPARATOR_WIDTH = spacing.md;

/** The dot lies in the gap before `detail`, so it is clipped when `detail` wraps to a new line. */
function RatingLine({ provider: { ratingAvg, ratingCount }, detail }) {
  return (
    <View style={styles.ratingLine}>
      <RatingLabel ratingAvg={ratingAvg} ratingCount={ratingCount} />
      {Boolean(detail) && (
        <Row gap="none">
          <Text variant="caption" color="textSecondary" align="center" style={styles.separator}>
            ·
          </Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </Row>
      )}
    </View>
  );
}

/**
 * Avatar, name, verified badge and rating. A user without `ratingAvg`, such as a customer, has no
 * rating line.
 *
 * @param {object} props
 * @param {string} [props.subtitle] A line under the name.
 * @param {string} [props.detail] Follows the rating, such as a distance.
 * @param {'regular' | 'large'} [props.size]
 * @param {import('react').ReactNode} [props.trailing] Outside the area that `onPress` covers.
 */
export function ProviderIdentity({
  provider,
  subtitle,
  detail,
  size = 'regular',
  onPress,
  trailing,
}) {
  const { formatDisplayName } = useFormat();
  const { avatarSize, avatarShape, nameVariant, align } = SIZES[size];
  const Container = onPress ? Touchable : View;
  const hasRating = provider.ratingAvg !== undefined && provider.displayName !== null;

  return (
    <Row align={align}>
      <Container onPress={onPress} style={styles.identity}>
        <Avatar user={provider} size={avatarSize} shape={avatarShape} />
        <View style={styles.lines}>
          <Row gap="xs">
            <Text variant={nameVariant} numberOfLines={2}>
              {formatDisplayName(provider)}
            </Text>
            {provider.verified && <VerifiedBadge />}
          </Row>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
          {hasRating && <RatingLine provider={provider} detail={detail} />}
        </View>
      </Container>
      {trailing && <Row style={size === 'large' && styles.corner}>{trailing}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // Aligns the icon of a plain IconButton with the name and the card's padding.
  corner: { marginTop: -10, marginHorizontal: -10 },
  lines: { flex: 1, gap: 2 },
  ratingLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SEPARATOR_WIDTH,
    overflow: 'hidden',
  },
  separator: { position: 'absolute', left: -SEPARATOR_WIDTH, width: SEPARATOR_WIDTH },
});
