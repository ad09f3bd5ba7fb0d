import { formatDistance } from "./formatDistance";

it.each([
  [0, "5 m"],
  [43, "45 m"],
  [123, "120 m"],
  [994, "990 m"],
  [995, "1.0 km"],
  [1120, "1.1 km"],
  [9949, "9.9 km"],
  [9950, "10 km"],
  [25_460, "25 km"],
])("formats %d meters as %s", (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});
