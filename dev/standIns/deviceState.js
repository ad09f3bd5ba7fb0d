/** The state of a new Android phone on cellular data, in central Gothenburg. Plain JSON. */
export const DEFAULT_DEVICE_STATE = {
  platform: "android",
  deviceType: "phone",
  isActive: true,
  isSplashVisible: true,

  isAirplaneMode: false,
  isWifiEnabled: true,
  /** Null while the device is on cellular data. */
  ssid: null,
  isInternetReachable: true,
  /** The Wi-Fi network has no internet access, but cellular data has. */
  isUsingCellularFallback: false,

  locationPermission: "requestable",
  backgroundLocationPermission: "requestable",
  notificationPermission: "requestable",
  /** The status in which a permission prompt results. */
  promptAnswer: "granted",
  isLocationPrecise: true,
  areLocationServicesEnabled: true,
  /** Null while the device has no fix. */
  position: { lat: 57.7041, lng: 11.9695 },

  installOutcome: "approved",
  installedProfile: null,
  /** The user's decision about Android suggestions: "approved", "pending", "refused" or null. */
  approval: null,

  /** `{ ssid }` while the notification is posted. */
  connectionNotification: null,
  /** For example "settings:wifi", "maps:57.7,11.9", "url:https://…" and "share:https://…". */
  openedLinks: [],
  keyValueEntries: {},
  secureEntries: {},
};

export const isAndroid = (state) => state.platform === "android";

export const isOnline = (state) => !state.isAirplaneMode && state.isInternetReachable;

export const hasLocationAccess = (state) =>
  state.locationPermission === "granted" && state.areLocationServicesEnabled;

/** Applies `promptAnswer` to the permission in `stateKey`, if the system would show a prompt. */
export function answerPrompt(store, stateKey) {
  const state = store.getState();
  if (state[stateKey] === "requestable") store.setState({ [stateKey]: state.promptAnswer });
}

/** Calls `listener` whenever the JSON value that `selectValue` derives from the state changes. */
export function subscribeToValue(store, selectValue, listener) {
  let previousJson = JSON.stringify(selectValue(store.getState()));
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    const json = JSON.stringify(value);
    if (json === previousJson) return;
    previousJson = json;
    listener(value);
  });
}
