import { describe, expect, it, onTestFinished } from "vitest";

import { buildContactMessage, insertCustomer } from "../../test/support/factories.js";
import { postCredentialRequest } from "../../test/support/requests.js";
import { startTestServer } from "../../test/support/testServer.js";
import { startSmtpSink } from "../../test/support/smtpSink.js";
import { DAY_MS, MINUTE_MS } from "../lib/time.js";

async function startWithQueuedMail() {
  const server = await startTestServer();
  await server.client.post("/contact").send(buildContactMessage()).expect(202);
  return server;
}

const readOutboxRow = ({ database }) => database.prepare("SELECT * FROM mail_outbox").get();

describe("mail delivery", () => {
  it("sends a mail once when two runs overlap", async () => {
    const server = await startWithQueuedMail();

    await Promise.all([server.scheduler.runMailJob(), server.scheduler.runMailJob()]);

    expect(server.smtpSink.messages).toHaveLength(1);
  });

  it("delivers a mail after an SMTP outage of 30 days", async () => {
    const server = await startWithQueuedMail();
    await server.smtpSink.close();
    server.clock.advanceTime(30 * DAY_MS);
    await server.scheduler.runMailJob();
    await server.scheduler.runRetentionJob();
    const restartedSink = await startSmtpSink({ port: server.smtpSink.port });
    onTestFinished(restartedSink.close);

    server.clock.advanceTime(MINUTE_MS);
    await server.scheduler.runMailJob();

    expect(restartedSink.messages).toHaveLength(1);
  });

  it.each([
    [1000, 0],
    [8000, 3],
    [300_000, 2000],
  ])("retries in %i ms after %i earlier failures", async (expectedDelayMs, attemptCount) => {
    const server = await startWithQueuedMail();
    server.smtpSink.refusedRecipients.add("support@example.com");
    server.database.prepare("UPDATE mail_outbox SET attempt_count = ?").run(attemptCount);

    await server.scheduler.runMailJob();

    expect(readOutboxRow(server).next_attempt_at - server.clock.now()).toBe(expectedDelayMs);
  });

  it("continues with the next mail after a refused recipient", async () => {
    const server = await startTestServer();
    const customer = insertCustomer(server.database);
    server.smtpSink.refusedRecipients.add(customer.email);

    await postCredentialRequest(server, customer);

    expect(await server.readMail()).toMatchObject([{ to: "support@example.com" }]);
  });

  it("discards a mail that is still refused after 7 days", async () => {
    const server = await startWithQueuedMail();
    server.smtpSink.refusedRecipients.add("support@example.com");
    server.clock.advanceTime(7 * DAY_MS + 1);

    await server.scheduler.runMailJob();

    expect(readOutboxRow(server).status).toBe("discarded");
  });
});
