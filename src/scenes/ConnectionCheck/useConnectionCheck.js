import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useActivityQuery } from "~/hooks/queries";
import { useServices } from "~/hooks/runtime";
import { useDeviceSetup, useDeviceStatus } from "~/hooks/storeState";
import { useConnectionStatus } from "~/hooks/useConnectionStatus";
import { useNearestAccessPoint } from "~/hooks/useNearestAccessPoint";
import { useNow } from "~/hooks/useNow";
import { useProfileVerification } from "~/hooks/useProfileVerification";
import { formatDistance } from "~/lib/formatDistance";

import { evaluateChecks } from "./evaluateChecks";

/** Returns undefined while fetching and null on failure: a cached answer proves nothing here. */
function getCurrentData(query) {
  if (query.isFetching) return undefined;
  return query.isError ? null : query.data;
}

/** Runs the checks on opening, on resume, after an installation and on `rerunChecks`. */
export function useConnectionCheck() {
  const { t } = useTranslation("translation", { keyPrefix: "connectionCheck" });
  const { deviceInfo, profileInstaller } = useServices();
  const { setupState, updateReason, profileInstalledAt } = useDeviceSetup();
  const { network, locationAccess, notificationPermission, refreshStatus } = useDeviceStatus();
  const { isLoading: isNearestLoading, nearest } = useNearestAccessPoint();
  const verifyProfile = useProfileVerification();
  const activityQuery = useActivityQuery();
  const activity = getCurrentData(activityQuery);

  const approvalQuery = useQuery({
    queryKey: ["suggestionApproval", profileInstalledAt],
    gcTime: 0,
    meta: { isTransient: true },
    async queryFn() {
      await refreshStatus();
      verifyProfile();
      return (await profileInstaller.getStatus()).approval;
    },
  });

  const results = evaluateChecks({
    platform: deviceInfo.platform,
    network,
    locationAccess,
    notificationPermission,
    setupState,
    updateReason,
    approval: getCurrentData(approvalQuery),
    isOnHotspot: useConnectionStatus()?.state === "connected",
    nearestHotspot: isNearestLoading ? undefined : nearest,
    devices: activity && activity.devices,
    now: useNow(),
  });

  const findingValues = nearest && {
    name: nearest.accessPoint.name,
    distance: formatDistance(nearest.distanceMeters),
  };

  return {
    checks: results.map((result) => ({
      ...result,
      title: t(`titles.${result.name}`),
      statusText: t(`statuses.${result.status}`),
      findingText: t(`findings.${result.finding}`, { ...findingValues }),
    })),
    nearestAccessPointId: nearest?.accessPoint.id,
    rerunChecks: () => Promise.all([approvalQuery.refetch(), activityQuery.refetch()]),
  };
}
