import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Common';
import { PriceField } from '../../../components/Form';
import { PriceGuideCard } from '../../../components/Pricing/PriceGuideCard';
import { parsePrice } from '../../../utils/parseNumbers';

export function BudgetStep({ form, service }) {
  const { t } = useTranslation('wizard');
  const [budgetText, province] = useWatch({
    control: form.control,
    name: ['budgetTry', 'location.province'],
  });
  const budgetTry = parsePrice(String(budgetText)).value;

  return (
    <>
      <PriceField
        control={form.control}
        name="budgetTry"
        label={t('budget.label')}
        labelVariant="title"
        hint={t('budget.hint')}
        size="large"
        isOptional
      />
      <PriceGuideCard
        serviceId={service.id}
        province={province}
        prices={budgetTry ? [budgetTry] : []}
      />
      <Notice tone="accent" message={t('budget.free')} />
    </>
  );
}
