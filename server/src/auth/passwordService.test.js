import { describe, expect, it, vi } from "vitest";

import { insertAccount } from "../../test/support/factories.js";
import { obtainCredentials, postLogin } from "../../test/support/requests.js";
import { startTestServer } from "../../test/support/testServer.js";
import { verifyPassword } from "./passwordHash.js";

vi.mock("./passwordHash.js", { spy: true });

const ARGON2ID_CALL = [expect.stringContaining("$argon2id$v=19$m=19456,t=2,p=1$"), "incorrect-1"];

describe("the cost of a failed sign-in", () => {
  it.each(["unknown", "existing", "pending"])(
    "is two Argon2id checks for the username %s",
    async (username) => {
      const server = await startTestServer();
      await insertAccount(server.database, { username: "existing" });
      await obtainCredentials(
        server,
        await insertAccount(server.database, { username: "pending" }),
      );
      verifyPassword.mockClear();

      await postLogin(server, { username, password: "incorrect-1" });

      expect(verifyPassword.mock.calls).toEqual([ARGON2ID_CALL, ARGON2ID_CALL]);
    },
  );
});
