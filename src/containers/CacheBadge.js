import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { StatusChip } from "~/components/StatusChip";
import { useIsOnline } from "~/hooks/storeState";
import { useNow } from "~/hooks/useNow";
import { formatTimeOrDate } from "~/i18n/formatTime";
import { defineStyles } from "~/theme";

/**
 * Shows "Last updated …" while the data of `query` cannot be refreshed, and `fallback` otherwise.
 *
 * @param {{ query: import("@tanstack/react-query").UseQueryResult, fallback?: import("react").ReactNode }} props
 */
export function CacheBadge({ query, fallback = null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOnline() === false;
  const now = useNow();

  if (!query.data) return null;
  if (!isOffline && !query.isError) return fallback;

  const label = t("common.lastUpdated", { time: formatTimeOrDate(query.dataUpdatedAt, now) });
  return (
    <View style={styles.badge}>
      <StatusChip icon="cloud-off-outline" label={label} />
    </View>
  );
}

const useStyles = defineStyles(() => ({
  badge: { alignSelf: "center", maxWidth: "100%" },
}));
