import * as Device from "expo-device";
import { Platform } from "react-native";

import { getDeviceInfo } from "./deviceInfo";

jest.mock("expo-constants", () => ({ expoConfig: { version: "2.3.0" } }));
jest.mock("expo-device", () => ({
  __esModule: true,
  DeviceType: jest.requireActual("expo-device").DeviceType,
  deviceType: null,
  modelName: "Model",
  osVersion: "16",
}));

afterEach(() => jest.restoreAllMocks());

it("describes a device of unknown type as a phone", () => {
  expect(getDeviceInfo()).toEqual({
    platform: Platform.OS,
    deviceType: "phone",
    modelName: "Model",
    osVersion: "16",
    appVersion: "2.3.0",
  });
});

it("detects a tablet", () => {
  jest.replaceProperty(Device, "deviceType", Device.DeviceType.TABLET);

  expect(getDeviceInfo().deviceType).toBe("tablet");
});
