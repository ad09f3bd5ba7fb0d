import dayjs from "dayjs";

const WARNING_PERCENT = 80;

/** @param {{ bytesDown: number, bytesUp: number }} usage */
export function getTotalBytes({ bytesDown, bytesUp }) {
  return bytesDown + bytesUp;
}

/** False for figures that were cached in an earlier month than that of `now`. */
export function isFromCurrentMonth({ fetchedAt }, now) {
  return !dayjs(fetchedAt).isBefore(now, "month");
}

/**
 * @param {{ usedBytes: number, allowanceBytes: number | null }} mobileUsage
 * @returns {{ percent: number, remainingBytes: number, isNearLimit: boolean } | null} Null
 *   without an allowance.
 */
export function getAllowanceStatus({ usedBytes, allowanceBytes }) {
  if (!allowanceBytes) return null;

  const percent = Math.min(100, Math.round((100 * usedBytes) / allowanceBytes));
  return {
    percent,
    remainingBytes: Math.max(0, allowanceBytes - usedBytes),
    isNearLimit: percent >= WARNING_PERCENT,
  };
}

/**
 * Lists every day of the period, including the days without traffic that the server omits.
 *
 * @param {import("~/network/api").Schemas["HotspotUsage"]} hotspotUsage
 * @returns {{ date: string, totalBytes: number }[]}
 */
export function listDailyTotals({ periodStart, periodEnd, dailyUsage }) {
  const totalsByDate = new Map(dailyUsage.map((day) => [day.date, getTotalBytes(day)]));
  const dayCount = Math.round(dayjs(periodEnd).diff(periodStart, "day", true)) + 1;

  return Array.from({ length: dayCount }, (_, index) => {
    const date = dayjs(periodStart).add(index, "day").format("YYYY-MM-DD");
    return { date, totalBytes: totalsByDate.get(date) ?? 0 };
  });
}
