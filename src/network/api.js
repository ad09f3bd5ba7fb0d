import { createAuthenticatedClient } from "./authenticatedClient";
import { createHttpClient } from "./httpClient";

/** @typedef {import("./schema").components["schemas"]} Schemas */
/** @typedef {{ signal?: AbortSignal }} RequestOptions */
/** @typedef {ReturnType<typeof createApi>} Api */

/** The operations of server/openapi.yaml that the app calls. A failure is an ApiError. */
export function createApi({ httpConfig, sessionStore }) {
  const sendPublicRequest = createHttpClient(httpConfig);
  const sendAuthenticatedRequest = createAuthenticatedClient(sendPublicRequest, sessionStore);

  return {
    /** @type {(data: { username: string, password: string }) => Promise<Schemas["Session"]>} */
    logIn: (data) => sendPublicRequest({ method: "post", url: "/auth/login", data }),

    /** @type {(data: { refreshToken: string }) => Promise<void>} */
    logOut: (data) => sendPublicRequest({ method: "post", url: "/auth/logout", data }),

    /** @type {(data: { customerRef: string, email: string, consent: true }) => Promise<void>} */
    requestCredentials: (data) =>
      sendPublicRequest({ method: "post", url: "/credential-requests", data }),

    /** @type {(data: Schemas["ContactMessage"]) => Promise<void>} */
    sendContactMessage: (data) => sendPublicRequest({ method: "post", url: "/contact", data }),

    /** @type {() => Promise<Schemas["FaqList"]>} */
    getFaq: () => sendPublicRequest({ url: "/faq" }),

    /** @type {() => Promise<Schemas["NetworkList"]>} */
    getNetworks: () => sendPublicRequest({ url: "/networks" }),

    getCaCertificateUrl: () => `${httpConfig.baseURL.replace(/\/$/, "")}/ca-certificate`,

    /** @type {() => Promise<Schemas["Account"]>} */
    getAccount: () => sendAuthenticatedRequest({ url: "/account" }),

    /** @type {() => Promise<Schemas["Activity"]>} */
    getActivity: () => sendAuthenticatedRequest({ url: "/account/activity" }),

    /**
     * @type {(data: { currentPassword: string, newPassword: string })
     *   => Promise<{ passwordChangedAt: string }>}
     */
    changePassword: (data) =>
      sendAuthenticatedRequest({ method: "post", url: "/account/password", data }),

    /**
     * @type {(data: { platform: "ios" | "android", password: string })
     *   => Promise<Schemas["WifiProfile"]>}
     */
    createWifiProfile: (data) =>
      sendAuthenticatedRequest({ method: "post", url: "/wifi-profiles", data }),

    /** @type {(period: "month" | "last30days") => Promise<Schemas["HotspotUsage"]>} */
    getHotspotUsage: (period) =>
      sendAuthenticatedRequest({ url: "/usage/hotspot", params: { period } }),

    /** @type {() => Promise<Schemas["MobileUsage"]>} */
    getMobileUsage: () => sendAuthenticatedRequest({ url: "/usage/mobile" }),

    /** @type {(cursor?: string) => Promise<Schemas["AccessPointPage"]>} */
    getAccessPointPage: (cursor) =>
      sendAuthenticatedRequest({ url: "/access-points", params: { cursor } }),

    /**
     * @type {(
     *   endpoints: { from: import("~/device/types").Position, accessPointId: string },
     *   options?: RequestOptions,
     * ) => Promise<Schemas["RouteResult"]>}
     */
    getRoute: ({ from, accessPointId }, options) =>
      sendAuthenticatedRequest({
        url: "/route",
        params: { from: `${from.lat.toFixed(6)},${from.lng.toFixed(6)}`, to: accessPointId },
        ...options,
      }),
  };
}
