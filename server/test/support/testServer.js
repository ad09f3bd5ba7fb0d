import pino from "pino";
import supertest from "supertest";
import { onTestFinished } from "vitest";

import { createApp } from "../../src/app.js";
import { loadConfig } from "../../src/config.js";
import { openDatabase } from "../../src/database/openDatabase.js";
import { createHttpServer } from "../../src/http/httpServer.js";
import { createScheduler } from "../../src/jobs/scheduler.js";
import { createMailer } from "../../src/mail/mailer.js";
import { createTestEnvironment } from "./environment.js";
import { insertAccount } from "./factories.js";
import { startSmtpSink } from "./smtpSink.js";
import { createTemporaryDirectory } from "./temporaryDirectory.js";

function createManualClock(isoTime) {
  let time = Date.parse(isoTime);
  return {
    now: () => time,
    advanceTime(durationMs) {
      time += durationMs;
    },
  };
}

/**
 * Starts the real app on loopback for the current test, with its own database and SMTP sink, a
 * manual clock and response validation. Background jobs run only when a test calls them.
 */
export async function startTestServer({
  environment,
  now = "2027-03-15T12:00:00Z",
  hashQueue,
} = {}) {
  const directory = createTemporaryDirectory();
  const smtpSink = await startSmtpSink();
  const httpServer = createHttpServer();
  const port = await httpServer.listen({ host: "127.0.0.1", port: 0 });
  const baseUrl = `http://127.0.0.1:${port}`;
  const overrides = { PUBLIC_URL: baseUrl, SMTP_URL: smtpSink.url, ...environment };
  const config = loadConfig(await createTestEnvironment(directory, overrides));

  const logLines = [];
  const logger = pino({}, { write: (line) => logLines.push(line) });
  const database = await openDatabase(config.databasePath);
  const mailer = createMailer(config);
  const dependencies = { database, mailer, clock: createManualClock(now), config, logger };
  const scheduler = createScheduler(dependencies);
  httpServer.serveApp(createApp({ ...dependencies, hashQueue, validateResponses: true }));

  onTestFinished(async () => {
    await Promise.all([httpServer.stop(), scheduler.stop()]);
    mailer.close();
    database.close();
    await smtpSink.close();
  });

  const client = supertest.agent(baseUrl);
  const createClient = (token) => supertest.agent(baseUrl).set("Authorization", `Bearer ${token}`);

  async function signIn(account) {
    const { username, password } = account;
    const response = await client.post("/auth/login").send({ username, password }).expect(200);
    return { account, session: response.body, client: createClient(response.body.token) };
  }

  return {
    ...dependencies,
    baseUrl,
    client,
    radiusClient: createClient(config.radiusApiSecret),
    logLines,
    scheduler,
    smtpSink,
    createClient,
    signIn,
    createSignedInClient: async (options) => signIn(await insertAccount(database, options)),

    /** Runs the mail job, and returns all mail received so far, or only that addressed to `to`. */
    async readMail(to) {
      await scheduler.runMailJob();
      return smtpSink.messages.filter((message) => !to || message.to === to);
    },
  };
}
