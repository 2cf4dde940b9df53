import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Routes } from '../../../src/navigation/routeNames';
import { DirectHireScreen } from '../../../src/screens/Jobs/DirectHireScreen';
import { pressButton } from '../../support/interactions';
import { buildJob } from '../../support/jobs';
import { mockApi } from '../../support/mockApi';
import { buildPublicProfile } from '../../support/providerProfiles';
import { getCurrentRoute, renderScreen } from '../../support/renderWithApp';

async function retryWithPrice(price) {
  mockApi.onGet('/providers/provider-1').reply(200, buildPublicProfile());
  mockApi
    .onGet('/providers/provider-1/direct-hire')
    .reply(200, { activeJobId: null, needsProviderMessage: false });
  mockApi.onPost('/jobs').timeoutOnce();
  mockApi.onPost('/jobs').reply(201, buildJob({ initialPriceTry: 1500, address: null }));
  await renderScreen(DirectHireScreen, { params: { providerId: 'provider-1' } });
  fireEvent.changeText(await screen.findByLabelText('Agreed price'), '1500');
  await pressButton('Start the job');
  await screen.findByText('Try again');
  fireEvent.changeText(screen.getByLabelText('Agreed price'), price);
  await pressButton('Try again');
  await waitFor(() => expect(getCurrentRoute().name).toBe(Routes.JobDetail));
}

test('a retry that returns the job of an earlier attempt reports the unsaved change', async () => {
  await retryWithPrice('1800');

  expect(screen.getByText('The job was already started')).toBeOnTheScreen();
});

test('a retry with unchanged terms reports no unsaved change', async () => {
  await retryWithPrice('1500');

  expect(screen.queryByText('The job was already started')).toBeNull();
});
