import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, TAB_BAR_OVERHANG } from '../../theme/tokens';
import { Button } from './Button';
import { Divider } from './Divider';
import { OfflineNotice } from './OfflineNotice';
import { hasDisplayableData, QueryFallback } from './QueryFallback';
import { Spinner } from './Spinner';
import { Stack } from './Stack';
import { useRefreshControl } from './useRefreshControl';

const Gap = () => <View style={styles.gap} />;
const SEPARATORS = { gap: Gap, divider: Divider, none: undefined };
const getItemId = (item) => item.id;

// FlashList's default keeps the first visible row in position, which hides rows added at the top.
const VISIBLE_CONTENT_POSITION = { disabled: true };

/**
 * A list with the page gutter and every state of a paged query. Put it in `<Screen scroll={false}>`.
 *
 * @param {object} props Also accepts the props of FlashList.
 * @param {object} props.query The result of `usePagedQuery`.
 * @param {object[]} [props.items] Replaces `query.items`.
 * @param {(info: { item: object, index: number }) => import('react').ReactNode} props.renderItem
 * @param {import('react').ReactNode} props.empty An EmptyState.
 * @param {import('react').ReactNode} [props.header] Scrolls with the list, in every state.
 * @param {'cards' | 'rows' | 'list' | import('react').ReactNode} [props.skeleton]
 * @param {'gap' | 'divider' | 'none'} [props.separator]
 */
export function PagedList({
  query,
  items = query.items,
  empty,
  header,
  skeleton = 'cards',
  separator = 'gap',
  ...listProps
}) {
  const { t } = useTranslation('common');
  const refreshControl = useRefreshControl(query.refetch);
  const hasData = hasDisplayableData(query);

  async function loadNextPage() {
    if (!query.hasNextPage || query.isFetchNextPageError) return;
    // Fetching a page would cancel a running refetch and leave the loaded pages stale.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  function renderFooter() {
    if (query.isFetchingNextPage) return <Spinner />;
    if (!query.isFetchNextPageError) return null;
    const retry = () => query.fetchNextPage();
    return <Button label={t('retryNextPage')} variant="text" icon="refresh" onPress={retry} />;
  }

  return (
    <FlashList
      data={hasData ? items : []}
      keyExtractor={getItemId}
      ItemSeparatorComponent={SEPARATORS[separator]}
      ListHeaderComponent={
        <Stack gap="none">
          {hasData && <OfflineNotice query={query} style={styles.headerItem} />}
          {header && <Stack style={styles.headerItem}>{header}</Stack>}
        </Stack>
      }
      ListEmptyComponent={
        <>{hasData ? empty : <QueryFallback query={query} skeleton={skeleton} />}</>
      }
      ListFooterComponent={<View style={styles.footer}>{renderFooter()}</View>}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      onEndReachedThreshold={0.5}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  headerItem: { marginBottom: spacing.md },
  gap: { height: spacing.md },
  // High enough to scroll the last row clear of the tab bar's action or a floating button.
  footer: { minHeight: TAB_BAR_OVERHANG + 56, paddingTop: spacing.lg },
});
