import { createAuthenticatedClient } from "./authenticatedClient";
import { createHttpClient } from "./httpClient";

/** @typedef {import("./schema").components["schemas"]} Schemas */
/** @typedef {{ signal?: AbortSignal }} RequestOptions */
/** @typedef {ReturnType<typeof createApi>} Api */

/** One function per operation of server/openapi.yaml. Each rejects with an ApiError. */
export function createApi({ httpConfig, sessionStore }) {
  const sendPublic = createHttpClient(httpConfig);
  const sendAuthenticated = createAuthenticatedClient(sendPublic, sessionStore);

  return {
    /** @type {(data: { username: string, password: string }) => Promise<Schemas["Session"]>} */
    logIn: (data) => sendPublic({ method: "post", url: "/auth/login", data }),

    /** @type {(data: { refreshToken: string }) => Promise<void>} */
    logOut: (data) => sendPublic({ method: "post", url: "/auth/logout", data }),

    /** @type {(data: { customerRef: string, email: string, consent: true }) => Promise<void>} */
    requestCredentials: (data) => sendPublic({ method: "post", url: "/credential-requests", data }),

    /** @type {(data: Schemas["ContactMessage"]) => Promise<void>} */
    sendContactMessage: (data) => sendPublic({ method: "post", url: "/contact", data }),

    /** @type {() => Promise<Schemas["FaqList"]>} */
    getFaq: () => sendPublic({ url: "/faq" }),

    /** @type {() => Promise<Schemas["NetworkList"]>} */
    getNetworks: () => sendPublic({ url: "/networks" }),

    getCaCertificateUrl: () => `${httpConfig.baseURL.replace(/\/$/, "")}/ca-certificate`,

    /** @type {() => Promise<Schemas["Account"]>} */
    getAccount: () => sendAuthenticated({ url: "/account" }),

    /** @type {() => Promise<Schemas["Activity"]>} */
    getActivity: () => sendAuthenticated({ url: "/account/activity" }),

    /**
     * @type {(data: { currentPassword: string, newPassword: string })
     *   => Promise<{ passwordChangedAt: string }>}
     */
    changePassword: (data) => sendAuthenticated({ method: "post", url: "/account/password", data }),

    /**
     * @type {(data: { platform: "ios" | "android", password: string })
     *   => Promise<Schemas["WifiProfile"]>}
     */
    createWifiProfile: (data) => sendAuthenticated({ method: "post", url: "/wifi-profiles", data }),

    /** @type {(period: "month" | "last30days") => Promise<Schemas["HotspotUsage"]>} */
    getHotspotUsage: (period) => sendAuthenticated({ url: "/usage/hotspot", params: { period } }),

    /** @type {() => Promise<Schemas["MobileUsage"]>} */
    getMobileUsage: () => sendAuthenticated({ url: "/usage/mobile" }),

    /** @type {(cursor?: string, options?: RequestOptions) => Promise<Schemas["AccessPointPage"]>} */
    getAccessPointPage: (cursor, options) =>
      sendAuthenticated({ url: "/access-points", params: { cursor }, ...options }),

    /**
     * @type {(
     *   endpoints: { from: import("~/device/types").Position, accessPointId: string },
     *   options?: RequestOptions,
     * ) => Promise<Schemas["RouteResult"]>}
     */
    getRoute: ({ from, accessPointId }, options) =>
      sendAuthenticated({
        url: "/route",
        params: { from: `${from.lat.toFixed(6)},${from.lng.toFixed(6)}`, to: accessPointId },
        ...options,
      }),
  };
}
