import { createConversation, sendMessages } from './support/chat';
import { getVisibleText } from './support/controls';
import { expect, test as baseTest } from './support/fixtures';
import { restartOffline } from './support/offline';
import { createQuote } from './support/quotes';
import { createQuoteRequest } from './support/requests';

const OFFLINE_DURATION_MS = 150 * 60 * 1000;
const CACHE_POLL_INTERVAL_MS = 2000;
const QUOTE_MESSAGE = 'I can come at noon.';
const CHAT_MESSAGE = 'Are you free today?';

const test = baseTest.extend({
  records: async ({ customer, provider, location }, use) => {
    const quoteRequest = await createQuoteRequest(customer, { location });
    const conversation = await createConversation(customer, provider);
    await createQuote(provider, quoteRequest, { message: QUOTE_MESSAGE });
    await sendMessages(customer, conversation, [CHAT_MESSAGE]);
    await use({ customer, provider, quoteRequest, conversation });
  },
});

const SCREENS = [
  { name: 'Home', getPath: () => '/home', text: 'Plumbing' },
  { name: 'the search map', getPath: () => '/search', text: 'MD' },
  { name: 'the search list', getPath: () => '/search?view=list', text: 'Mehmet Demir' },
  {
    name: 'a profile',
    getPath: ({ provider }) => `/providers/${provider.id}`,
    text: 'Mehmet Demir',
  },
  { name: 'the request list', getPath: () => '/requests', text: 'Leak repair' },
  {
    name: 'a request',
    getPath: ({ quoteRequest }) => `/requests/${quoteRequest.id}`,
    text: QUOTE_MESSAGE,
  },
  { name: 'the chat list', getPath: () => '/chats', text: CHAT_MESSAGE },
  {
    name: 'a chat',
    getPath: ({ conversation }) => `/chat?conversationId=${conversation.id}`,
    text: CHAT_MESSAGE,
  },
];

/** Cache writes are throttled, so the last one is done once two reads give the same value. */
async function waitUntilCacheIsStored(page, user) {
  let previousCache = null;
  async function isCacheUnchanged() {
    const cache = await page.evaluate(
      (key) => localStorage.getItem(key),
      `account/${user.id}/queryCache`,
    );
    const isUnchanged = cache !== null && cache === previousCache;
    previousCache = cache;
    return isUnchanged;
  }
  await expect.poll(isCacheUnchanged, { intervals: [CACHE_POLL_INTERVAL_MS] }).toBe(true);
}

for (const { name, getPath, text } of SCREENS) {
  test(`after a cold start without a network, ${name} opens from the cache with its age`, async ({
    openApp,
    records,
  }) => {
    const page = await openApp({ user: records.customer, path: getPath(records) });

    await expect(getVisibleText(page, text)).toBeVisible();
    await waitUntilCacheIsStored(page, records.customer);

    await page.clock.setSystemTime(Date.now() + OFFLINE_DURATION_MS);
    await restartOffline(page);

    await expect(getVisibleText(page, text)).toBeVisible();
    await expect(getVisibleText(page, 'Offline · updated 2 h ago')).toBeVisible();
    await page.unrouteAll({ behavior: 'wait' });
  });
}
