import { createUser } from './support/api';
import { createConversation, sendMessages } from './support/chat';
import { expect, test } from './support/fixtures';
import { createProvider } from './support/providers';
import { createQuote } from './support/quotes';
import { createQuoteRequest, REQUEST_DESCRIPTION } from './support/requests';

const fetchUnreadCount = async (user) => (await user.api.get('/notifications/unread-count')).count;

test('a live banner opens the lead in the provider role and marks it read', async ({
  openApp,
  location,
}) => {
  const provider = await createProvider({ location, roles: ['customer', 'provider'] });
  const page = await openApp({ user: provider, role: 'customer', waitsForSocket: true });

  await createQuoteRequest(await createUser(), { location });
  await page.getByRole('button', { name: /lead near you/ }).click();

  await expect(page.getByText(REQUEST_DESCRIPTION).last()).toBeVisible();
  await expect.poll(() => fetchUnreadCount(provider)).toBe(0);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Leads' })).toBeVisible();
});

test('a message banner opens its chat', async ({ openApp, location }) => {
  const customer = await createUser();
  const provider = await createProvider({ location });
  const conversation = await createConversation(customer, provider);
  const page = await openApp({ user: provider, waitsForSocket: true });

  await sendMessages(customer, conversation, ['Are you free today?']);
  await page.getByTestId('banner').getByText('Are you free today?').click();

  await expect(page).toHaveURL(`/chat?conversationId=${conversation.id}`);
});

test('an open request shows a new quote without a refresh', async ({ openApp, location }) => {
  const customer = await createUser();
  const provider = await createProvider({ location });
  const quoteRequest = await createQuoteRequest(customer, { location });
  const path = `/requests/${quoteRequest.id}`;
  const page = await openApp({ user: customer, path, waitsForSocket: true });

  await createQuote(provider, quoteRequest, { message: 'I can come at noon.' });

  await expect(page.getByText('I can come at noon.')).toBeVisible();
});

test('the inbox opens the request of a quote and marks it read', async ({ openApp, location }) => {
  const customer = await createUser();
  const quoteRequest = await createQuoteRequest(customer, { location });
  await createQuote(await createProvider({ location }), quoteRequest);
  const page = await openApp({ user: customer });

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByText('Mehmet Demir sent a quote').click();

  await expect(page).toHaveURL(`/requests/${quoteRequest.id}`);
  await expect.poll(() => fetchUnreadCount(customer)).toBe(0);
});

test('"Mark all as read" clears every unread notification', async ({ openApp, location }) => {
  const customer = await createUser();
  const provider = await createProvider({ location });
  await createQuoteRequest(customer, { location });
  await createQuoteRequest(customer, { location });
  const page = await openApp({ user: provider, path: '/notifications' });
  const unreadRows = page.getByRole('button', { name: /^Unread/ });
  await expect(unreadRows).toHaveCount(2);

  await page.getByRole('button', { name: 'Mark all as read' }).click();

  await expect(unreadRows).toHaveCount(0);
  expect(await fetchUnreadCount(provider)).toBe(0);
});

test('the push fake records the registration and emits a test notification', async ({
  openApp,
}) => {
  const page = await openApp({ user: await createUser(), waitsForSocket: true });

  await page.evaluate(() => globalThis.fakePush.emitNotification());

  await expect(page.getByTestId('banner')).toContainText('Test notification');
  expect(await page.evaluate(() => globalThis.fakePush.registeredTokens)).toHaveLength(1);
});
