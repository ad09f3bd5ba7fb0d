import { expect, it } from "vitest";
import { classifyTurn } from "./maneuvers.js";

it.each([
  [0, "straight"],
  [-30, "straight"],
  [31, "slight_right"],
  [-45, "slight_left"],
  [90, "right"],
  [-90, "left"],
  [150, "sharp_right"],
  [-150, "sharp_left"],
  [175, "u_turn"],
  [-180, "u_turn"],
])("classifies %i degrees as %s", (turnDegrees, expectedManeuver) => {
  expect(classifyTurn(turnDegrees)).toBe(expectedManeuver);
});

it("gives a nearly straight branch the side of the fork", () => {
  expect(classifyTurn(5, "left")).toBe("slight_left");
});
