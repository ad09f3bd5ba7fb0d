import { readFileSync } from "node:fs";

import { parse } from "plist";
import { describe, expect, it } from "vitest";

import { suspendCustomer } from "../../test/support/factories.js";
import { postPasswordChange, postWifiProfile } from "../../test/support/requests.js";
import { startTestServer } from "../../test/support/testServer.js";
import { writeTestCertificates } from "../../test/support/certificates.js";
import { createTemporaryDirectory } from "../../test/support/temporaryDirectory.js";
import { MINUTE_MS } from "../lib/time.js";

async function createProfile({ platform = "ios", password, environment } = {}) {
  const server = await startTestServer({ environment });
  const user = await server.createSignedInClient({ username: "wifi.customer", password });
  const { body: profile } = await postWifiProfile(user, { platform }).expect(201);
  return { server, user, profile };
}

describe("POST /wifi-profiles", () => {
  it("returns the settings without a link for Android", async () => {
    const { profile } = await createProfile({ platform: "android" });

    expect(profile).toEqual({
      ssids: ["Veranda", "Veranda Plus"],
      username: "wifi.customer",
      outerIdentity: "anonymous",
      serverName: "radius.example.com",
      caCertificates: [expect.stringMatching(/^-----BEGIN CERTIFICATE-----\n/)],
      passwordChangedAt: "2026-01-01T00:00:00.000Z",
      profileVersion: expect.any(String),
    });
  });

  it("returns an unguessable link under PUBLIC_URL for iOS", async () => {
    const { profile } = await createProfile({
      environment: { PUBLIC_URL: "https://example.com/api/" },
    });

    expect(profile.downloadUrl).toMatch(/^https:\/\/example\.com\/api\/wifi-profiles\/[\w-]{43}$/);
  });

  it("responds with 403 to a wrong password", async () => {
    const { user } = await createProfile();

    expect((await postWifiProfile(user, { password: "incorrect-1" })).body).toMatchObject({
      status: 403,
      code: "wrong_password",
    });
  });
});

describe("GET /wifi-profiles/{downloadToken}", () => {
  it("serves a profile with the verified credentials", async () => {
    const { profile } = await createProfile({ password: "verified-1" });

    const { PayloadContent } = parse(await (await fetch(profile.downloadUrl)).text());

    expect(PayloadContent[1].EAPClientConfiguration).toMatchObject({
      UserName: "wifi.customer",
      UserPassword: "verified-1",
    });
  });

  it("uses the profile media type and forbids caching", async () => {
    const { profile } = await createProfile();

    const { headers } = await fetch(profile.downloadUrl);

    expect(Object.fromEntries(headers)).toMatchObject({
      "content-type": "application/x-apple-aspen-config",
      "cache-control": "no-store",
    });
  });

  it("includes the signer's certificate when signing is configured", async () => {
    const { certificatePath, keyPath } = await writeTestCertificates(createTemporaryDirectory());
    const environment = {
      PROFILE_SIGNING_CERT_PATH: certificatePath,
      PROFILE_SIGNING_KEY_PATH: keyPath,
    };
    const { server, profile } = await createProfile({ environment });

    const file = Buffer.from(await (await fetch(profile.downloadUrl)).arrayBuffer());

    expect(file.includes(server.config.profileSigning.certificates[0].raw)).toBe(true);
  });

  it("can be requested again within 5 minutes", async () => {
    const { server, profile } = await createProfile();
    await fetch(profile.downloadUrl);
    server.clock.advanceTime(5 * MINUTE_MS - 1);

    expect((await fetch(profile.downloadUrl)).status).toBe(200);
  });

  it.each([
    ["5 minutes", ({ server }) => server.clock.advanceTime(5 * MINUTE_MS)],
    ["a password change", ({ user }) => postPasswordChange(user)],
    ["a suspension", ({ server, user }) => suspendCustomer(server.database, user.account)],
  ])("responds with 404 after %s", async (_name, invalidateLink) => {
    const context = await createProfile();

    await invalidateLink(context);

    expect((await fetch(context.profile.downloadUrl)).status).toBe(404);
  });
});

describe("GET /networks", () => {
  it("lists the SSIDs with the version that profiles carry", async () => {
    const { server, profile } = await createProfile();

    expect((await server.client.get("/networks")).body).toMatchObject({
      items: [{ ssid: "Veranda" }, { ssid: "Veranda Plus" }],
      profileVersion: profile.profileVersion,
    });
  });
});

describe("GET /ca-certificate", () => {
  it("serves RADIUS_CA_PATH as a certificate file", async () => {
    const { caPath } = await writeTestCertificates(createTemporaryDirectory());
    const { baseUrl } = await startTestServer({ environment: { RADIUS_CA_PATH: caPath } });

    const response = await fetch(`${baseUrl}/ca-certificate`);

    expect(response.headers.get("content-type")).toBe("application/x-x509-ca-cert");
    expect(await response.text()).toBe(readFileSync(caPath, "utf8"));
  });
});
