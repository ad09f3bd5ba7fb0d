import { Router } from "express";

import { createActivityService } from "../activity/service.js";
import { formatTimestamp } from "../lib/time.js";
import { createAccountService } from "./service.js";

export function createAccountRouter(dependencies) {
  const accountService = createAccountService(dependencies);
  const activityService = createActivityService(dependencies);
  const router = Router();

  router.get("/", (_request, response) => {
    const { username, email, msisdn, passwordChangedAt } = response.locals.session;
    response.json({
      username,
      email,
      msisdn,
      passwordChangedAt: formatTimestamp(passwordChangedAt),
    });
  });

  router.post("/password", async (request, response) => {
    const changedAt = await accountService.changePassword(response.locals.session, request.body);
    response.json({ passwordChangedAt: formatTimestamp(changedAt) });
  });

  router.get("/activity", (_request, response) => {
    const { accountId } = response.locals.session;
    dependencies.sendJsonText(response, activityService.getActivityJson(accountId));
  });

  return router;
}
