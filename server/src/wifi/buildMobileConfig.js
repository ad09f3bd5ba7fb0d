import { randomUUID, X509Certificate } from "node:crypto";

import { build } from "plist";

const EAP_TYPE_TTLS = 21;

/**
 * Builds the iOS configuration profile. Installing it replaces any profile with the same `identifier`.
 * @param {{ identifier: string, settings: object, username: string, password: string }} profile
 * @returns {Buffer} an XML property list
 */
export function buildMobileConfig({ identifier, settings, username, password }) {
  const certificatePayloads = settings.caCertificates.map((pem, index) => ({
    ...buildPayloadHeader("com.apple.security.root", `${identifier}.ca.${index}`),
    PayloadDisplayName: "Veranda network certificate",
    PayloadCertificateFileName: `ca-${index}.cer`,
    PayloadContent: new X509Certificate(pem).raw,
  }));

  const wifiPayloads = settings.ssids.map((ssid, index) => ({
    ...buildPayloadHeader("com.apple.wifi.managed", `${identifier}.wifi.${index}`),
    PayloadDisplayName: ssid,
    SSID_STR: ssid,
    AutoJoin: true,
    // Also allows WPA3.
    EncryptionType: "WPA2",
    EAPClientConfiguration: {
      AcceptEAPTypes: [EAP_TYPE_TTLS],
      TTLSInnerAuthentication: "PAP",
      PayloadCertificateAnchorUUID: certificatePayloads.map((payload) => payload.PayloadUUID),
      TLSTrustedServerNames: [settings.serverName],
      OuterIdentity: settings.outerIdentity,
      UserName: username,
      UserPassword: password,
    },
  }));

  return Buffer.from(
    build({
      ...buildPayloadHeader("Configuration", identifier),
      PayloadDisplayName: "Veranda Wi-Fi",
      PayloadDescription: "Connects this device to Veranda hotspots automatically and securely.",
      PayloadOrganization: "Veranda",
      PayloadContent: [...certificatePayloads, ...wifiPayloads],
    }),
  );
}

function buildPayloadHeader(type, identifier) {
  return {
    PayloadType: type,
    PayloadVersion: 1,
    PayloadIdentifier: identifier,
    PayloadUUID: randomUUID().toUpperCase(),
  };
}
