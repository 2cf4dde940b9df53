import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { OnboardingScreen } from '../../../src/screens/Auth/OnboardingScreen';
import { TERMS_VERSION } from '../../../src/screens/Legal/documents';
import { getRequestBodies, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderWithApp';
import { buildAccount } from '../../support/session';

beforeEach(() => {
  mockApi.onPatch('/me').reply(200, buildAccount());
  return renderScreen(OnboardingScreen, {
    account: buildAccount({ displayName: null, roles: [] }),
  });
});

function submitName(name) {
  fireEvent.changeText(screen.getByLabelText('Your name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

test('the role, the name and the accepted terms are sent together', async () => {
  fireEvent.press(screen.getByRole('radio', { name: /I offer services/ }));

  submitName(' Mehmet Demir ');

  await waitFor(() =>
    expect(getRequestBodies('patch', '/me')).toEqual([
      {
        displayName: 'Mehmet Demir',
        roles: ['provider'],
        locale: 'en',
        acceptTerms: true,
        termsVersion: TERMS_VERSION,
      },
    ]),
  );
});

test('a name of one letter shows a field error and sends nothing', async () => {
  submitName('M');

  expect(await screen.findByText(/at least 2 characters/)).toBeOnTheScreen();
  expect(mockApi.history.patch).toHaveLength(0);
});
