import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, Spinner } from '../../components/Common';
import { PhotoViewer } from '../../components/Photos/PhotoViewer';
import { useKeyboardDidShow } from '../../hooks/useKeyboardDidShow';
import { useLoadOlderMessages } from '../../hooks/useMessages';
import { CONTROL_HEIGHT, spacing } from '../../theme/tokens';
import { hasMessageOptions, MessageActionSheet } from './MessageActionSheet';
import { MessageRow } from './MessageRow';
import { NEAR_END_RATIO, useEndTracking } from './useEndTracking';

const VISIBLE_CONTENT_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END_RATIO,
  animateAutoScrollToBottom: false,
};

const getRowId = (row) => row.id;
const getRowType = (row) => (row.message.text === null ? 'photo' : 'text');

/** `failedQuery` is the history's query if it failed, which leaves only the unsent rows. */
export function MessageList({ ref, rows, conversationId, hasOlder, failedQuery }) {
  const { t } = useTranslation('chat');
  const olderMessages = useLoadOlderMessages(conversationId);
  const [viewedPhotoUrl, setViewedPhotoUrl] = useState(null);
  const [selectedRowId, setSelectedRowId] = useState(null);
  const isFocused = useIsFocused();
  const { isNearEnd, unseenCount, handleScroll, handleResize } = useEndTracking(ref, rows);

  // The sheet follows its row's status, and closes when the row has no options left.
  const selectedRow = rows.find((row) => row.id === selectedRowId && hasMessageOptions(row));
  if (selectedRowId !== null && !selectedRow) setSelectedRowId(null);

  const scrollToEnd = () => ref.current?.scrollToEnd({ animated: true });

  // The keyboard shortens the list from the bottom, which covers the newest messages.
  useKeyboardDidShow(() => {
    if (isFocused) scrollToEnd();
  });

  const renderItem = useCallback(
    ({ item }) => (
      <MessageRow {...item} onOpenPhoto={setViewedPhotoUrl} onSelect={setSelectedRowId} />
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
    <View testID="messageFrame" style={styles.frame} onLayout={handleResize}>
      <FlashList
        ref={ref}
        testID="messages"
        data={rows}
        renderItem={renderItem}
        keyExtractor={getRowId}
        getItemType={getRowType}
        maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
        onScroll={handleScroll}
        onContentSizeChange={handleResize}
        onStartReached={loadOlderMessages}
        ListHeaderComponent={<View style={styles.header}>{renderHeader()}</View>}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
      {!isNearEnd && (
        <View style={styles.endButton}>
          <IconButton
            icon="chevron-double-down"
            label={t('scrollToEnd', { count: unseenCount })}
            badgeCount={unseenCount}
            onPress={scrollToEnd}
          />
        </View>
      )}
      <PhotoViewer
        urls={[viewedPhotoUrl]}
        index={viewedPhotoUrl === null ? null : 0}
        onClose={() => setViewedPhotoUrl(null)}
      />
      {selectedRow && (
        <MessageActionSheet
          message={selectedRow.message}
          status={selectedRow.status}
          onClose={() => setSelectedRowId(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  endButton: { position: 'absolute', right: spacing.gutter, bottom: spacing.md },
  // A constant height keeps the messages in position when the spinner appears.
  header: { height: CONTROL_HEIGHT, justifyContent: 'center', paddingHorizontal: spacing.gutter },
});
