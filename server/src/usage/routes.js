import { Router } from "express";

import { HttpError } from "../http/HttpError.js";
import { formatTimestamp } from "../lib/time.js";
import { createCalendar } from "./calendar.js";
import { createUsageRepository } from "./repository.js";

export function createUsageRouter({ database, clock, config, sendJsonText }) {
  const repository = createUsageRepository(database);
  const calendar = createCalendar(config.operatorTimeZone);
  const router = Router();

  router.get("/hotspot", (request, response) => {
    const { accountId } = response.locals.session;
    const now = clock.now();
    const today = calendar.getDay(now);
    const periodStart = today.periodStarts[request.query.period ?? "month"];
    const usageJson = repository.getHotspotUsageJson({
      accountId,
      startDate: periodStart.date,
      startsAt: periodStart.startsAt,
      endDate: today.date,
      fetchedAt: formatTimestamp(now),
    });
    sendJsonText(response, usageJson);
  });

  router.get("/mobile", (_request, response) => {
    const { msisdn } = response.locals.session;
    if (!msisdn) throw new HttpError(404, "no_mobile_line", "The account has no msisdn.");

    const now = clock.now();
    const { month } = calendar.getDay(now);
    const usage = repository.findMobileUsage(msisdn, month);
    response.json({
      month,
      usedBytes: usage?.usedBytes ?? 0,
      allowanceBytes: usage?.allowanceBytes ?? null,
      measuredAt: usage ? formatTimestamp(usage.measuredAt) : null,
      fetchedAt: formatTimestamp(now),
    });
  });

  return router;
}
