import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { InputFrame } from './InputFrame';
import { Text } from './Text';
import { TextInput } from './TextInput';

// The server's limit for every search text.
const MAX_TEXT_LENGTH = 100;

/** A search input with a clear button or, with `onPress`, a button that looks like one. */
export function SearchField({ value, onChangeText, placeholder, onPress, ...inputProps }) {
  const { t } = useTranslation('common');
  if (onPress) {
    return (
      <InputFrame icon="magnify" isSubtle onPress={onPress}>
        <Text color={value ? 'text' : 'placeholder'} numberOfLines={1} grow>
          {value || placeholder}
        </Text>
      </InputFrame>
    );
  }

  const clearText = () => onChangeText('');
  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton icon="close-circle" label={t('clear')} variant="plain" onPress={clearText} />
    </View>
  );
  return (
    <TextInput
      role="searchbox"
      aria-label={placeholder}
      icon="magnify"
      isSubtle
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={MAX_TEXT_LENGTH}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      trailing={value ? clearButton : null}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});
