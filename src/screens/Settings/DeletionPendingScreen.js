import { useTranslation } from 'react-i18next';

import { Button, EmptyState, RowGroup, Screen } from '../../components/Common';
import { useAuth } from '../../context/AuthContext';
import { useCancelDeletion } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useFormat';
import { useRunAction } from '../../hooks/useRunAction';
import { DownloadDataRow } from './DownloadDataRow';
import { LanguageRow } from './PreferenceRows';
import { SignOutRow } from './SignOutRow';

/** Replaces the tabs from the deletion request until it is cancelled. */
export function DeletionPendingScreen() {
  const { t } = useTranslation('settings');
  const { erasureAt } = useAuth().account;
  const { formatLongDate } = useFormat();
  const runAction = useRunAction();
  const { mutateAsync: cancelDeletion, isPending } = useCancelDeletion();

  const keepAccount = () =>
    runAction(cancelDeletion, { successMessage: t('pendingDeletion.cancelled') });

  // The navigator keeps a removed screen mounted until its closing transition ends.
  if (!erasureAt) return null;

  return (
    <Screen
      footer={
        <Button label={t('pendingDeletion.cancel')} isBusy={isPending} onPress={keepAccount} />
      }
    >
      <EmptyState
        artwork={['hourglass', 'calendar', 'lock']}
        title={t('pendingDeletion.title', { date: formatLongDate(erasureAt) })}
        message={t('pendingDeletion.message')}
      />
      <RowGroup>
        <DownloadDataRow />
        <LanguageRow />
        <SignOutRow />
      </RowGroup>
    </Screen>
  );
}
