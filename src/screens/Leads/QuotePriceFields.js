import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceField, PriceField } from '../../components/Form';
import { PriceGuideCard } from '../../components/Pricing/PriceGuideCard';
import { useFormat } from '../../hooks/useFormat';
import { quoteSchema } from './quoteSchema';

export function QuotePriceFields({ control, lead }) {
  const { t } = useTranslation('leads');
  const { formatPrice } = useFormat();
  const [priceText, priceType] = useWatch({ control, name: ['priceTry', 'priceType'] });
  const { data: priceTry } = quoteSchema.shape.priceTry.safeParse(priceText);

  return (
    <>
      <PriceField
        control={control}
        name="priceTry"
        label={t('form.price')}
        size="large"
        hint={lead.budgetTry && t('form.budget', { budget: formatPrice(lead.budgetTry) })}
      />
      <PriceGuideCard
        serviceId={lead.service.id}
        province={lead.province}
        prices={priceTry ? [priceTry] : []}
      />
      <ChoiceField
        control={control}
        name="priceType"
        variant="chips"
        label={t('form.priceTypes.label')}
        hint={priceType && t(`form.priceTypes.${priceType}.hint`)}
        isOptional
        options={['fixed', 'estimate'].map((value) => ({
          value,
          label: t(`form.priceTypes.${value}.label`),
        }))}
      />
      <ChoiceField
        control={control}
        name="includesMaterials"
        variant="chips"
        label={t('form.materials.label')}
        isOptional
        options={[
          { value: true, label: t('form.materials.included') },
          { value: false, label: t('form.materials.excluded') },
        ]}
      />
    </>
  );
}
