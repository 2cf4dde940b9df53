import { useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAuth } from '../../context/AuthContext';
import { SuspensionNotice } from './SuspensionNotice';

/** Shows a suspended user the notice above `children`, whose top inset the notice takes over. */
export function SuspensionLayout({ children }) {
  const { account } = useAuth();
  const insets = useSafeAreaInsets();
  const isSuspended = account.status === 'suspended';
  const contentInsets = useMemo(
    () => (isSuspended ? { ...insets, top: 0 } : insets),
    [insets, isSuspended],
  );

  return (
    <>
      {isSuspended && <SuspensionNotice reason={account.suspensionReason} topInset={insets.top} />}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}
