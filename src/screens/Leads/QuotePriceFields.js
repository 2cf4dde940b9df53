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
        label={t('form.priceType')}
        hint={priceType && t(`form.priceTypeHints.${priceType}`)}
        isOptional
        options={['fixed', 'estimate'].map((value) => ({
          value,
          label: t(`pricing:priceTypes.${value}`),
        }))}
      />
      <ChoiceField
        control={control}
        name="includesMaterials"
        variant="chips"
        label={t('form.materials')}
        isOptional
        options={[
          { value: true, label: t('pricing:materials.included') },
          { value: false, label: t('pricing:materials.excluded') },
        ]}
      />
    </>
  );
}
