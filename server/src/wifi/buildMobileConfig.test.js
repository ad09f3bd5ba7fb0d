import { X509Certificate } from "node:crypto";
import { rootCertificates } from "node:tls";

import fc from "fast-check";
import { parse } from "plist";
import { describe, expect, it } from "vitest";

import { buildMobileConfig } from "./buildMobileConfig.js";

const settings = {
  ssids: ["Veranda", "Café <&>"],
  outerIdentity: "anonymous",
  serverName: "radius.example.com",
  caCertificates: rootCertificates.slice(0, 2),
};

function buildProfile(password = "secret-12") {
  return parse(
    buildMobileConfig({
      identifier: "com.example",
      settings,
      username: "wifi.customer",
      password,
    }).toString(),
  );
}

describe("buildMobileConfig", () => {
  it("has one payload per CA and per SSID, under stable identifiers", () => {
    expect(buildProfile()).toMatchObject({
      PayloadType: "Configuration",
      PayloadVersion: 1,
      PayloadIdentifier: "com.example",
      PayloadContent: [
        { PayloadType: "com.apple.security.root", PayloadIdentifier: "com.example.ca.0" },
        { PayloadType: "com.apple.security.root", PayloadIdentifier: "com.example.ca.1" },
        {
          PayloadType: "com.apple.wifi.managed",
          PayloadIdentifier: "com.example.wifi.0",
          SSID_STR: "Veranda",
        },
        {
          PayloadType: "com.apple.wifi.managed",
          PayloadIdentifier: "com.example.wifi.1",
          SSID_STR: "Café <&>",
        },
      ],
    });
  });

  it("embeds a CA as DER", () => {
    const [payload] = buildProfile().PayloadContent;

    expect(Buffer.from(payload.PayloadContent)).toEqual(
      new X509Certificate(rootCertificates[0]).raw,
    );
  });

  it("joins automatically with EAP-TTLS/PAP, trusting only the CAs and the server name", () => {
    const [firstCa, secondCa, wifiPayload] = buildProfile().PayloadContent;

    expect(wifiPayload).toMatchObject({
      AutoJoin: true,
      EncryptionType: "WPA2",
      EAPClientConfiguration: {
        AcceptEAPTypes: [21],
        TTLSInnerAuthentication: "PAP",
        PayloadCertificateAnchorUUID: [firstCa.PayloadUUID, secondCa.PayloadUUID],
        TLSTrustedServerNames: ["radius.example.com"],
        OuterIdentity: "anonymous",
      },
    });
  });

  it("preserves markup, entities and spaces in a password", () => {
    const fragment = fc.constantFrom(
      "</string>",
      "&amp;",
      "&#65;",
      "&",
      "]]>",
      '"',
      " ",
      "å",
      "😀",
    );
    const property = fc.property(fc.string({ unit: fragment, minLength: 1 }), (password) => {
      expect(buildProfile(password).PayloadContent[2].EAPClientConfiguration.UserPassword).toBe(
        password,
      );
    });

    fc.assert(property, { seed: 1, numRuns: 50 });
  });
});
