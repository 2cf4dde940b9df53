import AsyncStorage from '@react-native-async-storage/async-storage';

import { createOutbox } from '../../../src/services/chat/outbox';
import { createAccountStorage } from '../../../src/services/storage/storage';
import { buildTarget } from '../../support/chat';
import { createFakeAdapters } from '../../support/fakeAdapters';

const TIMEOUT_ERROR = { isNetworkError: true };
const REFUSAL_ERROR = { code: 'awaiting_reply', message: 'Wait for a reply.', fieldErrors: {} };

let photos;
let transport;

function startOutbox(accountId = 'account-1') {
  const outbox = createOutbox({ storage: createAccountStorage(accountId), photos, transport });
  outbox.start();
  return outbox;
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const setConnected = (isConnected) => transport.isConnected.mockReturnValue(isConnected);
const getSentPayloads = () => transport.sendMessage.mock.calls.map(([payload]) => payload);
const getSentTexts = () => getSentPayloads().map((payload) => payload.text);
const getStatuses = (outbox) => outbox.getEntries().map((entry) => entry.status);

async function enqueueTexts(outbox, texts, target = buildTarget()) {
  for (const text of texts) {
    await outbox.enqueue({ clientId: text, target, text });
  }
}

/** Starts an outbox that holds `texts`, and then connects it. */
async function queueTextsAndConnect(texts) {
  setConnected(false);
  const outbox = startOutbox();
  await enqueueTexts(outbox, texts);
  setConnected(true);
  outbox.flush();
  await flushPromises();
  return outbox;
}

function enqueuePhoto(outbox) {
  return outbox.enqueue({ clientId: 'photo', target: buildTarget(), photoUri: 'file:///a.jpg' });
}

beforeEach(() => {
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
});

afterEach(() => jest.useRealTimers());

describe('delivery', () => {
  test('a message stays pending while disconnected', async () => {
    setConnected(false);
    const outbox = startOutbox();

    await enqueueTexts(outbox, ['1']);

    expect([getStatuses(outbox), getSentTexts()]).toEqual([['pending'], []]);
  });

  test('reconnecting sends the queued messages in order and empties the outbox', async () => {
    const outbox = await queueTextsAndConnect(['1', '2', '3']);

    expect([getSentTexts(), outbox.getEntries()]).toEqual([['1', '2', '3'], []]);
  });

  test('the next message waits for the acknowledgement, even after another flush', async () => {
    transport.sendMessage.mockReturnValueOnce(new Promise(() => {}));
    const outbox = await queueTextsAndConnect(['1', '2']);

    await outbox.flush();

    expect(getSentTexts()).toEqual(['1']);
  });

  test('a timeout marks the message failed and holds the later ones', async () => {
    transport.sendMessage.mockRejectedValueOnce(TIMEOUT_ERROR);

    const outbox = await queueTextsAndConnect(['1', '2']);

    expect([getStatuses(outbox), getSentTexts()]).toEqual([['failed', 'pending'], ['1']]);
  });

  test('the backoff doubles after each failure', async () => {
    transport.sendMessage.mockRejectedValue(TIMEOUT_ERROR);
    await queueTextsAndConnect(['1']);

    const attemptCounts = [];
    for (const elapsedMs of [999, 1, 1999, 1, 3999, 1]) {
      await jest.advanceTimersByTimeAsync(elapsedMs);
      attemptCounts.push(getSentTexts().length);
    }

    expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4]);
  });

  test.each([
    ['a timeout', TIMEOUT_ERROR],
    ['the rate limit', { code: 'rate_limit_exceeded' }],
    ['a server failure', { code: 'service_unavailable' }],
  ])('after %s the same client id is sent again before the next message', async (_name, error) => {
    transport.sendMessage.mockRejectedValueOnce(error);
    await queueTextsAndConnect(['1', '2']);

    await jest.advanceTimersByTimeAsync(1000);

    expect(getSentPayloads().map((payload) => payload.clientId)).toEqual(['1', '1', '2']);
  });

  test('a disconnect during a send leaves the message pending', async () => {
    transport.sendMessage.mockImplementationOnce(async () => {
      setConnected(false);
      throw TIMEOUT_ERROR;
    });

    expect(getStatuses(await queueTextsAndConnect(['1']))).toEqual(['pending']);
  });

  test('a refused message keeps its reason and does not block the queue', async () => {
    transport.sendMessage.mockRejectedValueOnce(REFUSAL_ERROR);

    const outbox = await queueTextsAndConnect(['1', '2']);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getSentTexts()).toEqual(['1', '2']);
    expect(outbox.getEntries()).toMatchObject([
      { text: '1', refusalMessage: REFUSAL_ERROR.message },
    ]);
  });

  test('retry sends a refused message again', async () => {
    transport.sendMessage.mockRejectedValueOnce(REFUSAL_ERROR);
    const outbox = await queueTextsAndConnect(['1']);

    await outbox.retry('1');

    expect([getSentTexts(), outbox.getEntries()]).toEqual([['1', '1'], []]);
  });

  test('discarding a failed message releases the later ones', async () => {
    transport.sendMessage.mockRejectedValueOnce(TIMEOUT_ERROR);
    const outbox = await queueTextsAndConnect(['1', '2']);

    await outbox.discard('1');

    expect(getSentTexts()).toEqual(['1', '2']);
  });

  test('a failure in one conversation does not hold another', async () => {
    transport.sendMessage.mockRejectedValueOnce(TIMEOUT_ERROR);
    const outbox = await queueTextsAndConnect(['1']);

    await enqueueTexts(outbox, ['2'], buildTarget({ providerId: 'provider-2' }));

    expect(getSentTexts()).toEqual(['1', '2']);
  });

  test('a message without a conversation opens one first', async () => {
    await enqueueTexts(startOutbox(), ['1'], buildTarget({ conversationId: null }));
    await flushPromises();

    expect(getSentPayloads()).toMatchObject([{ conversationId: 'opened', text: '1' }]);
  });

  test('a stopped outbox does not retry', async () => {
    transport.sendMessage.mockRejectedValue(TIMEOUT_ERROR);
    const outbox = await queueTextsAndConnect(['1']);

    outbox.stop();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(getSentTexts()).toEqual(['1']);
  });
});

