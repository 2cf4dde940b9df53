import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Icon, Text } from '../../components/Common';
import { useStyles } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';

function ProviderPin({ provider, isSelected, onAvatarLoad }) {
  const { t } = useTranslation('common');
  const { formatRating } = useFormat();
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onAccent' : 'text';

  return (
    <View style={styles.frame}>
      <View style={[styles.pin, isSelected && styles.selectedPin]}>
        <Avatar user={provider} size={30} onLoad={onAvatarLoad} />
        {provider.ratingAvg && <Icon name="star" size={13} color={isSelected ? color : 'star'} />}
        <Text variant="label" color={color} allowFontScaling={false}>
          {provider.ratingAvg ? formatRating(provider.ratingAvg) : t('rating.new')}
        </Text>
        {provider.availableNow && <View style={styles.availableDot} />}
      </View>
    </View>
  );
}

function ClusterPin({ count }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.frame}>
      <View style={styles.halo} />
      <View style={styles.cluster}>
        <Text variant="label" color="onAccent" allowFontScaling={false}>
          {count}
        </Text>
      </View>
    </View>
  );
}

export function renderMapPin({ providers, isSelected }, { redraw }) {
  if (providers.length > 1) return <ClusterPin count={providers.length} />;
  return <ProviderPin provider={providers[0]} isSelected={isSelected} onAvatarLoad={redraw} />;
}

const createStyles = ({ isDark, colors, radii, shadows, spacing }) => ({
  // The map clips a marker to its bounds, so leave room for the shadow.
  frame: { padding: spacing.xs },
  pin: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    padding: 3,
    paddingRight: 10,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: isDark ? colors.inputBorder : colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selectedPin: { borderColor: colors.accent, backgroundColor: colors.accent },
  availableDot: {
    position: 'absolute',
    left: 1,
    bottom: 1,
    width: 12,
    height: 12,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.success,
  },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    opacity: 0.25,
  },
  cluster: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    margin: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
