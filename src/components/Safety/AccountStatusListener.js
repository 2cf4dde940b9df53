import { useQueryClient } from '@tanstack/react-query';

import { useSocketEvent } from '../../context/SocketContext';

/** A suspension, a deletion request and their reversals affect most screens, so all refetch. */
export function AccountStatusListener() {
  const queryClient = useQueryClient();
  useSocketEvent('account:updated', () => queryClient.invalidateQueries());
  return null;
}
