import Database from "better-sqlite3";
import { describe, expect, it, onTestFinished, vi } from "vitest";

import {
  postAccounting,
  postAuthentication,
  postLogin,
  postPasswordChange,
} from "../../test/support/requests.js";
import { startTestServer } from "../../test/support/testServer.js";

describe("while an import holds the write lock", () => {
  it.each([
    ["accounting", 204, (server, user) => postAccounting(server, user.account)],
    ["network authentication", 200, (server, user) => postAuthentication(server, user.account)],
    ["a sign-in", 200, (server, user) => postLogin(server, user.account)],
    ["a password change", 200, (_server, user) => postPasswordChange(user)],
  ])("reads are answered, and %s waits and gets %i", async (_name, expectedStatus, sendWrite) => {
    const server = await startTestServer();
    const user = await server.createSignedInClient();
    const importConnection = new Database(server.config.databasePath).exec("BEGIN IMMEDIATE");
    onTestFinished(() => importConnection.close());
    // Each attempt to take the lock sets busy_timeout through exec.
    const lockAttempt = vi.spyOn(server.database, "exec");
    const writeStatus = sendWrite(server, user).then((response) => response.status);
    await vi.waitUntil(() => lockAttempt.mock.calls.length > 0, { timeout: 20_000 });

    const readResponse = await user.client.get("/account");
    importConnection.exec("COMMIT");

    expect([readResponse.status, await writeStatus]).toEqual([200, expectedStatus]);
  });
});
