import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { pastelColors } from '../../theme/colors';
import { Artwork, Photo } from '../Common';

/** The first photo of `item`, or artwork if it has none. The caller sizes it through `style`. */
export function PortfolioCover({ item: { photoUrls, isCertification }, artworkSize, style }) {
  const { colors, isDark } = useTheme();
  if (photoUrls.length > 0) return <Photo url={photoUrls[0]} isThumbnail style={style} />;

  const pastelColor = isCertification ? pastelColors.yellow : pastelColors.teal;
  const backgroundColor = isDark ? colors.muted : pastelColor;
  return (
    <View style={[styles.artwork, { backgroundColor }, style]}>
      <Artwork name={isCertification ? 'medal' : 'frame'} size={artworkSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { alignItems: 'center', justifyContent: 'center' },
});
