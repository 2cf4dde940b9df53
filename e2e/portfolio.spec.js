import { randomUUID } from 'node:crypto';

import { createUser } from './support/api';
import { choosePhoto, confirmDialog, getButton } from './support/controls';
import { expect, test } from './support/fixtures';

async function addPhoto(page) {
  await page.getByRole('button', { name: 'Add photo' }).first().click();
  await choosePhoto(page);
  await expect(getButton(page, 'View photo 1')).toBeVisible();
}

async function openNewItemForm(openApp, provider, title) {
  const page = await openApp({ user: provider, path: '/portfolio' });
  await getButton(page, 'Add to portfolio').click();
  await page.getByLabel('Title').fill(title);
  return page;
}

function createItem(provider, title) {
  return provider.api.post('/me/portfolio', { clientId: randomUUID(), title });
}

test("a customer opens a provider's new photo full screen", async ({ openApp, provider }) => {
  const providerPage = await openNewItemForm(openApp, provider, 'New bathroom');
  await addPhoto(providerPage);
  await getButton(providerPage, 'Save').click();
  await expect(providerPage.getByText('1 photo')).toBeVisible();

  const page = await openApp({ user: await createUser(), path: `/providers/${provider.id}` });
  await page.getByText('New bathroom').click();
  await getButton(page, 'View photo 1').click();

  await expect(page.getByRole('dialog', { name: 'Photos' })).toBeVisible();
});

test('a certification goes to review once it has its document', async ({ openApp, provider }) => {
  const page = await openNewItemForm(openApp, provider, 'License');
  await page.getByRole('switch', { name: 'This is a certificate' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Add a photo of the document.')).toBeVisible();

  await addPhoto(page);
  await getButton(page, 'Save').click();

  await expect(page.getByText('In review')).toBeVisible();
});

test('deleting an edited item asks once and empties the list', async ({ openApp, provider }) => {
  await createItem(provider, 'Old kitchen');
  const page = await openApp({ user: provider, path: '/portfolio' });
  await page.getByText('Old kitchen').click();
  await page.getByLabel('Title').fill('Older kitchen');

  await getButton(page, 'Delete').click();
  await confirmDialog(page, 'Delete');

  await expect(page.getByText('Let your work speak')).toBeVisible();
});

test('the Next button brings the next item to screen readers', async ({ openApp, provider }) => {
  await createItem(provider, 'Older work');
  await createItem(provider, 'Newer work');
  const page = await openApp({ user: await createUser(), path: `/providers/${provider.id}` });

  await getButton(page, 'Next item').click();

  await expect(page.getByRole('button', { name: 'Older work' })).toBeVisible();
});
