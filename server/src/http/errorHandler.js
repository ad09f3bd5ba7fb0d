import { STATUS_CODES } from "node:http";

import { isLockError } from "../database/groupCommit.js";
import { HttpError } from "./HttpError.js";

const CODES_BY_STATUS = {
  404: "not_found",
  405: "method_not_allowed",
  413: "payload_too_large",
  415: "unsupported_media_type",
};

/** Reports every error as RFC 9457 problem details, and logs the unexpected ones. */
export function createErrorHandler({ logger }) {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);

    const { status, code, message, retryAfterSeconds } = toHttpError(error);
    if (status >= 500 && !(error instanceof HttpError)) logger.error(error, "request failed");
    if (status === 401) response.set("WWW-Authenticate", "Bearer");
    if (status === 405) response.set(error.headers);
    if (retryAfterSeconds) response.set("Retry-After", String(retryAfterSeconds));

    response.locals.problemCode = code;
    response
      .status(status)
      .type("application/problem+json")
      .json({ title: STATUS_CODES[status], status, code, detail: message });
  };
}

export function refuseUnknownRoute() {
  throw new HttpError(404, "not_found", "No route matches the request.");
}

/** True for the 4xx errors of Express, the body parser and the request validator. */
export function isClientError(error) {
  return error.status >= 400 && error.status < 500;
}

function toHttpError(error) {
  if (error instanceof HttpError) return error;
  // The parser's own message quotes the body, which may contain a password.
  if (error.type === "entity.parse.failed") {
    return new HttpError(400, "invalid_request", "The request body is not a valid JSON object.");
  }
  if (isClientError(error)) {
    const code = CODES_BY_STATUS[error.status] ?? "invalid_request";
    return new HttpError(error.status, code, error.message);
  }
  if (isLockError(error)) {
    return new HttpError(503, "overloaded", "The database is locked.", { retryAfterSeconds: 5 });
  }
  return new HttpError(500, "internal_error", "The server failed to handle the request.");
}
