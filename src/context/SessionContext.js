import { Image } from 'expo-image';
import { createContext, useCallback, useContext, useEffect, useMemo, useState } from 'react';

import { setSessionToken } from '../services/api/client';
import { deleteSession, loadSession, saveSession } from '../services/storage/sessionStore';
import { useAdapters } from './AdaptersContext';

const SessionContext = createContext(null);

/** Keeps the session on the phone. Renders nothing until the stored one has been read. */
export function SessionProvider({ children }) {
  const { fileSharing, photos, tokenStore } = useAdapters();
  const [session, setSession] = useState(undefined);

  const activateSession = useCallback(
    (nextSession) => {
      setSessionToken(nextSession?.token);
      if (nextSession) photos.selectAccount(nextSession.account.id);
      setSession(nextSession);
    },
    [photos],
  );

  useEffect(() => {
    loadSession(tokenStore)
      // The keystore can become unreadable, for example after a system update.
      .catch(() => null)
      .then(activateSession);
  }, [activateSession, tokenStore]);

  const value = useMemo(
    () => ({
      session,

      async openSession({ token, account }) {
        activateSession(await saveSession(tokenStore, { token, account }));
      },

      async closeSession({ keepsUnsentData }) {
        await Promise.allSettled([
          deleteSession(tokenStore, session, { keepsUnsentData }),
          keepsUnsentData ? null : photos.removeAllCopies(),
          fileSharing.removeDownloads(),
          Image.clearMemoryCache(),
          Image.clearDiskCache(),
        ]);
        setSession(null);
      },
    }),
    [activateSession, fileSharing, photos, session, tokenStore],
  );

  return session === undefined ? null : <SessionContext value={value}>{children}</SessionContext>;
}

/** `session` is null while signed out. Screens use `useAuth()` instead. */
export function useSession() {
  return useContext(SessionContext);
}

/** Returns the signed-in account's store of JSON values, which sign-out erases. */
export function useAccountStorage() {
  return useSession().session.storage;
}
