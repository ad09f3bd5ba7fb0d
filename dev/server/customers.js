import { randomUUID } from "node:crypto";

import { DAY_MS, HOUR_MS } from "../../server/src/lib/time.js";
import { createCalendar } from "../../server/src/usage/calendar.js";
import {
  generateMsisdn,
  insertAccount,
  insertCustomer,
  insertMobileUsage,
} from "../../server/test/support/factories.js";
import { reportSampleActivity } from "./sampleActivity.js";

/** Creates a customer from the body of POST /dev/customers. Every default is unique. */
export async function createCustomer({ database }, options) {
  const { hasAccount = true, hasMobileLine = Boolean(options.mobileUsage) } = options;
  const values = { ...options, msisdn: hasMobileLine ? generateMsisdn() : null };
  const customer = hasAccount
    ? await insertAccount(database, values)
    : insertCustomer(database, values);

  const { customerId, nationalId, email, username = null, password = null, msisdn } = customer;
  return { customerId, nationalId, email, username, password, msisdn };
}

/** Adds the usage that `options` describes. Accounting accepts `daysAgo` values up to 59. */
export async function addUsage({ database, config, radiusClient }, { username, msisdn }, options) {
  const { mobileUsage, networkSessions = [], hasSampleActivity = false } = options;
  const now = Date.now();

  if (mobileUsage && msisdn) {
    const { month } = createCalendar(config.operatorTimeZone).getDay(now);
    insertMobileUsage(database, { ...mobileUsage, msisdn, month, measuredAt: now - HOUR_MS });
  }
  for (const { daysAgo = 0, durationSeconds = 1800, ...session } of networkSessions) {
    await radiusClient.reportFinishedSession({
      ...session,
      username,
      sessionId: randomUUID(),
      eventAt: now - daysAgo * DAY_MS,
      sessionSeconds: durationSeconds,
    });
  }
  if (hasSampleActivity) await reportSampleActivity(radiusClient, username);
}
