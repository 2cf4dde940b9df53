import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

function mergePages(pages) {
  const items = pages.flatMap((page) => page.items);
  // An item that moved between two requests can appear on both pages.
  return [...new Map(items.map((item) => [item.id ?? item, item])).values()];
}

/**
 * Reads a list route that returns `{items, nextCursor}`. `fetchPage(cursor)` gets `undefined` for
 * the first page. Returns the infinite query, with the items of all loaded pages as `items`.
 */
export function usePagedQuery({ fetchPage, ...options }) {
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    notifyOnChangeProps: 'all',
  });
  const items = useMemo(() => mergePages(query.data?.pages ?? []), [query.data]);

  return { ...query, items };
}
