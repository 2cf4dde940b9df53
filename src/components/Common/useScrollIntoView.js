import { createContext, useCallback, useContext, useRef } from 'react';

import { spacing } from '../../theme/tokens';

/** Holds a ref to the ScrollView of the enclosing Screen or Sheet. */
export const ScrollViewContext = createContext(null);

/** Scrolls `scrollView` until its descendant `view` is `margin` below the top. */
export function scrollToView(scrollView, view, margin) {
  if (!scrollView || !view) return;
  view.measureLayout(scrollView.getInnerViewRef(), (x, y) =>
    scrollView.scrollTo({ y: Math.max(0, y - margin) }),
  );
}

/** Returns a ref for a View, and a function that scrolls that View to the top of its ScrollView. */
export function useScrollIntoView() {
  const scrollViewRef = useContext(ScrollViewContext);
  const viewRef = useRef(null);

  const scrollIntoView = useCallback(
    () => scrollToView(scrollViewRef?.current, viewRef.current, spacing.gutter),
    [scrollViewRef],
  );

  return { viewRef, scrollIntoView };
}
