import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

/** The header of a tab. It has its own gutter, so pass it as Screen's `header`. */
export function LargeHeader({ title, subtitle, actions }) {
  return (
    <Row style={styles.header}>
      <Stack gap="none" justify="center" grow style={styles.titles}>
        <Text variant="display" role="heading">
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Stack>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.sm },
  titles: { minHeight: MIN_TOUCH_SIZE },
});
