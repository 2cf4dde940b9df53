import fs from 'node:fs/promises';

import { createApiClient, createUser } from './support/api';
import { choosePhoto, getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createProvider } from './support/providers';

test('a customer with both roles switches to the provider tabs, also after a restart', async ({
  openApp,
  location,
}) => {
  const user = await createProvider({ location, roles: ['customer', 'provider'] });
  const page = await openApp({ user, path: '/settings' });

  await page.getByRole('tab', { name: 'Provider' }).click();

  await expect(page.getByRole('tab', { name: 'Leads' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Leads' })).toBeVisible();
});

test('adding the provider role opens provider setup', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp({ user, path: '/settings' });

  await page.getByRole('button', { name: 'Offer your services' }).click();

  await expect(page).toHaveURL('/provider-setup');
  expect((await user.api.get('/me')).roles).toEqual(['customer', 'provider']);
});

test('a chosen language applies to the app and to the account', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp({ user, path: '/settings' });

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();

  await expect(page.getByRole('heading', { name: 'Ayarlar' })).toBeVisible();
  await expect.poll(() => user.api.get('/me')).toMatchObject({ locale: 'tr' });
});

test('the dark theme is kept after a restart', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/settings' });
  const heading = page.getByRole('heading', { name: 'Settings' });
  const darkThemeTextColor = 'rgb(249, 250, 251)';

  await page.getByRole('button', { name: 'Theme' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();

  await expect(heading).toHaveCSS('color', darkThemeTextColor);
  await page.reload();
  await expect(heading).toHaveCSS('color', darkThemeTextColor);
});

test('notification toggles are stored on the server', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp({ user, path: '/settings' });

  await page.getByRole('switch', { name: 'In-app banners' }).click();
  await page.getByRole('switch', { name: 'E-mail reminders' }).click();

  await expect
    .poll(() => user.api.get('/me'))
    .toMatchObject({ bannersEnabled: false, emailsEnabled: false });
});

test('an edited name and photo are saved and shown in Settings', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp({ user, path: '/settings' });

  await page.getByRole('button', { name: 'Edit account' }).click();
  await getButton(page, 'Add photo').click();

  const upload = page.waitForResponse('**/photos');
  await choosePhoto(page);
  await upload;
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ayşe Yılmaz');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('button', { name: 'Edit account' })).toContainText('Ayşe Yılmaz');
  expect((await user.api.get('/me')).avatarUrl).toMatch(/^\/photos\//);
});

test('"Download my data" saves a ZIP file', async ({ openApp }) => {
  const page = await openApp({ user: await createUser(), path: '/settings' });

  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();

  const download = await downloadEvent;
  const content = await fs.readFile(await download.path());
  expect(download.suggestedFilename()).toBe('civar-data.zip');
  expect(content.toString('latin1', 0, 4)).toBe('PK\x03\x04');
});

test('sign-out opens Welcome and revokes the session', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp({ user, path: '/settings' });

  await getButton(page, 'Sign out').click();
  await expect(page.getByText('Sign out?')).toBeVisible();
  await getButton(page, 'Sign out').last().click();

  await expect(getButton(page, 'Send me a code')).toBeVisible();
  await expect(() => expect(user.api.get('/me')).rejects.toThrow('401')).toPass();
});

test('the privacy notice names the operator while signed out', async ({ openApp }) => {
  const operator = await createApiClient().get('/operator');

  const page = await openApp({ path: '/legal/privacy' });

  await expect(page.getByRole('button', { name: operator.supportEmail })).toContainText(
    operator.name,
  );
});
