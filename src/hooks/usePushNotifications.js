import { useEffect, useEffectEvent, useMemo } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { useAuth } from '../context/AuthContext';
import { useSocket } from '../context/SocketContext';
import { updateAccount } from '../services/api/account';
import { useIsOnline } from './useIsOnline';

async function storePushToken(pushService) {
  const pushToken = await pushService.register();
  if (pushToken) await updateAccount({ pushToken });
}

/** Registers the device with the `PushService`, and calls `handler` for each notification. */
export function usePushNotifications(handler) {
  const { createPushService } = useAdapters();
  const { account } = useAuth();
  const socket = useSocket();
  const pushService = useMemo(() => createPushService(socket), [createPushService, socket]);
  const handleNotification = useEffectEvent(handler);
  const canRegister = useIsOnline() && account.status === 'active';

  useEffect(
    () => pushService.onNotification((notification) => handleNotification(notification)),
    [pushService],
  );

  useEffect(() => {
    // The inbox and its count need no token. The next start or reconnect registers again.
    if (canRegister) storePushToken(pushService).catch(() => {});
  }, [canRegister, pushService]);
}
