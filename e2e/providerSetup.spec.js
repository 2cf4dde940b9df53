import { createUser } from './support/api';
import { getButton, pickValue } from './support/controls';
import { expect, test } from './support/fixtures';
import { createProvider } from './support/providers';

const PROFILE_PATH = '/me/provider-profile';

async function openSetup(openApp, location) {
  const provider = await createUser({ displayName: 'Hasan Yıldız', roles: ['provider'] });
  const page = await openApp({
    user: provider,
    searchCenter: null,
    geolocation: { latitude: location.lat, longitude: location.lng },
    permissions: ['geolocation'],
  });
  return { provider, page };
}

async function chooseLeakRepair(page) {
  await page.getByPlaceholder('Search services').fill('leak');
  await page.getByRole('checkbox', { name: 'Leak repair' }).click();
}

test('a new provider completes setup and the profile holds every answer', async ({
  openApp,
  location,
}) => {
  const { provider, page } = await openSetup(openApp, location);

  await chooseLeakRepair(page);
  await getButton(page, 'Continue').click();
  await page.getByLabel('Price hint for Leak repair').fill('From ₺750');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Use my location').click();
  await expect(page.getByTestId('map')).toBeVisible();
  await getButton(page, '25 km').click();
  await getButton(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await pickValue(page, 'To: 18:00', '02:00');
  await getButton(page, 'Continue').click();
  await page.getByLabel('About you').fill('I find leaks without breaking tiles.');
  await page.getByLabel('Phone number').fill('0532 123 45 67');
  await page.getByRole('switch', { name: 'Let customers call me' }).click();
  await getButton(page, 'Publish profile').click();

  await expect(page.getByText('Complete your profile')).toBeVisible();
  expect(await provider.api.get(PROFILE_PATH)).toMatchObject({
    services: [{ service: { slug: 'leak-repair' }, priceHint: 'From ₺750' }],
    baseLat: location.lat,
    radiusKm: 25,
    weeklyHours: { friday: { opensAt: '09:00', closesAt: '02:00' } },
    bio: 'I find leaks without breaking tiles.',
    phone: '+905321234567',
    showPhone: true,
  });
});

test('setup stays on a step until its required answer is given', async ({ openApp, location }) => {
  const { page } = await openSetup(openApp, location);

  await getButton(page, 'Continue').click();
  await expect(page.getByText('Choose at least one service.')).toBeVisible();
  await chooseLeakRepair(page);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Continue').click();

  await expect(page.getByText('Use your location or type a district.')).toBeVisible();
});

test('setup continues at the same step with its typed text after a restart', async ({
  openApp,
  location,
}) => {
  const { page } = await openSetup(openApp, location);
  await chooseLeakRepair(page);
  await getButton(page, 'Continue').click();
  await page.getByLabel('Price hint for Leak repair').fill('From ₺750');

  await page.reload();

  await expect(page.getByLabel('Price hint for Leak repair')).toHaveValue('From ₺750');
});

test('a provider leaves setup by switching to the customer role', async ({ openApp }) => {
  const page = await openApp({ user: await createUser({ roles: ['provider'] }) });

  await getButton(page, 'Leave setup').click();
  await page.getByText('Continue as a customer').click();

  await expect(page.getByRole('tab', { name: 'Requests' })).toBeVisible();
});

test('an invalid phone number gets a field error and stays in the field', async ({
  openApp,
  provider,
}) => {
  const page = await openApp({ user: provider, path: '/my-profile/contact' });

  await page.getByLabel('Phone number').fill('0532 123');
  await getButton(page, 'Save').click();

  await expect(page.getByText("This number isn't valid.")).toBeVisible();
  await expect(page.getByLabel('Phone number')).toHaveValue('0532 123');
});

test('the hub shows a replaced service after saving', async ({ openApp, location }) => {
  const user = await createProvider({ location, serviceSlugs: ['blocked-drain'] });
  const page = await openApp({ user, path: '/my-profile' });

  await page.getByText('Services and prices').click();
  await getButton(page, 'Remove Blocked drain').click();
  await getButton(page, 'Add a service').click();
  await chooseLeakRepair(page);
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('button', { name: 'Services and prices' })).toHaveText(
    /Services and pricesLeak repair\W*$/,
  );
});

test('a paused listing says so in the preview', async ({ openApp, provider }) => {
  const page = await openApp({ user: provider, path: '/my-profile' });

  await page.getByRole('switch', { name: 'Pause my listing' }).click();
  await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();
  await getButton(page, 'View as a customer').click();

  await expect(page.getByText('This is how customers see your profile.')).toBeVisible();
  await expect(page.getByText('Not taking new jobs').last()).toBeVisible();
});
