import { MINUTE_MS } from "../lib/time.js";
import { createCalendar } from "../usage/calendar.js";
import { createAccountingRepository } from "./accountingRepository.js";
import { createDeviceRepository } from "./deviceRepository.js";
import { parseAccountingRequest } from "./parseAccountingRequest.js";

// A start time further than this from a known one means that the access point reused a session id.
const START_TOLERANCE_MS = 15 * MINUTE_MS;

export function createAccountingService({ database, commit, clock, config }) {
  const repository = createAccountingRepository(database);
  const devices = createDeviceRepository(database);
  const calendar = createCalendar(config.operatorTimeZone);

  function findAccountId({ radiusClasses, username }) {
    return (
      radiusClasses.map(repository.findAccountIdByClass).find(Boolean) ??
      repository.findAccountIdByUsername(username)
    );
  }

  function findSession(accountId, { sessionKey, startedAt, eventAt }) {
    const criteria = { accountId, sessionKey, startedAt, eventAt, toleranceMs: START_TOLERANCE_MS };
    return startedAt === null
      ? repository.findSessionByEventTime(criteria)
      : repository.findSessionByStartTime(criteria);
  }

  // Counters are cumulative. Adding only the increase makes duplicates and reordering harmless.
  function addUsageIncrease(accountId, event, session) {
    const bytesDown = Math.max(0, event.bytesDown - (session?.bytesDown ?? 0));
    const bytesUp = Math.max(0, event.bytesUp - (session?.bytesUp ?? 0));
    if (bytesDown + bytesUp === 0) return;

    const { date } = calendar.getDay(event.eventAt);
    repository.addDailyUsage({ accountId, date, macAddress: event.macAddress, bytesDown, bytesUp });
  }

  function storeEvent(event) {
    const accountId = findAccountId(event);
    if (!accountId) return;

    const session = findSession(accountId, event);
    addUsageIncrease(accountId, event, session);

    const startedAt = session?.startedAt ?? event.startedAt ?? event.eventAt;
    const values = { ...event, accountId, startedAt, isStopped: Number(event.isStop) };
    repository.upsertSession(values);
    if (event.macAddress) devices.markSeen(values);
  }

  return {
    /** Resolves once the request is committed, or at once if it concerns no network session. */
    async recordRequest(accountingRequest) {
      const event = parseAccountingRequest(accountingRequest, clock.now());
      if (event) await commit(() => storeEvent(event));
    },
  };
}
