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
          {hasRating && (
            <Row gap="xs" wrap>
              <RatingLabel ratingAvg={provider.ratingAvg} ratingCount={provider.ratingCount} />
              {Boolean(detail) && (
                <Text variant="caption" color="textSecondary">{`· ${detail}`}</Text>
              )}
            </Row>
          )}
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
});
