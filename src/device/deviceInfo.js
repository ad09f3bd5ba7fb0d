import Constants from "expo-constants";
import * as Device from "expo-device";
import { Platform } from "react-native";

/** @returns {import("./types").DeviceInfo} */
export function getDeviceInfo() {
  return {
    platform: Platform.OS,
    deviceType: Device.deviceType === Device.DeviceType.TABLET ? "tablet" : "phone",
    modelName: Device.modelName,
    osVersion: Device.osVersion,
    appVersion: Constants.expoConfig.version,
  };
}
