import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm, useSnackbar } from '../context/FeedbackContext';
import { useSession } from '../context/SessionContext';
import { revokeSession } from '../services/api/auth';
import { setSessionToken, setUnauthenticatedHandler } from '../services/api/client';

/** Ends the session, on request or when the server rejects its token. */
export function useSignOut(account) {
  const { t } = useTranslation('auth');
  const { closeSession } = useSession();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const [participants] = useState(() => new Set());

  const endSession = useCallback(
    async ({ keepsUnsentData }) => {
      setSessionToken(null);
      await Promise.allSettled([...participants].map(async ({ cleanUp }) => cleanUp?.()));
      await closeSession({ keepsUnsentData });
    },
    [closeSession, participants],
  );

  const isBeingDeleted = account?.status === 'deletionRequested';

  useEffect(() => {
    setUnauthenticatedHandler(() => {
      showSnackbar(t('sessionEnded'), { tone: 'info' });
      // The user was not asked, so nothing they wrote is erased, unless the account itself was.
      endSession({ keepsUnsentData: !isBeingDeleted });
    });
  }, [endSession, isBeingDeleted, showSnackbar, t]);

  const signOut = useCallback(async () => {
    // Signing out must work offline and must not wait for an unreachable server.
    revokeSession().catch(() => {});
    await endSession({ keepsUnsentData: false });
  }, [endSession]);

  const confirmSignOut = useCallback(async () => {
    const warnings = [...participants].map(({ warning }) => warning).filter(Boolean);
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message: warnings.join('\n\n') || t('signOut.message'),
      confirmLabel: t('signOut.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut();
    }
  }, [confirm, participants, signOut, t]);

  return { signOut, confirmSignOut, participants };
}
