import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Artwork, Button, GradientCard, Row, Text } from '../../components/Common';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/tokens';

const MAX_ARTWORK_SIZE = 112;

export function QuoteBanner({ onPress }) {
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  const artworkSize = Math.min(useWindowDimensions().width * 0.28, MAX_ARTWORK_SIZE);

  return (
    <GradientCard>
      <View style={[styles.circle, { backgroundColor: colors.gradientOverlay }]} />
      <View style={styles.artwork}>
        <Artwork name="mechanic" size={artworkSize} />
        <View style={styles.sparkles}>
          <Artwork name="sparkles" size={artworkSize / 4} />
        </View>
      </View>
      <Text variant="title" color="onGradient">
        {t('banner.title')}
      </Text>
      <Text variant="caption" color="onGradient" style={{ marginRight: artworkSize * 0.8 }}>
        {t('banner.message')}
      </Text>
      <Row style={styles.action}>
        <Button
          label={t('banner.action')}
          variant="onGradient"
          size="small"
          trailingIcon="arrow-right"
          onPress={onPress}
        />
      </Row>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    right: -64,
    bottom: -56,
    width: 184,
    height: 184,
    borderRadius: radii.pill,
  },
  // Past the card's padding, so that the figure rises from the card's bottom edge.
  artwork: { position: 'absolute', right: -spacing.sm, bottom: -spacing.xl - 6 },
  sparkles: { position: 'absolute', top: -spacing.sm, right: -spacing.xs },
  action: { marginTop: spacing.md },
});
