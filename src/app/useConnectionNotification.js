import { useEffect } from "react";

import { useServices } from "~/hooks/runtime";
import { useDeviceStatus } from "~/hooks/storeState";
import { useConnectionStatus } from "~/hooks/useConnectionStatus";

/** Posts the connection notification on a hotspot network and clears it anywhere else. */
export function useConnectionNotification() {
  const { notifications } = useServices();
  const { notificationPermission } = useDeviceStatus();
  const status = useConnectionStatus();

  // Android hides the SSID from an app in the background, which says nothing about the connection.
  const isStatusConclusive = status !== null && status.cause !== "unreadable";
  const hotspotSsid = status?.state === "connected" ? status.ssid : null;

  useEffect(() => {
    if (!isStatusConclusive) return;
    if (hotspotSsid === null) notifications.clearConnection();
    else if (notificationPermission === "granted") notifications.showConnection(hotspotSsid);
  }, [hotspotSsid, isStatusConclusive, notificationPermission, notifications]);
}
