import { useMutation, useQuery } from '@tanstack/react-query';

import {
  fetchNotifications,
  fetchUnreadNotificationCount,
  markNotificationsRead,
} from '../services/api/notifications';
import { queryRoots } from './queryRoots';
import { usePagedQuery } from './usePagedQuery';

export function useNotifications() {
  return usePagedQuery({
    queryKey: [queryRoots.notifications, 'list'],
    fetchPage: fetchNotifications,
  });
}

/** Counts the unread notifications of both roles. */
export function useUnreadNotificationCount() {
  const { data } = useQuery({
    queryKey: [queryRoots.notifications, 'unreadCount'],
    queryFn: fetchUnreadNotificationCount,
    refetchOnWindowFocus: 'always',
  });
  return data?.count ?? 0;
}

/** `mutate({ targetId })` marks the notifications about one target, `mutate({})` all of them. */
export function useMarkNotificationsRead() {
  return useMutation({
    mutationFn: markNotificationsRead,
    meta: { invalidates: [queryRoots.notifications] },
  });
}
