import ipaddr from "ipaddr.js";
import { RateLimiterMemory } from "rate-limiter-flexible";

import { SECOND_MS } from "../lib/time.js";
import { HttpError } from "./HttpError.js";

/** Returns the client's IPv4 address, or its IPv6 /64 prefix, since one host controls all of it. */
export function getClientAddress(request) {
  const { ip = "" } = request;
  if (!ip.includes(":") || !ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === "ipv4" ? address.toString() : address.parts.slice(0, 4).join(":");
}

export function createRateLimitError(detail, retryAfterMs, code = "rate_limited") {
  const retryAfterSeconds = Math.max(1, Math.ceil(retryAfterMs / SECOND_MS));
  return new HttpError(429, code, detail, { retryAfterSeconds });
}

/** Limits requests per account when signed in, otherwise per address. FreeRADIUS is exempt. */
export function createRateLimit({ requestCount, windowSeconds }) {
  const limiter = new RateLimiterMemory({ points: requestCount, duration: windowSeconds });
  const detail = `The limit is ${requestCount} requests in ${windowSeconds} seconds.`;

  return (request, response, next) => {
    const { session, isRadiusServer } = response.locals;
    if (isRadiusServer) return next();

    limiter.consume(session ? `account:${session.accountId}` : getClientAddress(request)).then(
      () => next(),
      ({ msBeforeNext }) => next(createRateLimitError(detail, msBeforeNext)),
    );
  };
}
