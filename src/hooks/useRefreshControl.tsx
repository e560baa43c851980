import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useThemeColors } from '../theme';

/** Spins only for a refresh that the user pulled, not for one in the background. */
export function useRefreshControl(
  refetchData: (() => PromiseLike<unknown>) | undefined,
) {
  const colors = useThemeColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refetchData?.();
    setIsRefreshing(false);
  }

  return (
    refetchData && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.brand}
        colors={[colors.brand]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
