import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice, useScrollIntoView } from '../Common';

/** Shows the `formError` of a `useApiForm` result, with a retry action when one can succeed. */
export function FormError({ form }) {
  const { t } = useTranslation('common');
  const { viewRef, scrollIntoView } = useScrollIntoView();

  useEffect(() => {
    if (form.formError) scrollIntoView();
  }, [form.formError, scrollIntoView]);

  if (!form.formError) return null;

  const { message, canRetry } = form.formError;
  const action = canRetry && { label: t('retry'), onPress: form.submit };
  return (
    <View ref={viewRef}>
      <Notice tone="error" message={message} action={action} />
    </View>
  );
}
