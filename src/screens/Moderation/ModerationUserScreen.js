import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  Card,
  Notice,
  QueryView,
  Row,
  Screen,
  ScreenHeader,
  Tag,
  Text,
  TitleBlock,
} from '../../components/Common';
import { useAuth } from '../../context/AuthContext';
import { useFormat } from '../../hooks/useFormat';
import { useModeratedUser, useSuspendUser } from '../../hooks/useModeration';
import { HistoryButton } from './HistoryButton';
import { StatusTag } from './StatusTag';
import { SuspensionSheet } from './SuspensionSheet';
import { useDecisionFeedback } from './useDecisionFeedback';
import { UserContentList } from './UserContentList';

function AccountCard({ user }) {
  const { t } = useTranslation('moderation');
  const { formatDisplayName, formatLongDate } = useFormat();
  return (
    <Card>
      <Row gap="md">
        <Avatar user={user} size={56} />
        <TitleBlock variant="heading" title={formatDisplayName(user)} subtitle={user.email} />
      </Row>
      <Row wrap>
        {user.roles.map((role) => (
          <Tag key={role} label={t(`roles.${role}`)} tone="accent" />
        ))}
        <StatusTag status={user.status} />
      </Row>
      <Text variant="caption" color="textSecondary">
        {t('user.joined', { date: formatLongDate(user.createdAt) })}
      </Text>
      {user.suspensionReason !== null && (
        <Notice
          tone="warning"
          title={t('suspension.reasonLabel')}
          message={user.suspensionReason}
        />
      )}
    </Card>
  );
}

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
  const user = query.data;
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
      scroll={false}
      isPadded={!user}
      footer={
        canSuspend && <SuspensionButton user={user} onSuspend={() => setIsSuspensionOpen(true)} />
      }
    >
      <QueryView query={query} isCompact>
        {() => <UserContentList key={userId} user={user} header={<AccountCard user={user} />} />}
      </QueryView>
      {isSuspensionOpen && (
        <SuspensionSheet
          user={user}
          onSubmit={({ reason }) => suspendUser.mutateAsync({ userId, reason })}
          onClose={() => setIsSuspensionOpen(false)}
        />
      )}
    </Screen>
  );
}
