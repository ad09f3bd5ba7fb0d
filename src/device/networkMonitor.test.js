// Only NetInfo's native module is mocked, because the adapter depends on how its JavaScript
// layer caches, probes and emits.
const REACHABILITY_URL = "https://wifi.example.com/health";
const ANDROID_STATE = { isConnected: true, isInternetReachable: true, isWifiEnabled: true };
const ANDROID_WIFI = { ...ANDROID_STATE, type: "wifi", details: { ssid: "Veranda WiFi" } };
const ANDROID_CELLULAR = { ...ANDROID_STATE, type: "cellular", details: {} };
const IOS_WIFI = { type: "wifi", isConnected: true, details: { ssid: "Veranda WiFi" } };

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startMonitor(platform, defaultNetwork, wifiDetails = {}) {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules, Platform } = require("react-native");
  jest.replaceProperty(Platform, "OS", platform);
  const wifiInterface = { ...ANDROID_WIFI, isInternetReachable: false, details: wifiDetails };
  const { getCurrentState } = NativeModules.RNCNetInfo;
  getCurrentState.mockImplementation(async (name) =>
    name === "wifi" ? wifiInterface : defaultNetwork,
  );

  const { createNetworkMonitor } = require("./networkMonitor");
  const monitor = createNetworkMonitor({ reachabilityUrl: REACHABILITY_URL });
  const states = [];
  const unsubscribe = monitor.subscribe((state) => states.push(state));
  await flushPromises();

  const emitChange = (state) => DeviceEventEmitter.emit("netInfo.networkStatusDidChange", state);
  return { monitor, states, unsubscribe, emitChange, getCurrentState };
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(async () => ({ status: 200 }));
});

it("describes a Wi-Fi connection on Android", async () => {
  const { monitor } = await startMonitor("android", ANDROID_WIFI);

  expect(await monitor.getState()).toEqual({
    isConnected: true,
    isInternetReachable: true,
    isWifiConnected: true,
    isWifiEnabled: true,
    isUsingCellularFallback: false,
    ssid: "Veranda WiFi",
  });
});

it.each([
  ["a hidden SSID", { ...ANDROID_WIFI, details: {} }, { isWifiConnected: true, ssid: null }],
  ["cellular data", ANDROID_CELLULAR, { isWifiConnected: false, isUsingCellularFallback: false }],
  ["no link", { type: "none", isInternetReachable: false }, { isConnected: false }],
  [
    "the state at launch",
    { type: "unknown", isInternetReachable: false },
    { isConnected: true, isInternetReachable: null },
  ],
])("describes %s", async (_description, nativeState, expectedState) => {
  const { monitor } = await startMonitor("android", nativeState);

  expect(await monitor.getState()).toMatchObject(expectedState);
});

it("stays online and finds the SSID while Android falls back to cellular", async () => {
  const { states } = await startMonitor("android", ANDROID_CELLULAR, { ssid: "Veranda WiFi" });

  expect(states).toMatchObject([
    { ssid: "Veranda WiFi", isInternetReachable: true, isUsingCellularFallback: true },
  ]);
});

it("sends no probe on Android", async () => {
  await startMonitor("android", ANDROID_WIFI);

  expect(fetch).not.toHaveBeenCalled();
});

it("probes our own server on iOS", async () => {
  await startMonitor("ios", IOS_WIFI);

  expect(new Set(fetch.mock.calls.map(([url]) => url))).toEqual(new Set([REACHABILITY_URL]));
});

it("counts a 503 response as internet access on iOS", async () => {
  fetch.mockResolvedValue({ status: 503 });

  const { states } = await startMonitor("ios", IOS_WIFI);

  expect(states.at(-1).isInternetReachable).toBe(true);
});

it("reports no internet access when the probe fails on iOS", async () => {
  fetch.mockRejectedValue(new TypeError("Network request failed"));

  const { states } = await startMonitor("ios", IOS_WIFI);

  expect(states.at(-1).isInternetReachable).toBe(false);
});

it("reads an SSID that changed without an event", async () => {
  const { monitor, getCurrentState } = await startMonitor("ios", IOS_WIFI);
  getCurrentState.mockResolvedValue({ ...IOS_WIFI, details: { ssid: "Home network" } });

  expect(await monitor.getState()).toMatchObject({ ssid: "Home network" });
});

it("does not repeat an unchanged state after a read", async () => {
  const { monitor, states } = await startMonitor("android", ANDROID_WIFI);

  await monitor.getState();
  await flushPromises();

  expect(states).toHaveLength(1);
});

it("drops an event that a later one has superseded", async () => {
  const { states, emitChange } = await startMonitor("android", ANDROID_WIFI);

  emitChange(ANDROID_CELLULAR);
  emitChange({ ...ANDROID_WIFI, details: { ssid: "Home network" } });
  await flushPromises();

  expect(states.map(({ ssid }) => ssid)).toEqual(["Veranda WiFi", "Home network"]);
});

it("drops an event that is in flight at unsubscribe", async () => {
  const { states, emitChange, unsubscribe } = await startMonitor("android", ANDROID_WIFI);

  emitChange(ANDROID_CELLULAR);
  unsubscribe();
  await flushPromises();

  expect(states).toHaveLength(1);
});
