import { useCallback, useEffect, useRef, useState } from 'react';

import { useAccountStorage } from '../../context/SessionContext';
import { useDraftPhotos } from '../../hooks/usePhotos';
import { hasEnteredDetails } from './formValues';

const STORAGE_NAME = 'requestDraft';

/** The draft, `{step, values}`, as it was at mount: undefined while loading, and null if none. */
export function useStoredDraft() {
  const storage = useAccountStorage();
  const { removePhotoCopies, renewPhotoUrls } = useDraftPhotos();
  const [draft, setDraft] = useState(undefined);
  const [status, setStatus] = useState('stored');

  useEffect(() => {
    storage.getItem(STORAGE_NAME).then(setDraft, () => setDraft(null));
  }, [storage]);

  async function discardDraft() {
    await storage.removeItem(STORAGE_NAME);
    await removePhotoCopies(draft.values.photoUrls);
    setDraft(null);
  }

  /** Uploads expired photos again so that they show. If that fails, submitting tries once more. */
  async function resumeDraft() {
    setStatus('resuming');
    const storedUrls = draft.values.photoUrls;
    const photoUrls = await renewPhotoUrls(storedUrls).catch(() => storedUrls);
    const renewedDraft = { ...draft, values: { ...draft.values, photoUrls } };
    await storage.setItem(STORAGE_NAME, renewedDraft);
    await removePhotoCopies(storedUrls.filter((url) => !photoUrls.includes(url)));
    setDraft(renewedDraft);
    setStatus('resumed');
  }

  return { draft, status, discardDraft, resumeDraft };
}

/** After `closeDraft()`, which deletes the draft, `saveDraft(draft)` does nothing. */
export function useDraftWriter() {
  const storage = useAccountStorage();
  const isClosedRef = useRef(false);

  const saveDraft = useCallback(
    (draft) => {
      if (isClosedRef.current) return;
      if (hasEnteredDetails(draft.values)) storage.setItem(STORAGE_NAME, draft);
      else storage.removeItem(STORAGE_NAME);
    },
    [storage],
  );

  function closeDraft() {
    isClosedRef.current = true;
    return storage.removeItem(STORAGE_NAME);
  }

  return { saveDraft, closeDraft };
}
