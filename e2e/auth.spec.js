import { createUser, fetchLastCode, generateEmail } from './support/api';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

async function requestCode(page, email) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByLabel('Sign-in code')).toBeVisible();
  return fetchLastCode(email);
}

async function signIn(page, email) {
  const code = await requestCode(page, email);
  await page.getByLabel('Sign-in code').fill(code);
}

test('a new customer signs in, gives a name and is asked for a location', async ({ openApp }) => {
  const page = await openApp();

  await signIn(page, generateEmail());
  await page.getByLabel('Your name').fill('Ayşe Kaya');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page).toHaveURL('/location');
});

test('a new provider continues to provider setup', async ({ openApp }) => {
  const page = await openApp();

  await signIn(page, generateEmail());
  await page.getByRole('radio', { name: 'I offer services' }).click();
  await page.getByLabel('Your name').fill('Mehmet Demir');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page).toHaveURL('/provider-setup');
});

test('a returning customer skips onboarding', async ({ openApp }) => {
  const { email } = await createUser();
  const page = await openApp();

  await signIn(page, email);

  await expect(page).toHaveURL('/location');
});

test('five wrong codes lock the address and show when the lock ends', async ({ openApp }) => {
  const page = await openApp();
  const code = await requestCode(page, generateEmail());
  const wrongCode = code === '000000' ? '111111' : '000000';

  for (let attempt = 0; attempt < 5; attempt += 1) {
    await page.getByLabel('Sign-in code').fill(wrongCode);
    await expect(page.getByLabel('Sign-in code')).toHaveValue('');
  }

  await expect(page.getByRole('alert')).toContainText(/try again at \d\d:\d\d/);
});

test('a code requested offline is sent by the retry after reconnecting', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(generateEmail());
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('alert')).toContainText("You're offline");

  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByLabel('Sign-in code')).toBeVisible();
});

test('a revoked session returns to Welcome', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp({ user });
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await user.api.post('/auth/sign-out');
  await page.reload();

  await expect(page.getByRole('button', { name: 'Send me a code' })).toBeVisible();
});

test('the chosen language survives a restart', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Türkçe' }).click();
  await expect(page.getByRole('button', { name: 'Kod gönder' })).toBeVisible();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Kod gönder' })).toBeVisible();
});

test('a start with an unreachable server opens signed in', async ({ openApp }) => {
  const page = await openApp({ user: await createUser() });
  await page.route(`${API_URL}/**`, (route) => route.abort());

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('an account with both roles opens in the role it last used', async ({ openApp }) => {
  const user = await createUser({ roles: ['customer', 'provider'] });

  const page = await openApp({ user, role: 'provider' });

  await expect(page).toHaveURL('/provider-setup');
});
