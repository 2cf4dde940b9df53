import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, GradientCard, Row, Text } from '../../components/Common';
import { spacing } from '../../theme/tokens';

const MAX_ARTWORK_SIZE = 112;

export function QuoteBanner({ onPress }) {
  const { t } = useTranslation('home');
  const { width } = useWindowDimensions();

  return (
    <GradientCard artwork="mechanic" artworkSize={Math.min(width / 4, MAX_ARTWORK_SIZE)}>
      <Text variant="title" color="onGradient">
        {t('banner.title')}
      </Text>
      <Text variant="caption" color="onGradient">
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
  action: { marginTop: spacing.sm },
});
