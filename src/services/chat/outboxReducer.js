/**
 * @typedef {object} OutboxTarget
 * @property {string} customerId
 * @property {string} providerId
 * @property {?string} conversationId Null until the server has the conversation.
 * @property {object} opening The body that opens the conversation.
 * @property {{ id: string, displayName: ?string, avatarUrl: ?string }} counterpart
 *
 * @typedef {object} OutboxEntry
 * @property {string} clientId Also the name of a photo's local copy.
 * @property {OutboxTarget} target
 * @property {?string} text Null for a photo.
 * @property {?string} photoUrl Set once the photo is uploaded.
 * @property {string} createdAt
 * @property {'pending' | 'failed' | 'refused'} status A failed entry is retried and holds the later
 *   ones. A refused entry is skipped until the user retries it.
 * @property {number} failureCount
 * @property {?string} refusalMessage
 */

const INITIAL_DELIVERY_STATE = { status: 'pending', failureCount: 0, refusalMessage: null };

/** Identifies a conversation by its two members, which are known before its id is. */
export function getPairKey({ customerId, providerId }) {
  return `${customerId}:${providerId}`;
}

export function findNextEntry(entries, pairKey) {
  return entries.find(
    ({ target, status }) => getPairKey(target) === pairKey && status !== 'refused',
  );
}

function getChanges(entry, action) {
  switch (action.type) {
    case 'conversationOpened':
      return { target: { ...entry.target, conversationId: action.conversationId } };
    case 'photoUrlChanged':
      return { photoUrl: action.photoUrl };
    case 'disconnected':
      return { status: 'pending' };
    case 'failed':
      return { status: 'failed', failureCount: entry.failureCount + 1 };
    case 'refused':
      return { status: 'refused', refusalMessage: action.message };
    case 'retried':
      return INITIAL_DELIVERY_STATE;
    default:
      throw new Error(`Unknown outbox action type: ${action.type}`);
  }
}

/** @param {OutboxEntry[]} entries In the order in which the user sent them. */
export function reduceOutbox(entries, action) {
  switch (action.type) {
    case 'restored':
      return action.entries;
    case 'queued':
      return [...entries, { ...action.entry, photoUrl: null, ...INITIAL_DELIVERY_STATE }];
    case 'removed':
      return entries.filter((entry) => entry.clientId !== action.clientId);
    default:
      return entries.map((entry) =>
        entry.clientId === action.clientId ? { ...entry, ...getChanges(entry, action) } : entry,
      );
  }
}
