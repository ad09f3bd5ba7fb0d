import { once } from "node:events";

import { createApp } from "./app.js";
import { loadConfig } from "./config.js";
import { openDatabase } from "./database/openDatabase.js";
import { createHttpServer } from "./http/httpServer.js";
import { createScheduler } from "./jobs/scheduler.js";
import { createLogger } from "./logger.js";
import { createMailer } from "./mail/mailer.js";

const MEMORY_MAP_BYTES = 2 * 1024 ** 3;

async function runServer() {
  const config = loadConfig(process.env);
  const logger = createLogger(config);
  const database = await openDatabase(config.databasePath);
  // Without a memory map, each lookup in a large database costs several read system calls.
  database.pragma(`mmap_size = ${MEMORY_MAP_BYTES}`);
  const mailer = createMailer(config);
  const dependencies = { database, mailer, clock: Date, config, logger };
  const scheduler = createScheduler(dependencies);

  const server = createHttpServer();
  server.serveApp(createApp(dependencies));
  const port = await server.listen(config);
  scheduler.start();
  const shutdownSignal = Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  logger.info({ host: config.host, port }, "server listening");

  const [signal] = await shutdownSignal;
  logger.info({ signal }, "server stopping");
  await Promise.all([server.stop(), scheduler.stop()]);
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
