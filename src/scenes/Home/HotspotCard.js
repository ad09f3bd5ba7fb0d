import { useTranslation } from "react-i18next";

import { Skeleton, SkeletonBlock } from "~/components/Skeleton";
import { Text } from "~/components/Text";
import { CacheBadge } from "~/containers/CacheBadge";
import { QueryFallback } from "~/containers/QueryFallback";
import { useHotspotUsageQuery } from "~/hooks/queries";
import { useNow } from "~/hooks/useNow";
import { formatAge } from "~/i18n/formatTime";
import { defineStyles } from "~/theme";

import { HotspotFigures } from "./HotspotFigures";
import { UsageCard } from "./UsageCard";

export function HotspotCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useHotspotUsageQuery();
  const now = useNow();

  const updateTime = (
    <Text variant="caption" color="onSurfaceVariant">
      {t("common.updated", { age: formatAge(query.dataUpdatedAt, now) })}
    </Text>
  );

  const skeleton = (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="38%" height={50} radius={10} />
      <SkeletonBlock width="38%" height={50} radius={10} />
      <SkeletonBlock height={86} radius={10} />
    </Skeleton>
  );

  return (
    <UsageCard
      testID="home-hotspot-card"
      title={t("home.hotspot.title")}
      badge={<CacheBadge query={query} fallback={updateTime} />}
    >
      {query.data ? (
        <HotspotFigures {...query.data} now={now} />
      ) : (
        <QueryFallback query={query} skeleton={skeleton} errorTitle={t("home.loadFailed")} />
      )}
    </UsageCard>
  );
}

const useStyles = defineStyles(() => ({
  skeleton: { flexDirection: "row", flexWrap: "wrap", gap: 16, marginTop: 8 },
}));
