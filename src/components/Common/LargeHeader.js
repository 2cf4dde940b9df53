import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { Row } from './Row';
import { TitleBlock } from './TitleBlock';

/** The header of a tab. It has its own gutter, so pass it as Screen's `header`. */
export function LargeHeader({ title, subtitle, actions }) {
  return (
    <Row style={styles.header}>
      <TitleBlock title={title} subtitle={subtitle} variant="display" role="heading" />
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE + spacing.md + spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
