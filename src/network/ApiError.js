/**
 * A failed API request. Unlike an AxiosError it holds no request headers or body, so it is safe
 * to persist with the query cache.
 */
export class ApiError extends Error {
  /**
   * @param {string} message
   * @param {{ code: string, status?: number | null, retryAfterSeconds?: number | null }} details
   *   `code` is the server's problem code, or "no_response", "unexpected_response" or
   *   "session_ended". `status` is null when no response arrived.
   */
  constructor(message, { code, status = null, retryAfterSeconds = null }) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** @param {import("axios").AxiosError} axiosError */
export function convertAxiosError({ message, response }) {
  if (!response?.status) return new ApiError(message, { code: "no_response" });

  return new ApiError(response.data?.detail ?? message, {
    code: response.data?.code ?? "unexpected_response",
    status: response.status,
    retryAfterSeconds: Number(response.headers?.["retry-after"]) || null,
  });
}
