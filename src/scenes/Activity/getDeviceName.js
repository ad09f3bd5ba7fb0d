/** Names a device by the last two bytes of its MAC address, which the phone's settings show. */
export function getDeviceName(t, macAddress) {
  if (!macAddress) return t("activity.unknownDevice");
  return t("activity.deviceName", { suffix: macAddress.slice(-5) });
}
