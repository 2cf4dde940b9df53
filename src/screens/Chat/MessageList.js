import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Spinner } from '../../components/Common';
import { PhotoViewer } from '../../components/Photos/PhotoViewer';
import { useKeyboardDidShow } from '../../hooks/useKeyboardDidShow';
import { useLoadOlderMessages } from '../../hooks/useMessages';
import { CONTROL_HEIGHT, spacing } from '../../theme/tokens';
import { MessageActionSheet } from './MessageActionSheet';
import { MessageRow } from './MessageRow';

const VISIBLE_CONTENT_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

const getRowId = (row) => row.id;
const getRowType = (row) => (row.message.text === null ? 'photo' : 'text');

/** `failedQuery` is the history's query if it failed, which leaves only the unsent rows. */
export function MessageList({ ref, rows, conversationId, hasOlder, failedQuery }) {
  const { t } = useTranslation('chat');
  const olderMessages = useLoadOlderMessages(conversationId);
  const [viewedPhotoUrl, setViewedPhotoUrl] = useState(null);
  const [selectedRow, setSelectedRow] = useState(null);
  const isFocused = useIsFocused();

  // The keyboard shortens the list from the bottom, which covers the newest messages.
  useKeyboardDidShow(() => {
    if (isFocused) ref.current?.scrollToEnd({ animated: true });
  });

  const renderItem = useCallback(
    ({ item }) => (
      <MessageRow {...item} onOpenPhoto={setViewedPhotoUrl} onSelect={setSelectedRow} />
    ),
    [],
  );

  function loadOlderMessages() {
    if (hasOlder && !olderMessages.isPending) olderMessages.mutate();
  }

  function renderHeader() {
    if (olderMessages.isPending) return <Spinner />;
    if (!hasOlder && !failedQuery) return null;
    const load = failedQuery ? () => failedQuery.refetch() : loadOlderMessages;
    return (
      <Button variant="text" size="small" icon="history" label={t('loadOlder')} onPress={load} />
    );
  }

  return (
    <>
      <FlashList
        ref={ref}
        testID="messages"
        data={rows}
        renderItem={renderItem}
        keyExtractor={getRowId}
        getItemType={getRowType}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        onStartReached={loadOlderMessages}
        ListHeaderComponent={<View style={styles.header}>{renderHeader()}</View>}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      <PhotoViewer
        urls={[viewedPhotoUrl]}
        index={viewedPhotoUrl === null ? null : 0}
        onClose={() => setViewedPhotoUrl(null)}
      />
      <MessageActionSheet row={selectedRow} onClose={() => setSelectedRow(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  // A constant height keeps the messages in position when the spinner appears.
  header: { height: CONTROL_HEIGHT, justifyContent: 'center', paddingHorizontal: spacing.gutter },
});
