import { useEffect, useState } from 'react';

import { useAccountStorage } from '../../context/SessionContext';

/** The composer's text, which survives leaving the chat and a restart. */
export function useMessageDraft(pairKey) {
  const storage = useAccountStorage();
  const storageName = `messageDraft/${pairKey}`;
  // Null until the stored draft is read or the user types.
  const [text, setText] = useState(null);

  useEffect(() => {
    storage.getItem(storageName).then((draft) => setText((current) => current ?? draft ?? ''));
  }, [storage, storageName]);

  useEffect(() => {
    if (text === null) return;
    const write = text ? storage.setItem(storageName, text) : storage.removeItem(storageName);
    // The text is still in the composer, and sending it reports a storage failure.
    write.catch(() => {});
  }, [storage, storageName, text]);

  return [text ?? '', setText];
}
