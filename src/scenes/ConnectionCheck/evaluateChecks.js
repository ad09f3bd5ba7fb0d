import {
  findLocationProblem,
  isNetworkOnline,
  isWifiWithoutInternet,
} from "~/lib/connectionStatus";
import { DAY_MS } from "~/lib/durations";

/** About the outdoor range of an access point. */
const HOTSPOT_RANGE_METERS = 100;
const RECENT_REJECTION_MS = 2 * DAY_MS;

/**
 * @typedef {object} CheckResult `finding` and `remedy` are keys in i18n/en/connectionCheck.json.
 * @property {string} name
 * @property {"passed" | "failed" | "unknown" | "checking"} status
 * @property {string} finding
 * @property {string} [remedy] Present when `status` is "failed".
 */

const CHECKING = { status: "checking", finding: "checking" };
const createPassedResult = (finding) => ({ status: "passed", finding });
const createUnknownResult = (finding) => ({ status: "unknown", finding });
const createFailedResult = (finding, remedy) => ({ status: "failed", finding, remedy });

function checkWifi({ network }) {
  if (network.isWifiConnected || network.isWifiEnabled) return createPassedResult("wifiOn");
  // iOS does not report whether Wi-Fi is on, only whether it is connected.
  if (network.isWifiEnabled === null) return createUnknownResult("wifiUnknown");
  return createFailedResult("wifiOff", "turnOnWifi");
}

function checkProfile({ setupState, updateReason, network }) {
  if (setupState === "configured") {
    return createPassedResult(isNetworkOnline(network) ? "profileCurrent" : "profileInstalled");
  }
  if (setupState === "needs_update") return createFailedResult(updateReason, "reinstall");
  return createFailedResult("profileNotInstalled", "setUp");
}

function checkApproval({ approval, isOnHotspot }) {
  if (approval === undefined) return CHECKING;
  if (approval === "refused") return createFailedResult("approvalRefused", "openWifiControl");
  if (approval === "pending") return createFailedResult("approvalPending", "requestApproval");
  if (approval === "approved" || isOnHotspot) return createPassedResult("allowed");
  return createUnknownResult("approvalUnknown");
}

function checkLocation({ locationAccess }) {
  const problem = findLocationProblem(locationAccess);
  return problem ? createFailedResult(problem, problem) : createPassedResult("allowed");
}

function checkNotifications({ notificationPermission }) {
  if (notificationPermission === "granted") return createPassedResult("allowed");
  return createFailedResult("notificationsOff", "allowNotifications");
}

function checkInternet({ network }) {
  if (!network.isConnected) return createFailedResult("noNetwork", "openWifiSettings");
  if (isWifiWithoutInternet(network)) {
    return createFailedResult("wifiWithoutInternet", "openWifiSettings");
  }
  if (network.isInternetReachable === null) return CHECKING;
  if (network.isInternetReachable) return createPassedResult("internetReachable");
  return createFailedResult("mobileDataWithoutInternet", "openWifiSettings");
}

function checkDistance({ nearestHotspot, isOnHotspot }) {
  if (isOnHotspot) return createPassedResult("onHotspot");
  if (nearestHotspot === undefined) return CHECKING;
  if (nearestHotspot === null) return createUnknownResult("distanceUnknown");
  if (nearestHotspot.distanceMeters <= HOTSPOT_RANGE_METERS) {
    return createPassedResult("hotspotInRange");
  }
  return createFailedResult("hotspotOutOfRange", "showHotspot");
}

function checkPassword({ devices, now }) {
  if (devices === undefined) return CHECKING;
  if (devices === null) return createUnknownResult("passwordUnknown");

  const wasRecentlyRejected = ({ lastAuthResult, lastAuthAt }) =>
    lastAuthResult === "rejected" && now - Date.parse(lastAuthAt) < RECENT_REJECTION_MS;
  if (devices.some(wasRecentlyRejected)) {
    return createFailedResult("passwordRejected", "showDevices");
  }
  return createPassedResult("passwordAccepted");
}

const CHECKS = {
  wifi: checkWifi,
  profile: checkProfile,
  approval: checkApproval,
  location: checkLocation,
  notifications: checkNotifications,
  internet: checkInternet,
  distance: checkDistance,
  password: checkPassword,
};

/**
 * The inputs `approval`, `nearestHotspot` and `devices` are undefined while they load, and null
 * if they are unavailable.
 *
 * @returns {CheckResult[]}
 */
export function evaluateChecks(inputs) {
  const isDeviceStatusKnown = inputs.network !== null && inputs.locationAccess !== null;

  return Object.entries(CHECKS)
    .filter(([name]) => name !== "approval" || inputs.platform === "android")
    .map(([name, runCheck]) => ({ name, ...(isDeviceStatusKnown ? runCheck(inputs) : CHECKING) }));
}
