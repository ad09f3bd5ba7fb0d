import { buildAccountingRequest } from "./factories.js";

export function postLogin(server, { username, password }) {
  return server.client.post("/auth/login").send({ username, password });
}

export function postRefresh(server, { refreshToken }) {
  return server.client.post("/auth/refresh").send({ refreshToken });
}

export function postPasswordChange({ client, account }, overrides = {}) {
  return client
    .post("/account/password")
    .send({ currentPassword: account.password, newPassword: "changed-2", ...overrides });
}

export function postWifiProfile({ client, account }, overrides = {}) {
  return client
    .post("/wifi-profiles")
    .send({ platform: "ios", password: account.password, ...overrides });
}

export function postCredentialRequest(server, { customerId, email }, overrides = {}) {
  return server.client
    .post("/credential-requests")
    .send({ customerRef: customerId, email, consent: true, ...overrides });
}

export function postAuthentication(
  server,
  { username, password, callingStationId = "02-00-00-00-00-01" },
) {
  return server.radiusClient
    .post("/radius/authenticate")
    .send({ username, password, callingStationId });
}

export function postAccounting(server, { username }, options) {
  return server.radiusClient
    .post("/radius/accounting")
    .send(buildAccountingRequest({ username, ...options }));
}

/** Requests credentials for `customer` and returns those in the newest email. */
export async function obtainCredentials(server, customer) {
  await postCredentialRequest(server, customer).expect(202);
  const { text } = (await server.readMail(customer.email)).at(-1);
  return {
    username: text.match(/^Username: (.+)$/m)[1],
    password: text.match(/^Password: (.+)$/m)[1],
  };
}

/** Calls `sendRequest(index)` `count` times at once, and returns the statuses in ascending order. */
export async function sendInParallel(count, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: count }, (_, index) => sendRequest(index)),
  );
  return responses.map((response) => response.status).sort();
}
