import { createUser } from './support/api';
import { confirmDialog, getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createProvider } from './support/providers';

const PHONE = '+905321234567';

async function openProfile(openApp, providerOptions) {
  const provider = await createProvider(providerOptions);
  const page = await openApp({ user: await createUser(), path: `/providers/${provider.id}` });
  await expect(page.getByRole('heading', { name: provider.displayName })).toBeVisible();
  return page;
}

test('a hidden phone shows no Call button and no number', async ({ openApp, location }) => {
  const page = await openProfile(openApp, { location, phone: PHONE, showPhone: false });

  await expect(getButton(page, 'Message')).toBeVisible();
  await expect(getButton(page, 'Call')).toHaveCount(0);
  await expect(page.getByText(/532\D*123/)).toHaveCount(0);
});

test('Call opens the dialer when the provider allows calls', async ({ openApp, location }) => {
  const page = await openProfile(openApp, { location, phone: PHONE, showPhone: true });

  await getButton(page, 'Call').click();

  await expect.poll(() => page.evaluate(() => globalThis.openedLinks)).toEqual([`tel:${PHONE}`]);
});

test('Request quote opens the wizard with the service', async ({ openApp, location }) => {
  const page = await openProfile(openApp, { location });

  await getButton(page, 'Request quote').click();

  await expect(page.getByRole('heading', { name: 'Leak repair' })).toBeVisible();
});

test('Message opens a chat with the provider', async ({ openApp, location }) => {
  const page = await openProfile(openApp, { location });

  await getButton(page, 'Message').click();

  await expect(page.getByRole('textbox')).toBeVisible();
});

test('the bar shows the name after it scrolls out of view', async ({ openApp, location }) => {
  const page = await openProfile(openApp, { location });

  await page.getByText('The map shows an approximate location').scrollIntoViewIfNeeded();

  await expect(page.getByText('Mehmet Demir').first()).toBeInViewport();
});

test('blocking a provider closes their profile', async ({ openApp, location }) => {
  const page = await openProfile(openApp, { location });

  await getButton(page, 'More actions').click();
  await page.getByRole('button', { name: /Block$/ }).click();
  await confirmDialog(page, 'Block');

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});
