import { useTranslation } from 'react-i18next';

import { Stack } from '../../../components/Common';
import { TextField } from '../../../components/Form';
import { PhotoField } from '../../../components/Photos/PhotoField';
import { limits } from '../wizardSteps';

export function DescriptionStep({ form, isEditing }) {
  const { t } = useTranslation('wizard');
  return (
    <Stack gap="xxl">
      <TextField
        control={form.control}
        name="description"
        label={t('description.label')}
        labelVariant="title"
        placeholder={t('description.placeholder')}
        hint={t('description.hint', { minLength: limits.description.minLength })}
        maxLength={limits.description.maxLength}
        multiline
      />
      <PhotoField
        control={form.control}
        name="photoUrls"
        label={t('description.photos')}
        labelVariant="title"
        hint={t('description.photosHint')}
        limit={limits.photoUrls.maxItems}
        keepsCopies={!isEditing}
        isOptional
      />
    </Stack>
  );
}
