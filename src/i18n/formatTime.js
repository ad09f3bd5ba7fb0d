import dayjs from "dayjs";

import { i18n } from "./index";

/** @typedef {string | number} Timestamp An ISO 8601 string, or milliseconds since the epoch. */

function formatWithPattern(timestamp, patternName) {
  return dayjs(timestamp).format(i18n.t(`time.patterns.${patternName}`));
}

/** @param {Timestamp} timestamp For example "9:12". */
function formatClockTime(timestamp) {
  return formatWithPattern(timestamp, "clock");
}

/** @param {Timestamp} timestamp For example "20 Dec". */
export function formatShortDate(timestamp) {
  return formatWithPattern(timestamp, "shortDate");
}

/** @param {Timestamp} timestamp For example "December". */
export function formatMonthName(timestamp) {
  return formatWithPattern(timestamp, "month");
}

/** Returns "Today", "Yesterday", "20 Dec" or, for another year than that of `now`, "20 Dec 2026". */
export function formatDay(timestamp, now) {
  const day = dayjs(timestamp);
  if (day.isSame(now, "day")) return i18n.t("time.today");
  if (day.add(1, "day").isSame(now, "day")) return i18n.t("time.yesterday");
  return formatWithPattern(timestamp, day.isSame(now, "year") ? "shortDate" : "longDate");
}

/** For example "Yesterday, 18:20". */
export function formatDayAndTime(timestamp, now) {
  return i18n.t("time.dayAndTime", {
    day: formatDay(timestamp, now),
    time: formatClockTime(timestamp),
  });
}

/** Returns the clock time on the day of `now`, and the date otherwise. */
export function formatTimeOrDate(timestamp, now) {
  return dayjs(timestamp).isSame(now, "day")
    ? formatClockTime(timestamp)
    : formatShortDate(timestamp);
}

/** Returns "just now", "2 min ago" or, from one hour on, the time or date. */
export function formatAge(timestamp, now) {
  const minutes = dayjs(now).diff(timestamp, "minute");
  if (minutes < 1) return i18n.t("time.justNow");
  return minutes < 60 ? i18n.t("time.minutesAgo", { minutes }) : formatTimeOrDate(timestamp, now);
}

/** Returns "<1 min", "42 min", "2 h" or "2 h 5 min". */
export function formatDuration(durationSeconds) {
  if (durationSeconds < 60) return i18n.t("time.underOneMinute");

  const totalMinutes = Math.round(durationSeconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t("time.minutes", { minutes });
  return i18n.t(minutes === 0 ? "time.hours" : "time.hoursAndMinutes", { hours, minutes });
}

/** For example "4:05". */
export function formatCountdown(remainingSeconds) {
  const seconds = String(remainingSeconds % 60).padStart(2, "0");
  return `${Math.floor(remainingSeconds / 60)}:${seconds}`;
}
