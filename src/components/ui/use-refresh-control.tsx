import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/theme/theme';

/** Tracks only the user's own pull, so that a background refetch shows no indicator. */
export function useRefreshControl(onRefresh: (() => Promise<unknown>) | undefined) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.textTertiary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.background}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
