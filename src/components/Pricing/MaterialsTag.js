import { useTranslation } from 'react-i18next';

import { Tag } from '../Common';

/** Renders nothing for a quote that does not say whether it includes materials. */
export function MaterialsTag({ includesMaterials }) {
  const { t } = useTranslation('pricing');
  if (includesMaterials === null) return null;

  return includesMaterials ? (
    <Tag label={t('materials.included')} tone="success" />
  ) : (
    <Tag label={t('materials.excluded')} />
  );
}
