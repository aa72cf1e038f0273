import { RefreshControl } from 'react-native';

import { useTheme } from '@/components/theme/ThemeProvider';
import { useSyncNow } from '@/queries/sync';

/** Returns the pull-to-sync control for a scroll view or list. */
export function useSyncRefreshControl() {
  const { colors } = useTheme();
  const syncNow = useSyncNow();
  return (
    <RefreshControl
      refreshing={syncNow.isPending}
      onRefresh={() => syncNow.mutate()}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
