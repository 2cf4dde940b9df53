import { useRef, useState } from 'react';

import { OfflineNotice, Screen } from '../../components/Common';
import { containsContactDetails } from '../../utils/contactDetails';
import { ChatFooter } from './ChatFooter';
import { ChatHeader } from './ChatHeader';
import { ChatPlaceholder } from './ChatPlaceholder';
import { ContactDetailsBanner } from './ContactDetailsBanner';
import { MessageList } from './MessageList';
import { useChat } from './useChat';

// The warning stays until this many later messages have followed.
const CHECKED_MESSAGE_COUNT = 10;

export function ChatScreen({ route }) {
  const chat = useChat(route.params ?? {});
  const { conversation, counterpart, rows, query } = chat;
  const listRef = useRef(null);
  const [hasDraftContactDetails, setHasDraftContactDetails] = useState(false);
  const hasSentContactDetails = rows
    .slice(-CHECKED_MESSAGE_COUNT)
    .some(({ message }) => containsContactDetails(message.text ?? ''));

  async function sendMessage(content) {
    const isQueued = await chat.sendMessage(content);
    listRef.current?.scrollToEnd({ animated: false });
    return isQueued;
  }

  return (
    <Screen
      scroll={false}
      header={
        <ChatHeader
          conversation={conversation}
          counterpart={chat.canCompose ? counterpart : null}
        />
      }
      footer={
        chat.canCompose && (
          <ChatFooter
            key={chat.pairKey}
            pairKey={chat.pairKey}
            conversation={conversation}
            onSend={sendMessage}
            onContactDetailsChange={setHasDraftContactDetails}
          />
        )
      }
    >
      <ContactDetailsBanner isWarning={hasDraftContactDetails || hasSentContactDetails} />
      <OfflineNotice query={query} shape="banner" />
      {rows.length > 0 ? (
        <MessageList
          ref={listRef}
          rows={rows}
          conversationId={conversation?.id}
          hasOlder={chat.hasOlder}
          failedQuery={query.isLoadingError && conversation ? query : null}
        />
      ) : (
        <ChatPlaceholder query={query} isNew={!conversation && chat.canCompose} />
      )}
    </Screen>
  );
}
