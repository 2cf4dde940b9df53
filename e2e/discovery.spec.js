import AxeBuilder from '@axe-core/playwright';

import { createUser } from './support/api';
import { getButton, getVisibleText } from './support/controls';
import { expect, test } from './support/fixtures';
import { moveNorth } from './support/locations';
import { createProvider } from './support/providers';

function getPin(page, displayName) {
  return page.getByTestId('map').getByRole('button', { name: displayName });
}

async function selectRadius(page, radiusKm) {
  await getButton(page, 'Filters').click();
  await page.getByRole('radio', { name: `${radiusKm} km`, exact: true }).click();
  await getButton(page, 'Show results').click();
}

test('empty start: Home shows categories, and the chat and request lists are empty', async ({
  openApp,
}) => {
  const page = await openApp({ user: await createUser() });

  await expect(getButton(page, 'Cleaning')).toBeVisible();
  await expect(getButton(page, 'Plumbing')).toBeVisible();
  await page.getByRole('tab', { name: 'Chats' }).click();
  await expect(page.getByRole('heading', { name: 'No chats yet' })).toBeVisible();
  await page.getByRole('tab', { name: 'Requests' }).click();
  await expect(page.getByRole('heading', { name: 'No requests yet' })).toBeVisible();
});

test('provider on the map: a base 3 km away appears at about 3 km within 5 km', async ({
  openApp,
  location,
}) => {
  await createProvider({ location: moveNorth(location, 3) });
  const page = await openApp({ user: await createUser() });

  await getButton(page, 'Plumbing').click();
  await selectRadius(page, 5);
  await getPin(page, 'Mehmet Demir').click();

  await expect(page.getByTestId('provider-card')).toContainText(/·(2\.9|3|3\.1) km/);
});

test('availability filter: a provider who turns "available now" off is not shown', async ({
  openApp,
  location,
}) => {
  const provider = await createProvider({ location: moveNorth(location, 3) });
  await createProvider({ location: moveNorth(location, 4), displayName: 'Zeynep Arslan' });
  const page = await openApp({ user: await createUser(), path: '/search?view=list' });
  await expect(page.getByTestId('provider-card')).toHaveCount(2);

  await provider.api.patch('/me/provider-profile', { availableNow: false });
  await page.getByRole('checkbox', { name: 'Available now' }).click();

  await expect(page.getByTestId('provider-card')).toHaveText([/Zeynep Arslan/]);
});

test('type-ahead: "su kacagi" leads to the providers of leak repair', async ({
  openApp,
  location,
}) => {
  await createProvider({ location: moveNorth(location, 1) });
  const page = await openApp({ user: await createUser() });

  await page.getByRole('button', { name: 'What do you need?' }).click();
  await page.getByRole('searchbox').pressSequentially('su kacagi');
  await expect(getButton(page, 'Plumbing: all services')).toBeVisible();
  await page.getByRole('button', { name: /^Leak repair/ }).click();

  await expect(getButton(page, 'Change service: Leak repair')).toBeVisible();
  await expect(getPin(page, 'Mehmet Demir')).toBeVisible();
});

test('empty state: widening the radius finds a provider farther away', async ({
  openApp,
  location,
}) => {
  await createProvider({ location: moveNorth(location, 12) });
  const page = await openApp({ user: await createUser(), path: '/search' });
  await expect(page.getByText('No available providers nearby')).toBeVisible();

  await getButton(page, 'Widen to 25 km').click();

  await expect(getPin(page, 'Mehmet Demir')).toBeInViewport();
});

test('map failure: the list takes over and still filters', async ({ openApp, location }) => {
  await createProvider({ location: moveNorth(location, 3) });
  const page = await openApp({ user: await createUser() });
  await page.evaluate(() => (globalThis.isMapFailureSimulated = true));

  await getButton(page, 'Open the map').click();

  await expect(page.getByText("The map didn't load")).toBeVisible();
  await expect(page.getByTestId('provider-card')).toContainText('Mehmet Demir');
  await selectRadius(page, 2);
  await expect(page.getByText('No available providers nearby')).toBeVisible();
});

test('a cluster at one position lists all its providers', async ({ openApp, location }) => {
  for (const displayName of ['Mehmet Demir', 'Zeynep Arslan', 'Hasan Yıldız']) {
    await createProvider({ location: moveNorth(location, 1), displayName });
  }
  const page = await openApp({ user: await createUser(), path: '/search' });

  await getButton(page, '3 pros').click();

  await expect(page.getByTestId('provider-card')).toHaveCount(3);
});

test('offline, the last results stay on the map and are marked', async ({ openApp, location }) => {
  await createProvider({ location: moveNorth(location, 1) });
  const page = await openApp({ user: await createUser(), path: '/search' });
  await expect(getPin(page, 'Mehmet Demir')).toBeVisible();

  await page.context().setOffline(true);

  await expect(getVisibleText(page, /^Offline/)).toBeVisible();
  await getButton(page, 'List').click();
  await expect(page.getByTestId('provider-card')).toContainText('Mehmet Demir');
});

test('a provider marked with the heart appears in Favorites', async ({ openApp, location }) => {
  await createProvider({ location: moveNorth(location, 1) });
  const page = await openApp({ user: await createUser(), path: '/search?view=list' });

  await getButton(page, 'Add to favorites').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Favorites').click();

  await expect(page).toHaveURL('/favorites');
  await expect(page.getByRole('button', { name: /Mehmet Demir/ })).toBeVisible();
});

test('the provider list has no accessibility violation', async ({ openApp, location }) => {
  await createProvider({ location: moveNorth(location, 1) });
  const page = await openApp({ user: await createUser(), path: '/search?view=list' });
  await expect(page.getByTestId('provider-card')).toBeVisible();

  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();

  expect(violations).toEqual([]);
});
