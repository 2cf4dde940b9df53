/** The i18n context of price change texts. A direct job can start without a price to change. */
export function getPriceContext(job) {
  return job.agreedPriceTry === null ? 'unpriced' : undefined;
}
