import { describe, expect, it } from "vitest";

import { insertAccount } from "../../test/support/factories.js";
import { postLogin, sendInParallel } from "../../test/support/requests.js";
import { startTestServer } from "../../test/support/testServer.js";
import { createSaturableHashQueue } from "../../test/support/hashQueue.js";

describe("POST /auth/login", () => {
  it("returns a token that expires in 15 minutes and a refresh token", async () => {
    const server = await startTestServer({ now: "2027-03-15T12:00:00Z" });
    const account = await insertAccount(server.database, { username: "wifi.customer" });

    const response = await postLogin(server, account);

    expect(response.body).toEqual({
      token: expect.any(String),
      expiresAt: "2027-03-15T12:15:00.000Z",
      hasOperatorSim: false,
      refreshToken: expect.any(String),
      username: "wifi.customer",
    });
  });

  it("reports an operator SIM for a customer with an msisdn", async () => {
    const server = await startTestServer();

    const { session } = await server.createSignedInClient({ msisdn: "46701234567" });

    expect(session.hasOperatorSim).toBe(true);
  });

  it("ignores the username's case and surrounding spaces", async () => {
    const server = await startTestServer();
    const { password } = await insertAccount(server.database, { username: "wifi.customer" });

    const response = await postLogin(server, { username: " WiFi.Customer ", password });

    expect(response.status).toBe(200);
  });

  it.each([
    ["a wrong password", {}, { password: "incorrect-1" }],
    ["a password with an added space", { password: "secret-12" }, { password: "secret-12 " }],
    ["an unknown username", {}, { username: "unknown" }],
    ["a suspended customer", { status: "suspended" }, {}],
  ])("responds with the same 401 to %s", async (_name, accountOptions, overrides) => {
    const server = await startTestServer();
    const account = await insertAccount(server.database, accountOptions);

    const response = await postLogin(server, { ...account, ...overrides });

    expect(response.body).toEqual({
      title: "Unauthorized",
      status: 401,
      code: "invalid_credentials",
      detail: "username or password is incorrect.",
    });
  });

  it("responds with 503 and Retry-After when the hash queue is full", async () => {
    const hashQueue = createSaturableHashQueue();
    const server = await startTestServer({ hashQueue });
    const account = await insertAccount(server.database);

    const response = await hashQueue.runWhileSaturated(() => postLogin(server, account));

    expect(response.body).toMatchObject({ status: 503, code: "overloaded" });
    expect(response.headers["retry-after"]).toBe("2");
  });

  it("refuses a password that was replaced while it was being verified", async () => {
    const hashQueue = {
      async runTask(task) {
        const result = await task();
        server.database.exec("UPDATE accounts SET password_hash = 'replaced'");
        return result;
      },
    };
    const server = await startTestServer({ hashQueue });

    const response = await postLogin(server, await insertAccount(server.database));

    expect(response.status).toBe(401);
  });
});

describe("sign-in throttling", () => {
  const postGuess = (server, username, index) =>
    postLogin(server, { username, password: `guess-${index}` });

  it.each(["wifi.customer", "unknown"])(
    "verifies 10 of 12 parallel guesses for %s",
    async (username) => {
      const server = await startTestServer();
      await insertAccount(server.database, { username: "wifi.customer" });

      const statuses = await sendInParallel(12, (index) => postGuess(server, username, index));

      expect(statuses).toEqual([...Array(10).fill(401), 429, 429]);
    },
  );

  it("lets the owner sign in while another address is throttled", async () => {
    const server = await startTestServer({ environment: { TRUST_PROXY: "loopback" } });
    const account = await insertAccount(server.database);
    await sendInParallel(11, (index) =>
      postGuess(server, account.username, index).set("X-Forwarded-For", "192.0.2.1"),
    );

    const response = await postLogin(server, account).set("X-Forwarded-For", "192.0.2.2");

    expect(response.status).toBe(200);
  });
});
