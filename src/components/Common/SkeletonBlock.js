import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

/** One placeholder shape inside a Skeleton. */
export function SkeletonBlock({ width = '100%', height = 12, radius = 6 }) {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius: radius, backgroundColor: colors.border }} />;
}
