import { once } from "node:events";

import { createApp } from "./app.js";
import { loadConfig } from "./config.js";
import { openDatabase } from "./database/openDatabase.js";
import { startHttpServer, stopHttpServer } from "./http/httpServer.js";
import { createScheduler } from "./jobs/scheduler.js";
import { createLogger } from "./logger.js";
import { createMailer } from "./mail/mailer.js";

async function runServer() {
  const config = loadConfig(process.env);
  const logger = createLogger(config);
  const database = await openDatabase(config.databasePath);
  const mailer = createMailer(config);
  const dependencies = { database, mailer, clock: Date, config, logger };
  const app = createApp(dependencies);
  const scheduler = createScheduler(dependencies);

  const server = await startHttpServer(config);
  server.on("request", app);
  scheduler.start();
  const shutdownSignal = Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  logger.info({ host: config.host, port: server.address().port }, "server listening");

  const [signal] = await shutdownSignal;
  logger.info({ signal }, "server stopping");
  await Promise.all([stopHttpServer(server), scheduler.stop()]);
  mailer.close();
  database.close();
  logger.info("server stopped");
}

try {
  await runServer();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
