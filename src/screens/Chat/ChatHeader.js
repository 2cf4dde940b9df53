import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OverflowMenu, ScreenHeader } from '../../components/Common';
import { useStyles } from '../../context/ThemeContext';
import { useFormat } from '../../hooks/useFormat';
import { useUserSafetyActions } from '../../hooks/useSafetyActions';
import { Routes } from '../../navigation/routeNames';
import { ChatTitle } from './ChatTitle';
import { ConversationActions } from './ConversationActions';

/** Until there is a `conversation`, the header shows `counterpart`, which may be null too. */
export function ChatHeader({ conversation, counterpart }) {
  const { t } = useTranslation('chat');
  const styles = useStyles(createStyles);

  return (
    <View style={styles.header}>
      {conversation ? (
        <ConversationHeader conversation={conversation} />
      ) : (
        <ScreenHeader title={!counterpart && t('title')}>
          {counterpart && <ChatTitle user={counterpart} />}
        </ScreenHeader>
      )}
    </View>
  );
}

function ConversationHeader({ conversation }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { formatDisplayName, localizeText } = useFormat();
  const {
    counterpart,
    providerId,
    request: quoteRequest,
    role,
    isCounterpartReachable,
  } = conversation;
  const safetyItems = useUserSafetyActions(counterpart, {
    isBlocked: conversation.isBlockedByViewer,
  });

  const openProfile = () => navigation.navigate(Routes.ProviderProfile, { providerId });
  const hasProfile = role === 'customer' && isCounterpartReachable;
  const profileItem = { label: t('viewProfile'), icon: 'account-outline', onPress: openProfile };
  const menuItems = [hasProfile && profileItem, ...safetyItems];

  return (
    <>
      <ScreenHeader
        actions={
          <OverflowMenu variant="plain" title={formatDisplayName(counterpart)} items={menuItems} />
        }
      >
        <ChatTitle
          user={counterpart}
          isVerified={conversation.isCounterpartVerified}
          subtitle={quoteRequest && localizeText(quoteRequest.service.name)}
          onPress={hasProfile ? openProfile : undefined}
        />
      </ScreenHeader>
      <ConversationActions conversation={conversation} />
    </>
  );
}

const createStyles = ({ colors }) => ({
  header: { borderBottomWidth: 1, borderBottomColor: colors.border },
});
