import { setTimeout } from "node:timers/promises";

import { DateTime } from "luxon";

const BATCH_SIZE = 200;
const BATCH_INTERVAL_MS = 20;

/** Rows whose `column` is less than `cutoff` are deleted. docs/security.md lists these periods. */
function getRetentionRules(now) {
  const subtractDays = (days) => now.minus({ days }).toMillis();
  return [
    { table: "sessions", column: "expires_at", cutoff: now.toMillis() },
    { table: "credential_requests", column: "created_at", cutoff: subtractDays(30) },
    { table: "mail_outbox", column: "completed_at", cutoff: subtractDays(7) },
    { table: "contact_messages", column: "created_at", cutoff: subtractDays(365) },
    { table: "network_sessions", column: "last_event_at", cutoff: subtractDays(90) },
    { table: "devices", column: "last_seen_at", cutoff: subtractDays(90) },
    { table: "daily_usage", column: "date", cutoff: now.minus({ days: 90 }).toISODate() },
    {
      table: "mobile_usage",
      column: "month",
      cutoff: now.minus({ months: 13 }).toISODate({ precision: "month" }),
    },
  ];
}

/** Deletes in short batches, so that requests are handled in between. */
export async function deleteExpiredRows({ database, commit, clock, config, logger }, signal) {
  const now = DateTime.fromMillis(clock.now(), { zone: config.operatorTimeZone });

  for (const { table, column, cutoff } of getRetentionRules(now)) {
    const deleteBatch = database.prepare(`DELETE FROM ${table} WHERE ${column} < ? LIMIT ?`);
    let rowCount = 0;
    while (!signal.aborted) {
      const { changes } = await commit(() => deleteBatch.run(cutoff, BATCH_SIZE));
      rowCount += changes;
      if (changes < BATCH_SIZE) break;
      await setTimeout(BATCH_INTERVAL_MS);
    }
    if (rowCount > 0) logger.info({ table, rowCount }, "expired rows deleted");
  }
}
