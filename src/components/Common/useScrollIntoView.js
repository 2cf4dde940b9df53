import { createContext, useCallback, useContext, useRef } from 'react';

import { spacing } from '../../theme/tokens';

/** Holds a ref to the ScrollView of the enclosing Screen or Sheet. */
export const ScrollViewContext = createContext(null);

/** Returns a ref for a View, and a function that scrolls that View to the top of its ScrollView. */
export function useScrollIntoView() {
  const scrollViewRef = useContext(ScrollViewContext);
  const viewRef = useRef(null);

  const scrollIntoView = useCallback(() => {
    const scrollView = scrollViewRef?.current;
    if (!scrollView) return;
    viewRef.current?.measureLayout(scrollView.getInnerViewRef(), (x, y) =>
      scrollView.scrollTo({ y: Math.max(0, y - spacing.gutter) }),
    );
  }, [scrollViewRef]);

  return { viewRef, scrollIntoView };
}
