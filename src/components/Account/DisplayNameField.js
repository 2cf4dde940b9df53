import { useTranslation } from 'react-i18next';

import constraints from '../../services/api/constraints.json';
import { buildTextSchema, TextField } from '../Form';

export const displayNameSchema = buildTextSchema(constraints.AccountUpdate.displayName);

export function DisplayNameField({ control }) {
  const { t } = useTranslation('auth');
  return (
    <TextField
      control={control}
      name="displayName"
      label={t('onboarding.nameLabel')}
      hint={t('onboarding.nameHint')}
      icon="account-outline"
      autoCapitalize="words"
      autoComplete="name"
      enterKeyHint="done"
    />
  );
}
