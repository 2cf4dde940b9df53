// The app's outbox and the real Socket.IO client against a real server, without a browser.
import { createUser } from './support/api';
import { createConversation, fetchTexts } from './support/chat';
import { createChatClient, dropAcknowledgement } from './support/chatClient';
import { API_URL } from './support/environment';
import { test as baseTest, expect } from './support/fixtures';
import { createProvider } from './support/providers';
import { createServerProcess } from './support/serverProcess';

const test = baseTest.extend({
  serverProcess: async ({}, use) => {
    const serverProcess = await createServerProcess();
    await use(serverProcess);
    await serverProcess.destroy();
  },

  /** `createChat(apiUrl)` gives a disconnected sender and a connected recipient. */
  createChat: async ({ location }, use) => {
    const clients = [];
    await use(async (apiUrl = API_URL) => {
      const customer = await createUser({ apiUrl });
      const provider = await createProvider({ location, apiUrl });
      const conversation = await createConversation(customer, provider);
      const sender = createChatClient({ apiUrl, user: customer, conversation });
      const recipient = createChatClient({ apiUrl, user: provider, conversation });
      clients.push(sender, recipient);
      await recipient.connect();
      return { sender, recipient, fetchStoredTexts: () => fetchTexts(provider, conversation) };
    });
    await Promise.all(clients.map((client) => client.close()));
  },
});

test('three queued messages and a fourth arrive once each, in order, despite a lost acknowledgement', async ({
  createChat,
}) => {
  const { sender, recipient, fetchStoredTexts } = await createChat();
  const droppedPackets = dropAcknowledgement(sender.socket, '2');
  await sender.send('1', '2', '3');

  sender.socket.once('connect', () => sender.send('4'));
  await sender.connect();

  await expect.poll(() => recipient.liveTexts).toEqual(['1', '2', '3', '4']);
  await expect.poll(sender.outbox.getEntries).toEqual([]);
  expect(await fetchStoredTexts()).toEqual(['1', '2', '3', '4']);
  expect(droppedPackets).toHaveLength(1);
});

test('a message to a disconnected recipient appears on reconnect', async ({ createChat }) => {
  const { sender, recipient } = await createChat();
  recipient.socket.disconnect();
  await sender.connect();
  await sender.send('1');
  await expect.poll(sender.outbox.getEntries).toEqual([]);

  await recipient.connect();

  expect([recipient.liveTexts, recipient.getTexts()]).toEqual([[], ['1']]);
});

test('an oversized message is refused and does not block the next one', async ({ createChat }) => {
  const { sender, recipient } = await createChat();
  await sender.send('a'.repeat(100_000), '2');

  await sender.connect();

  await expect.poll(() => recipient.liveTexts).toEqual(['2']);
  expect(sender.outbox.getEntries()[0].refusalMessage).toMatch(/The limit is 64 KB/);
});

test('a server restart in mid-conversation loses and doubles nothing', async ({
  serverProcess,
  createChat,
}) => {
  await serverProcess.start();
  const { sender, recipient, fetchStoredTexts } = await createChat(serverProcess.url);
  await sender.connect();
  // The server dies after it has stored '2' and before the sender learns of that.
  const droppedPackets = dropAcknowledgement(sender.socket, '2');
  await sender.send('1', '2', '3');
  await expect.poll(() => droppedPackets).toHaveLength(1);

  await serverProcess.kill();
  await sender.send('4');
  await serverProcess.start();

  await expect.poll(recipient.getTexts).toEqual(['1', '2', '3', '4']);
  await expect.poll(sender.outbox.getEntries).toEqual([]);
  expect(await fetchStoredTexts()).toEqual(['1', '2', '3', '4']);
});
