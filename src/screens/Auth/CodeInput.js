import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row, Text } from '../../components/Common';
import { useStyles } from '../../context/ThemeContext';

export const CODE_LENGTH = 6;

/** Six boxes drawn under one real input, which keeps focus, paste and autofill native. */
export function CodeInput({ value, onChange, isInvalid }) {
  const { t } = useTranslation('auth');
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(value.length, CODE_LENGTH - 1) : null;

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              index === activeIndex && styles.active,
              isInvalid && styles.invalid,
            ]}
          >
            <Text variant="display" maxFontSizeMultiplier={1.2}>
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      {/* No maxLength: it would cut a pasted "012 345" before the space is removed. */}
      <TextInput
        aria-label={t('code.label')}
        value={value}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const createStyles = ({ colors, radii }) => ({
  box: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  active: { borderWidth: 2, borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
});
