import AxeBuilder from '@axe-core/playwright';

import { createUser, fetchLastCode } from './support/api';
import { createConversation, fetchTexts, sendMessages } from './support/chat';
import { choosePhoto, confirmDialog, getVisibleText } from './support/controls';
import { test as baseTest, expect } from './support/fixtures';
import { restartOffline } from './support/offline';
import { createQuoteRequest } from './support/requests';

const test = baseTest.extend({
  /** The pair's conversation, with one message from the provider, and its deep link as `path`. */
  conversation: async ({ customer, provider }, use) => {
    const conversation = await createConversation(customer, provider);
    await sendMessages(provider, conversation, ['How can I help?']);
    await use({ ...conversation, path: `/chat?conversationId=${conversation.id}` });
  },
});

const getMessage = (page, text) => page.getByTestId('message').filter({ hasText: text });
const getComposer = (page) => page.getByRole('textbox', { name: 'Message' });

async function sendText(page, text) {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

async function openChat(openApp, user, conversation) {
  const page = await openApp({ user, path: conversation.path });
  await expect(getMessage(page, 'How can I help?')).toBeVisible();
  return page;
}

test('a message sent offline is pending, then delivered once and seen live', async ({
  openApp,
  customer,
  provider,
  conversation,
}) => {
  const providerPage = await openChat(openApp, provider, conversation);
  const customerPage = await openChat(openApp, customer, conversation);

  await customerPage.context().setOffline(true);
  await sendText(customerPage, 'The sink leaks.');
  await expect(getMessage(customerPage, 'The sink leaks.')).toContainText('Waiting for connection');
  await customerPage.context().setOffline(false);

  await expect(getMessage(providerPage, 'The sink leaks.')).toBeVisible({ timeout: 20_000 });
  await expect(getMessage(customerPage, 'The sink leaks.').getByLabel('Read')).toBeVisible();
  expect(await fetchTexts(provider, conversation)).toEqual(['How can I help?', 'The sink leaks.']);
});

test('a photo queued offline is sent after a restart', async ({
  openApp,
  customer,
  provider,
  conversation,
}) => {
  const page = await openChat(openApp, customer, conversation);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await choosePhoto(page);
  await expect(page.getByText('Waiting for connection')).toBeVisible();

  const context = page.context();
  await page.close();
  await context.setOffline(false);
  await (await context.newPage()).goto('/chats');

  const providerPage = await openChat(openApp, provider, conversation);
  await providerPage.getByRole('button', { name: 'Open photo' }).click();
  await expect(providerPage.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  expect(await fetchTexts(provider, conversation)).toEqual(['How can I help?', null]);
});

test('a chat and its draft open from the cache after a restart without a network', async ({
  openApp,
  customer,
  conversation,
}) => {
  const page = await openChat(openApp, customer, conversation);
  await getComposer(page).fill('Half a sent');
  await page.waitForFunction(
    (key) => localStorage.getItem(key)?.includes('syncedSequence'),
    `account/${customer.id}/queryCache`,
  );

  await restartOffline(page);

  await expect(getMessage(page, 'How can I help?')).toBeVisible();
  await expect(getVisibleText(page, /offline/i)).toBeVisible();
  await expect(getComposer(page)).toHaveValue('Half a sent');
});

test('Message on a cached profile creates the conversation on reconnect', async ({
  openApp,
  customer,
  provider,
}) => {
  const providerPage = await openApp({ user: provider, path: '/chats' });
  const page = await openApp({ user: customer, path: `/providers/${provider.id}` });
  const messageButton = page.getByRole('button', { name: 'Message', exact: true });
  await expect(messageButton).toBeVisible();

  await page.context().setOffline(true);
  await messageButton.click();
  await sendText(page, 'Are you free today?');
  await page.context().setOffline(false);

  await expect(providerPage.getByRole('button', { name: /Are you free today/ })).toBeVisible();
  await expect(providerPage.getByRole('tab', { name: 'Chats, 1 unread' })).toBeVisible();
});

test("the next account neither sees nor sends the previous account's queued message", async ({
  openApp,
  customer,
  provider,
  conversation,
}) => {
  const nextUser = await createUser({ displayName: 'Can Aksoy' });
  const page = await openChat(openApp, customer, conversation);
  await page.context().setOffline(true);
  await sendText(page, 'Private');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('You have 1 unsent message.')).toBeVisible();
  await page.getByRole('button', { name: 'Sign out' }).last().click();

  await page.getByRole('textbox', { name: 'E-mail' }).fill(nextUser.email);
  await page.context().setOffline(false);
  const sentFrames = [];
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => sentFrames.push(payload)),
  );
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByLabel('Sign-in code')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(await fetchLastCode(nextUser.email));
  await expect(page).toHaveURL('/location');
  await expect.poll(() => sentFrames.length).toBeGreaterThan(0);
  await page.goto(conversation.path);

  await expect(page.getByText("We couldn't find this.")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/Private|How can I/);
  expect(sentFrames.filter((frame) => frame.includes('message:send'))).toEqual([]);
  expect(await fetchTexts(provider, conversation)).toEqual(['How can I help?']);
});

