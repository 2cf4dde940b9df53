import { useCallback, useState } from 'react';

import { useSession } from '../context/SessionContext';
import { useUpdateAccount } from './useAccount';

export const SELECTABLE_ROLES = ['customer', 'provider'];

/** Tracks the role that the app shows. `switchRole(role)` first adds a role that `account` lacks. */
export function useActiveRole(account) {
  const { session } = useSession();
  const { mutateAsync: updateAccount } = useUpdateAccount();
  const [preferredRole, setPreferredRole] = useState(session?.preferredRole);

  const switchRole = useCallback(
    async (role) => {
      if (!account.roles.includes(role)) {
        await updateAccount({ roles: [role] });
      }
      setPreferredRole(role);
      await session.storage.setItem('preferredRole', role);
    },
    [account, session, updateAccount],
  );

  const roles = SELECTABLE_ROLES.filter((role) => account?.roles.includes(role));
  const activeRole = roles.includes(preferredRole) ? preferredRole : (roles[0] ?? null);
  return { activeRole, switchRole };
}
