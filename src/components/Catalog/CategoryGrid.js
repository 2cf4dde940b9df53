import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';
import { ArtworkTile, Badge, Text, Touchable } from '../Common';

// Below this width, divided by the font scale, a quarter of the row splits a word like "Renovation".
const FOUR_COLUMN_MIN_WIDTH = 320;

/** @param {(category: object) => number} [props.getBadgeCount] */
export function CategoryGrid({ categories, onSelect, getBadgeCount }) {
  const { localizeText } = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale < FOUR_COLUMN_MIN_WIDTH ? 3 : 4;
  const cellStyle = [styles.cell, { width: `${Math.floor(100 / columnCount)}%` }];

  return (
    <View style={styles.grid}>
      {categories.map((category) => (
        <Touchable key={category.id} onPress={() => onSelect(category)} style={cellStyle}>
          <View style={styles.tile}>
            <ArtworkTile name={category.artwork} size={68} isFullWidth />
          </View>
          <Text variant="label" align="center" style={styles.label}>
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
  cell: { gap: 6 },
  tile: { marginHorizontal: spacing.xs },
  label: { fontSize: 12, lineHeight: 16 },
  badge: { position: 'absolute', top: -spacing.xs, right: 0 },
});
