import { DateTime } from "luxon";

/** Maps timestamps to days in `timeZone`. Zone arithmetic is slow, so the last day is cached. */
export function createCalendar(timeZone) {
  let cachedDay = null;

  return {
    getDay(timestamp) {
      if (!cachedDay || timestamp < cachedDay.startsAt || timestamp > cachedDay.endsAt) {
        cachedDay = describeDay(DateTime.fromMillis(timestamp, { zone: timeZone }));
      }
      return cachedDay;
    },
  };
}

function describeDay(dateTime) {
  return {
    ...describeStartOfDay(dateTime),
    endsAt: dateTime.endOf("day").toMillis(),
    month: dateTime.toISODate({ precision: "month" }),
    periodStarts: {
      month: describeStartOfDay(dateTime.startOf("month")),
      last30days: describeStartOfDay(dateTime.minus({ days: 29 })),
    },
  };
}

function describeStartOfDay(dateTime) {
  return { date: dateTime.toISODate(), startsAt: dateTime.startOf("day").toMillis() };
}
