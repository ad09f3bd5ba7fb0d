import { View } from "react-native";

import { useIsOnline } from "~/hooks/storeState";
import { defineStyles } from "~/theme";

import { LastUpdatedChip } from "./LastUpdatedChip";

/**
 * Shows "Last updated …" while the data of `query` cannot be refreshed, and `fallback` otherwise.
 *
 * @param {{ query: import("@tanstack/react-query").UseQueryResult, fallback?: import("react").ReactNode }} props
 */
export function CacheBadge({ query, fallback = null }) {
  const styles = useStyles();
  const isOffline = useIsOnline() === false;

  if (!query.data) return null;
  if (!isOffline && !query.isError) return fallback;

  return (
    <View style={styles.badge}>
      <LastUpdatedChip updatedAt={query.dataUpdatedAt} />
    </View>
  );
}

const useStyles = defineStyles(() => ({
  badge: { alignSelf: "center", maxWidth: "100%" },
}));
