import { createUser } from './support/api';
import { expect, test } from './support/fixtures';
import { createProvider } from './support/providers';

test('after a deletion request the profile is not findable and the status is deletionRequested', async ({
  openApp,
  location,
}) => {
  const provider = await createProvider({ location });
  const customerPage = await openApp({ user: await createUser(), path: '/search?view=list' });
  await expect(customerPage.getByText(provider.displayName)).toBeVisible();
  const providerPage = await openApp({ user: provider, path: '/settings' });

  await providerPage.getByRole('button', { name: 'Delete my data' }).click();
  await providerPage.getByRole('button', { name: 'Request deletion' }).click();
  await providerPage.getByRole('button', { name: 'Yes, delete' }).click();

  await expect(
    providerPage.getByText(/^Your data will be erased\son \d+ \w+ \d{4}$/),
  ).toBeVisible();
  expect((await provider.api.get('/me')).status).toBe('deletionRequested');
  await customerPage.reload();
  await expect(customerPage.getByText('No available providers nearby')).toBeVisible();
  await customerPage.goto(`/providers/${provider.id}`);
  await expect(customerPage.getByText('No longer available')).toBeVisible();
});

test('cancelling a pending deletion restores the account', async ({ openApp }) => {
  const user = await createUser();
  await user.api.post('/me/deletion');
  const page = await openApp({ user });

  await page.getByRole('button', { name: 'Cancel deletion' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  expect((await user.api.get('/me')).status).toBe('active');
});
