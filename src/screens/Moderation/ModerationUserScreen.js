import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  hasDisplayableData,
  QueryFallback,
  Screen,
  ScreenHeader,
} from '../../components/Common';
import { useAuth } from '../../context/AuthContext';
import { useModeratedUser, useSuspendUser } from '../../hooks/useModeration';
import { HistoryButton } from './HistoryButton';
import { SuspensionSheet } from './SuspensionSheet';
import { useDecisionFeedback } from './useDecisionFeedback';
import { UserCard } from './UserCard';
import { UserContentList } from './UserContentList';

function SuspensionButton({ user, onSuspend }) {
  const { t } = useTranslation('moderation');
  const { confirmReversal, isReversing } = useDecisionFeedback();
  if (user.suspensionDecisionId === null) {
    return <Button label={t('actions.suspend')} variant="destructive" onPress={onSuspend} />;
  }
  return (
    <Button
      label={t('actions.liftSuspension')}
      isBusy={isReversing}
      onPress={() => confirmReversal({ id: user.suspensionDecisionId, action: 'suspend' })}
    />
  );
}

export function ModerationUserScreen({ route }) {
  const { t } = useTranslation('moderation');
  const { userId } = route.params;
  const { account } = useAuth();
  const query = useModeratedUser(userId);
  const suspendUser = useSuspendUser();
  const [isSuspensionOpen, setIsSuspensionOpen] = useState(false);
  const user = hasDisplayableData(query) ? query.data : null;
  // An erased account has no e-mail address.
  const canSuspend = Boolean(user?.email) && userId !== account.id;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('targetTypes.user')}
          actions={<HistoryButton subjectId={userId} />}
        />
      }
      scroll={!user}
      footer={
        canSuspend && <SuspensionButton user={user} onSuspend={() => setIsSuspensionOpen(true)} />
      }
    >
      {user ? (
        <UserContentList key={userId} user={user} header={<UserCard user={user} />} />
      ) : (
        <QueryFallback query={query} skeleton="detail" />
      )}
      {isSuspensionOpen && user && (
        <SuspensionSheet
          user={user}
          onSubmit={({ reason }) => suspendUser.mutateAsync({ userId, reason })}
          onClose={() => setIsSuspensionOpen(false)}
        />
      )}
    </Screen>
  );
}
