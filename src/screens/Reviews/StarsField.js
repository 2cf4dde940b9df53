import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Stars, Text } from '../../components/Common';
import { FieldFrame } from '../../components/Form';

/** The form value is 1 to 5, or 0 before a choice. */
export function StarsField({ control, name }) {
  const { t } = useTranslation('reviews');
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <FieldFrame ref={ref} error={fieldState.error}>
      <Card padding="md" gap="xs">
        <Stars value={value} onChange={onChange} />
        <Text
          variant="bodyStrong"
          color={value ? 'accent' : 'textSecondary'}
          align="center"
          aria-live="polite"
        >
          {t(`form.score.${value}`)}
        </Text>
      </Card>
    </FieldFrame>
  );
}
