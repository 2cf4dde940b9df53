import { reduceOutbox } from './outboxReducer';

const STORAGE_NAME = 'outbox';

/** Holds the outbox's entries in memory and in an account's `storage`. */
export function createOutboxStore(storage) {
  const listeners = new Set();
  let entries = [];

  function applyAction(action) {
    entries = reduceOutbox(entries, action);
    listeners.forEach((listener) => listener());
  }

  function dispatch(action) {
    applyAction(action);
    // A lost write is harmless: after a restart the step repeats, and the server deduplicates.
    storage.setItem(STORAGE_NAME, entries).catch(() => {});
  }

  return {
    dispatch,
    getEntries: () => entries,

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async restore() {
      applyAction({ type: 'restored', entries: (await storage.getItem(STORAGE_NAME)) ?? [] });
    },

    /** Rejects, and changes nothing, if `entry` cannot be stored. */
    async add(entry) {
      const action = { type: 'queued', entry };
      await storage.setItem(STORAGE_NAME, reduceOutbox(entries, action));
      dispatch(action);
    },
  };
}
