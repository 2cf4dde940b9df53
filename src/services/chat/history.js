/**
 * @typedef {object} History The phone's copy of a conversation's newest messages.
 * @property {object[]} messages Oldest first.
 * @property {number} syncedSequence No message is missing up to this sequence.
 * @property {boolean} hasOlder
 * @property {?number} revision The server's revision when the copy was made.
 * @property {number} counterpartReadSequence
 * @property {number} ownReadSequence
 */

const MAX_RETAINED_MESSAGE_COUNT = 200;

/** @type {History} */
export const EMPTY_HISTORY = {
  messages: [],
  syncedSequence: 0,
  hasOlder: false,
  revision: null,
  counterpartReadSequence: 0,
  ownReadSequence: 0,
};

/** Keeps the objects of `messages`, so that their rows do not render again. */
function mergeMessages(messages, addedMessages) {
  const entries = [...addedMessages, ...messages].map((message) => [message.sequence, message]);
  return [...new Map(entries).values()].sort((first, second) => first.sequence - second.sequence);
}

export function addMessages(history, addedMessages) {
  const messages = mergeMessages(history.messages, addedMessages);
  const syncedSequence = messages.reduce(
    (sequence, message) => (message.sequence === sequence + 1 ? message.sequence : sequence),
    history.syncedSequence,
  );
  return { ...history, messages, syncedSequence };
}

export function hasSequenceGap({ messages, syncedSequence }) {
  return messages.some((message) => message.sequence > syncedSequence);
}

/** `field` is 'counterpartReadSequence' or 'ownReadSequence'. A read is never undone. */
export function advanceReadSequence(history, field, sequence) {
  return { ...history, [field]: Math.max(history[field], sequence) };
}

function addNewestPage(history, { items, lastSequence, counterpartReadSequence }) {
  const syncedSequence = Math.max(history.syncedSequence, lastSequence);
  const merged = addMessages({ ...history, syncedSequence }, items);
  return advanceReadSequence(merged, 'counterpartReadSequence', counterpartReadSequence);
}

/** Ignores a page that no longer adjoins `history`, which was replaced during the request. */
export function addOlderPage(history, page, before) {
  if (page.revision !== history.revision || before !== history.messages[0]?.sequence)
    return history;
  return { ...addMessages(history, page.items), hasOlder: page.hasMore };
}

/** Bounds what the offline cache stores for one conversation. */
export function trimHistory(history) {
  if (history.messages.length <= MAX_RETAINED_MESSAGE_COUNT) return history;
  const messages = history.messages.slice(-MAX_RETAINED_MESSAGE_COUNT);
  return { ...history, messages, hasOlder: true };
}

/**
 * Fetches what the history lacks. It starts again from the newest page when more than a page is
 * missing, or when stored messages have changed. `getHistory` is called again after each request,
 * because live events may have added messages meanwhile.
 *
 * @returns {Promise<History>}
 */
export async function synchronizeHistory({ getHistory, fetchMessages }) {
  const { syncedSequence, revision } = getHistory();
  if (revision !== null) {
    const page = await fetchMessages({ after: syncedSequence });
    if (!page.hasMore && page.revision === revision) return addNewestPage(getHistory(), page);
  }

  const page = await fetchMessages();
  const history = getHistory();
  const messages = history.messages.filter((message) => message.sequence > page.lastSequence);
  const changes = { messages, syncedSequence: 0, hasOlder: page.hasMore, revision: page.revision };
  return addNewestPage({ ...history, ...changes }, page);
}
