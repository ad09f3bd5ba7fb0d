import axios from "axios";

import { createSimulatedDevice } from ".";

const BYTES_PER_MB = 1024 * 1024;
const ON_HOTSPOT = { ssid: "Veranda WiFi", locationPermission: "granted" };
const PROFILE = { password: "abc12345", downloadUrl: "https://wifi.example.com/profile" };

function createDevice(initialState) {
  const adapter = jest.fn(async () => ({ status: 200, data: "ok" }));
  const { services, store } = createSimulatedDevice({ httpConfig: { adapter }, initialState });
  return { ...services, store, adapter };
}

describe("HTTP", () => {
  it("uses the given adapter while online", async () => {
    const { httpConfig } = createDevice();

    expect((await axios.get("/health", httpConfig)).data).toBe("ok");
  });

  it.each([{ isAirplaneMode: true }, { isInternetReachable: false }])(
    "fails without sending in the state %j",
    async (state) => {
      const { httpConfig, adapter } = createDevice(state);

      await expect(axios.get("/health", httpConfig)).rejects.toMatchObject({ code: "ERR_NETWORK" });
      expect(adapter).not.toHaveBeenCalled();
    },
  );
});

describe("network monitor", () => {
  it.each([
    ["Veranda WiFi", {}],
    [null, { locationPermission: "blocked" }],
    [null, { isLocationPrecise: false }],
    [null, { areLocationServicesEnabled: false }],
    [null, { isWifiEnabled: false }],
  ])("reports the SSID %p in the state %j", async (ssid, state) => {
    const { networkMonitor } = createDevice({ ...ON_HOTSPOT, ...state });

    expect(await networkMonitor.getState()).toMatchObject({ ssid });
  });

  it.each([
    [1, { ssid: null }],
    [0, { locationPermission: "blocked" }],
  ])("emits %i events for the change %j", (eventCount, change) => {
    const { networkMonitor, store } = createDevice(ON_HOTSPOT);
    const listener = jest.fn();
    networkMonitor.subscribe(listener);

    store.setState(change);

    expect(listener).toHaveBeenCalledTimes(eventCount);
  });
});

describe("storage", () => {
  const keyValueEntries = { large: "é".repeat(BYTES_PER_MB + 1) };

  it("cannot read a value over 2 MB on Android", async () => {
    const { keyValueStorage } = createDevice({ keyValueEntries });

    await expect(keyValueStorage.getItem("large")).rejects.toThrow("Row too big");
  });

  it("reads a value over 2 MB on iOS", async () => {
    const { keyValueStorage } = createDevice({ platform: "ios", keyValueEntries });

    expect(await keyValueStorage.getItem("large")).toHaveLength(1_048_577);
  });

  it("rejects a write past 100 MB on Android", async () => {
    const { keyValueStorage } = createDevice();
    const value = "x".repeat(BYTES_PER_MB);
    const writes = Array.from({ length: 100 }, (_, index) =>
      keyValueStorage.setItem(`key${index}`, value),
    );

    await expect(Promise.all(writes)).rejects.toThrow("SQLITE_FULL");
  });

  it("rejects a secure storage key that expo-secure-store rejects", async () => {
    await expect(createDevice().secureStorage.setItem("app:session", "")).rejects.toThrow(
      '"app:session"',
    );
  });
});

describe("notifications", () => {
  it.each([
    ["requestable", { ssid: "Veranda WiFi" }],
    ["blocked", null],
  ])("after a request for a %s permission, posts %j", async (notificationPermission, expected) => {
    const { notifications, store } = createDevice({ notificationPermission });
    await notifications.requestPermission();

    await notifications.showConnection("Veranda WiFi");

    expect(store.getState().connectionNotification).toEqual(expected);
  });
});

describe("profile installer", () => {
  it.each([
    [{}, { isInstalled: true, approval: "approved" }],
    [{ installOutcome: "refused" }, { isInstalled: false, approval: "refused" }],
    [{ platform: "ios" }, { isInstalled: null, approval: null }],
  ])("after an installation in the state %j, reports %j", async (state, expectedStatus) => {
    const { profileInstaller } = createDevice(state);

    await profileInstaller.install(PROFILE);

    expect(await profileInstaller.getStatus()).toEqual(expectedStatus);
  });

  it.each([
    ["android", "password"],
    ["ios", "downloadUrl"],
  ])("fails on %s without %s", async (platform, field) => {
    const { profileInstaller } = createDevice({ platform });

    expect(await profileInstaller.install({ ...PROFILE, [field]: undefined })).toBe("failed");
  });
});
