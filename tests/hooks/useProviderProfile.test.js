import { act, screen } from '@testing-library/react-native';

import { Button, Text } from '../../src/components/Common';
import { useAuth } from '../../src/context/AuthContext';
import { useSaveProviderProfile } from '../../src/hooks/useProviderProfile';
import { pressButton } from '../support/interactions';
import { mockApi } from '../support/mockApi';
import { buildOwnProfile } from '../support/providerProfiles';
import { renderWithApp } from '../support/renderWithApp';
import { buildAccount } from '../support/session';

function ProfileControls() {
  const { account } = useAuth();
  const { mutate: saveProfile } = useSaveProviderProfile();
  return (
    <>
      <Text>{account.hasProviderProfile ? 'Has a profile' : 'Needs setup'}</Text>
      <Button label="Save" onPress={() => saveProfile({})} />
    </>
  );
}

test('an account response from before the first save does not reopen the setup', async () => {
  const account = buildAccount({ roles: ['provider'], hasProviderProfile: false });
  let resolveAccountRequest;
  mockApi.onGet('/me').reply(() => new Promise((resolve) => (resolveAccountRequest = resolve)));
  mockApi.onPut('/me/provider-profile').reply(200, buildOwnProfile());
  await renderWithApp(<ProfileControls />, { account });
  await pressButton('Save');
  await screen.findByText('Has a profile');

  await act(async () => {
    resolveAccountRequest([200, account]);
    await new Promise((resolve) => setTimeout(resolve, 50));
  });

  expect(screen.getByText('Has a profile')).toBeOnTheScreen();
});
