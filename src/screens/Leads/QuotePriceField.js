import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PriceField } from '../../components/Form';
import { PriceGuideCard } from '../../components/Pricing/PriceGuideCard';
import { useFormat } from '../../hooks/useFormat';
import { quoteSchema } from './quoteSchema';

export function QuotePriceField({ control, lead }) {
  const { t } = useTranslation('leads');
  const { formatPrice } = useFormat();
  const priceText = useWatch({ control, name: 'priceTry' });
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
    </>
  );
}
