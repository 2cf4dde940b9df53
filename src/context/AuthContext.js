import { createContext, useContext, useEffect, useMemo } from 'react';

import { useSessionAccount } from '../hooks/useAccount';
import { useActiveRole } from '../hooks/useActiveRole';
import { useLocaleSync } from '../hooks/useLocaleSync';
import { useSignOut } from '../hooks/useSignOut';
import { useSession } from './SessionContext';

const AuthContext = createContext(null);

export function AuthProvider({ children }) {
  const { session, openSession: signIn } = useSession();
  const account = useSessionAccount();
  const { activeRole, switchRole } = useActiveRole(account);
  const { signOut, confirmSignOut, participants } = useSignOut(account);
  useLocaleSync(account);

  const token = session?.token ?? null;
  const value = useMemo(
    () => ({
      account,
      token,
      activeRole,
      switchRole,
      signIn,
      signOut,
      confirmSignOut,
      participants,
    }),
    [account, token, activeRole, switchRole, signIn, signOut, confirmSignOut, participants],
  );

  return <AuthContext value={value}>{children}</AuthContext>;
}

/**
 * `account`, `token` and `activeRole` are null while signed out. `switchRole(role)` rejects with an
 * `ApiError` if the role has to be added and cannot be. `confirmSignOut()` asks, then signs out.
 */
export function useAuth() {
  return useContext(AuthContext);
}

/**
 * Takes part in sign-out while the calling component is mounted. `warning` is a text for the
 * confirmation, or null. `cleanUp()` runs before the session is closed.
 */
export function useSignOutParticipant({ warning, cleanUp }) {
  const { participants } = useAuth();

  useEffect(() => {
    const participant = { warning, cleanUp };
    participants.add(participant);
    return () => participants.delete(participant);
  }, [cleanUp, participants, warning]);
}
