import { differenceInSeconds } from 'date-fns';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Common';

/** Counts down to `availableAt`, an ISO instant, and can be pressed after it. */
export function ResendButton({ availableAt, isBusy, onPress }) {
  const { t } = useTranslation('auth');
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  const seconds = availableAt
    ? differenceInSeconds(availableAt, now, { roundingMethod: 'ceil' })
    : 0;

  return (
    <Button
      variant="text"
      label={seconds > 0 ? t('code.resendIn', { seconds }) : t('code.resend')}
      isDisabled={seconds > 0}
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}
