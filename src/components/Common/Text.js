import { StyleSheet, Text as NativeText } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { MAX_FONT_SCALE, typography } from '../../theme/tokens';

/**
 * @param {object} props Also accepts the props of React Native's Text.
 * @param {keyof typeof typography} [props.variant]
 * @param {string} [props.color] A key of `theme.colors`.
 * @param {'left' | 'center' | 'right'} [props.align]
 * @param {boolean} [props.grow] Fills the remaining width of a Row.
 */
export function Text({ variant = 'body', color = 'text', align, grow, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        grow ? styles.grow : styles.shrink,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
});
