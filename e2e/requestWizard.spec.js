import { readFile } from 'node:fs/promises';

import { createUser } from './support/api';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { moveNorth } from './support/locations';
import { createProvider, fetchService } from './support/providers';
import { createQuoteRequest, REQUEST_DESCRIPTION } from './support/requests';
import { advanceToReview, answerQuestions, enterDescription } from './support/wizard';

async function openWizard(openApp, customer, params = {}) {
  const { id: serviceId } = await fetchService('leak-repair');
  const query = new URLSearchParams({ serviceId, ...params });
  return openApp({ user: customer, path: `/request-wizard?${query}` });
}

async function repostRequest(page) {
  await getButton(page, 'Post again').click();
  for (const step of [3, 4, 5]) {
    await page.getByText(`Step ${step} of 6`).waitFor();
    await getButton(page, 'Continue').click();
  }
  await getButton(page, 'Send request').click();
  await page.getByText('Your request is live').waitFor();
}

async function uploadPhoto(user) {
  const body = new FormData();
  body.append('file', new Blob([await readFile('assets/icon.png')]), 'photo.png');
  return (await user.api.post('/photos', body)).url;
}

async function listRequests(customer) {
  return (await customer.api.get('/requests')).items;
}

test('a request with 30 description characters appears in the Leads of a provider in range', async ({
  openApp,
  location,
}) => {
  const provider = await createProvider({ location: moveNorth(location, 3) });
  const page = await openApp({ user: await createUser(), path: '/requests' });
  await page.getByRole('button', { name: 'Get quotes' }).last().click();
  await page.getByPlaceholder('Search services').fill('burst pipe');
  await page.getByText('Leak repair').click();
  await expect(page.getByText('1 pro serves your area')).toBeVisible();
  await advanceToReview(page);

  await getButton(page, 'Send request').click();

  await expect(page.getByRole('button', { name: /Leak repair.*Waiting for quotes/ })).toBeVisible();
  const providerPage = await openApp({ user: provider, path: '/leads' });
  await expect(providerPage.getByText(REQUEST_DESCRIPTION)).toBeVisible();
});

test('a description of 10 characters shows a validation error and creates nothing', async ({
  openApp,
}) => {
  const customer = await createUser();
  const page = await openWizard(openApp, customer);
  await answerQuestions(page);

  await enterDescription(page, 'Leak, help');

  await expect(page.getByText('Write at least 20 characters.')).toBeVisible();
  expect(await listRequests(customer)).toEqual([]);
});

test('an unreachable server shows a retry and keeps the form', async ({ openApp }) => {
  const customer = await createUser();
  const page = await openWizard(openApp, customer);
  await advanceToReview(page);
  await page.route('**/requests', (route) => route.abort());

  await getButton(page, 'Send request').click();

  await expect(page.getByRole('alert')).toContainText('Try again');
  await expect(page.getByText(REQUEST_DESCRIPTION)).toBeVisible();
  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(page.getByText('Your request is live')).toBeVisible();
  expect(await listRequests(customer)).toMatchObject([{ budgetTry: 1500 }]);
});

test('a draft survives a restart of the app', async ({ openApp }) => {
  const page = await openWizard(openApp, await createUser());
  await answerQuestions(page);
  await page.getByLabel('Describe the job').fill('The pipe under');

  await page.reload();
  await getButton(page, 'Continue the draft').click();

  await expect(page.getByLabel('Describe the job')).toHaveValue('The pipe under');
});

test('a request started from a profile reaches that provider beyond their radius', async ({
  openApp,
  location,
}) => {
  const provider = await createProvider({ location: moveNorth(location, 15), radiusKm: 5 });
  const page = await openWizard(openApp, await createUser(), { providerId: provider.id });
  await expect(page.getByText(/Mehmet Demir will get your request. Other pros/)).toBeVisible();
  await advanceToReview(page);

  await getButton(page, 'Send request').click();

  await expect(page.getByText('Your request is live')).toBeVisible();
  expect((await provider.api.get('/leads')).items).toHaveLength(1);
});

test('a request without quotes can be edited', async ({ openApp, location }) => {
  const customer = await createUser();
  const { id } = await createQuoteRequest(customer, { location });
  const page = await openApp({ user: customer, path: `/requests/${id}` });
  await getButton(page, 'More actions').click();
  await page.getByText('Edit request').click();
  await page.getByRole('group', { name: 'Budget' }).getByRole('button').click();
  await page.getByLabel('Do you have a budget?').fill('2,000');
  await getButton(page, 'Back to review').click();

  await getButton(page, 'Save').click();

  await expect(page.getByText('Request updated')).toBeVisible();
  expect(await listRequests(customer)).toMatchObject([{ id, budgetTry: 2000 }]);
});

test('a cancelled request can be posted again, prefilled', async ({ openApp, location }) => {
  const customer = await createUser();
  const { id } = await createQuoteRequest(customer, { location, budgetTry: 1200 });
  await customer.api.post(`/requests/${id}/cancel`);
  const page = await openApp({ user: customer, path: `/requests/${id}` });

  await repostRequest(page);

  expect(await listRequests(customer)).toMatchObject([
    { state: 'open', description: REQUEST_DESCRIPTION, budgetTry: 1200 },
    { state: 'cancelled' },
  ]);
});

test('a provider sees the photo of a reposted request', async ({
  openApp,
  customer,
  provider,
  location,
}) => {
  const photoUrls = [await uploadPhoto(customer)];
  const { id } = await createQuoteRequest(customer, { location, photoUrls });
  await customer.api.post(`/requests/${id}/cancel`);

  await repostRequest(await openApp({ user: customer, path: `/requests/${id}` }));

  const [repost] = await listRequests(customer);
  const providerPage = await openApp({ user: provider, path: `/leads/${repost.id}` });
  const thumbnail = getButton(providerPage, 'View photo 1').locator('img').first();
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 480);
});
