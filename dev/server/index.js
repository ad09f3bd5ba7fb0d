import path from "node:path";

import { FIXTURE_PASSWORD, MOBILE_CUSTOMER, NEW_CUSTOMER, WIFI_CUSTOMER } from "./fixtures.js";
import { startDevServer } from "./startDevServer.js";

const dataDirectory = process.env.DEV_DATA_DIRECTORY ?? path.join(import.meta.dirname, "../.data");

// Under child_process.fork, the server must not outlive its parent.
process.on("disconnect", () => process.exit());

const { baseUrl } = await startDevServer({
  host: process.env.DEV_HOST ?? "127.0.0.1",
  port: Number(process.env.DEV_PORT ?? 4000),
  dataDirectory,
});

console.log(`
  API     ${baseUrl}
  Inbox   ${baseUrl}/dev/inbox
  Data    ${dataDirectory} (delete it to reset the test logins)

  Test logins, both with the password ${FIXTURE_PASSWORD}
    ${MOBILE_CUSTOMER.username.padEnd(18)}mobile line, hotspot usage and devices
    ${WIFI_CUSTOMER.username.padEnd(18)}no mobile line, no usage
  To request credentials: customer ID ${NEW_CUSTOMER.customerId}, email ${NEW_CUSTOMER.email}
`);
process.send?.({ baseUrl });
