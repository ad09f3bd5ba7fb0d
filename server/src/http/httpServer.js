import { once } from "node:events";
import { createServer } from "node:http";

import { SECOND_MS } from "../lib/time.js";

const IDLE_CHECK_INTERVAL_MS = 50;
const DRAIN_TIMEOUT_MS = 10 * SECOND_MS;

/** Resolves to a listening server. The caller adds its "request" listener. */
export async function startHttpServer({ host, port }) {
  // Longer than the 60-second idle timeout of FreeRADIUS and common proxies, so that they close first.
  const server = createServer({ keepAliveTimeout: 65 * SECOND_MS, requestTimeout: 30 * SECOND_MS });
  await once(server.listen(port, host), "listening");
  return server;
}

/** Stops accepting connections, and resolves once the requests in progress are answered. */
export async function stopHttpServer(server) {
  server.prependListener("request", (_request, response) => {
    response.setHeader("Connection", "close");
  });
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const drainTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(server.close(), "close");
  clearInterval(idleTimer);
  clearTimeout(drainTimer);
}
