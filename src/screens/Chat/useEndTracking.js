import { useRef, useState } from 'react';

// The distance from the end, as a share of the list's height, that still counts as at the end.
const END_THRESHOLD = 0.5;

function countReceivedRowsAfter(rows, rowId) {
  const index = rows.findLastIndex(({ id }) => id === rowId);
  if (index === -1) return 0;
  return rows.slice(index + 1).filter(({ status }) => status === 'received').length;
}

/**
 * Tracks whether the message list is scrolled to its end, and keeps it there when it shrinks.
 * `unseenCount` counts the messages that arrived since the user scrolled up.
 */
export function useEndTracking(listRef, rows) {
  // Null while the list is at its end.
  const [lastSeenRowId, setLastSeenRowId] = useState(null);
  const heightRef = useRef(0);
  const isAtEnd = lastSeenRowId === null;

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const isNearEnd = distance <= layoutMeasurement.height * END_THRESHOLD;
    setLastSeenRowId((rowId) => (isNearEnd ? null : (rowId ?? rows.at(-1).id)));
  }

  // A taller composer or banner would otherwise cover the newest messages.
  function handleLayout({ nativeEvent: { layout } }) {
    if (isAtEnd && layout.height < heightRef.current) {
      listRef.current.getNativeScrollRef().scrollToEnd({ animated: false });
    }
    heightRef.current = layout.height;
  }

  const unseenCount = isAtEnd ? 0 : countReceivedRowsAfter(rows, lastSeenRowId);
  return { isAtEnd, unseenCount, handleScroll, handleLayout };
}
