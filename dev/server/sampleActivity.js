import { hash } from "node:crypto";

import { DAY_MS, HOUR_MS } from "../../server/src/lib/time.js";

const HISTORY_DAY_COUNT = 35;
const MEBIBYTE = 1024 ** 2;

const PHONE = "DA:A1:19:5E:7C:42";
const LAPTOP = "3C:22:FB:90:1D:B7";
// The tablet has retried an old password for the last three days.
const TABLET = "6E:04:C8:27:F3:9A";
const TABLET_REJECTION_MS = 3 * DAY_MS;

// endHour is in UTC. Each session's duration and volume vary around the typical values.
const WEEKDAY_PATTERNS = [
  { macAddress: PHONE, probability: 0.9, endHour: 6, minutes: 25, mebibytes: 17 },
  { macAddress: LAPTOP, probability: 0.25, endHour: 11, minutes: 50, mebibytes: 70 },
  { macAddress: PHONE, probability: 0.75, endHour: 16, minutes: 35, mebibytes: 28 },
];
const WEEKEND_PATTERNS = [
  { macAddress: PHONE, probability: 0.6, endHour: 10, minutes: 45, mebibytes: 35 },
  { macAddress: TABLET, probability: 1, endHour: 14, minutes: 70, mebibytes: 80 },
];

/** A number in [0, 1) that depends only on `seed`, so a later start sends exact duplicates. */
function getSeededFraction(seed) {
  return hash("sha256", seed, "buffer").readUInt32BE() / 2 ** 32;
}

function buildDaySessions(dayStart) {
  const isWeekend = [0, 6].includes(new Date(dayStart).getUTCDay());

  return (isWeekend ? WEEKEND_PATTERNS : WEEKDAY_PATTERNS).flatMap((pattern) => {
    const sessionId = `${dayStart}-${pattern.endHour}`;
    const getFraction = (name) => getSeededFraction(`${sessionId}-${name}`);
    if (getFraction("occurrence") >= pattern.probability) return [];

    const scale = 0.3 + 1.4 * getFraction("scale");
    const byteCount = pattern.mebibytes * MEBIBYTE * scale;
    return {
      sessionId,
      macAddress: pattern.macAddress,
      eventAt: dayStart + (pattern.endHour + getFraction("time")) * HOUR_MS,
      sessionSeconds: Math.round(pattern.minutes * 60 * scale),
      bytesDown: Math.round(byteCount * 0.84),
      bytesUp: Math.round(byteCount * 0.16),
    };
  });
}

/** Reports about 2 GB in 30 days from three devices, of which one is now rejected. */
export async function reportSampleActivity(radiusClient, username) {
  const now = Date.now();
  const todayStart = now - (now % DAY_MS);
  const getEndTime = (macAddress) => (macAddress === TABLET ? now - TABLET_REJECTION_MS : now);
  const sessions = Array.from(
    { length: HISTORY_DAY_COUNT },
    (_, index) => todayStart - index * DAY_MS,
  )
    .flatMap(buildDaySessions)
    .filter(({ eventAt, macAddress }) => eventAt < getEndTime(macAddress));

  await Promise.all(
    sessions.map((session) => radiusClient.reportFinishedSession({ ...session, username })),
  );
  await radiusClient.authenticateDevice({ username, password: "previous-1", macAddress: TABLET });
}
