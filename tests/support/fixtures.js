const BYTES_PER_GB = 1024 ** 3;

export const HOTSPOT_SSID = "Veranda WiFi";
export const SUPPORT_EMAIL = "support@example.com";

/** Options for a customer whose Home shows "1.4 GB". */
export const CUSTOMER_WITH_USAGE = {
  networkSessions: [{ bytesDown: 1_200_000_000, bytesUp: 300_000_000 }],
};

export const NOT_SET_UP = { setupState: "none", installedProfile: null, hasOperatorSim: null };

export function createMobileCustomerOptions(usedGigabytes, allowanceGigabytes) {
  const mobileUsage = {
    usedBytes: Math.round(usedGigabytes * BYTES_PER_GB),
    allowanceBytes: allowanceGigabytes === null ? null : allowanceGigabytes * BYTES_PER_GB,
  };
  return { hasMobileLine: true, mobileUsage };
}
