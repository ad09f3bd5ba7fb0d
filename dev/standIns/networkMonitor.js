import { hasLocationAccess, isAndroid, isOnline, subscribeToValue } from "./deviceState";

function selectNetworkState(state) {
  const isWifiEnabled = state.isWifiEnabled && !state.isAirplaneMode;
  const isWifiConnected = isWifiEnabled && state.ssid !== null;
  const canReadSsid = hasLocationAccess(state) && state.isLocationPrecise;
  const ssid = isWifiConnected && canReadSsid ? state.ssid : null;
  return {
    isConnected: !state.isAirplaneMode,
    isInternetReachable: isOnline(state),
    isWifiConnected,
    isWifiEnabled: isAndroid(state) ? isWifiEnabled : null,
    isUsingCellularFallback: isAndroid(state) && ssid !== null && state.isUsingCellularFallback,
    ssid,
  };
}

// A phone emits no network event when location access changes, although that hides the SSID.
const selectRadioState = (state) => [
  state.isAirplaneMode,
  state.isWifiEnabled,
  state.isInternetReachable,
  state.isUsingCellularFallback,
  state.ssid,
];

/** @returns {import("~/device/types").NetworkMonitor} */
export function createNetworkMonitor(store) {
  const readState = () => selectNetworkState(store.getState());
  return {
    getState: async () => readState(),
    subscribe: (listener) => subscribeToValue(store, selectRadioState, () => listener(readState())),
  };
}
