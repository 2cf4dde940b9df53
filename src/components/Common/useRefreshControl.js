import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

/** Returns a RefreshControl that spins until `onRefresh` settles, or undefined without it. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function refreshContent() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}
