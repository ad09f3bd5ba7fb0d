import { MINUTE_MS } from "../lib/time.js";
import { createCalendar } from "../usage/calendar.js";
import { createActivityRepository } from "./repository.js";

// Access points report every 10 minutes. After two missed reports, the Stop is assumed lost.
const ACTIVITY_TIMEOUT_MS = 25 * MINUTE_MS;

export function createActivityService({ database, clock, config }) {
  const repository = createActivityRepository(database);
  const calendar = createCalendar(config.operatorTimeZone);

  return {
    getActivityJson(accountId) {
      const now = clock.now();
      const startDate = calendar.getDay(now).periodStarts.last30days.date;
      const activeSince = now - ACTIVITY_TIMEOUT_MS;
      const devicesJson = repository.getDevicesJson({ accountId, startDate });
      const networkSessionsJson = repository.getNetworkSessionsJson({ accountId, activeSince });
      return `{"devices":${devicesJson},"networkSessions":${networkSessionsJson}}`;
    },
  };
}
