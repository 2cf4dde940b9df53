import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../../context/ThemeContext';
import { joinDetails } from '../../utils/text';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

/** Segments above "Step 2 of 6 · label". `step` starts at 1. */
export function StepProgress({ step, stepCount, label }) {
  const { t } = useTranslation('common');
  const styles = useStyles(createStyles);
  return (
    <Stack gap="sm">
      <Row gap="xs" aria-hidden>
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index < step && styles.reached]} />
        ))}
      </Row>
      <Text variant="caption" color="textSecondary" aria-live="polite">
        {joinDetails([t('stepProgress', { step, stepCount }), label])}
      </Text>
    </Stack>
  );
}

const createStyles = ({ colors, radii }) => ({
  segment: { flex: 1, height: 5, borderRadius: radii.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.accent },
});
