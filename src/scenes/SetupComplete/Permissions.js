import { useTranslation } from "react-i18next";

import { ListCard } from "~/components/ListCard";
import { useServices } from "~/hooks/runtime";
import { useDeviceStatus } from "~/hooks/storeState";
import { usePermissionRequests } from "~/hooks/usePermissionRequests";
import { findLocationProblem } from "~/lib/connectionStatus";

import { PermissionRow } from "./PermissionRow";

function getPreciseLocationStatus(locationAccess) {
  const problem = findLocationProblem(locationAccess);
  if (problem === null) return "granted";
  return problem === "noPermission" ? locationAccess.permission : "blocked";
}

export function Permissions() {
  const { t } = useTranslation("translation", { keyPrefix: "setup.complete" });
  const { platform } = useServices().deviceInfo;
  const { locationAccess, notificationPermission } = useDeviceStatus();
  const requests = usePermissionRequests();
  if (!locationAccess) return null;

  const locationStatus = getPreciseLocationStatus(locationAccess);
  const areBothGranted = locationStatus === "granted" && notificationPermission === "granted";

  return (
    <>
      <ListCard>
        <PermissionRow
          icon="bell-outline"
          title={t("notifications.title")}
          reason={t(`notifications.${platform}`)}
          status={notificationPermission}
          onRequest={requests.requestNotifications}
        />
        <PermissionRow
          icon="map-marker-outline"
          title={t("location.title")}
          reason={t("location.message")}
          status={locationStatus}
          onRequest={requests.requestPreciseLocation}
        />
      </ListCard>
      {areBothGranted && locationAccess.backgroundPermission && (
        <ListCard>
          <PermissionRow
            icon="bell-badge-outline"
            title={t("backgroundLocation.title")}
            reason={t("backgroundLocation.message")}
            status={locationAccess.backgroundPermission}
            onRequest={requests.requestBackgroundLocation}
          />
        </ListCard>
      )}
    </>
  );
}
