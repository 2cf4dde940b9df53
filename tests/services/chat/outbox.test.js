import { buildTarget } from '../../support/chat';
import {
  enqueueTexts,
  flushPromises,
  getSentPayloads,
  getSentTexts,
  getStatuses,
  reconnectWith,
  REFUSAL,
  resetOutboxFakes,
  setConnected,
  startOutbox,
  TIMEOUT,
  transport,
} from '../../support/outbox';

beforeEach(resetOutboxFakes);
afterEach(() => jest.useRealTimers());

test('a message stays pending while disconnected', async () => {
  setConnected(false);
  const outbox = startOutbox();

  await enqueueTexts(outbox, ['1']);

  expect([getStatuses(outbox), getSentTexts()]).toEqual([['pending'], []]);
});

test('reconnecting sends the queued messages in order and empties the outbox', async () => {
  const outbox = await reconnectWith(['1', '2', '3']);

  expect([getSentTexts(), outbox.getEntries()]).toEqual([['1', '2', '3'], []]);
});

test('the next message waits for the acknowledgement, even after another flush', async () => {
  transport.sendMessage.mockReturnValueOnce(new Promise(() => {}));
  const outbox = await reconnectWith(['1', '2']);

  await outbox.flush();

  expect(getSentTexts()).toEqual(['1']);
});

test('a timeout marks the message failed and holds the later ones', async () => {
  transport.sendMessage.mockRejectedValueOnce(TIMEOUT);

  const outbox = await reconnectWith(['1', '2']);

  expect([getStatuses(outbox), getSentTexts()]).toEqual([['failed', 'pending'], ['1']]);
});

test('the backoff doubles after each failure', async () => {
  transport.sendMessage.mockRejectedValue(TIMEOUT);
  await reconnectWith(['1']);

  const attemptCounts = [];
  for (const elapsedMs of [999, 1, 1999, 1, 3999, 1]) {
    await jest.advanceTimersByTimeAsync(elapsedMs);
    attemptCounts.push(getSentTexts().length);
  }

  expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4]);
});

test.each([
  ['a timeout', TIMEOUT],
  ['the rate limit', { code: 'rate_limit_exceeded' }],
  ['a server failure', { code: 'service_unavailable' }],
])('after %s the same client id is sent again before the next message', async (_name, error) => {
  transport.sendMessage.mockRejectedValueOnce(error);
  await reconnectWith(['1', '2']);

  await jest.advanceTimersByTimeAsync(1000);

  expect(getSentPayloads().map((payload) => payload.clientId)).toEqual(['1', '1', '2']);
});

test('a disconnect during a send leaves the message pending', async () => {
  transport.sendMessage.mockImplementationOnce(async () => {
    setConnected(false);
    throw TIMEOUT;
  });

  expect(getStatuses(await reconnectWith(['1']))).toEqual(['pending']);
});

test('a refused message keeps its reason and does not block the queue', async () => {
  transport.sendMessage.mockRejectedValueOnce(REFUSAL);

  const outbox = await reconnectWith(['1', '2']);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getSentTexts()).toEqual(['1', '2']);
  expect(outbox.getEntries()).toMatchObject([{ text: '1', refusalMessage: REFUSAL.message }]);
});

test('retry sends a refused message again', async () => {
  transport.sendMessage.mockRejectedValueOnce(REFUSAL);
  const outbox = await reconnectWith(['1']);

  await outbox.retry('1');

  expect([getSentTexts(), outbox.getEntries()]).toEqual([['1', '1'], []]);
});

test('discarding a failed message releases the later ones', async () => {
  transport.sendMessage.mockRejectedValueOnce(TIMEOUT);
  const outbox = await reconnectWith(['1', '2']);

  await outbox.discard('1');

  expect(getSentTexts()).toEqual(['1', '2']);
});

test('a failure in one conversation does not hold another', async () => {
  transport.sendMessage.mockRejectedValueOnce(TIMEOUT);
  const outbox = await reconnectWith(['1']);

  await enqueueTexts(outbox, ['2'], buildTarget({ providerId: 'provider-2' }));

  expect(getSentTexts()).toEqual(['1', '2']);
});

test('a message without a conversation opens one first', async () => {
  await enqueueTexts(startOutbox(), ['1'], buildTarget({ conversationId: null }));
  await flushPromises();

  expect(getSentPayloads()).toMatchObject([{ conversationId: 'opened', text: '1' }]);
});
