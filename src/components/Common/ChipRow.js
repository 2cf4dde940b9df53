import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

/**
 * Chips that scroll from edge to edge, or wrap onto several lines with `wrap`.
 *
 * @param {object} props
 * @param {boolean} [props.isInsideGutter] Set when the parent already has the page gutter.
 */
export function ChipRow({ wrap = false, isInsideGutter = false, ...viewProps }) {
  if (wrap) return <View style={styles.wrapped} {...viewProps} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, isInsideGutter ? styles.edgeToEdge : styles.aboveList]}
      contentContainerStyle={styles.content}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  aboveList: { marginBottom: spacing.xs },
  edgeToEdge: { marginHorizontal: -spacing.gutter },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
