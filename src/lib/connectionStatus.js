/** @typedef {"noPermission" | "approximateLocation" | "locationOff"} LocationProblem */

/**
 * @typedef {{ state: "connected", ssid: string }
 *   | { state: "disconnected", ssid: string | null }
 *   | { state: "unknown", cause: LocationProblem | "unreadable" }} ConnectionStatus
 */

/** @param {import("~/device/types").NetworkState} network */
export function isNetworkOnline(network) {
  return network.isConnected && network.isInternetReachable !== false;
}

/**
 * True on a Wi-Fi network that carries no traffic, even if the phone falls back to mobile data.
 *
 * @param {import("~/device/types").NetworkState} network
 */
export function isWifiWithoutInternet({
  isWifiConnected,
  isInternetReachable,
  isUsingCellularFallback,
}) {
  return isWifiConnected && (isInternetReachable === false || isUsingCellularFallback);
}

/**
 * Finds what prevents the app from reading the SSID.
 *
 * @param {import("~/device/types").LocationAccess} locationAccess
 * @returns {LocationProblem | null}
 */
export function findLocationProblem({ permission, isPrecise, areServicesEnabled }) {
  // Checked first because iOS also reports the permission as denied while services are off.
  if (!areServicesEnabled) return "locationOff";
  if (permission !== "granted") return "noPermission";
  if (!isPrecise) return "approximateLocation";
  return null;
}

/**
 * @param {{
 *   network: import("~/device/types").NetworkState,
 *   locationAccess: import("~/device/types").LocationAccess,
 *   hotspotSsids: string[] | undefined,
 * }} inputs `hotspotSsids` is undefined until the list has been downloaded.
 * @returns {ConnectionStatus}
 */
export function getConnectionStatus({ network, locationAccess, hotspotSsids }) {
  const locationProblem = findLocationProblem(locationAccess);
  if (locationProblem) return { state: "unknown", cause: locationProblem };
  if (!network.isWifiConnected) return { state: "disconnected", ssid: null };

  const { ssid } = network;
  if (ssid === null || !hotspotSsids) return { state: "unknown", cause: "unreadable" };

  return { state: hotspotSsids.includes(ssid) ? "connected" : "disconnected", ssid };
}
