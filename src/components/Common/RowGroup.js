import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Card } from './Card';
import { Divider } from './Divider';
import { Stack } from './Stack';
import { Text } from './Text';

/** A card with a divider between its direct children, under an optional small title. */
export function RowGroup({ title, children }) {
  return (
    <Stack gap="sm">
      {Boolean(title) && (
        <Text variant="label" color="textSecondary" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      <Card padding="none" gap="none">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && (
              <View style={styles.divider}>
                <Divider />
              </View>
            )}
            {row}
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.xs },
  divider: { paddingHorizontal: spacing.lg },
});
