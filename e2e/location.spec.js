import { createUser } from './support/api';
import { confirmDialog, getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createProvider } from './support/providers';

const MODA = { latitude: 40.984, longitude: 29.026 };
const BERLIN = { latitude: 52.52, longitude: 13.4 };

async function openFirstRun(openApp, geolocation) {
  const permissions = geolocation ? ['geolocation'] : [];
  return openApp({ user: await createUser(), searchCenter: null, geolocation, permissions });
}

async function typeDistrict(page, query) {
  await page.getByRole('button', { name: 'Type a district' }).click();
  await page.getByRole('searchbox').fill(query);
}

async function expectSearchCenter(page, expected) {
  await expect(page.getByRole('button', { name: 'Use my location' })).toBeHidden();
  const searchCenter = await page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.endsWith('/searchCenter'));
    return JSON.parse(localStorage.getItem(key)).value;
  });
  expect(searchCenter).toMatchObject(expected);
}

test('a granted permission sets the search center to the position', async ({ openApp }) => {
  const page = await openFirstRun(openApp, MODA);

  await page.getByRole('button', { name: 'Use my location' }).click();

  await expectSearchCenter(page, { lat: 40.984, lng: 29.026, district: 'Kadıköy' });
});

test('after a denied permission, a typed district becomes the search center', async ({
  openApp,
}) => {
  const page = await openFirstRun(openApp);

  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Location access is off')).toBeVisible();
  await page.getByRole('searchbox').fill('kadikoy');
  await page.getByRole('button', { name: 'Kadıköy İstanbul' }).click();

  await expectSearchCenter(page, { province: 'İstanbul', district: 'Kadıköy' });
});

test('a position outside Turkey offers the typed district', async ({ openApp }) => {
  const page = await openFirstRun(openApp, BERLIN);

  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(page.getByText('This location is outside Turkey')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('an ambiguous district name lists each province', async ({ openApp }) => {
  const page = await openFirstRun(openApp);

  await typeDistrict(page, 'Yenişehir');

  await expect(page.getByRole('button', { name: 'Yenişehir' })).toContainText([
    'Bursa',
    'Diyarbakır',
    'Mersin',
  ]);
});

test('an unknown name says what to type', async ({ openApp }) => {
  const page = await openFirstRun(openApp);

  await typeDistrict(page, 'xqzw');

  await expect(page.getByText("We couldn't find that place")).toBeVisible();
});

test('the search center survives a restart', async ({ openApp }) => {
  const page = await openFirstRun(openApp);
  await typeDistrict(page, 'Kızılay');
  await page.getByRole('button', { name: 'Çankaya Ankara' }).click();

  await page.reload();

  await expect(page.getByRole('tablist').first()).toBeVisible();
  await expectSearchCenter(page, { district: 'Çankaya' });
});

test('a new customer can sign out instead of choosing a location', async ({ openApp }) => {
  const page = await openFirstRun(openApp);

  await getButton(page, 'Sign out').click();
  await confirmDialog(page, 'Sign out');

  await expect(getButton(page, 'Send me a code')).toBeVisible();
});

test('a provider who switched to the customer role can switch back without a location', async ({
  openApp,
  location,
}) => {
  const user = await createProvider({ location, roles: ['customer', 'provider'] });
  const page = await openApp({ user, role: 'customer', searchCenter: null });

  await getButton(page, 'Back to provider').click();

  await expect(page.getByRole('tab', { name: 'Leads' })).toBeVisible();
});
