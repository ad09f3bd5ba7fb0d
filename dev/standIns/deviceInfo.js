import packageJson from "../../package.json";

const MODEL_NAMES = {
  android: { phone: "Pixel 9", tablet: "Pixel Tablet" },
  ios: { phone: "iPhone 16", tablet: "iPad Air" },
};
const OS_VERSIONS = { android: "16", ios: "26.0" };

/** @returns {import("~/device/types").DeviceInfo} */
export function getDeviceInfo({ platform, deviceType }) {
  return {
    platform,
    deviceType,
    modelName: MODEL_NAMES[platform][deviceType],
    osVersion: OS_VERSIONS[platform],
    appVersion: packageJson.version,
  };
}
