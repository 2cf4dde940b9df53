import { LiveNotifications } from '../components/Notifications/LiveNotifications';
import { AccountStatusListener } from '../components/Safety/AccountStatusListener';
import { useChatEvents } from '../hooks/useChatEvents';
import { OutboxProvider } from './OutboxContext';
import { SearchCenterProvider } from './SearchCenterContext';
import { SocketProvider } from './SocketContext';

function ChatEventListener() {
  useChatEvents();
  return null;
}

/** The contexts that exist only while an account is signed in. Sign-out unmounts them. */
export function SignedInProviders({ children }) {
  return (
    <SocketProvider>
      <AccountStatusListener />
      <ChatEventListener />
      <OutboxProvider>
        <SearchCenterProvider>{children}</SearchCenterProvider>
      </OutboxProvider>
      <LiveNotifications />
    </SocketProvider>
  );
}
