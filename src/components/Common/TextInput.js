import { useState } from 'react';
import { StyleSheet, TextInput as NativeTextInput } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { MAX_FONT_SCALE, spacing, typography } from '../../theme/tokens';
import { InputFrame } from './InputFrame';

/**
 * A themed text input in an InputFrame. In a form, use TextField.
 *
 * @param {object} props Also accepts the props of React Native's TextInput.
 * @param {keyof typeof typography} [props.variant]
 * @param {import('react').ReactNode} [props.leading] Inside the frame, as is `trailing`.
 */
export function TextInput({
  variant = 'body',
  icon,
  leading,
  trailing,
  hasError,
  isSubtle,
  onFocus,
  onBlur,
  style,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // iOS draws single-line input text off center when it has a line height.
  const { lineHeight, ...fontStyle } = typography[variant];

  return (
    <InputFrame icon={icon} isFocused={isFocused} hasError={hasError} isSubtle={isSubtle}>
      {leading}
      <NativeTextInput
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          fontStyle,
          { color: colors.text },
          inputProps.multiline && [styles.multiline, { lineHeight }],
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    // InputFrame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 124, maxHeight: 240, textAlignVertical: 'top' },
});
