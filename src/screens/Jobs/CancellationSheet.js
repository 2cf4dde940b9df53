import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Text } from '../../components/Common';
import { FormSheet, TextField, useSheetForm } from '../../components/Form';
import { useCancelJob } from '../../hooks/useJobs';
import constraints from '../../services/api/constraints.json';
import { cancellationSchema } from './schemas';

const SUGGESTED_REASONS = {
  customer: ['notNeeded', 'noShow', 'price', 'schedule'],
  provider: ['schedule', 'noAnswer', 'scope', 'price'],
};

export function CancellationSheet({ job, onClose }) {
  const { t } = useTranslation('jobs');
  const form = useSheetForm({
    schema: cancellationSchema,
    defaultValues: { reason: '' },
    onSubmit: useCancelJob(job.id).mutateAsync,
    onClose,
    successMessage: t('cancellation.done'),
  });
  const reason = useWatch({ control: form.control, name: 'reason' });
  const suggestions = SUGGESTED_REASONS[job.role].map((key) => t(`cancellation.reasons.${key}`));

  return (
    <FormSheet
      form={form}
      title={t('cancellation.title')}
      submitLabel={t('cancellation.submit')}
      submitVariant="destructive"
      onClose={onClose}
    >
      <Text color="textSecondary">
        {t(`cancellation.message.${job.role}`, { context: job.isDirect ? 'direct' : undefined })}
      </Text>
      <ChipRow wrap>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            isSelected={suggestion === reason}
            onPress={() => form.setValue('reason', suggestion, { shouldValidate: true })}
          />
        ))}
      </ChipRow>
      <TextField
        control={form.control}
        name="reason"
        label={t('cancellation.reason')}
        multiline
        maxLength={constraints.JobCancellationInput.reason.maxLength}
      />
    </FormSheet>
  );
}
