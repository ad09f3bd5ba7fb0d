import { MINUTE_MS } from "../lib/time.js";
import { createCalendar } from "../usage/calendar.js";
import { createActivityRepository } from "./repository.js";

// Access points report every 10 minutes. After two missed reports, the Stop is assumed lost.
const ACTIVITY_TIMEOUT_MS = 25 * MINUTE_MS;

export function createActivityService({ database, clock, config }) {
  const repository = createActivityRepository(database);
  const calendar = createCalendar(config.operatorTimeZone);

  return {
    getActivity(accountId) {
      const now = clock.now();
      const startDate = calendar.getDay(now).periodStarts.last30days.date;
      const activeSince = now - ACTIVITY_TIMEOUT_MS;
      return {
        devices: repository.listDevices({ accountId, startDate }),
        networkSessions: repository.listNetworkSessions({ accountId, activeSince }),
      };
    },
  };
}
