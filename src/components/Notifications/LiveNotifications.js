import { useQueryClient } from '@tanstack/react-query';

import { useSocketEvent } from '../../context/SocketContext';
import {
  invalidateNotifiedQueries,
  invalidateQueriesOnConnect,
} from '../../hooks/notificationCache';
import { usePushNotifications } from '../../hooks/usePushNotifications';
import { Banner } from './Banner';
import { ShownTargetReceipt } from './ShownTargetReceipt';
import { useBanner } from './useBanner';

/** Updates open screens and shows banners while an account is signed in. */
export function LiveNotifications() {
  const queryClient = useQueryClient();
  const { banner, showNotification, showMessage, hideBanner } = useBanner();

  useSocketEvent('connect', () => invalidateQueriesOnConnect(queryClient));
  useSocketEvent('message:new', showMessage);
  usePushNotifications((notification) => {
    invalidateNotifiedQueries(queryClient, notification);
    showNotification(notification);
  });

  return (
    <>
      <ShownTargetReceipt />
      {banner && <Banner key={banner.id} {...banner} onDismiss={hideBanner} />}
    </>
  );
}
