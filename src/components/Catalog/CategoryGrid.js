import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';
import { ArtworkTile, Badge, Text, Touchable } from '../Common';

// Below this width a quarter of the row cannot hold the longest word of a category name.
const FOUR_COLUMN_MIN_WIDTH = 360;

/** @param {(category: object) => number} [props.getBadgeCount] */
export function CategoryGrid({ categories, onSelect, getBadgeCount }) {
  const { localizeText } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const labelVariant = width / fontScale < FOUR_COLUMN_MIN_WIDTH ? 'tinyStrong' : 'label';

  return (
    <View style={styles.grid}>
      {categories.map((category) => (
        <Touchable key={category.id} onPress={() => onSelect(category)} style={styles.cell}>
          <ArtworkTile name={category.artwork} size={68} isFullWidth />
          <Text variant={labelVariant} align="center" numberOfLines={2}>
            {localizeText(category.name)}
          </Text>
          <View style={styles.badge}>
            <Badge count={getBadgeCount?.(category) ?? 0} tone="accent" />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.xs,
  },
  cell: { width: '25%', gap: 6, paddingHorizontal: spacing.xs },
  badge: { position: 'absolute', top: -spacing.xs, right: 0 },
});
