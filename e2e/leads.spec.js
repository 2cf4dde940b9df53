import { getButton, getField } from './support/controls';
import { expect, test as baseTest } from './support/fixtures';
import { createProvider } from './support/providers';
import { acceptQuote, createQuote } from './support/quotes';
import { createQuoteRequest, REQUEST_DESCRIPTION } from './support/requests';

const test = baseTest.extend({
  lead: async ({ customer, location }, use) =>
    use(await createQuoteRequest(customer, { location })),

  /** The Leads tab, with `lead` under New. */
  leadsPage: async ({ openApp, provider, lead }, use) => {
    const page = await openApp({ user: provider, path: '/leads' });
    await page.getByText(lead.description).waitFor();
    await use(page);
  },

  /** The detail screen of `lead`, which `provider` has quoted. */
  quotedLeadPage: async ({ openApp, provider, lead }, use) => {
    await createQuote(provider, lead);
    await use(await openApp({ user: provider, path: `/leads/${lead.id}` }));
  },

  quoteFormPage: async ({ openApp, provider, lead }, use) =>
    use(await openApp({ user: provider, path: `/leads/${lead.id}/quote` })),
});

async function fetchReceivedQuotes(customer, lead) {
  const { items } = await customer.api.get(`/requests/${lead.id}/quotes`);
  return items;
}

test('a provider sends a quote from Leads and the customer receives it', async ({
  leadsPage: page,
  customer,
  lead,
}) => {
  await getButton(page, 'Send quote').click();
  await getField(page, 'Price').fill('1,450');
  await page.getByRole('radio', { name: 'Fixed price' }).click();
  await page.getByRole('radio', { name: 'Included', exact: true }).click();
  await getButton(page, 'Half a day').click();
  await getButton(page, 'Send quote').click();

  await expect(page.getByRole('radio', { name: 'Quoted · 1' })).toBeVisible();
  expect(await fetchReceivedQuotes(customer, lead)).toMatchObject([
    { priceTry: 1450, priceType: 'fixed', includesMaterials: true, durationText: 'Half a day' },
  ]);
});

test('a provider who has already quoted is offered "Edit quote" instead of a second quote', async ({
  quotedLeadPage: page,
}) => {
  await expect(getButton(page, 'Edit quote')).toBeVisible();
  await expect(getButton(page, 'Send quote')).toHaveCount(0);
});

test('a second quote from a form left open becomes an edit and keeps the input', async ({
  quoteFormPage: page,
  provider,
  lead,
}) => {
  await getField(page, 'Price').fill('900');
  await getField(page, 'Estimated duration').fill('1 day');
  await createQuote(provider, lead);

  await getButton(page, 'Send quote').click();

  await expect(page.getByRole('heading', { name: 'Edit quote' })).toBeVisible();
  await expect(getField(page, 'Price')).toHaveValue('900');
});

test('editing a quote changes its price and increments its version', async ({
  quotedLeadPage: page,
  customer,
  lead,
}) => {
  await getButton(page, 'Edit quote').click();
  await getField(page, 'Price').fill('1800');
  await getButton(page, 'Save changes').click();

  await expect(page.getByText('₺1,800')).toBeVisible();
  expect(await fetchReceivedQuotes(customer, lead)).toMatchObject([{ priceTry: 1800, version: 2 }]);
});

test('withdrawing a quote is final and removes it for the customer', async ({
  quotedLeadPage: page,
  customer,
  lead,
}) => {
  await getButton(page, 'Withdraw').click();
  await getButton(page, 'Withdraw quote').click();

  await expect(page.getByText('The customer no longer sees this quote.')).toBeVisible();
  await expect(page.getByRole('button', { name: /Send quote|Edit quote/ })).toHaveCount(0);
  expect(await fetchReceivedQuotes(customer, lead)).toEqual([]);
});

test('a dismissed lead leaves New and returns when restored', async ({ leadsPage: page, lead }) => {
  await getButton(page, 'Dismiss').click();
  await expect(page.getByRole('heading', { name: 'No new leads' })).toBeVisible();
  await page.getByRole('radio', { name: 'Dismissed' }).click();
  await getButton(page, 'Restore').click();
  await page.getByRole('radio', { name: 'New · 1' }).click();

  await expect(page.getByText(lead.description)).toBeVisible();
});

test('a quote that fails offline keeps its input and can be sent after reconnecting', async ({
  quoteFormPage: page,
  customer,
  lead,
}) => {
  await getField(page, 'Price').fill('900');
  await getField(page, 'Estimated duration').fill('1 day');
  await page.context().setOffline(true);

  await getButton(page, 'Send quote').click();
  await expect(page.getByText('Sending a quote needs a connection.')).toBeVisible();
  const retryButton = page.getByRole('alert').getByRole('button', { name: 'Try again' });
  await expect(retryButton).toBeVisible();
  await page.context().setOffline(false);
  await retryButton.click();

  await expect(page.getByText('Quote sent')).toBeVisible();
  expect(await fetchReceivedQuotes(customer, lead)).toMatchObject([{ priceTry: 900 }]);
});

test('a provider sees that another quote was chosen', async ({
  openApp,
  location,
  customer,
  provider,
  lead,
}) => {
  await createQuote(provider, lead);
  await acceptQuote(customer, await createQuote(await createProvider({ location }), lead));

  const page = await openApp({ user: provider, path: '/leads?status=quoted' });

  await expect(page.getByText('Another quote chosen')).toBeVisible();
});

test('the provider home shows the win rate, the newest lead and the active job', async ({
  openApp,
  location,
  customer,
  provider,
  lead,
}) => {
  await acceptQuote(customer, await createQuote(provider, lead, { priceTry: 2400 }));
  await createQuoteRequest(customer, { location });

  const page = await openApp({ user: provider, path: '/provider-home' });

  await expect(page.getByRole('button', { name: /100%.*quotes won/ })).toBeVisible();
  await expect(page.getByText(REQUEST_DESCRIPTION)).toBeVisible();
  await expect(page.getByText('₺2,400')).toBeVisible();
});
