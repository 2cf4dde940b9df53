import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Stack } from '../../../components/Common';
import { NumberField } from '../../../components/Form';
import { LocationField } from '../../../components/Location/LocationField';
import { limits, profileSchema } from '../profileForm';

const SUGGESTED_RADII_KM = [5, 10, 25, 50];

export function AreaFields({ form: { control } }) {
  const { t } = useTranslation('providerSetup');
  const { field: radiusField } = useController({ control, name: 'radiusKm' });
  const { data: radiusKm } = profileSchema.shape.radiusKm.safeParse(radiusField.value);

  return (
    <LocationField
      control={control}
      name="location"
      label={t('area.base')}
      radiusKm={radiusKm}
      addressProps={{ hint: t('area.addressHint'), isOptional: true }}
    >
      <Stack gap="xs">
        <NumberField
          control={control}
          name="radiusKm"
          variant="stepper"
          label={t('area.radius')}
          hint={t('area.radiusHint')}
          inputMode="numeric"
          {...limits.radiusKm}
        />
        <ChipRow isInsideGutter>
          {SUGGESTED_RADII_KM.map((suggestedKm) => (
            <Chip
              key={suggestedKm}
              label={`${suggestedKm} km`}
              isSelected={suggestedKm === radiusKm}
              onPress={() => radiusField.onChange(String(suggestedKm))}
            />
          ))}
        </ChipRow>
      </Stack>
    </LocationField>
  );
}
