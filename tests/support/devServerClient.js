import { randomUUID } from "node:crypto";

// Under the React Native presets, axios's default build has no working adapter.
import axios from "axios/dist/node/axios.cjs";

/**
 * A client of the dev server's control API. Its faults and request log apply only to an app that
 * uses its `httpConfig`, so parallel tests share one server.
 */
export function createDevServerClient() {
  const clientId = randomUUID();
  const httpConfig = {
    baseURL: process.env.DEV_SERVER_URL,
    adapter: axios.getAdapter("http"),
    proxy: false,
    headers: { "X-Dev-Client": clientId, Connection: "close" },
  };
  const scopedClient = axios.create(httpConfig);
  const unscopedClient = axios.create({ ...httpConfig, headers: { Connection: "close" } });

  async function postUnscoped(path, body, config) {
    return (await unscopedClient.post(path, body, config)).data;
  }

  const logIn = ({ username, password }) => postUnscoped("/auth/login", { username, password });

  return {
    clientId,
    httpConfig,
    logIn,
    createCustomer: (options = {}) => postUnscoped("/dev/customers", options),
    requestCredentials: ({ customerId, email }) =>
      postUnscoped("/credential-requests", { customerRef: customerId, email, consent: true }),
    revokeSessions: ({ username }) => postUnscoped("/dev/session-revocations", { username }),
    authenticateOnNetwork: ({ username, password, macAddress }) =>
      postUnscoped("/dev/network-authentications", { username, password, macAddress }),

    /** Changes the password from a session of its own, as a second device would. */
    async changePassword(customer, newPassword) {
      const headers = { Authorization: `Bearer ${(await logIn(customer)).token}` };
      await postUnscoped(
        "/account/password",
        { currentPassword: customer.password, newPassword },
        { headers },
      );
    },

    setFaults: (...faults) => scopedClient.put("/dev/faults", faults),

    async listMail(recipient) {
      return (await unscopedClient.get("/dev/mail", { params: { to: recipient } })).data;
    },

    async countRequests(path) {
      const requests = (await scopedClient.get("/dev/requests")).data;
      return requests.filter((request) => request.path === path).length;
    },

    async createProfile({ password }, { token }) {
      const headers = { Authorization: `Bearer ${token}` };
      return postUnscoped("/wifi-profiles", { platform: "android", password }, { headers });
    },
  };
}
