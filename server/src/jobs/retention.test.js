import { describe, expect, it } from "vitest";

import { buildContactMessage, insertMobileUsage } from "../../test/support/factories.js";
import { postAccounting, postCredentialRequest } from "../../test/support/requests.js";
import { startTestServer } from "../../test/support/testServer.js";
import { DAY_MS } from "../lib/time.js";

async function startWithRowInEveryTable() {
  const server = await startTestServer({
    now: "2027-03-01T12:00:00Z",
    environment: { OPERATOR_TIME_ZONE: "UTC" },
  });
  const { account } = await server.createSignedInClient();
  await postAccounting(server, account, { bytesDown: 1 });
  await postCredentialRequest(server, { customerId: "C-0", email: "unknown@example.com" });
  await server.client.post("/contact").send(buildContactMessage());
  insertMobileUsage(server.database, { msisdn: "46701234567", month: "2027-03", usedBytes: 1 });
  await server.scheduler.runMailJob();
  return server;
}

async function countRowsAfter({ clock, scheduler, database }, table, days) {
  clock.advanceTime(days * DAY_MS);
  await scheduler.runRetentionJob();
  return database.prepare(`SELECT count(*) FROM ${table}`).pluck().get();
}

describe("retention", () => {
  it.each([
    ["mail_outbox", 7],
    ["credential_requests", 30],
    ["sessions", 90],
    ["network_sessions", 90],
    ["devices", 90],
    ["daily_usage", 90],
    ["contact_messages", 365],
    ["mobile_usage", 427],
  ])("keeps %s for %i days", async (table, days) => {
    const server = await startWithRowInEveryTable();

    expect(await countRowsAfter(server, table, days - 1)).toBeGreaterThan(0);
    expect(await countRowsAfter(server, table, 2)).toBe(0);
  });

  it("deletes more rows than one batch holds", async () => {
    const server = await startTestServer();
    server.database.exec(`
      WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers LIMIT 450)
      INSERT INTO contact_messages SELECT n, 0 FROM numbers`);

    expect(await countRowsAfter(server, "contact_messages", 0)).toBe(0);
  });
});
