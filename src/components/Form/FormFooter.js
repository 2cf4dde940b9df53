import { Button } from '../Common';
import { FormError } from './FormError';

/** The error and the submit button of `form`, for the `footer` of a Screen or Sheet. */
export function FormFooter({ form, submitLabel, submitVariant }) {
  return (
    <>
      <FormError form={form} />
      <Button
        label={submitLabel}
        variant={submitVariant}
        isBusy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
