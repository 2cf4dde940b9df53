import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

export function Divider({ isVertical = false }) {
  const { colors } = useTheme();
  const sizeStyle = isVertical ? { width: 1 } : { height: 1 };
  return <View style={[sizeStyle, { alignSelf: 'stretch', backgroundColor: colors.border }]} />;
}
