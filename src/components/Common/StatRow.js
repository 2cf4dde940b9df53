import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Card } from './Card';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A card of two to four figures.
 *
 * @param {object} props
 * @param {{ value: string | number, label: string, hasStar?: boolean, hasInfo?: boolean, onPress?: () => void }[]} props.items
 */
export function StatRow({ items }) {
  return (
    <Card padding="none">
      <Row gap="none" align="stretch" style={styles.row}>
        {items.map(({ value, label, hasStar, hasInfo, onPress }, index) => {
          const Container = onPress ? Touchable : View;
          return (
            <Fragment key={label}>
              {index > 0 && <Divider isVertical />}
              <Container accessible onPress={onPress} style={styles.item}>
                <Row gap="xs">
                  {hasStar && <Icon name="star" size={18} color="star" />}
                  <Text variant="heading">{value}</Text>
                  {hasInfo && <Icon name="information-outline" size={14} color="placeholder" />}
                </Row>
                <Text variant="caption" color="textSecondary" align="center">
                  {label}
                </Text>
              </Container>
            </Fragment>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  // A long label gets a wider cell instead of a second line.
  item: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingHorizontal: spacing.xs },
});
