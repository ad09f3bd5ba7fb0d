import { Router } from "express";

import { isClientError } from "../http/errorHandler.js";
import { HttpError } from "../http/HttpError.js";
import { createAccountingService } from "./accountingService.js";
import { createAuthenticationService } from "./authenticationService.js";

function createRejection() {
  const detail = "The credentials are incorrect, malformed or throttled.";
  return new HttpError(401, "invalid_credentials", detail);
}

export function createRadiusRouter(dependencies) {
  const authenticationService = createAuthenticationService(dependencies);
  const accountingService = createAccountingService(dependencies);
  const router = Router();

  router.use(dependencies.validateRequest);

  router.post("/accounting", async (request, response) => {
    await accountingService.recordRequest(request.body);
    response.status(204).end();
  });

  router.post("/authenticate", async (request, response) => {
    const account = await authenticationService.authenticateDevice(request.body);
    if (!account) throw createRejection();

    // Without do_xlat: false, FreeRADIUS would expand "%{…}" in a username.
    response.json({
      "reply:User-Name": { value: account.username, do_xlat: false },
      "reply:Class": { value: `0x${account.radiusClass}`, do_xlat: false },
    });
  });

  // FreeRADIUS rejects the device only on 401; on any other status it does not answer.
  router.use("/authenticate", (error, _request, _response, next) => {
    next(isClientError(error) ? createRejection() : error);
  });

  return router;
}
