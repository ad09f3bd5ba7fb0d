import path from "node:path";
import { beforeEach, describe, expect, it } from "vitest";
import { startServerProcess, startServerWithAccount } from "../durability/serverProcess.js";
import { postLogin } from "../support/requests.js";
import { startFreeRadius, startNetwork } from "./freeRadius.js";
import { buildAccountingPacket, sendPackets } from "./radclient.js";
import { authenticateSupplicant, loadAndroidSettings } from "./supplicant.js";

const SHORT_TIMEOUT = { timeoutSeconds: 3 };
// The third retransmission comes after about 22 s, when FreeRADIUS has forgotten the request.
const LATE_RETRANSMISSION_TIMEOUT = { timeoutSeconds: 26 };

let radius;
let settings;

const sendAccounting = () => sendPackets(radius, "acct", [buildAccountingPacket()], SHORT_TIMEOUT);

describe("with the server down", () => {
  let server;

  beforeEach(async () => {
    server = await startServerWithAccount();
    const { account, client, environment } = server;
    radius = await startFreeRadius({
      certificateDirectory: path.dirname(environment.RADIUS_CA_PATH),
      RADIUS_API_URL: server.baseUrl,
      RADIUS_API_SECRET: environment.RADIUS_API_SECRET,
    });
    const { body: session } = await postLogin({ client }, account);
    settings = await loadAndroidSettings({
      account,
      client: client.auth(session.token, { type: "bearer" }),
    });
    await server.kill();
  });

  it("a correct password is neither accepted nor rejected, even when retransmitted", async () => {
    const { outcome } = await authenticateSupplicant(radius, settings, LATE_RETRANSMISSION_TIMEOUT);

    expect(outcome).toBe("unanswered");
  });

  it("accounting is not acknowledged", async () => {
    expect(await sendAccounting()).toEqual([]);
  });

  it("authentication resumes once the server restarts", async () => {
    await authenticateSupplicant(radius, settings, SHORT_TIMEOUT);

    await startServerProcess(server.environment);

    expect((await authenticateSupplicant(radius, settings)).outcome).toBe("accepted");
  });
});

describe.each([
  ["a wrong RADIUS_API_SECRET", { RADIUS_API_SECRET: "wrong-secret" }],
  ["a client outside RADIUS_CLIENT_NETWORK", { RADIUS_CLIENT_NETWORK: "127.0.1.0/24" }],
])("with %s", (_description, variables) => {
  beforeEach(async () => {
    const network = await startNetwork(variables);
    radius = network.radius;
    settings = await loadAndroidSettings(await network.server.createSignedInClient());
  });

  it("a correct password is neither accepted nor rejected", async () => {
    expect((await authenticateSupplicant(radius, settings, SHORT_TIMEOUT)).outcome).toBe(
      "unanswered",
    );
  });

  it("accounting is not acknowledged", async () => {
    expect(await sendAccounting()).toEqual([]);
  });
});
