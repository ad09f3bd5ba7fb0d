import { randomBytes } from "node:crypto";
import { createSocket } from "node:dgram";
import { once } from "node:events";
import path from "node:path";
import { startProcess } from "../durability/serverProcess.js";
import { startTestServer } from "../support/testServer.js";

const CONFIGURATION_DIRECTORY = path.join(import.meta.dirname, "../../radius");

async function findFreeUdpPorts(count) {
  const sockets = Array.from({ length: count }, () => createSocket("udp4").bind(0, "127.0.0.1"));
  await Promise.all(sockets.map((socket) => once(socket, "listening")));
  const ports = sockets.map((socket) => String(socket.address().port));
  await Promise.all(sockets.map((socket) => once(socket.close(), "close")));
  return ports;
}

/** Runs FreeRADIUS on loopback for the current test, with the configuration that operators deploy. */
export async function startFreeRadius({ certificateDirectory, ...variables }) {
  const [authPort, accountingPort] = await findFreeUdpPorts(2);
  const secret = randomBytes(24).toString("hex");
  const { getOutput } = await startProcess({
    command: "freeradius",
    commandArguments: ["-d", CONFIGURATION_DIRECTORY, "-f", "-l", "stdout"],
    readyPattern: /Ready to process requests/,
    environment: {
      PATH: `${process.env.PATH}${path.delimiter}/usr/sbin`,
      RADIUS_LISTEN_ADDRESS: "127.0.0.1",
      RADIUS_AUTH_PORT: authPort,
      RADIUS_ACCOUNTING_PORT: accountingPort,
      RADIUS_CLIENT_NETWORK: "127.0.0.0/24",
      RADIUS_CLIENT_SECRET: secret,
      RADIUS_TLS_CERT_PATH: path.join(certificateDirectory, "server.pem"),
      RADIUS_TLS_KEY_PATH: path.join(certificateDirectory, "server.key"),
      ...variables,
    },
  });
  return { authPort, accountingPort, secret, getOutput };
}

/** Starts the server and, in front of it, FreeRADIUS. */
export async function startNetwork(radiusVariables) {
  const server = await startTestServer();
  const radius = await startFreeRadius({
    certificateDirectory: path.dirname(server.config.databasePath),
    RADIUS_API_URL: server.baseUrl,
    RADIUS_API_SECRET: server.config.radiusApiSecret,
    ...radiusVariables,
  });
  return { server, radius };
}
