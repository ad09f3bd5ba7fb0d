import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Notice } from "~/components/Notice";
import { LastUpdatedChip } from "~/containers/LastUpdatedChip";
import { useStores } from "~/hooks/runtime";
import { useIsOnline } from "~/hooks/storeState";
import { defineStyles, RADII } from "~/theme";

import { getFloatingStyle } from "../getFloatingStyle";
import { LocationNotice } from "../LocationNotice";
import { describeNoResults } from "./describeNoResults";

export function SearchNotices({ search, mapStatus, hasPosition, isListMode, hasList }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { error, syncedAt } = useStore(useStores().accessPoints);
  const isOffline = useIsOnline() === false;
  const retryAction = { label: t("common.retry"), onPress: mapStatus.retryLoading };

  return (
    <>
      {!mapStatus.isAvailable && search.query === "" && (
        <Notice
          tone="warning"
          icon="map-marker-off-outline"
          message={t(hasPosition ? "coverage.map.failed" : "coverage.map.failedWithoutPosition")}
          action={mapStatus.status === "failed" ? retryAction : undefined}
          isAnnounced
        />
      )}
      {isListMode && search.query === "" && <LocationNotice />}
      {!hasList && search.filteredQuadtree.accessPoints.length === 0 && (
        <Notice {...describeNoResults(search)} isAnnounced style={styles.floating} />
      )}
      {(isOffline || error !== null) && (
        <View style={[styles.badge, !hasList && styles.floating]}>
          <LastUpdatedChip updatedAt={syncedAt} />
        </View>
      )}
    </>
  );
}

const useStyles = defineStyles(({ dark }) => ({
  badge: { alignSelf: "center", borderRadius: RADII.pill },
  floating: getFloatingStyle({ dark }),
}));
