export function createQuote(provider, quoteRequest, overrides = {}) {
  return provider.api.post(`/requests/${quoteRequest.id}/quotes`, {
    priceTry: 1500,
    durationText: '2 hours',
    message: 'I can come tomorrow morning.',
    ...overrides,
  });
}

/** Resolves to the job. */
export function acceptQuote(customer, quote) {
  return customer.api.post(`/quotes/${quote.id}/accept`);
}
