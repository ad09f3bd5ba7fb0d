import { MINUTE_MS } from "~/lib/durations";
import { createSessionStore } from "~/stores/session";

import { createSimulatedDevice } from "../../dev/standIns";
import { createDevServerClient } from "../../tests/support/devServerClient";
import { installFakeClock, skipTime } from "../../tests/support/fakeClock";
import { createApi } from "./api";

const ACCOUNT_401 = { type: "respond", path: "/account", status: 401 };

async function createSignedInApi(...faults) {
  const server = createDevServerClient();
  const { services } = createSimulatedDevice({ httpConfig: server.httpConfig });
  const sessionStore = createSessionStore(services);
  await sessionStore.getState().startSession(await server.logIn(await server.createCustomer()));
  await server.setFaults(...faults);

  return {
    server,
    sessionStore,
    api: createApi({ httpConfig: services.httpConfig, sessionStore }),
  };
}

describe("token renewal", () => {
  it("shares one refresh among five parallel 401s", async () => {
    const { api, server } = await createSignedInApi(
      { ...ACCOUNT_401, count: 5 },
      { type: "delay", path: "/auth/refresh", delayMs: 200 },
    );

    await Promise.all(Array.from({ length: 5 }, api.getAccount));

    expect(await server.countRequests("/auth/refresh")).toBe(1);
  });

  it("refreshes an expired token before sending the request", async () => {
    const { api, server } = await createSignedInApi();
    installFakeClock();
    skipTime(16 * MINUTE_MS);

    await api.getAccount();

    expect(await server.countRequests("/auth/refresh")).toBe(1);
  });

  it("rejects when the request fails again after a refresh", async () => {
    const { api, server } = await createSignedInApi(ACCOUNT_401);

    await expect(api.getAccount()).rejects.toMatchObject({ status: 401 });

    expect(await server.countRequests("/account")).toBe(2);
  });

  it.each([
    ["is dropped", { type: "dropRequest" }],
    ["gets a 503", { type: "respond", status: 503 }],
    ["gets a 429", { type: "respond", status: 429 }],
  ])("keeps the session when the refresh %s", async (_description, fault) => {
    const { api, sessionStore } = await createSignedInApi(ACCOUNT_401, {
      ...fault,
      path: "/auth/refresh",
    });

    await expect(api.getAccount()).rejects.toThrow();

    expect(sessionStore.getState().session).not.toBeNull();
  });

  it("discards a response that arrives after sign-out", async () => {
    const { api, sessionStore } = await createSignedInApi();

    const request = api.getAccount();
    sessionStore.getState().endSession();

    await expect(request).rejects.toMatchObject({ code: "session_ended" });
  });
});

describe("retries", () => {
  it("repeats a GET after a dropped connection", async () => {
    const { api } = await createSignedInApi({ type: "dropResponse", path: "/networks", count: 2 });

    expect((await api.getNetworks()).items).toEqual([{ ssid: "Veranda WiFi" }]);
  });

  it("does not repeat a GET after a 429", async () => {
    const { api, server } = await createSignedInApi({
      type: "respond",
      status: 429,
      retryAfterSeconds: 7,
    });

    await expect(api.getFaq()).rejects.toMatchObject({ retryAfterSeconds: 7 });

    expect(await server.countRequests("/faq")).toBe(1);
  });
});

it("rejects with an error that contains neither the token nor the password", async () => {
  const { api } = await createSignedInApi({ type: "dropRequest" });

  const error = await api
    .createWifiProfile({ platform: "ios", password: "secret123" })
    .catch((reason) => reason);

  expect({ ...error }).toEqual({
    name: "ApiError",
    code: "no_response",
    status: null,
    retryAfterSeconds: null,
  });
});
