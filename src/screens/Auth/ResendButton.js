import { addSeconds, differenceInSeconds, min } from 'date-fns';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Stack, Text } from '../../components/Common';
import { CONTROL_HEIGHT } from '../../theme/tokens';

// The server's resend delay. It limits the countdown on a phone whose clock is behind.
const MAX_COUNTDOWN_SECONDS = 60;

/** Counts down to the first `availableAt` that it gets, an ISO instant, then shows the button. */
export function ResendButton({ availableAt, isBusy, onPress }) {
  const { t } = useTranslation('auth');
  const [now, setNow] = useState(Date.now);
  const [deadline] = useState(() =>
    min([availableAt ?? now, addSeconds(now, MAX_COUNTDOWN_SECONDS)]),
  );
  const seconds = differenceInSeconds(deadline, now, { roundingMethod: 'ceil' });
  const isCountingDown = seconds > 0;

  useEffect(() => {
    if (!isCountingDown) return undefined;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isCountingDown]);

  if (!isCountingDown) {
    return <Button variant="text" label={t('code.resend')} isBusy={isBusy} onPress={onPress} />;
  }
  return (
    <Stack justify="center" style={styles.countdown}>
      <Text variant="bodyStrong" color="textSecondary" align="center">
        {t('code.resendIn', { seconds })}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: CONTROL_HEIGHT },
});
