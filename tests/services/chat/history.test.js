import {
  addMessages,
  addOlderPage,
  EMPTY_HISTORY,
  hasSequenceGap,
  synchronizeHistory,
  trimHistory,
} from '../../../src/services/chat/history';
import { buildHistoryPage, buildMessage } from '../../support/chat';

const buildMessages = (...sequences) => sequences.map((sequence) => buildMessage(sequence));
const buildPage = (sequences, fields) => buildHistoryPage(buildMessages(...sequences), fields);
const getSequences = (history) => history.messages.map((message) => message.sequence);
const HISTORY = addMessages({ ...EMPTY_HISTORY, revision: 0 }, buildMessages(1, 2));

function synchronizeWithPages(history, { newerPage, newestPage }) {
  const fetchMessages = async (range) => (range ? newerPage : newestPage);
  return synchronizeHistory({ getHistory: () => history, fetchMessages });
}

test('a repeated message is stored once', () => {
  expect(getSequences(addMessages(HISTORY, buildMessages(2)))).toEqual([1, 2]);
});

test('a skipped sequence is a gap until its message arrives', () => {
  const historyWithGap = addMessages(HISTORY, buildMessages(4));
  const completeHistory = addMessages(historyWithGap, buildMessages(3));

  expect([historyWithGap, completeHistory].map(hasSequenceGap)).toEqual([true, false]);
});

test('a hidden message leaves no gap after a catch-up', async () => {
  const history = await synchronizeWithPages(HISTORY, { newerPage: buildPage([4]) });

  expect([getSequences(history), hasSequenceGap(history)]).toEqual([[1, 2, 4], false]);
});

test('a catch-up of more than a page starts again from the newest page', async () => {
  const history = await synchronizeWithPages(HISTORY, {
    newerPage: buildPage([3], { hasMore: true }),
    newestPage: buildPage([90], { hasMore: true }),
  });

  expect([getSequences(history), history.hasOlder]).toEqual([[90], true]);
});

test('a new revision drops a message that was hidden', async () => {
  const history = await synchronizeWithPages(HISTORY, {
    newerPage: buildPage([], { revision: 1 }),
    newestPage: buildPage([2], { revision: 1 }),
  });

  expect(getSequences(history)).toEqual([2]);
});

test('the first page keeps a live message that is newer', async () => {
  const liveHistory = addMessages(EMPTY_HISTORY, buildMessages(3));

  const history = await synchronizeWithPages(liveHistory, { newestPage: buildPage([1, 2]) });

  expect([getSequences(history), history.syncedSequence]).toEqual([[1, 2, 3], 3]);
});

test('an older page that does not adjoin the history is ignored', () => {
  const history = addMessages({ ...EMPTY_HISTORY, revision: 0 }, buildMessages(90));

  expect(addOlderPage(history, buildPage([1]), 2)).toBe(history);
});

test('trimming keeps the newest 200 messages and offers the older ones', () => {
  const messages = Array.from({ length: 250 }, (_, index) => buildMessage(index + 1));

  const history = trimHistory(addMessages(EMPTY_HISTORY, messages));

  expect([history.messages[0].sequence, history.hasOlder]).toEqual([51, true]);
});
