import { useTranslation } from 'react-i18next';

import { Notice, Text } from '../../components/Common';
import { useAuth } from '../../context/AuthContext';
import { useBlockActions } from '../../hooks/useSafetyActions';
import { Composer } from './Composer';

/** Returns why the user cannot write, as a key of `chat:restriction`, or null. */
function findRestriction(account, conversation) {
  if (account.status !== 'active') return account.status;
  if (!conversation) return null;
  if (conversation.counterpart.displayName === null) return 'counterpartDeleted';
  if (conversation.isBlockedByViewer) return 'blocked';
  if (!conversation.isCounterpartReachable) return 'counterpartUnavailable';
  return conversation.remainingMessageCount === 0 ? 'awaitingReply' : null;
}

export function ChatFooter({ conversation, ...composerProps }) {
  const { t } = useTranslation('chat');
  const { account } = useAuth();
  const { confirmUnblock } = useBlockActions();
  const restriction = findRestriction(account, conversation);

  if (restriction) {
    const action = restriction === 'blocked' && {
      label: t('safety:unblock.label'),
      onPress: () => confirmUnblock(conversation.counterpart),
    };
    return <Notice tone="neutral" message={t(`restriction.${restriction}`)} action={action} />;
  }

  return (
    <>
      {conversation?.remainingMessageCount > 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('composer.remaining', { count: conversation.remainingMessageCount })}
        </Text>
      )}
      <Composer {...composerProps} />
    </>
  );
}
