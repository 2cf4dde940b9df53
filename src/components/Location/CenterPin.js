import { StyleSheet, View } from 'react-native';

import { Icon } from '../Common';

const PIN_SIZE = 44;
// The glyph's tip is 2/24 of its size above its bottom edge.
const TIP_OFFSET = PIN_SIZE * (1 / 2 - 2 / 24);

/** A pin whose tip marks the center of the map that it covers. */
export function CenterPin() {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Icon name="map-marker" size={PIN_SIZE} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 2 * TIP_OFFSET,
    pointerEvents: 'none',
  },
});
