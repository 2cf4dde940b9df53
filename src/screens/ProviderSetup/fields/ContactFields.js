import { useTranslation } from 'react-i18next';

import { SwitchField, TextField } from '../../../components/Form';

export function ContactFields({ form: { control } }) {
  const { t } = useTranslation('providerSetup');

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
        isOptional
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
