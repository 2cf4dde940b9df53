import { View } from 'react-native';

import { useStyles } from '../../context/ThemeContext';

const TRACK_HEIGHT = 6;
const MARKER_SIZE = 14;
// The typical range covers this middle share of the track.
const RANGE_SHARE = 0.44;
const MIN_RANGE_TO_MEDIAN_RATIO = 0.1;

/** Returns the position of `priceTry` on the track, from 0 to 1. An outlier sits at an end. */
export function getScalePosition({ p25Try, medianTry, p75Try }, priceTry) {
  const rangeTry = Math.max(p75Try - p25Try, medianTry * MIN_RANGE_TO_MEDIAN_RATIO);
  const offsetTry = priceTry - (p25Try + p75Try) / 2;
  return Math.min(1, Math.max(0, 0.5 + (offsetTry / rangeTry) * RANGE_SHARE));
}

export function PriceScale({ guide, prices }) {
  const styles = useStyles(createStyles);
  const getOffset = (priceTry) => `${getScalePosition(guide, priceTry) * 100}%`;
  const rangeInset = getOffset(guide.p25Try);

  return (
    <View aria-hidden style={styles.scale}>
      <View style={styles.track} />
      <View style={[styles.range, { left: rangeInset, right: rangeInset }]} />
      {[...new Set(prices)].map((priceTry) => (
        <View key={priceTry} style={[styles.marker, { left: getOffset(priceTry) }]} />
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii }) => ({
  scale: { justifyContent: 'center', height: MARKER_SIZE, marginHorizontal: MARKER_SIZE / 2 },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  range: {
    position: 'absolute',
    height: TRACK_HEIGHT,
    minWidth: TRACK_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.accentSoft,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
});
