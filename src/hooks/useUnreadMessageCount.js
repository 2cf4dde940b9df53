import { useQuery } from '@tanstack/react-query';

import { fetchUnreadMessageCount } from '../services/api/conversations';
import { chatKeys } from './chatCache';

/** Counts the unread messages of both roles. */
export function useUnreadMessageCount() {
  const { data } = useQuery({
    queryKey: chatKeys.unreadCount,
    queryFn: fetchUnreadMessageCount,
    refetchOnWindowFocus: 'always',
  });
  return data?.count ?? 0;
}