describe('photos', () => {
  test('a photo queued before a restart is uploaded from its copy', async () => {
    setConnected(false);
    await enqueuePhoto(startOutbox());

    setConnected(true);
    startOutbox();
    await flushPromises();

    expect(transport.uploadPhoto.mock.calls[0][0].uri).toBe('file:///copies/photo.jpg');
    expect(getSentPayloads()).toMatchObject([{ photoUrl: '/photos/1' }]);
    expect(photos.removeCopy).toHaveBeenCalledWith('photo');
  });

  test.each([
    ['a timeout reuses the upload', TIMEOUT_ERROR, '/photos/1'],
    ['an expired upload uploads again', { code: 'photo_unavailable' }, '/photos/2'],
  ])('the retry of a photo after %s', async (_name, error, expectedUrl) => {
    transport.sendMessage.mockRejectedValueOnce(error);
    await enqueuePhoto(startOutbox());

    await jest.advanceTimersByTimeAsync(1000);

    expect(getSentPayloads()[1].photoUrl).toBe(expectedUrl);
  });

  test('a text does not overtake a photo that is still being copied', async () => {
    photos.saveCopy.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 500)));
    const outbox = startOutbox();

    enqueuePhoto(outbox);
    enqueueTexts(outbox, ['1']);
    await jest.advanceTimersByTimeAsync(500);

    expect(getSentTexts()).toEqual([null, '1']);
  });

  test('a photo whose copy is missing is refused and does not hold the later messages', async () => {
    photos.getCopyUri.mockResolvedValue(null);
    const outbox = startOutbox();

    await enqueuePhoto(outbox);
    await enqueueTexts(outbox, ['1']);
    await flushPromises();

    expect([getStatuses(outbox), getSentTexts()]).toEqual([['refused'], ['1']]);
  });
});

describe('storage', () => {
  test('a message that cannot be stored is rejected and never sent', async () => {
    const outbox = startOutbox();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full.'));

    await expect(enqueueTexts(outbox, ['1'])).rejects.toThrow('The disk is full.');
    await enqueueTexts(outbox, ['2']);

    expect(getSentTexts()).toEqual(['2']);
  });

  test("another account's outbox sends nothing of the first", async () => {
    setConnected(false);
    await enqueueTexts(startOutbox('account-1'), ['1']);

    setConnected(true);
    await startOutbox('account-2').flush();

    expect(getSentTexts()).toEqual([]);
  });

  test('an outbox stored in format version 1 is sent', async () => {
    const entry = {
      clientId: 'stored',
      target: {
        customerId: 'account-1',
        providerId: 'provider-1',
        conversationId: 'conversation-1',
      },
      text: 'Merhaba',
      photoUrl: null,
      createdAt: '2027-01-10T09:00:00.000Z',
      status: 'failed',
      failureCount: 2,
      refusalMessage: null,
    };
    const json = JSON.stringify({ formatVersion: 1, value: [entry] });
    await AsyncStorage.setItem('account/account-1/outbox', json);

    startOutbox();
    await flushPromises();

    expect(getSentTexts()).toEqual(['Merhaba']);
  });

  // Released apps have this form on disk. A change needs a new format version and a conversion.
  test('a queued message is stored in format version 1', async () => {
    jest.setSystemTime(new Date('2027-01-10T09:00:00Z'));
    setConnected(false);

    await enqueueTexts(startOutbox(), ['Merhaba']);

    expect(JSON.parse(await AsyncStorage.getItem('account/account-1/outbox'))).toEqual({
      formatVersion: 1,
      value: [
        {
          clientId: 'Merhaba',
          target: buildTarget(),
          text: 'Merhaba',
          photoUrl: null,
          createdAt: '2027-01-10T09:00:00.000Z',
          status: 'pending',
          failureCount: 0,
          refusalMessage: null,
        },
      ],
    });
  });
});
