import { getConnectionStatus } from "~/lib/connectionStatus";

import { useNetworksQuery } from "./queries";
import { useDeviceStatus } from "./storeState";

/** @returns {import("~/lib/connectionStatus").ConnectionStatus | null} Null while loading. */
export function useConnectionStatus() {
  const { network, locationAccess } = useDeviceStatus();
  const networksQuery = useNetworksQuery();
  if (!network || !locationAccess) return null;

  const hotspotSsids = networksQuery.data?.items.map((item) => item.ssid);
  const status = getConnectionStatus({ network, locationAccess, hotspotSsids });
  return status.cause === "unreadable" && networksQuery.isPending ? null : status;
}
