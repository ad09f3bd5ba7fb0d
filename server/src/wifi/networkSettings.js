import { hash } from "node:crypto";

/** Returns the part of a Wi-Fi profile that is the same for every account. */
export function getNetworkSettings({ wifiSsids, radiusServerName, radiusCaCertificates }) {
  const caCertificates = radiusCaCertificates.map((certificate) => certificate.toString());
  // Sorted, because a new version asks every customer to reinstall the profile.
  const versionInput = [wifiSsids.toSorted(), caCertificates.toSorted(), radiusServerName];

  return {
    ssids: wifiSsids,
    outerIdentity: "anonymous",
    serverName: radiusServerName,
    caCertificates,
    profileVersion: hash("sha256", JSON.stringify(versionInput)).slice(0, 16),
  };
}
