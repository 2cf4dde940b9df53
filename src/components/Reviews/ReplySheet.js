import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useReplyToReview } from '../../hooks/useReviews';
import constraints from '../../services/api/constraints.json';
import { Card, Stars, Text } from '../Common';
import { buildTextSchema, FormSheet, TextField, useSheetForm } from '../Form';

const textConstraints = constraints.ReviewReplyInput.text;
const replySchema = z.object({ text: buildTextSchema(textConstraints) });

export function ReplySheet({ review, onClose }) {
  const { t } = useTranslation('reviews');
  const replyToReview = useReplyToReview(review.id);
  const form = useSheetForm({
    schema: replySchema,
    defaultValues: { text: '' },
    onSubmit: replyToReview.mutateAsync,
    onClose,
    successMessage: t('reply.done'),
  });

  return (
    <FormSheet
      form={form}
      title={t('reply.title')}
      submitLabel={t('reply.submit')}
      onClose={onClose}
    >
      <Card tone="muted" padding="md" gap="xs">
        <Stars value={review.stars} />
        {review.text && (
          <Text variant="caption" numberOfLines={4}>
            {review.text}
          </Text>
        )}
      </Card>
      <TextField
        control={form.control}
        name="text"
        label={t('reply.label')}
        hint={t('reply.hint')}
        multiline
        maxLength={textConstraints.maxLength}
      />
    </FormSheet>
  );
}
