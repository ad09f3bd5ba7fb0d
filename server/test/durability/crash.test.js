import { describe, expect, it } from "vitest";
import { openTestDatabase, selectRows } from "../admin/fixtures.js";
import { buildAccountingRequest, buildContactMessage } from "../support/factories.js";
import { startServerProcess, startServerWithAccount } from "./serverProcess.js";
import { startSmtpOutage } from "./smtpOutage.js";

const CONNECTION_COUNT = 16;
const ACKNOWLEDGEMENTS_BEFORE_KILL = 150;

/**
 * Sends concurrent requests, kills the server while some are in flight, and restarts it.
 * `sendRequest` resolves with a key once its request is acknowledged.
 */
async function crashUnderLoad(sendRequest) {
  const server = await startServerWithAccount({ SMTP_URL: (await startSmtpOutage()).url });
  const acknowledgedKeys = [];
  let requestCount = 0;

  async function sendUntilFailure() {
    for (;;) {
      requestCount += 1;
      acknowledgedKeys.push(await sendRequest(server, requestCount));
      if (acknowledgedKeys.length === ACKNOWLEDGEMENTS_BEFORE_KILL) await server.kill();
    }
  }
  const results = await Promise.allSettled(
    Array.from({ length: CONNECTION_COUNT }, sendUntilFailure),
  );
  if (acknowledgedKeys.length < ACKNOWLEDGEMENTS_BEFORE_KILL) throw results[0].reason;

  await startServerProcess(server.environment);
  const database = await openTestDatabase(server.environment.DATABASE_PATH);
  return { acknowledgedKeys, selectValues: (sql) => selectRows(database, sql).flat() };
}

async function sendAccounting({ radiusClient, account }, requestNumber) {
  const request = buildAccountingRequest({
    username: account.username,
    sessionId: `session-${requestNumber}`,
    bytesDown: requestNumber,
  });
  await radiusClient.post("/radius/accounting").send(request).expect(204);
  return requestNumber;
}

async function sendContactMessage({ client }) {
  const message = buildContactMessage();
  await client.post("/contact").send(message).expect(202);
  return message.localId;
}

async function sendCredentialRequest({ client }, requestNumber) {
  const request = { customerRef: `C${requestNumber}`, email: "c@example.com", consent: true };
  await client.post("/credential-requests").send(request).expect(202);
  return request.customerRef;
}

describe("after SIGKILL under load", () => {
  it.each([
    ["accounting packet", sendAccounting, "SELECT bytes_down FROM network_sessions"],
    ["contact message", sendContactMessage, "SELECT payload ->> 'localId' FROM mail_outbox"],
    [
      "credential request",
      sendCredentialRequest,
      "SELECT customer_ref_key FROM credential_requests",
    ],
  ])("every acknowledged %s is stored", async (_description, sendRequest, storedKeyQuery) => {
    const { acknowledgedKeys, selectValues } = await crashUnderLoad(sendRequest);

    expect(selectValues(storedKeyQuery)).toEqual(expect.arrayContaining(acknowledgedKeys));
  });

  it("daily usage equals the sum of the network sessions", async () => {
    const { selectValues } = await crashUnderLoad(sendAccounting);

    expect(selectValues("SELECT sum(bytes_down) FROM daily_usage")).toEqual(
      selectValues("SELECT sum(bytes_down) FROM network_sessions"),
    );
  });
});
