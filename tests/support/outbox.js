import { createOutbox } from '../../src/services/chat/outbox';
import { createAccountStorage } from '../../src/services/storage/storage';
import { buildTarget } from './chat';
import { createFakeAdapters } from './fakeAdapters';

export const TIMEOUT = { isNetworkError: true };
export const REFUSAL = { code: 'awaiting_reply', message: 'Wait for a reply.', fieldErrors: {} };

export let photos;
export let transport;

export function startOutbox(accountId = 'account-1') {
  const outbox = createOutbox({ storage: createAccountStorage(accountId), photos, transport });
  outbox.start();
  return outbox;
}

export const flushPromises = () => jest.advanceTimersByTimeAsync(0);
export const setConnected = (isConnected) => transport.isConnected.mockReturnValue(isConnected);
export const getSentPayloads = () => transport.sendMessage.mock.calls.map(([payload]) => payload);
export const getSentTexts = () => getSentPayloads().map((payload) => payload.text);
export const getStatuses = (outbox) => outbox.getEntries().map((entry) => entry.status);

export async function enqueueTexts(outbox, texts, target = buildTarget()) {
  for (const text of texts) {
    await outbox.enqueue({ clientId: text, target, text });
  }
}

/** Starts an outbox that holds `texts`, and then connects it. */
export async function reconnectWith(texts) {
  setConnected(false);
  const outbox = startOutbox();
  await enqueueTexts(outbox, texts);
  setConnected(true);
  outbox.flush();
  await flushPromises();
  return outbox;
}

export function enqueuePhoto(outbox) {
  return outbox.enqueue({ clientId: 'photo', target: buildTarget(), photoUri: 'file:///a.jpg' });
}

/** Replaces `photos` and `transport`, and enables fake timers. Call it before each test. */
export function resetOutboxFakes() {
  jest.useFakeTimers();
  ({ photos } = createFakeAdapters());
  transport = {
    isConnected: jest.fn(() => true),
    openConversation: jest.fn(async () => ({ id: 'opened' })),
    uploadPhoto: jest.fn(async () => ({
      url: `/photos/${transport.uploadPhoto.mock.calls.length}`,
    })),
    sendMessage: jest.fn(async () => {}),
  };
}
