import { useMutation, useQuery } from '@tanstack/react-query';

import { Row, Stack, Text, Touchable } from '../src/components/Common';
import { useAuth } from '../src/context/AuthContext';
import { useStyles } from '../src/context/ThemeContext';
import { useErrorSnackbar } from '../src/hooks/useErrorSnackbar';
import { useFormat } from '../src/hooks/useFormat';
import { requestCode, verifyCode } from '../src/services/api/auth';
import { api } from '../src/services/api/client';
import { MIN_TOUCH_SIZE } from '../src/theme/tokens';

// Not in the locale files, which ship in the release.
const CAPTION = { tr: 'Demo hesaplarıyla dene', en: 'Try a demo account' };
const ROLE_NAMES = {
  customer: { tr: 'Müşteri', en: 'Customer' },
  provider: { tr: 'Hizmet veren', en: 'Provider' },
  moderator: { tr: 'Moderatör', en: 'Moderator' },
};
const POLL_INTERVAL_MS = 2000;

async function createDemoSession(email) {
  await requestCode(email);
  const { code } = await api.get('/dev/mail/last-code', { params: { email } });
  const { token, user } = await verifyCode({ email, code });
  return { token, account: user };
}

/** One button for each demo account. It goes through the real sign-in with the mail sink's code. */
export function DemoLogins() {
  const { signIn } = useAuth();
  const { localizeText } = useFormat();
  const styles = useStyles(createStyles);
  const showError = useErrorSnackbar();
  const { data: demoAccounts } = useQuery({
    queryKey: ['demoAccounts'],
    queryFn: async () => (await api.get('/dev/demo-accounts')).items,
    // The bundle can load before the server has finished creating the demo data.
    refetchInterval: (query) => (query.state.data ? false : POLL_INTERVAL_MS),
  });
  const { mutate: signInAs, isPending } = useMutation({
    mutationFn: createDemoSession,
    onSuccess: signIn,
    onError: showError,
  });
  if (!demoAccounts?.length) return null;

  return (
    <Stack gap="xs" style={styles.container}>
      <Text variant="label" color="onGradient" align="center">
        {localizeText(CAPTION)}
      </Text>
      <Row align="stretch">
        {demoAccounts.map(({ email, displayName, role }) => (
          <Touchable
            key={email}
            aria-label={`Demo ${localizeText(ROLE_NAMES[role])}: ${displayName}`}
            isDisabled={isPending}
            style={styles.button}
            onPress={() => signInAs(email)}
          >
            <Text variant="label" align="center">
              {localizeText(ROLE_NAMES[role])}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {displayName.split(' ')[0]}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Stack>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  container: { paddingBottom: spacing.xs },
  button: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
});
