import { Router } from "express";

import { HttpError } from "../http/HttpError.js";
import { getClientAddress } from "../http/rateLimit.js";

export function createAuthRouter({ passwordService, sessionService }) {
  const router = Router();

  router.post("/login", async (request, response) => {
    const { username, password } = request.body;
    const source = `address:${getClientAddress(request)}`;
    const session = await passwordService.checkCredentials({
      username,
      password,
      source,
      onAccepted: (account) => sessionService.startSession(account.id),
    });
    if (!session) {
      throw new HttpError(401, "invalid_credentials", "username or password is incorrect.");
    }
    response.json(session);
  });

  router.post("/refresh", async (request, response) => {
    response.json(await sessionService.refreshSession(request.body.refreshToken));
  });

  router.post("/logout", async (request, response) => {
    await sessionService.endSession(request.body.refreshToken);
    response.status(204).end();
  });

  return router;
}
