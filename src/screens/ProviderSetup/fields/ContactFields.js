import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SwitchField, TextField } from '../../../components/Form';

export function ContactFields({ form: { control } }) {
  const { t } = useTranslation('providerSetup');
  const showPhone = useWatch({ control, name: 'showPhone' });

  return (
    <>
      <TextField
        control={control}
        name="phone"
        label={t('contact.phone')}
        placeholder="05xx xxx xx xx"
        icon="phone-outline"
        inputMode="tel"
        autoComplete="tel"
        isOptional={!showPhone}
      />
      <SwitchField
        control={control}
        name="showPhone"
        label={t('contact.showPhone')}
        hint={t('contact.showPhoneHint')}
      />
    </>
  );
}
