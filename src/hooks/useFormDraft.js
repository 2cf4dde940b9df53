import { useEffect, useRef, useState } from 'react';

import { useAccountStorage } from '../context/SessionContext';

const returnTrue = () => true;

/**
 * Returns `[draft, setDraft]`. The draft, `{step, values}`, is read from `storageName` at mount:
 * undefined while loading, and null if none. `setDraft` does not write to storage.
 */
export function useLoadedDraft(storageName) {
  const storage = useAccountStorage();
  const [draft, setDraft] = useState(undefined);

  useEffect(() => {
    storage.getItem(storageName).then(setDraft, () => setDraft(null));
  }, [storage, storageName]);

  return [draft, setDraft];
}

/**
 * Stores `step` and the values of `form` under `storageName` after every change. Returns
 * `closeDraft()`, which deletes the draft and stops storing it.
 *
 * @param {string} storageName
 * @param {object} options
 * @param {(values: object) => boolean} [options.shouldStore] When false, the draft is deleted. Must
 *   be a module-level function.
 */
export function useDraftAutosave(storageName, { form, step, shouldStore = returnTrue }) {
  const storage = useAccountStorage();
  const isClosedRef = useRef(false);
  const { getValues, subscribe } = form;

  useEffect(() => {
    function saveDraft() {
      if (isClosedRef.current) return;
      const values = getValues();
      if (shouldStore(values)) storage.setItem(storageName, { step, values });
      else storage.removeItem(storageName);
    }
    saveDraft();
    return subscribe({ formState: { values: true }, callback: saveDraft });
  }, [getValues, shouldStore, step, storage, storageName, subscribe]);

  return function closeDraft() {
    isClosedRef.current = true;
    return storage.removeItem(storageName);
  };
}
