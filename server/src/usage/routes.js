import { Router } from "express";

import { HttpError } from "../http/HttpError.js";
import { formatTimestamp } from "../lib/time.js";
import { createCalendar } from "./calendar.js";
import { createUsageRepository } from "./repository.js";

export function createUsageRouter({ database, clock, config }) {
  const repository = createUsageRepository(database);
  const calendar = createCalendar(config.operatorTimeZone);
  const router = Router();

  router.get("/hotspot", (request, response) => {
    const { accountId } = response.locals.session;
    const now = clock.now();
    const today = calendar.getDay(now);
    const periodStart = today.periodStarts[request.query.period ?? "month"];
    const dailyUsage = repository.listDailyUsage(accountId, periodStart.date, today.date);

    response.json({
      periodStart: periodStart.date,
      periodEnd: today.date,
      bytesDown: dailyUsage.reduce((sum, day) => sum + day.bytesDown, 0),
      bytesUp: dailyUsage.reduce((sum, day) => sum + day.bytesUp, 0),
      sessionCount: repository.countNetworkSessions(accountId, periodStart.startsAt),
      fetchedAt: formatTimestamp(now),
      dailyUsage,
    });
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
