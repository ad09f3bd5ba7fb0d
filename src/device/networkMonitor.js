import NetInfo from "@react-native-community/netinfo";
import { Platform } from "react-native";
import { shallow } from "zustand/vanilla/shallow";

// NetInfo describes the default network. Android keeps cellular as the default while the joined
// Wi-Fi network has no internet access, so the Wi-Fi interface is queried separately.
async function readSsid(netInfoState) {
  if (netInfoState.type === "wifi") return netInfoState.details?.ssid || null;
  if (Platform.OS !== "android" || !netInfoState.isWifiEnabled) return null;

  const wifiState = await NetInfo.fetch("wifi");
  return wifiState.details?.ssid || null;
}

/** @returns {Promise<import("./types").NetworkState>} */
async function toNetworkState(netInfoState) {
  const { type, isInternetReachable, isWifiEnabled } = netInfoState;
  const ssid = await readSsid(netInfoState);

  return {
    // The type is "unknown" just after launch, which must not count as offline.
    isConnected: type !== "none" || ssid !== null,
    isInternetReachable: type === "unknown" ? null : (isInternetReachable ?? null),
    isWifiConnected: type === "wifi" || ssid !== null,
    isWifiEnabled: isWifiEnabled ?? null,
    isUsingCellularFallback: type === "cellular" && ssid !== null,
    ssid,
  };
}

// NetInfo also calls its listeners on each refresh(), so unchanged states are dropped.
function subscribe(listener) {
  let latestEvent = null;
  let reportedState = null;

  const removeListener = NetInfo.addEventListener(async (event) => {
    latestEvent = event;
    const state = await toNetworkState(event);
    if (event !== latestEvent || shallow(state, reportedState)) return;
    reportedState = state;
    listener(state);
  });

  return () => {
    latestEvent = null;
    removeListener();
  };
}

/**
 * @param {{ reachabilityUrl: string }} options Replaces NetInfo's default, a Google server.
 * @returns {import("./types").NetworkMonitor}
 */
export function createNetworkMonitor({ reachabilityUrl }) {
  NetInfo.configure({
    shouldFetchWiFiSSID: true,
    reachabilityUrl,
    reachabilityMethod: "GET",
    // Any HTTPS response proves internet access, a 429 or 503 included.
    reachabilityTest: async () => true,
    // Android validates networks itself, and NetInfo passes that result on. These two options keep
    // the probe and fetch("wifi") from emitting a second, conflicting result there.
    reachabilityShouldRun: () => Platform.OS === "ios",
    useNativeReachability: false,
  });

  return { getState: async () => toNetworkState(await NetInfo.refresh()), subscribe };
}
