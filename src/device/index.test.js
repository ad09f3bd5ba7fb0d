import NetInfo from "@react-native-community/netinfo";
import { Platform } from "react-native";

import { createSimulatedDevice } from "../../dev/standIns";
import { createDeviceServices } from ".";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn() }));
jest.mock("expo-constants", () => ({
  expoConfig: { version: "1.0.0", extra: { hasGoogleMapsKey: { android: true, ios: false } } },
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock("../../modules/profile-installer", () => ({
  ConnectionNotifier: { configure: jest.fn() },
  ProfileInstaller: { hasSuggestions: async () => true, getApproval: async () => "approved" },
}));
jest.mock("~/env", () => ({ getApiUrl: () => "https://wifi.example.com" }));
jest.mock("./map", () => ({ createMapService: (options) => options }));

// The omitted services are not written here, or expose more than the contract requires.
function listMembers({ httpConfig, keyValueStorage, map, ...services }) {
  return Object.entries(services)
    .flatMap(([name, service]) => Object.keys(service).map((member) => `${name}.${member}`))
    .sort();
}

it("exposes the same members as the stand-ins", () => {
  const { services } = createSimulatedDevice({ httpConfig: {} });

  expect(listMembers(createDeviceServices())).toEqual(listMembers(services));
});

it("sends requests and reachability probes to the configured server", () => {
  const { httpConfig } = createDeviceServices();

  expect(httpConfig).toEqual({ baseURL: "https://wifi.example.com" });
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(
    "https://wifi.example.com/health",
  );
});

it.each([
  ["android", true],
  ["ios", false],
])("configures the map from the key of %s", (platform, isConfigured) => {
  jest.replaceProperty(Platform, "OS", platform);

  expect(createDeviceServices().map).toEqual({ isConfigured });
});

it.each([
  ["android", true],
  ["ios", null],
])("selects the profile installer of %s", async (platform, isInstalled) => {
  jest.replaceProperty(Platform, "OS", platform);

  expect(await createDeviceServices().profileInstaller.getStatus()).toMatchObject({ isInstalled });
});
