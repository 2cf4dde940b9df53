import { useTranslation } from 'react-i18next';

import { Notice } from '../Common';

/** Shows the `formError` of a `useApiForm` result, with a retry action when one can succeed. */
export function FormError({ form }) {
  const { t } = useTranslation('common');
  if (!form.formError) return null;

  const { message, canRetry } = form.formError;
  const action = canRetry && { label: t('retry'), onPress: form.submit };
  return <Notice tone="error" message={message} action={action} />;
}
