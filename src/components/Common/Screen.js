import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useRef, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../context/ThemeContext';
import { spacing, TAB_BAR_OVERHANG } from '../../theme/tokens';
import { useRefreshControl } from './useRefreshControl';
import { ScrollViewContext } from './useScrollIntoView';

/**
 * The root of every screen, and the one component that applies the safe-area insets.
 *
 * @param {object} props
 * @param {import('react').ReactNode} [props.header] Fixed above the content.
 * @param {import('react').ReactNode} [props.footer] Fixed below the content, above the keyboard.
 * @param {boolean} [props.scroll] False for a child that scrolls itself, such as PagedList.
 * @param {boolean} [props.isPadded] The page gutter and gaps between children; defaults to `scroll`.
 * @param {boolean} [props.isEdgeToEdge] Content extends under the system bars and insets itself.
 * @param {() => Promise<unknown>} [props.onRefresh] Enables pull to refresh.
 * @param {(event: object) => void} [props.onScroll]
 */
export function Screen({
  header,
  footer,
  scroll = true,
  isPadded = scroll,
  isEdgeToEdge = false,
  onRefresh,
  onScroll,
  children,
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef(null);

  const bottomInset = isInTab ? 0 : insets.bottom;
  const contentInset = footer || isEdgeToEdge ? 0 : bottomInset;
  const bottomPadding = isPadded ? spacing.xxl + (isInTab ? TAB_BAR_OVERHANG : 0) : 0;
  const contentStyle = [isPadded && styles.padded, { paddingBottom: contentInset + bottomPadding }];

  const footerView = footer && (
    <View
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
    >
      {footer}
    </View>
  );

  return (
    <View style={[styles.screen, !isEdgeToEdge && { paddingTop: insets.top }]}>
      {header}
      {scroll ? (
        <>
          <KeyboardAwareScrollView
            ref={scrollViewRef}
            bottomOffset={(footer ? footerHeight : 0) + spacing.xxxl}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            onScroll={onScroll}
            contentContainerStyle={[styles.scrollContent, contentStyle]}
          >
            <ScrollViewContext value={scrollViewRef}>{children}</ScrollViewContext>
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>{footerView}</KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={styles.fill}
        >
          <View style={[styles.fill, contentStyle]}>{children}</View>
          {footerView}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  padded: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
