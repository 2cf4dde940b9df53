import { findNextEntry, getPairKey } from './outboxReducer';
import { createOutboxStore } from './outboxStore';

const FIRST_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 60_000;
const RECOVERABLE_CODES = [
  'internal_error',
  'rate_limit_exceeded',
  'service_unavailable',
  'unauthenticated',
];

function isRecoverable(error) {
  return error.isNetworkError || error.status >= 500 || RECOVERABLE_CODES.includes(error.code);
}

/** Only the server's errors have a text for the user. */
function getRefusalMessage({ fieldErrors, message }) {
  return fieldErrors ? (Object.values(fieldErrors)[0] ?? message) : null;
}

/**
 * Creates one account's queue of unsent messages. Each conversation sends one message at a time,
 * and starts the next only after the acknowledgement.
 *
 * @param {object} dependencies
 * @param {object} dependencies.storage The account's storage.
 * @param {object} dependencies.photos The photo adapter.
 * @param {object} dependencies.transport `isConnected`, `openConversation`, `uploadPhoto` and
 *   `sendMessage`.
 */
export function createOutbox({ storage, photos, transport }) {
  const store = createOutboxStore(storage);
  const sendingPairKeys = new Set();
  const backoffTimers = new Map();
  const restoration = store.restore();
  let previousAddition = restoration;
  let isRunning = false;

  function findEntry(clientId) {
    return store.getEntries().find((entry) => entry.clientId === clientId);
  }

  function removeEntry(clientId) {
    if (findEntry(clientId)?.text === null) {
      // Sign-out removes a copy that is left behind.
      photos.removeCopy(clientId).catch(() => {});
    }
    store.dispatch({ type: 'removed', clientId });
  }

  async function runNextStep({ clientId, target, text, photoUrl }) {
    const { conversationId } = target;
    if (conversationId === null) {
      const { id } = await transport.openConversation(target.opening);
      store.dispatch({ type: 'conversationOpened', clientId, conversationId: id });
    } else if (text === null && photoUrl === null) {
      const uri = await photos.getCopyUri(clientId);
      // The upload would fail as a network error, and hold the conversation with endless retries.
      if (uri === null) throw new Error(`The photo copy of message ${clientId} is missing.`);
      const { url } = await transport.uploadPhoto(await photos.createUploadPart(uri));
      store.dispatch({ type: 'photoUrlChanged', clientId, photoUrl: url });
    } else {
      await transport.sendMessage({ conversationId, clientId, text, photoUrl });
      removeEntry(clientId);
    }
  }

  /** Returns whether the conversation's later entries must wait. */
  function recordFailure({ clientId }, error) {
    // The server deletes an upload that stays unsent for a week, so it is uploaded again.
    const hasPhotoExpired = error.code === 'photo_unavailable';
    if (hasPhotoExpired) {
      store.dispatch({ type: 'photoUrlChanged', clientId, photoUrl: null });
    }
    if (hasPhotoExpired || isRecoverable(error)) {
      store.dispatch({ type: transport.isConnected() ? 'failed' : 'disconnected', clientId });
      return true;
    }
    store.dispatch({ type: 'refused', clientId, message: getRefusalMessage(error) });
    return false;
  }

  async function sendEntries(pairKey) {
    if (sendingPairKeys.has(pairKey)) return;
    sendingPairKeys.add(pairKey);
    clearTimeout(backoffTimers.get(pairKey));

    while (isRunning && transport.isConnected()) {
      const entry = findNextEntry(store.getEntries(), pairKey);
      if (!entry) break;
      try {
        await runNextStep(entry);
      } catch (error) {
        if (isRunning && recordFailure(entry, error) && findEntry(entry.clientId)) {
          const backoffMs = Math.min(FIRST_BACKOFF_MS * 2 ** entry.failureCount, MAX_BACKOFF_MS);
          backoffTimers.set(pairKey, setTimeout(sendEntries, backoffMs, pairKey));
          break;
        }
      }
    }
    sendingPairKeys.delete(pairKey);
  }

  /** Sends now, without waiting for a backoff. Call it on every connect. */
  async function flush() {
    await restoration;
    await Promise.all(store.getEntries().map(({ target }) => sendEntries(getPairKey(target))));
  }

  async function addEntry({ clientId, target, text = null, photoUri }) {
    await restoration;
    if (photoUri) await photos.saveCopy(clientId, photoUri);
    await store.add({ clientId, target, text, createdAt: new Date().toISOString() });
    sendEntries(getPairKey(target));
  }

  return {
    getEntries: store.getEntries,
    subscribe: store.subscribe,
    flush,

    start() {
      isRunning = true;
      return flush();
    },

    stop() {
      isRunning = false;
      backoffTimers.forEach((timer) => clearTimeout(timer));
    },

    /** Queues a `text` or a `photoUri`. Resolves once it is stored on the phone. */
    enqueue(message) {
      // Copying a photo takes time, and a text sent after it must not overtake it.
      const add = () => addEntry(message);
      previousAddition = previousAddition.then(add, add);
      return previousAddition;
    },

    retry(clientId) {
      store.dispatch({ type: 'retried', clientId });
      return flush();
    },

    discard(clientId) {
      removeEntry(clientId);
      return flush();
    },
  };
}
