import { formatAge, formatCountdown, formatDayAndTime, formatDuration } from "./formatTime";

const NOW = new Date("2027-01-08T12:00:00").getTime();

it.each([
  ["2027-01-08T12:00:20", "just now"],
  ["2027-01-08T11:59:01", "just now"],
  ["2027-01-08T11:58:00", "2 min ago"],
  ["2027-01-08T08:05:00", "8:05"],
  ["2027-01-07T23:00:00", "7 Jan"],
])("formats the age of %s as %p", (timestamp, expected) => {
  expect(formatAge(timestamp, NOW)).toBe(expected);
});

it.each([
  ["2027-01-08T00:00:00", "Today, 0:00"],
  ["2027-01-07T18:20:00", "Yesterday, 18:20"],
  ["2027-01-02T09:05:00", "2 Jan, 9:05"],
  ["2026-12-20T09:05:00", "20 Dec 2026, 9:05"],
])("formats %s as %p", (timestamp, expected) => {
  expect(formatDayAndTime(timestamp, NOW)).toBe(expected);
});

it.each([
  [59, "<1 min"],
  [2520, "42 min"],
  [3590, "1 h"],
  [7500, "2 h 5 min"],
])("formats a duration of %d s as %p", (durationSeconds, expected) => {
  expect(formatDuration(durationSeconds)).toBe(expected);
});

it("pads the seconds of a countdown", () => {
  expect(formatCountdown(245)).toBe("4:05");
});
