import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SwitchField, TextField } from '../../components/Form';
import { PhotoField } from '../../components/Photos/PhotoField';
import { limits } from './itemForm';

export function ItemFields({ control }) {
  const { t } = useTranslation('portfolio');
  const isCertification = useWatch({ control, name: 'isCertification' });
  const context = isCertification ? 'certification' : undefined;

  return (
    <>
      <TextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder', { context })}
        maxLength={limits.title.maxLength}
      />
      <SwitchField
        control={control}
        name="isCertification"
        icon="certificate-outline"
        label={t('form.isCertification')}
        hint={t('form.isCertificationHint')}
      />
      {isCertification && (
        <PhotoField
          control={control}
          name="documentUrls"
          label={t('form.document')}
          hint={t('form.documentHint')}
          limit={1}
        />
      )}
      <PhotoField
        control={control}
        name="photoUrls"
        label={t('form.photos')}
        hint={t('form.photosHint')}
        limit={limits.photoUrls.maxItems}
        isOptional
      />
      <TextField
        control={control}
        name="description"
        label={t('form.description')}
        placeholder={t('form.descriptionPlaceholder', { context })}
        maxLength={limits.description.maxLength}
        multiline
        isOptional
      />
    </>
  );
}
