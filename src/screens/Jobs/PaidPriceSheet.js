import { useTranslation } from 'react-i18next';

import { FormSheet, useSheetForm } from '../../components/Form';
import { useSetPaidPrice } from '../../hooks/useJobs';
import { PaidPriceField } from './PaidPriceField';
import { paidPriceSchema } from './schemas';

export function PaidPriceSheet({ job, onClose }) {
  const { t } = useTranslation('jobs');
  const form = useSheetForm({
    schema: paidPriceSchema,
    defaultValues: { paidPriceTry: job.paidPriceTry ?? '' },
    onSubmit: useSetPaidPrice(job.id).mutateAsync,
    onClose,
    successMessage: t('paidPrice.done'),
  });

  return (
    <FormSheet
      form={form}
      title={t('history.paid')}
      submitLabel={t('common:save')}
      onClose={onClose}
    >
      <PaidPriceField form={form} agreedPriceTry={job.agreedPriceTry} />
    </FormSheet>
  );
}
