import { acceptQuote, createQuote } from './quotes';
import { createQuoteRequest } from './requests';

/** Creates an active job from a request at `location` and its accepted quote. */
export async function createJob(customer, provider, { priceTry = 1500, ...requestOptions }) {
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
