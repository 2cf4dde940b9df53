import { useTranslation } from 'react-i18next';

import { NumberField, TextField } from '../../../components/Form';
import { AvatarField } from '../../../components/Photos/AvatarField';
import { useAuth } from '../../../context/AuthContext';
import { limits } from '../profileForm';

export function AboutFields({ form: { control } }) {
  const { t } = useTranslation('providerSetup');
  const { account } = useAuth();

  return (
    <>
      <AvatarField control={control} name="avatarUrl" user={account} />
      <TextField
        control={control}
        name="bio"
        label={t('about.bio')}
        placeholder={t('about.bioPlaceholder')}
        maxLength={limits.bio.maxLength}
        multiline
        isOptional
      />
      <NumberField
        control={control}
        name="experienceYears"
        label={t('about.experience')}
        unit={t('about.years')}
        inputMode="numeric"
        isOptional
      />
    </>
  );
}
