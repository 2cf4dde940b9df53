import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildTarget } from '../../support/chat';
import {
  enqueuePhoto,
  enqueueTexts,
  flushPromises,
  getSentPayloads,
  getSentTexts,
  photos,
  reconnectWith,
  resetOutboxFakes,
  setConnected,
  startOutbox,
  TIMEOUT,
  transport,
} from '../../support/outbox';

beforeEach(resetOutboxFakes);
afterEach(() => jest.useRealTimers());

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
  ['a timeout reuses the upload', TIMEOUT, '/photos/1'],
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

test('a stopped outbox does not retry', async () => {
  transport.sendMessage.mockRejectedValue(TIMEOUT);
  const outbox = await reconnectWith(['1']);

  outbox.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getSentTexts()).toEqual(['1']);
});

test('an outbox stored in format version 1 is sent', async () => {
  const entry = {
    clientId: 'stored',
    target: { customerId: 'account-1', providerId: 'provider-1', conversationId: 'conversation-1' },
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
