import { getButton, getField } from './support/controls';
import { expect } from './support/fixtures';
import { createCompletedJob, markCompleted, test } from './support/jobs';
import { createQuote } from './support/quotes';
import { createQuoteRequest } from './support/requests';

function requestPriceChange(provider, job, priceTry) {
  return provider.api.post(`/jobs/${job.id}/price-changes`, { priceTry, reason: 'A new valve.' });
}

test('a quote is accepted, its price change approved, and the completed job sets the profile figure', async ({
  openApp,
  customer,
  provider,
  location,
}) => {
  for (const paidPriceTry of [1500, 1500, 1400, 2000]) {
    await createCompletedJob(customer, provider, { location, priceTry: 1500, paidPriceTry });
  }
  const quoteRequest = await createQuoteRequest(customer, { location });
  await createQuote(provider, quoteRequest, { priceTry: 1450 });
  const page = await openApp({ user: customer, path: `/requests/${quoteRequest.id}` });
  await getButton(page, 'Accept').click();
  await getButton(page, 'Accept quote').click();
  await getButton(page, 'Mark completed').waitFor();

  const providerPage = await openApp({ user: provider, path: '/jobs' });
  await providerPage.getByRole('button', { name: /Leak repair.*Active/ }).click();
  await providerPage.getByText('Ask for a price change').click();
  await getField(providerPage, 'New total price').fill('1.750');
  await getField(providerPage, 'Reason').fill('The shut-off valve is cracked.');
  await getButton(providerPage, 'Send for approval').click();

  await expect(page.getByText('+₺300')).toBeVisible();
  await getButton(page, 'Approve').click();
  await getButton(page, 'Approve the new price').click();
  await expect(providerPage.getByText('Change approved', { exact: true })).toBeVisible();
  await markCompleted(page, { paidPrice: '1,750' });
  await getButton(page, 'Submit review').waitFor();

  await page.goto(`/providers/${provider.id}`);
  await page.getByRole('button', { name: /80%.*kept the price/ }).click();
  await expect(page.getByText(/ended at or under the agreed price/)).toBeVisible();
});

test('approving a price change that was replaced meanwhile shows the new amount instead', async ({
  openApp,
  customer,
  provider,
  job,
}) => {
  await requestPriceChange(provider, job, 1800);
  const page = await openApp({ user: customer, path: `/jobs/${job.id}` });
  await getButton(page, 'Approve').click();
  await requestPriceChange(provider, job, 2500);
  await page.getByText('New total: ₺2,500').waitFor();

  await getButton(page, 'Approve the new price').click();

  await expect(page.getByText(/has since asked for a different price/)).toBeVisible();
  expect(await customer.api.get(`/jobs/${job.id}`)).toMatchObject({ agreedPriceTry: 1500 });
});
