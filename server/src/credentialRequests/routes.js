import { Router } from "express";

import { createRateLimitError } from "../http/rateLimit.js";
import { normalizeCustomerRef } from "../lib/identifiers.js";
import { DAY_MS } from "../lib/time.js";
import { createCredentialRequestRepository } from "./repository.js";

const MAX_REQUESTS_PER_DAY = 3;

/** Only stores the request. matcher.js reads the customers later, so no response depends on them. */
export function createCredentialRequestRouter({ database, commit, clock }) {
  const repository = createCredentialRequestRepository(database);

  function storeRequest({ customerRef, email }) {
    const now = clock.now();
    const customerRefKey = normalizeCustomerRef(customerRef);
    const requestTimes = repository.listRequestTimes(customerRefKey, now - DAY_MS);
    if (requestTimes.length >= MAX_REQUESTS_PER_DAY) {
      const detail = `The limit is ${MAX_REQUESTS_PER_DAY} requests per customerRef in 24 hours.`;
      throw createRateLimitError(
        detail,
        requestTimes[0] + DAY_MS - now,
        "credential_request_limit",
      );
    }
    repository.insertRequest({ customerRefKey, email, now });
  }

  return Router().post("/", async (request, response) => {
    await commit(() => storeRequest(request.body));
    response.status(202).end();
  });
}
