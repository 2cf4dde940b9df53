import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

export const QUERY_CACHE_NAME = 'queryCache';
// Raise this when a cached response changes shape: the old cache is then discarded.
const CACHE_FORMAT_VERSION = '1';
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
// Android cannot read an AsyncStorage value of more than 2 MB.
const MAX_JSON_LENGTH = 1_000_000;

/** A network failure leaves a result usable offline. A refusal, such as a 404, does not. */
function shouldPersistQuery({ meta, state }) {
  const isUsable = state.data !== undefined && (!state.error || state.error.isNetworkError);
  return isUsable && meta?.persist !== false;
}

/** A restored result shows at once and refetches when it is first used. */
function markAsRestored(query) {
  const state = { status: 'success', error: null, fetchFailureReason: null, isInvalidated: true };
  return { ...query, state: { ...query.state, ...state } };
}

function selectNewestQueries(queries) {
  let jsonLength = 0;
  return queries
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      jsonLength += JSON.stringify(query).length;
      return jsonLength <= MAX_JSON_LENGTH;
    });
}

function prepareForStorage(client) {
  const queries = selectNewestQueries(client.clientState.queries.map(markAsRestored));
  return { ...client, clientState: { queries, mutations: [] } };
}

/** Creates the `persistOptions` that keep query results in an account's `storage`. */
export function createPersistOptions(storage) {
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: QUERY_CACHE_NAME,
      // The storage converts to and from JSON itself.
      serialize: prepareForStorage,
      deserialize: (client) => client,
    }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
}
