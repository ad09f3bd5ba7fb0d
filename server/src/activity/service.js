import { formatTimestamp, MINUTE_MS, SECOND_MS } from "../lib/time.js";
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
      return {
        devices: repository.listDevices(accountId, startDate).map(formatDevice),
        networkSessions: repository
          .listNetworkSessions(accountId)
          .map((session) => formatNetworkSession(session, now)),
      };
    },
  };
}

function formatDevice(device) {
  return {
    ...device,
    firstSeenAt: formatTimestamp(device.firstSeenAt),
    lastSeenAt: formatTimestamp(device.lastSeenAt),
    lastAuthAt: formatTimestamp(device.lastAuthAt),
  };
}

function formatNetworkSession(session, now) {
  return {
    id: String(session.id),
    macAddress: session.macAddress || null,
    startedAt: formatTimestamp(session.startedAt),
    durationSeconds: Math.round((session.lastEventAt - session.startedAt) / SECOND_MS),
    bytesDown: session.bytesDown,
    bytesUp: session.bytesUp,
    isActive: !session.isStopped && now - session.lastEventAt < ACTIVITY_TIMEOUT_MS,
  };
}
