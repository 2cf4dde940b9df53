import { StyleSheet, View } from 'react-native';

export function MapCenterDot({ colors }) {
  return (
    <View style={[styles.halo, { backgroundColor: colors.dotHalo }]}>
      <View style={[styles.dot, { backgroundColor: colors.dot, borderColor: colors.dotBorder }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { width: 32, height: 32, borderRadius: 16, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 18, height: 18, borderRadius: 9, borderWidth: 3 },
});
