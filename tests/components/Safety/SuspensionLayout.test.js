import { fireEvent, screen } from '@testing-library/react-native';

import { SuspensionLayout } from '../../../src/components/Safety/SuspensionLayout';
import { mockApi } from '../../support/mockApi';
import { renderWithApp } from '../../support/renderWithApp';
import { buildAccount } from '../../support/session';

const SUPPORT_EMAIL = 'support@example.com';

test('an active user sees no notice', async () => {
  await renderWithApp(<SuspensionLayout />);

  expect(screen.queryByText('Your account is suspended')).toBeNull();
});

test('a suspended user can write to support from the notice', async () => {
  mockApi.onGet('/operator').reply(200, { supportEmail: SUPPORT_EMAIL, termsVersion: '1' });
  const account = buildAccount({ status: 'suspended', suspensionReason: 'Repeated insults.' });
  const { adapters } = await renderWithApp(<SuspensionLayout />, { account });

  fireEvent.press(screen.getByText('Reason: Repeated insults.'));
  fireEvent.press(await screen.findByRole('button', { name: 'Write to support' }));

  expect(adapters.systemLinks.composeEmail).toHaveBeenCalledWith(SUPPORT_EMAIL);
});
