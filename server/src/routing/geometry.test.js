import { expect, it } from "vitest";
import { measureBearing, measureDistance, measureTurn } from "./geometry.js";

it.each([
  [[0, 0], [0.01, 0], 1112],
  [[60, 10], [60, 10.01], 556],
  [[0, 179.995], [0, -179.995], 1112],
])("measures the distance from %j to %j as %i m", (from, to, expectedMeters) => {
  expect(measureDistance(from, to)).toBeCloseTo(expectedMeters, 0);
});

it.each([
  [[60.001, 10], 0],
  [[60.001, 10.002], 45],
  [[60, 9.999], 270],
])("measures the bearing from [60,10] to %j as %i degrees", (to, expectedDegrees) => {
  expect(measureBearing([60, 10], to)).toBeCloseTo(expectedDegrees);
});

it.each([
  [350, 10, 20],
  [10, 350, -20],
  [450, 0, -90],
])("measures the turn from bearing %i to %i as %i degrees", (from, to, expectedDegrees) => {
  expect(measureTurn(from, to)).toBe(expectedDegrees);
});
