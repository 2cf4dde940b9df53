import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components/Form';

const PRICE_TYPES = ['fixed', 'estimate'];

export function QuoteTermsFields({ control }) {
  const { t } = useTranslation('leads');
  const priceType = useWatch({ control, name: 'priceType' });

  return (
    <>
      <ChoiceField
        control={control}
        name="priceType"
        variant="chips"
        label={t('form.priceType')}
        hint={priceType && t(`form.priceTypeHints.${priceType}`)}
        isOptional
        options={PRICE_TYPES.map((value) => ({ value, label: t(`pricing:priceTypes.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="includesMaterials"
        variant="chips"
        label={t('form.materials')}
        isOptional
        options={[
          { value: true, label: t('form.included') },
          { value: false, label: t('form.excluded') },
        ]}
      />
    </>
  );
}
