import { createUser } from './support/api';
import { confirmDialog, getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { moveNorth } from './support/locations';
import { createProvider } from './support/providers';
import { createQuote } from './support/quotes';
import { createQuoteRequest } from './support/requests';

const QUOTES = [
  { displayName: 'Hasan Yıldız', priceTry: 1200, distanceKm: 6 },
  { displayName: 'Mehmet Demir', priceTry: 1450, distanceKm: 4 },
  { displayName: 'Elif Şahin', priceTry: 1800, distanceKm: 2 },
  { displayName: 'Can Arslan', priceTry: 2500, distanceKm: 8 },
];

/** Opens a request that has the first `quoteCount` of `QUOTES`. */
async function openQuotedRequest({ openApp, location, quoteCount }) {
  const customer = await createUser();
  const quoteRequest = await createQuoteRequest(customer, { location });
  const sentQuotes = await Promise.all(
    QUOTES.slice(0, quoteCount).map(async ({ displayName, priceTry, distanceKm }) => {
      const providerLocation = moveNorth(location, distanceKm);
      const provider = await createProvider({ displayName, location: providerLocation });
      return { provider, quote: await createQuote(provider, quoteRequest, { priceTry }) };
    }),
  );
  const page = await openApp({ user: customer, path: `/requests/${quoteRequest.id}` });
  const listQuotes = async () =>
    (await customer.api.get(`/requests/${quoteRequest.id}/quotes`)).items;
  return { page, customer, sentQuotes, listQuotes };
}

const getQuoteCard = (page, name) => page.getByRole('group', { name: `Quote from ${name}` });
const getPriceCells = (page) =>
  page.getByRole('rowgroup', { name: 'Price', exact: true }).getByRole('cell');

test('accepting one of three quotes declines the other two and opens an active job', async ({
  openApp,
  location,
}) => {
  const { page, customer } = await openQuotedRequest({ openApp, location, quoteCount: 3 });

  await getQuoteCard(page, 'Mehmet Demir').getByRole('button', { name: 'Accept' }).click();
  await confirmDialog(page, 'Accept quote');

  await expect(getButton(page, 'Mark completed')).toBeVisible();
  const { items: jobs } = await customer.api.get('/jobs?role=customer');
  expect(jobs).toMatchObject([{ state: 'active', agreedPriceTry: 1450 }]);
  await getButton(page, 'Back').last().click();
  await expect(getQuoteCard(page, 'Mehmet Demir')).toContainText('Accepted');
  await expect(getQuoteCard(page, 'Hasan Yıldız')).toContainText('Declined');
  await expect(getQuoteCard(page, 'Elif Şahin')).toContainText('Declined');
});

test('accepting a quote that was edited meanwhile shows the new price and accepts nothing', async ({
  openApp,
  location,
}) => {
  const { page, sentQuotes, listQuotes } = await openQuotedRequest({
    openApp,
    location,
    quoteCount: 1,
  });
  const [{ provider, quote }] = sentQuotes;
  await getQuoteCard(page, 'Hasan Yıldız').getByRole('button', { name: 'Accept' }).click();
  await provider.api.put(`/quotes/${quote.id}`, { priceTry: 1900, durationText: '2 hours' });

  await confirmDialog(page, 'Accept quote');

  await expect(page.getByRole('alertdialog')).toContainText('The price is now ₺1,900');
  expect(await listQuotes()).toMatchObject([{ state: 'sent' }]);
});

test('a declined quote can no longer be accepted', async ({ openApp, location }) => {
  const { page } = await openQuotedRequest({ openApp, location, quoteCount: 1 });
  const card = getQuoteCard(page, 'Hasan Yıldız');

  await card.getByRole('button', { name: 'Decline' }).click();
  await confirmDialog(page, 'Decline quote');

  await expect(card).toContainText('Declined');
  await expect(card.getByRole('button', { name: 'Accept' })).toBeHidden();
});

test('a quote on the screen is marked as viewed', async ({ openApp, location }) => {
  const { listQuotes } = await openQuotedRequest({ openApp, location, quoteCount: 1 });

  await expect.poll(listQuotes).toMatchObject([{ viewedAt: expect.any(String) }]);
});

test('sorting by distance puts the nearest provider above the cheapest', async ({
  openApp,
  location,
}) => {
  const { page } = await openQuotedRequest({ openApp, location, quoteCount: 2 });
  const getTop = async (name) => (await getQuoteCard(page, name).boundingBox()).y;

  await page.getByRole('radio', { name: 'Distance' }).click();

  await expect(async () => {
    expect(await getTop('Mehmet Demir')).toBeLessThan(await getTop('Hasan Yıldız'));
  }).toPass();
});

test('comparison starts with the three cheapest quotes', async ({ openApp, location }) => {
  const { page } = await openQuotedRequest({ openApp, location, quoteCount: 4 });

  await getButton(page, 'Compare').click();

  await expect(getPriceCells(page)).toHaveText(['₺1,200Lowest price', '₺1,450', '₺1,800']);
});

test('choosing a fourth quote to compare replaces the first', async ({ openApp, location }) => {
  const { page } = await openQuotedRequest({ openApp, location, quoteCount: 4 });
  await getButton(page, 'Compare').click();

  await page.getByRole('checkbox', { name: 'Can Arslan' }).click();

  await expect(getPriceCells(page)).toHaveText(['₺1,450', '₺1,800', '₺2,500']);
});

test('a withdrawn quote does not count toward the comparison limit', async ({
  openApp,
  location,
}) => {
  const { page, sentQuotes } = await openQuotedRequest({ openApp, location, quoteCount: 4 });
  const { provider, quote } = sentQuotes.at(-1);
  await getButton(page, 'Compare').click();
  await page.getByRole('checkbox', { name: 'Can Arslan' }).click();
  await provider.api.post(`/quotes/${quote.id}/withdraw`);
  await page.getByRole('checkbox', { name: 'Can Arslan' }).waitFor({ state: 'hidden' });

  await page.getByRole('checkbox', { name: 'Hasan Yıldız' }).click();

  await expect(getPriceCells(page)).toHaveText([/₺1,200/, '₺1,450', '₺1,800']);
});

test('a distance that wraps below the rating has no leading dot', async ({ openApp, location }) => {
  const { page, sentQuotes } = await openQuotedRequest({ openApp, location, quoteCount: 1 });
  const [{ provider, quote }] = sentQuotes;
  const card = getQuoteCard(page, 'Hasan Yıldız');
  await expect(card.getByText('·')).toBeInViewport();

  await page.setViewportSize({ width: 320, height: 844 });
  await provider.api.put(`/quotes/${quote.id}`, { priceTry: 1_250_000, durationText: '2 weeks' });

  await expect(card.getByText('·')).not.toBeInViewport({ ratio: 0.1 });
  await expect(card.getByText(/km$/)).toBeInViewport();
});

test('a quote can be accepted from the comparison', async ({ openApp, location }) => {
  const { page, listQuotes } = await openQuotedRequest({ openApp, location, quoteCount: 2 });
  await getButton(page, 'Compare').click();

  await getButton(page, 'Accept the quote from Mehmet Demir').click();
  await confirmDialog(page, 'Accept quote');

  await expect(getButton(page, 'Mark completed')).toBeVisible();
  expect((await listQuotes())[0]).toMatchObject({ state: 'accepted', priceTry: 1450 });
});

test('a cancelled request moves to the Closed filter', async ({ openApp, location }) => {
  const customer = await createUser();
  await createQuoteRequest(customer, { location });
  const page = await openApp({ user: customer, path: '/requests' });
  await page.getByRole('button', { name: /Leak repair/ }).click();

  await getButton(page, 'More actions').click();
  await page.getByText('Cancel request').click();
  await confirmDialog(page, 'Cancel request');
  await expect(getButton(page, 'Post again')).toBeVisible();
  await getButton(page, 'Back').click();

  await page.getByRole('radio', { name: 'Open' }).click();
  await expect(page.getByText('No requests with this status')).toBeVisible();
  await page.getByRole('radio', { name: 'Closed' }).click();
  await expect(page.getByRole('button', { name: /Leak repair.*Cancelled/ })).toBeVisible();
});
