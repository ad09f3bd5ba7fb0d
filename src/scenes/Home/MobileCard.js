import { useTranslation } from "react-i18next";

import { Skeleton, SkeletonBlock } from "~/components/Skeleton";
import { StatusChip } from "~/components/StatusChip";
import { CacheBadge } from "~/containers/CacheBadge";
import { QueryFallback } from "~/containers/QueryFallback";
import { useHotspotUsageQuery, useMobileUsageQuery } from "~/hooks/queries";
import { useNow } from "~/hooks/useNow";
import { getAllowanceStatus, isFromCurrentMonth } from "~/lib/usage";
import { defineStyles } from "~/theme";

import { MobileFigures } from "./MobileFigures";
import { UsageCard } from "./UsageCard";

export function MobileCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useMobileUsageQuery();
  // When both refreshes fail, only the hotspot card shows the badge.
  const isOnlyFailure = !useHotspotUsageQuery().isError && query.isError;
  const now = useNow();
  const hasCurrentFigures = query.data?.measuredAt && isFromCurrentMonth(query.data, now);
  const allowance = hasCurrentFigures ? getAllowanceStatus(query.data) : null;

  const percentChip = allowance && (
    <StatusChip
      icon={allowance.isNearLimit ? "alert-outline" : "chart-donut"}
      tone={allowance.isNearLimit ? "warning" : "primary"}
      label={t("home.mobile.percentUsed", { percent: allowance.percent })}
    />
  );

  const skeleton = (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="50%" height={30} radius={10} />
      <SkeletonBlock height={10} />
      <SkeletonBlock width="30%" height={12} />
    </Skeleton>
  );

  return (
    <UsageCard testID="home-mobile-card" title={t("home.mobile.title")} badge={percentChip}>
      {query.data ? (
        <MobileFigures usage={query.data} allowance={allowance} />
      ) : (
        <QueryFallback query={query} skeleton={skeleton} errorTitle={t("home.loadFailed")} />
      )}
      {isOnlyFailure && <CacheBadge query={query} />}
    </UsageCard>
  );
}

const useStyles = defineStyles(() => ({
  skeleton: { gap: 10, marginTop: 8 },
}));
