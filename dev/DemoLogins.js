import { useMutation, useQuery } from '@tanstack/react-query';

import { Chip, Row } from '../src/components/Common';
import { useAuth } from '../src/context/AuthContext';
import { useSnackbar } from '../src/context/FeedbackContext';
import { requestCode, verifyCode } from '../src/services/api/auth';
import { api } from '../src/services/api/client';

const ROLE_ICONS = {
  customer: 'account-outline',
  provider: 'toolbox-outline',
  moderator: 'shield-account-outline',
};

async function createDemoSession(email) {
  await requestCode(email);
  const { code } = await api.get('/dev/mail/last-code', { params: { email } });
  const { token, user } = await verifyCode({ email, code });
  return { token, account: user };
}

/** One button for each demo account. It goes through the real sign-in with the mail sink's code. */
export function DemoLogins() {
  const { signIn } = useAuth();
  const showSnackbar = useSnackbar();
  const { data } = useQuery({
    queryKey: ['demoAccounts'],
    queryFn: () => api.get('/dev/demo-accounts'),
    // The bundle can load before the server has finished creating the demo data.
    refetchInterval: (query) => (query.state.data ? false : 2000),
  });
  const { mutate, isPending } = useMutation({
    mutationFn: createDemoSession,
    onSuccess: signIn,
    onError: (error) => showSnackbar(error.message, { tone: 'error' }),
  });

  return (
    <Row wrap gap="xs" justify="center">
      {data?.items.map(({ email, displayName, role }) => (
        <Chip
          key={email}
          label={displayName.split(' ')[0]}
          aria-label={`Demo ${role}: ${displayName}`}
          icon={ROLE_ICONS[role]}
          isDisabled={isPending}
          onPress={() => mutate(email)}
        />
      ))}
    </Row>
  );
}
