import { i18n } from "./index";

/**
 * Returns the user-facing message for `error`.
 *
 * @param {import("~/network/ApiError").ApiError} error
 */
export function getErrorMessage({ code, status, retryAfterSeconds }) {
  if (code === "no_response") return i18n.t("common.errors.offline");
  if (status === 429) {
    const minutes = Math.ceil((retryAfterSeconds ?? 60) / 60);
    return i18n.t("common.errors.throttled", { minutes });
  }
  return i18n.t("common.errors.server");
}
