import { useState } from 'react';

import { useAccountStorage } from '../../context/SessionContext';
import { useDraftAutosave, useLoadedDraft } from '../../hooks/useFormDraft';
import { useDraftPhotos } from '../../hooks/usePhotos';
import { hasEnteredDetails } from './formValues';

const STORAGE_NAME = 'requestDraft';

/** The draft, `{step, values}`, as it was at mount: undefined while loading, and null if none. */
export function useStoredDraft() {
  const storage = useAccountStorage();
  const { removePhotoCopies, renewPhotoUrls } = useDraftPhotos();
  const [draft, setDraft] = useLoadedDraft(STORAGE_NAME);
  const [status, setStatus] = useState('stored');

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

/** Stores the wizard's `form` and `step` once details are entered. Returns `closeDraft()`. */
export function useRequestAutosave({ form, step }) {
  return useDraftAutosave(STORAGE_NAME, { form, step, shouldStore: hasEnteredDetails });
}
