import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../theme/tokens';
import { Text } from './Text';

const MAX_COUNT = 99;

const TONES = {
  error: { background: 'badge', foreground: 'onBadge' },
  accent: { background: 'accent', foreground: 'onAccent' },
};

/** A count in a circle; renders nothing for 0. `tone` is 'error' or 'accent'. */
export function Badge({ count, tone = 'error' }) {
  const { colors } = useTheme();
  if (!count) return null;

  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="tinyStrong" color={foreground} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
