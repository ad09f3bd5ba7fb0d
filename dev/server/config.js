import { existsSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { loadConfig } from "../../server/src/config.js";
import { createTestEnvironment } from "../../server/test/support/environment.js";

/** Generates secrets and certificates at the first start, so that sessions survive a restart. */
export async function loadDevConfig({ dataDirectory, baseUrl, smtpUrl }) {
  const environment = await createTestEnvironment(dataDirectory, {
    SMTP_URL: smtpUrl,
    WIFI_SSIDS: "Veranda WiFi",
    LOG_LEVEL: "warn",
    // All parallel tests share one address.
    RATE_LIMIT_PER_MINUTE: "1000000",
  });

  const secretsPath = path.join(dataDirectory, "secrets.json");
  if (!existsSync(secretsPath)) {
    const { JWT_SECRET, RADIUS_API_SECRET } = environment;
    writeFileSync(secretsPath, JSON.stringify({ JWT_SECRET, RADIUS_API_SECRET }), { mode: 0o600 });
  }
  const secrets = JSON.parse(readFileSync(secretsPath, "utf8"));

  // publicUrl is set after validation, which refuses plain HTTP on a LAN address.
  return { ...loadConfig({ ...environment, ...secrets }), publicUrl: baseUrl };
}
