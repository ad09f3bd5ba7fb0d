import { buildAccountingRequest } from "../../server/test/support/factories.js";

/** Stands in for FreeRADIUS: calls the real /radius routes over HTTP. */
export function createRadiusClient({ publicUrl, radiusApiSecret }) {
  async function postJson(path, body) {
    const response = await fetch(publicUrl + path, {
      method: "POST",
      headers: { Authorization: `Bearer ${radiusApiSecret}`, "Content-Type": "application/json" },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok && response.status !== 401) throw new Error(`POST ${path} failed: ${text}`);
  }

  return {
    authenticateDevice: ({ username, password, macAddress }) =>
      postJson("/radius/authenticate", { username, password, callingStationId: macAddress }),

    reportFinishedSession: (session) =>
      postJson("/radius/accounting", buildAccountingRequest({ statusType: "Stop", ...session })),
  };
}
