import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useAuth } from '../../context/AuthContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMarkNotificationsRead, useUnreadNotificationCount } from '../../hooks/useNotifications';
import { navigationRef } from '../../navigation/navigationRef';
import { getShownTargetId } from '../../navigation/notificationTargets';

function subscribeToShownTarget(listener) {
  const removeRouteListener = navigationRef.addListener('state', listener);
  const removeFocusListener = focusManager.subscribe(listener);
  return () => {
    removeRouteListener();
    removeFocusListener();
  };
}

function getForegroundTargetId() {
  const isVisible = navigationRef.isReady() && focusManager.isFocused();
  return isVisible ? getShownTargetId(navigationRef.getCurrentRoute()) : null;
}

function TargetReceipt({ targetId }) {
  const unreadCount = useUnreadNotificationCount();
  const { mutate: markRead } = useMarkNotificationsRead();

  // The count changes when a notification arrives while its target is open.
  useEffect(() => {
    if (unreadCount > 0) markRead({ targetId });
  }, [markRead, targetId, unreadCount]);

  return null;
}

/** Marks the notifications about the visible request or job as read, however it was opened. */
export function ShownTargetReceipt() {
  const { account } = useAuth();
  const targetId = useSyncExternalStore(subscribeToShownTarget, getForegroundTargetId);
  const canWrite = useIsOnline() && account.status === 'active';

  return targetId && canWrite ? <TargetReceipt targetId={targetId} /> : null;
}
