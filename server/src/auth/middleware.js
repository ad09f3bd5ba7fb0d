import { timingSafeEqual } from "node:crypto";

import { HttpError } from "../http/HttpError.js";
import { hashToken } from "../lib/tokens.js";

/** Sets `response.locals.session` or `.isRadiusServer` from the bearer token. Refuses nothing. */
export function createCallerIdentification({ config, sessionService }) {
  const radiusSecretHash = Buffer.from(hashToken(config.radiusApiSecret));

  return (request, response, next) => {
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    if (!token) return next();

    if (request.path.startsWith("/radius/")) {
      const tokenHash = Buffer.from(hashToken(token));
      response.locals.isRadiusServer = timingSafeEqual(tokenHash, radiusSecretHash);
    } else {
      response.locals.session = sessionService.findSession(token);
    }
    next();
  };
}

export function requireSession(_request, response, next) {
  if (!response.locals.session) {
    throw new HttpError(401, "unauthenticated", "The access token is missing, expired or revoked.");
  }
  next();
}

// 403, because FreeRADIUS treats 401 as a wrong password and would reject every customer.
export function requireRadiusServer(_request, response, next) {
  if (!response.locals.isRadiusServer) {
    throw new HttpError(403, "forbidden", "The bearer token does not equal RADIUS_API_SECRET.");
  }
  next();
}
