import { beforeEach, describe, expect, it } from "vitest";
import { startNetwork } from "./freeRadius.js";
import { buildAccountingPacket, sendPackets } from "./radclient.js";
import { authenticateSupplicant, loadIosSettings } from "./supplicant.js";

let radius;
let customer;

const getUsage = async () => (await customer.client.get("/usage/hotspot")).body;

function sendAccounting(attributeLists) {
  const packets = attributeLists.map((attributes) =>
    buildAccountingPacket({ "User-Name": customer.account.username, ...attributes }),
  );
  return sendPackets(radius, "acct", packets);
}

beforeEach(async () => {
  const network = await startNetwork();
  radius = network.radius;
  customer = await network.server.createSignedInClient();
});

describe("accounting through FreeRADIUS", () => {
  it("attributes an anonymous packet by the Class of the Access-Accept", async () => {
    const { classHex } = await authenticateSupplicant(radius, await loadIosSettings(customer));

    await sendAccounting([{ "User-Name": "anonymous", Class: `0x${classHex}` }]);

    expect(await getUsage()).toMatchObject({ bytesDown: 900, bytesUp: 100, sessionCount: 1 });
  });

  it("counts gigawords", async () => {
    await sendAccounting([{ "Acct-Output-Gigawords": 2, "Acct-Output-Octets": 4294967295 }]);

    expect((await getUsage()).bytesDown).toBe(12884901887);
  });

  it("counts a repeated packet once", async () => {
    await sendAccounting([{}, { "Acct-Delay-Time": 5 }]);

    expect((await getUsage()).bytesDown).toBe(900);
  });

  it("counts a packet whose attributes are not UTF-8", async () => {
    await sendAccounting([{ "Acct-Session-Id": '"\\377\\"1"', "NAS-Identifier": '"caf\\351"' }]);

    expect((await getUsage()).bytesDown).toBe(900);
  });

  it("counts a burst of 1,000 packets", async () => {
    await sendAccounting(
      Array.from({ length: 1000 }, (_, index) => ({ "Acct-Session-Id": index })),
    );

    expect((await getUsage()).bytesDown).toBe(900_000);
  });

  it.each([
    [
      "an unknown user",
      { "User-Name": "unknown.user", "Acct-Status-Type": "Start", "Acct-Session-Id": 1 },
    ],
    ["an access point's restart", { "Acct-Status-Type": "Accounting-On" }],
  ])("acknowledges a packet for %s", async (_description, packet) => {
    expect(await sendPackets(radius, "acct", [packet])).toEqual(["Accounting-Response"]);
  });
});
