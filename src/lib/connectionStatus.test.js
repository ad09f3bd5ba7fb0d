import { getConnectionStatus } from "./connectionStatus";

function getStatus({ network, locationAccess, ...overrides }) {
  return getConnectionStatus({
    network: { isWifiConnected: true, ssid: "Veranda WiFi", ...network },
    locationAccess: {
      permission: "granted",
      isPrecise: true,
      areServicesEnabled: true,
      ...locationAccess,
    },
    hotspotSsids: ["Veranda Metro", "Veranda WiFi"],
    ...overrides,
  });
}

it("is connected on any listed SSID", () => {
  expect(getStatus({})).toEqual({ state: "connected", ssid: "Veranda WiFi" });
});

it.each(["veranda wifi", "Veranda WiFi ", "Veranda"])("does not match the SSID %p", (ssid) => {
  expect(getStatus({ network: { ssid } })).toEqual({ state: "disconnected", ssid });
});

it("is disconnected without Wi-Fi", () => {
  const network = { isWifiConnected: false, ssid: null };

  expect(getStatus({ network })).toEqual({ state: "disconnected", ssid: null });
});

it.each([
  ["noPermission", { locationAccess: { permission: "blocked" } }],
  ["approximateLocation", { locationAccess: { isPrecise: false } }],
  ["locationOff", { locationAccess: { areServicesEnabled: false, permission: "blocked" } }],
  ["unreadable", { network: { ssid: null } }],
  ["unreadable", { hotspotSsids: undefined }],
])("is unknown with the cause %s for %j", (cause, inputs) => {
  expect(getStatus(inputs)).toEqual({ state: "unknown", cause });
});
