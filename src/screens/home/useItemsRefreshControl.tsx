import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';

/** Pull to refresh for every list of items and folders. Background refetches show no spinner. */
export function useItemsRefreshControl() {
  const { colors } = useTheme();
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshItems() {
    setIsRefreshing(true);
    await queryClient.invalidateQueries({ queryKey: ['items'] });
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshItems}
      tintColor={colors.textMetadata}
      colors={[colors.text]}
      progressBackgroundColor={colors.surfaceElevated}
    />
  );
}
