import { readFile } from "node:fs/promises";
import { beforeEach, describe, expect, it } from "vitest";
import { writeTestCertificates } from "../support/certificates.js";
import { suspendCustomer } from "../support/factories.js";
import { postPasswordChange } from "../support/requests.js";
import { createTemporaryDirectory } from "../support/temporaryDirectory.js";
import { startNetwork } from "./freeRadius.js";
import { sendPackets } from "./radclient.js";
import { authenticateSupplicant, loadAndroidSettings, loadIosSettings } from "./supplicant.js";

let server;
let radius;
let customer;

const getOutcome = async (settings) => (await authenticateSupplicant(radius, settings)).outcome;

beforeEach(async () => {
  ({ server, radius } = await startNetwork());
  customer = await server.createSignedInClient();
});

describe.each([
  ["the served .mobileconfig", loadIosSettings],
  ["the Android settings", loadAndroidSettings],
])("a supplicant configured from %s", (_description, loadSettings) => {
  it("is accepted", async () => {
    expect(await getOutcome(await loadSettings(customer))).toBe("accepted");
  });

  it.each([
    ["spaces", " two  words 1 "],
    ["quotes and backslashes", `"double" 'single' \\n \\\\ 1\\`],
    ["markup and expansions", "a&b<c>&amp; 100% %{User-Name} %41"],
    ["non-ASCII letters", "pässwörd-ñ-密码-🔑-1"],
    ["240 bytes", `${"🔑".repeat(59)}abc1`],
  ])("is accepted with %s in its password", async (_characters, password) => {
    const settings = await loadSettings(await server.createSignedInClient({ password }));

    expect(await getOutcome(settings)).toBe("accepted");
  });

  it("does not trust a server certified by another CA", async () => {
    const { caPath } = await writeTestCertificates(createTemporaryDirectory());
    const caCertificates = [await readFile(caPath, "utf8")];

    expect(await getOutcome({ ...(await loadSettings(customer)), caCertificates })).toBe(
      "untrusted server",
    );
  });

  it("does not trust a server with another name", async () => {
    const settings = { ...(await loadSettings(customer)), serverName: "other.example.com" };

    expect(await getOutcome(settings)).toBe("untrusted server");
  });
});

describe("FreeRADIUS", () => {
  let settings;

  function changePassword(newPassword) {
    return postPasswordChange(customer, { newPassword }).expect(200);
  }

  beforeEach(async () => {
    settings = await loadIosSettings(customer);
  });

  it("accepts a username with quotes, an expansion and non-ASCII letters", async () => {
    const other = await server.createSignedInClient({ username: 'kund."å"%{user-name}@example' });

    expect(await getOutcome(await loadIosSettings(other))).toBe("accepted");
  });

  it.each([
    ["an unknown username", { username: "unknown.user" }],
    ["a password that is not UTF-8", { password: Buffer.from("pässword1", "latin1") }],
    ["an inner method other than PAP", { innerMethod: "CHAP" }],
  ])("rejects %s", async (_description, overrides) => {
    expect(await getOutcome({ ...settings, ...overrides })).toBe("rejected");
  });

  it("rejects a suspended customer", async () => {
    suspendCustomer(server.database, customer.account);

    expect(await getOutcome(settings)).toBe("rejected");
  });

  it("rejects the old password after a change", async () => {
    await changePassword("changed-password-2");

    expect(await getOutcome(settings)).toBe("rejected");
  });

  it("accepts the new password after a change", async () => {
    await changePassword("changed-password-2");

    expect(await getOutcome({ ...settings, password: "changed-password-2" })).toBe("accepted");
  });

  it("rejects a correct password outside a TLS tunnel", async () => {
    const packet = {
      "User-Name": settings.username,
      "User-Password": settings.password,
      "Message-Authenticator": "0x00",
    };

    expect(await sendPackets(radius, "auth", [packet])).toEqual(["Access-Reject"]);
  });

  it("passes the device's address to the server", async () => {
    await authenticateSupplicant(radius, settings);

    const { body } = await customer.client.get("/account/activity");
    expect(body.devices).toMatchObject([
      { macAddress: "02:00:00:00:00:2A", lastAuthResult: "accepted" },
    ]);
  });

  it("logs the username without the password", async () => {
    await authenticateSupplicant(radius, { ...settings, password: "mistyped-password-3" });

    expect(radius.getOutput()).toContain(settings.username);
    expect(radius.getOutput()).not.toContain("mistyped-password-3");
  });
});
