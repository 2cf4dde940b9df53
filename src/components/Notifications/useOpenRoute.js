import { StackActions } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';

import { useAuth } from '../../context/AuthContext';
import { navigationRef } from '../../navigation/navigationRef';

/** Returns `openRoute(route, role)`, which first switches to `role` unless it is null. */
export function useOpenRoute() {
  const { switchRole } = useAuth();

  return async ({ name, params }, role) => {
    if (role) await switchRole(role);
    const currentRoute = navigationRef.getCurrentRoute();
    const isOpen =
      currentRoute.name === name && hashKey([currentRoute.params]) === hashKey([params]);
    // navigate() would reuse an open screen of that name, with the input typed into it.
    if (!isOpen) navigationRef.dispatch(StackActions.push(name, params));
  };
}
