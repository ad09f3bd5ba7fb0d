import { appendFileSync, readFileSync } from "node:fs";
import { parseEnv } from "node:util";

import { describe, expect, it } from "vitest";

import { writeTestCertificates } from "../test/support/certificates.js";
import { createTestEnvironment } from "../test/support/environment.js";
import { createTemporaryDirectory } from "../test/support/temporaryDirectory.js";
import { loadConfig } from "./config.js";

const loadTestConfig = async (overrides) =>
  loadConfig(await createTestEnvironment(createTemporaryDirectory(), overrides));
const createCertificates = async () => writeTestCertificates(createTemporaryDirectory());

describe("loadConfig", () => {
  it.each([
    "PUBLIC_URL",
    "DATABASE_PATH",
    "WALK_GRAPH_PATH",
    "JWT_SECRET",
    "RADIUS_API_SECRET",
    "SMTP_URL",
    "MAIL_FROM",
    "SUPPORT_EMAIL",
    "OPERATOR_TIME_ZONE",
    "WIFI_SSIDS",
    "RADIUS_SERVER_NAME",
    "RADIUS_CA_PATH",
  ])("requires %s", async (name) => {
    await expect(loadTestConfig({ [name]: "" })).rejects.toThrow(`${name}: missing`);
  });

  it.each([
    ["PUBLIC_URL", "http://wifi.example.com", "must use HTTPS"],
    ["PUBLIC_URL", "http://127.0.0.1.example.com", "must use HTTPS"],
    ["JWT_SECRET", "x".repeat(31), "must be at least 32 characters"],
    ["SMTP_URL", "mail.example.com", "must be an smtp(s):// URL"],
    ["MAIL_FROM", "Veranda", 'must be "user@domain"'],
    ["OPERATOR_TIME_ZONE", "Europe/Gothenburg", "must be an IANA time zone"],
    ["WIFI_SSIDS", "å".repeat(17), "must be comma-separated SSIDs of 1 to 32 bytes"],
    ["RADIUS_CA_PATH", "absent.pem", "ENOENT"],
    ["PORT", "65536", "must be an integer from 0 to 65535"],
    ["RATE_LIMIT_PER_MINUTE", "0", "must be a positive integer"],
    ["TRUST_PROXY", "true", "invalid IP address"],
  ])("refuses %s=%s", async (name, value, expectedCause) => {
    await expect(loadTestConfig({ [name]: value })).rejects.toThrow(`${name}: ${expectedCause}`);
  });

  it("accepts .env.example once its secrets and CA are filled in", async () => {
    const example = parseEnv(readFileSync(new URL("../.env.example", import.meta.url), "utf8"));
    const { caPath } = await createCertificates();

    const config = loadConfig({
      ...example,
      JWT_SECRET: "j".repeat(32),
      RADIUS_API_SECRET: "r".repeat(32),
      RADIUS_CA_PATH: caPath,
    });

    expect(config).toMatchObject({ port: 3000, trustProxy: false, profileSigning: null });
  });

  it("reads several CAs from one file", async () => {
    const [current, next] = await Promise.all([createCertificates(), createCertificates()]);
    appendFileSync(current.caPath, readFileSync(next.caPath));

    expect(
      (await loadTestConfig({ RADIUS_CA_PATH: current.caPath })).radiusCaCertificates,
    ).toHaveLength(2);
  });

  it("refuses a server certificate as the CA", async () => {
    const { certificatePath } = await createCertificates();

    await expect(loadTestConfig({ RADIUS_CA_PATH: certificatePath })).rejects.toThrow(
      "is not a CA",
    );
  });

  it("refuses a signing certificate without a key", async () => {
    const { certificatePath } = await createCertificates();

    await expect(loadTestConfig({ PROFILE_SIGNING_CERT_PATH: certificatePath })).rejects.toThrow(
      "Set both",
    );
  });

  it("refuses a signing key of another certificate", async () => {
    const { caPath, keyPath } = await createCertificates();

    await expect(
      loadTestConfig({ PROFILE_SIGNING_CERT_PATH: caPath, PROFILE_SIGNING_KEY_PATH: keyPath }),
    ).rejects.toThrow("does not match");
  });
});
