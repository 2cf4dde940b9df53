import { useRef, useState } from 'react';

// Scroll offsets are fractional, so the distance at the end is not exactly 0.
const END_TOLERANCE = 2;

/**
 * The distance from the end, as a share of the list's height, that still counts as near it. It is
 * also the list's autoscroll threshold, so a new message is either scrolled to or counted.
 */
export const NEAR_END_RATIO = 0.2;

function countReceivedRowsAfter(rows, rowId) {
  const index = rows.findLastIndex(({ id }) => id === rowId);
  if (index === -1) return 0;
  return rows.slice(index + 1).filter(({ status }) => status === 'received').length;
}

/**
 * Keeps the message list at its end until the user scrolls up. FlashList's own autoscroll stops
 * when a second message arrives before it has reached the first. `unseenCount` counts the messages
 * that arrived since `isNearEnd` became false.
 */
export function useEndTracking(listRef, rows) {
  // Null while the list is near its end.
  const [lastSeenRowId, setLastSeenRowId] = useState(null);
  const isFollowingRef = useRef(true);
  const offsetRef = useRef(0);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distance <= END_TOLERANCE) isFollowingRef.current = true;
    else if (contentOffset.y < offsetRef.current) isFollowingRef.current = false;
    offsetRef.current = contentOffset.y;

    const isFar = !isFollowingRef.current && distance > layoutMeasurement.height * NEAR_END_RATIO;
    setLastSeenRowId((rowId) => (isFar ? (rowId ?? rows.at(-1).id) : null));
  }

  /** Call it when the list's frame or content changes size. */
  function handleResize() {
    if (isFollowingRef.current) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }

  const isNearEnd = lastSeenRowId === null;
  const unseenCount = isNearEnd ? 0 : countReceivedRowsAfter(rows, lastSeenRowId);
  return { isNearEnd, unseenCount, handleScroll, handleResize };
}
