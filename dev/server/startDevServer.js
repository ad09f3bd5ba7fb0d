import cors from "cors";
import express from "express";

import { createApp } from "../../server/src/app.js";
import { openDatabase } from "../../server/src/database/openDatabase.js";
import { createHttpServer } from "../../server/src/http/httpServer.js";
import { createScheduler } from "../../server/src/jobs/scheduler.js";
import { createLogger } from "../../server/src/logger.js";
import { createMailer } from "../../server/src/mail/mailer.js";
import { startSmtpSink } from "../../server/test/support/smtpSink.js";
import { loadDevConfig } from "./config.js";
import { createControlRouter } from "./controlRoutes.js";
import { createFaultInjector } from "./faultInjector.js";
import { seedContent, seedCustomers } from "./fixtures.js";
import { createRadiusClient } from "./radiusClient.js";
import { prepareStreetFixtures } from "./streets/index.js";

/** Wraps the real API with fixtures, an SMTP sink, CORS, fault injection and the /dev routes. */
export async function startDevServer({ host, port, dataDirectory }) {
  const app = express();
  const httpServer = createHttpServer();
  httpServer.serveApp(app);
  const baseUrl = `http://${host}:${await httpServer.listen({ host, port })}`;

  const setup = mountRoutes(app, { dataDirectory, baseUrl });
  // Requests that arrive during the setup wait for it.
  app.use((_request, _response, next) => setup.then(() => next()));

  const context = await setup;
  await seedCustomers(context);
  context.scheduler.start();
  return { baseUrl };
}

async function mountRoutes(app, { dataDirectory, baseUrl }) {
  const smtpSink = await startSmtpSink();
  const config = await loadDevConfig({ dataDirectory, baseUrl, smtpUrl: smtpSink.url });
  const database = await openDatabase(config.databasePath);
  const { accessPoints, streets } = await prepareStreetFixtures(config);
  await seedContent({ database, dataDirectory, accessPoints });

  const mailer = createMailer(config);
  const dependencies = { database, mailer, clock: Date, config, logger: createLogger(config) };
  const context = {
    ...dependencies,
    smtpSink,
    streets,
    scheduler: createScheduler(dependencies),
    faultInjector: createFaultInjector(),
    radiusClient: createRadiusClient(config),
  };

  app
    .use(cors({ exposedHeaders: "Retry-After", maxAge: 600 }))
    .use("/dev", createControlRouter(context))
    .use(context.faultInjector.handleRequest)
    .use(createApp({ ...dependencies, validateResponses: true }));
  return context;
}
