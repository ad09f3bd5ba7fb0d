import { randomBytes } from "node:crypto";
import { existsSync } from "node:fs";
import path from "node:path";

import { TEST_SERVER_NAME, writeTestCertificates } from "./certificates.js";

/** Returns a complete set of server variables, with new secrets and with files in `directory`. */
export async function createTestEnvironment(directory, overrides = {}) {
  const caPath = path.join(directory, "ca.pem");
  if (!existsSync(caPath)) await writeTestCertificates(directory);
  return {
    PUBLIC_URL: "https://wifi.example.com",
    DATABASE_PATH: path.join(directory, "veranda.sqlite"),
    WALK_GRAPH_PATH: path.join(directory, "walk-graph.bin"),
    JWT_SECRET: randomBytes(32).toString("hex"),
    RADIUS_API_SECRET: randomBytes(32).toString("hex"),
    SMTP_URL: "smtp://smtp.invalid",
    MAIL_FROM: "Veranda <no-reply@example.com>",
    SUPPORT_EMAIL: "support@example.com",
    OPERATOR_TIME_ZONE: "Europe/Stockholm",
    WIFI_SSIDS: "Veranda,Veranda Plus",
    RADIUS_SERVER_NAME: TEST_SERVER_NAME,
    RADIUS_CA_PATH: caPath,
    PORT: "0",
    ...overrides,
  };
}
