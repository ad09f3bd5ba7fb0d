import { useState } from "react";
import { RefreshControl } from "react-native";

import { useTheme } from "~/theme";

/**
 * Returns a ScrollView's `refreshControl`, which spins only for refreshes that the user starts.
 *
 * @param {() => Promise<unknown>} refreshData
 * @param {import("~/theme/colors").ColorName} [iosSpinnerColor]
 */
export function useRefreshControl(refreshData, iosSpinnerColor = "primary") {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refreshData().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      tintColor={colors[iosSpinnerColor]}
    />
  );
}
