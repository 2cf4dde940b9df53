import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice, Text } from '../../components/Common';
import { FormSheet, PriceField, TextField, useSheetForm } from '../../components/Form';
import { useFormat } from '../../hooks/useFormat';
import { useRequestPriceChange } from '../../hooks/useJobs';
import constraints from '../../services/api/constraints.json';
import { parsePrice } from '../../utils/parseNumbers';
import { joinDetails } from '../../utils/text';
import { getPriceContext } from './getPriceContext';
import { priceChangeSchema } from './schemas';

/** Shows the difference as it is typed, so that an extra charge is not mistaken for the total. */
function useDifferenceHint(control, agreedPriceTry) {
  const { t } = useTranslation('jobs');
  const { formatPrice, formatPriceDifference } = useFormat();
  const { value: priceTry } = parsePrice(useWatch({ control, name: 'priceTry' }));
  if (agreedPriceTry === null) return undefined;

  return joinDetails([
    t('priceChange.currentPrice', { price: formatPrice(agreedPriceTry) }),
    priceTry > 0 &&
      t('priceChange.difference', { difference: formatPriceDifference(priceTry - agreedPriceTry) }),
  ]);
}

export function PriceChangeSheet({ job, onClose }) {
  const { t } = useTranslation('jobs');
  const form = useSheetForm({
    schema: priceChangeSchema,
    defaultValues: { priceTry: '', reason: '' },
    onSubmit: useRequestPriceChange(job.id).mutateAsync,
    onClose,
    successMessage: t('priceChange.done.request'),
  });
  const differenceHint = useDifferenceHint(form.control, job.agreedPriceTry);

  return (
    <FormSheet
      form={form}
      title={t('priceChange.title', { context: getPriceContext(job) })}
      submitLabel={t('priceChange.submit')}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('priceChange.message')}</Text>
      {job.hasPendingPriceChange && <Notice message={t('priceChange.replacesPending')} />}
      <PriceField
        control={form.control}
        name="priceTry"
        size="large"
        label={t('priceChange.priceLabel')}
        hint={differenceHint}
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('priceChange.reasonLabel')}
        placeholder={t('priceChange.reasonPlaceholder')}
        multiline
        maxLength={constraints.PriceChangeInput.reason.maxLength}
      />
    </FormSheet>
  );
}
