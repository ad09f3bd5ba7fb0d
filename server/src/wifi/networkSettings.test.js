import { describe, expect, it } from "vitest";

import { getNetworkSettings } from "./networkSettings.js";

const CONFIG = {
  wifiSsids: ["A", "B"],
  radiusServerName: "radius.example.com",
  radiusCaCertificates: ["CA 1", "CA 2"],
};
const getVersion = (overrides) => getNetworkSettings({ ...CONFIG, ...overrides }).profileVersion;

describe("profileVersion", () => {
  it.each([
    { wifiSsids: ["A"] },
    { radiusServerName: "other.example.com" },
    { radiusCaCertificates: ["CA 2"] },
  ])("changes with %j", (overrides) => {
    expect(getVersion(overrides)).not.toBe(getVersion());
  });

  it("ignores the order of SSIDs and CAs", () => {
    expect(getVersion({ wifiSsids: ["B", "A"], radiusCaCertificates: ["CA 2", "CA 1"] })).toBe(
      getVersion(),
    );
  });
});
