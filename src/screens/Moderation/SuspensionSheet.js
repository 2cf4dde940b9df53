import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Text } from '../../components/Common';
import { buildTextSchema, FormSheet, TextField, useSheetForm } from '../../components/Form';
import { useFormat } from '../../hooks/useFormat';
import constraints from '../../services/api/constraints.json';

const schema = z.object({ reason: buildTextSchema(constraints.SuspensionInput.reason) });

/** `onSubmit({reason})` sends the decision. Set `hidesContent` if it also hides reported content. */
export function SuspensionSheet({ user, hidesContent = false, onSubmit, onClose }) {
  const { t } = useTranslation('moderation');
  const { formatDisplayName } = useFormat();
  const form = useSheetForm({
    schema,
    defaultValues: { reason: '' },
    onSubmit,
    onClose,
    successMessage: t('outcomes.suspend'),
  });

  return (
    <FormSheet
      form={form}
      title={t('suspension.title', { name: formatDisplayName(user) })}
      submitLabel={t('suspension.submit')}
      submitVariant="destructive"
      onClose={onClose}
    >
      <Text color="textSecondary">
        {t(hidesContent ? 'suspension.messageWithContent' : 'suspension.message')}
      </Text>
      <TextField
        control={form.control}
        name="reason"
        label={t('suspension.reasonLabel')}
        hint={t('suspension.reasonHint')}
        multiline
        maxLength={constraints.SuspensionInput.reason.maxLength}
      />
    </FormSheet>
  );
}
