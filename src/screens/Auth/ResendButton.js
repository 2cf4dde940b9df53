import { differenceInSeconds } from 'date-fns';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Stack, Text } from '../../components/Common';
import { CONTROL_HEIGHT } from '../../theme/tokens';

/** Shows a countdown until `availableAt`, an ISO instant, and the button after it. */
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

  if (seconds <= 0) {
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