test('a provider asks about a lead three times, and writes again after the reply', async ({
  openApp,
  customer,
  provider,
  location,
}) => {
  const { id: requestId } = await createQuoteRequest(customer, { location });
  const path = `/chat?customerId=${customer.id}&requestId=${requestId}`;
  const page = await openApp({ user: provider, path });

  for (const remainingCount of [3, 2, 1]) {
    await expect(page.getByText(`You can send ${remainingCount} more`)).toBeVisible();
    await sendText(page, 'Which floor?');
  }
  await expect(page.getByText('You can write again once the customer replies.')).toBeVisible();
  await sendMessages(customer, await createConversation(customer, provider), ['The third.']);

  await expect(getComposer(page)).toBeVisible();
});

test.describe('a long chat', () => {
  async function openLongChat(openApp, customer, conversation) {
    const texts = Array.from({ length: 90 }, (_, index) => `Message ${index + 1}.`);
    await sendMessages(customer, conversation, texts);
    const page = await openApp({ user: customer, path: conversation.path, waitsForSocket: true });
    await expect(getMessage(page, 'Message 90.')).toBeInViewport();
    return page;
  }

  async function scrollToFirstMessage(page) {
    await page.getByTestId('messages').hover();
    await expect(async () => {
      await page.mouse.wheel(0, -2000);
      await expect(getMessage(page, 'How can I help?')).toBeInViewport({ timeout: 500 });
    }).toPass({ timeout: 60_000 });
  }

  test('returns from its oldest message to a sent one', async ({
    openApp,
    customer,
    conversation,
  }) => {
    const page = await openLongChat(openApp, customer, conversation);
    await scrollToFirstMessage(page);

    await sendText(page, 'Newest');

    await expect(getMessage(page, 'Newest')).toBeInViewport();
  });

  test('offers to go to a message that arrives while it is scrolled up', async ({
    openApp,
    customer,
    provider,
    conversation,
  }) => {
    const page = await openLongChat(openApp, customer, conversation);
    await scrollToFirstMessage(page);

    await sendMessages(provider, conversation, ['Newest']);
    await page.getByRole('button', { name: 'Go to 1 new message' }).click();

    await expect(getMessage(page, 'Newest')).toBeInViewport();
  });

  test('follows tall messages that arrive in quick succession', async ({
    openApp,
    customer,
    provider,
    conversation,
  }) => {
    const page = await openLongChat(openApp, customer, conversation);
    const tallTexts = Array(3).fill('Line\n'.repeat(12));

    await sendMessages(provider, conversation, [...tallTexts, 'Newest']);

    await expect(getMessage(page, 'Newest')).toBeInViewport();
  });

  test('keeps its newest message visible when the composer grows', async ({
    openApp,
    customer,
    conversation,
  }) => {
    const page = await openLongChat(openApp, customer, conversation);

    await getComposer(page).fill('1\n2\n3\n4\n5');

    await expect(getMessage(page, 'Message 90.')).toBeInViewport({ ratio: 0.9 });
  });
});

test('blocking replaces the composer until the block is lifted', async ({
  openApp,
  customer,
  conversation,
}) => {
  const page = await openChat(openApp, customer, conversation);

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByText('Block Mehmet Demir?')).toBeVisible();
  await confirmDialog(page, 'Block');
  await expect(page.getByText('You blocked this person.')).toBeVisible();
  await expect(getComposer(page)).toBeHidden();
  await page.getByRole('button', { name: 'Unblock' }).click();
  await confirmDialog(page, 'Unblock');

  await expect(getComposer(page)).toBeVisible();
});

test('the chat has no accessibility violation', async ({ openApp, customer, conversation }) => {
  const page = await openChat(openApp, customer, conversation);
  await sendText(page, 'Hello');
  await expect(getMessage(page, 'Hello').getByLabel('Sent')).toBeVisible();

  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();

  expect(violations).toEqual([]);
});
