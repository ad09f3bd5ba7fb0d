import { describe, expect, it } from "vitest";

import {
  postCredentialRequest,
  postRefresh,
  postWifiProfile,
} from "../../test/support/requests.js";
import { startTestServer } from "../../test/support/testServer.js";

describe("the request log", () => {
  it("records method, route, status, problem code and account", async () => {
    const server = await startTestServer();
    const { client } = await server.createSignedInClient();

    await client.get("/usage/mobile");

    expect(JSON.parse(server.logLines.at(-1))).toMatchObject({
      method: "GET",
      route: "/usage/mobile",
      status: 404,
      code: "no_mobile_line",
      accountId: 1,
    });
  });

  it("contains no password, token, profile link, national ID or position", async () => {
    const server = await startTestServer();
    const user = await server.createSignedInClient({ nationalId: "198001011234" });
    const { downloadUrl } = (await postWifiProfile(user)).body;
    await fetch(downloadUrl);
    await fetch(`${downloadUrl}/unknown`);
    await postRefresh(server, user.session);
    await postCredentialRequest(server, user.account, { customerRef: "198001011234" });
    await user.client.get("/route?from=57.70412,11.96951&to=ap-1");
    await server.client
      .post("/auth/login")
      .type("json")
      .send(`{"password":${user.account.password}}`);
    await server.readMail();

    const log = server.logLines.join("");
    const { token, refreshToken } = user.session;
    const secrets = [
      user.account.password,
      token,
      refreshToken,
      downloadUrl.slice(-43),
      "198001011234",
      "57.70412",
    ];

    expect(log).toContain('"route":"/wifi-profiles/{downloadToken}"');
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  });
});
