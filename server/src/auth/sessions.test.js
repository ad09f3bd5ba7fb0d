import { describe, expect, it } from "vitest";

import { suspendCustomer } from "../../test/support/factories.js";
import { postRefresh } from "../../test/support/requests.js";
import { startTestServer } from "../../test/support/testServer.js";
import { DAY_MS, MINUTE_MS } from "../lib/time.js";
import { createAccessTokens } from "./accessTokens.js";

describe("access tokens", () => {
  it.each([
    ["get", "/account"],
    ["get", "/ACCOUNT/"],
    ["get", "/account/activity"],
    ["post", "/account/password"],
    ["post", "/wifi-profiles"],
    ["post", "/wifi-profiles/"],
    ["get", "/usage/hotspot"],
    ["get", "/usage/mobile"],
    ["get", "/access-points"],
    ["get", "/route?from=1,2&to=ap-1"],
  ])("are required for %s %s", async (method, path) => {
    const { client } = await startTestServer();

    const response = await client[method](path);

    expect(response.body).toMatchObject({ status: 401, code: "unauthenticated" });
  });

  it.each([
    [200, 15 * MINUTE_MS - 1],
    [401, 15 * MINUTE_MS],
  ])("get %i after %i ms", async (expectedStatus, elapsedMs) => {
    const server = await startTestServer();
    const { client } = await server.createSignedInClient();
    await client.get("/account");
    server.clock.advanceTime(elapsedMs);

    expect((await client.get("/account")).status).toBe(expectedStatus);
  });

  it("are refused when signed with another secret", async () => {
    const server = await startTestServer();
    await server.createSignedInClient();
    const sessionId = server.database.prepare("SELECT id FROM sessions").pluck().get();
    const otherIssuer = createAccessTokens({
      config: { jwtSecret: "x".repeat(32) },
      clock: server.clock,
    });

    const response = await server
      .createClient(otherIssuer.issueToken(sessionId).token)
      .get("/account");

    expect(response.status).toBe(401);
  });

  it("cannot be replaced by the RADIUS secret", async () => {
    const { radiusClient } = await startTestServer();

    expect((await radiusClient.get("/account")).status).toBe(401);
  });

  it("stop working as soon as the customer is suspended", async () => {
    const server = await startTestServer();
    const { client, account } = await server.createSignedInClient();
    suspendCustomer(server.database, account);

    expect((await client.get("/account")).status).toBe(401);
  });
});

describe("POST /auth/refresh", () => {
  it("replaces an expired access token", async () => {
    const server = await startTestServer();
    const { session } = await server.createSignedInClient();
    server.clock.advanceTime(DAY_MS);

    const { body } = await postRefresh(server, session);

    expect((await server.createClient(body.token).get("/account")).status).toBe(200);
  });

  it("accepts the same refresh token until 90 days after its last use", async () => {
    const server = await startTestServer();
    const { session } = await server.createSignedInClient();
    server.clock.advanceTime(89 * DAY_MS);
    await postRefresh(server, session);
    server.clock.advanceTime(89 * DAY_MS);

    expect((await postRefresh(server, session)).status).toBe(200);
  });

  it("refuses a refresh token that was not used for 90 days", async () => {
    const server = await startTestServer();
    const { session } = await server.createSignedInClient();
    server.clock.advanceTime(90 * DAY_MS);

    expect((await postRefresh(server, session)).status).toBe(401);
  });

  it("refuses a suspended customer", async () => {
    const server = await startTestServer();
    const { session, account } = await server.createSignedInClient();
    suspendCustomer(server.database, account);

    expect((await postRefresh(server, session)).status).toBe(401);
  });

  it("keeps the refresh token out of the database", async () => {
    const server = await startTestServer();

    const { session } = await server.createSignedInClient();

    expect(server.database.serialize().includes(session.refreshToken)).toBe(false);
  });
});

describe("POST /auth/logout", () => {
  const postLogout = (server, { refreshToken }) =>
    server.client.post("/auth/logout").send({ refreshToken });

  it("revokes both tokens at once", async () => {
    const server = await startTestServer();
    const { client, session } = await server.createSignedInClient();
    await client.get("/account");

    await postLogout(server, session);

    expect((await client.get("/account")).status).toBe(401);
    expect((await postRefresh(server, session)).status).toBe(401);
  });

  it("keeps the account's other sessions", async () => {
    const server = await startTestServer();
    const { account, session } = await server.createSignedInClient();
    const otherDevice = await server.signIn(account);

    await postLogout(server, session);

    expect((await otherDevice.client.get("/account")).status).toBe(200);
  });

  it("responds with 204 to an unknown refresh token", async () => {
    const server = await startTestServer();

    expect((await postLogout(server, { refreshToken: "unknown" })).status).toBe(204);
  });
});
