import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice, Text } from '../../components/Common';
import { FormSheet, useApiForm } from '../../components/Form';
import { useSnackbar } from '../../context/FeedbackContext';
import { useCompleteJob, useSetPaidPrice } from '../../hooks/useJobs';
import { Routes } from '../../navigation/routeNames';
import { PaidPriceField } from './PaidPriceField';
import { completionSchema } from './schemas';

export function CompletionSheet({ job, onClose }) {
  const { t } = useTranslation('jobs');
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const completeJob = useCompleteJob(job.id);
  const setPaidPrice = useSetPaidPrice(job.id);

  // Both parties tend to tap at the door, so the other may complete it while this sheet is open.
  async function saveCompletion(values) {
    if (job.state !== 'completed') return completeJob.mutateAsync(values);
    return values.paidPriceTry ? setPaidPrice.mutateAsync(values) : job;
  }

  const form = useApiForm({
    schema: completionSchema,
    defaultValues: { paidPriceTry: '' },
    onSubmit: async (values) => {
      const completedJob = await saveCompletion(values);
      onClose();
      if (completedJob.allowedActions.includes('review')) {
        navigation.navigate(Routes.Review, { jobId: job.id });
      } else {
        showSnackbar(t('completion.done'));
      }
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('completion.title')}
      submitLabel={t('completion.submit')}
      onClose={onClose}
    >
      <Text color="textSecondary">{t(`completion.message.${job.role}`)}</Text>
      {job.hasPendingPriceChange && (
        <Notice tone="warning" message={t('completion.pendingPriceChange')} />
      )}
      {job.role === 'customer' && (
        <PaidPriceField form={form} agreedPriceTry={job.agreedPriceTry} isOptional />
      )}
    </FormSheet>
  );
}
