import { getButton, getField } from './controls';
import { test as baseTest } from './fixtures';
import { acceptQuote, createQuote } from './quotes';
import { createQuoteRequest } from './requests';

/** Creates an active job from a request at `location` and its accepted quote. */
async function createJob(customer, provider, { priceTry = 1500, ...requestOptions }) {
  const quoteRequest = await createQuoteRequest(customer, requestOptions);
  return acceptQuote(customer, await createQuote(provider, quoteRequest, { priceTry }));
}

export async function createCompletedJob(customer, provider, { paidPriceTry, ...jobOptions }) {
  const job = await createJob(customer, provider, jobOptions);
  return customer.api.post(`/jobs/${job.id}/complete`, { paidPriceTry });
}

/** Creates a completed job and resolves to its review. */
export async function createReview(
  customer,
  provider,
  { stars = 5, text = 'Quick and tidy work.', ...jobOptions },
) {
  const job = await createCompletedJob(customer, provider, jobOptions);
  return customer.api.post('/reviews', { jobId: job.id, stars, text });
}

/** Adds the fixture of an active job between `customer` and `provider`. */
export const test = baseTest.extend({
  job: async ({ customer, provider, location }, use) =>
    use(await createJob(customer, provider, { location })),
});

export async function markCompleted(page, { paidPrice } = {}) {
  await getButton(page, 'Mark completed').click();
  if (paidPrice) await getField(page, 'What did you pay?').fill(paidPrice);
  await getButton(page, "Yes, it's done").click();
}

export async function submitReview(page, { stars, text = '' }) {
  await page.getByRole('radio', { name: `${stars} stars` }).click();
  await getField(page, 'Your review').fill(text);
  await getButton(page, 'Submit review').click();
  await page.getByText('Your review is published').waitFor();
}
