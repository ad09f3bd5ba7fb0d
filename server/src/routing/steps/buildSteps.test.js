import { describe, expect, it } from "vitest";
import { describeSteps, planOnWays } from "../../../test/routing/planOnWays.js";
import { assertForRandomRoutes } from "../../../test/routing/randomRoutes.js";
import { createFootway, createStreet } from "../../../test/routing/streetNetwork.js";
import { buildSteps } from "./buildSteps.js";

const QUAY_ROAD = createStreet("Quay Road", [0, 0], [100, 0], [300, 0]);

describe("fields", () => {
  it("describes the departure, each turn and the arrival", async () => {
    const ways = [QUAY_ROAD, createStreet("Mill Bridge", [100, 0], [100, 280])];

    const { steps } = await planOnWays(ways, [0, 0], [100, 280]);

    expect(steps).toMatchObject([
      { maneuver: "depart", streetName: "Quay Road", distanceMeters: 100, bearingDegrees: 90 },
      { maneuver: "left", streetName: "Mill Bridge", distanceMeters: 280, bearingDegrees: 0 },
      { maneuver: "arrive", streetName: "Mill Bridge", distanceMeters: 0, bearingDegrees: 0 },
    ]);
  });

  it("points across the street when the route only crosses it", async () => {
    const { steps } = await planOnWays([QUAY_ROAD], [50, 10], [50, -10]);

    expect(steps[0]).toMatchObject({ distanceMeters: 20, bearingDegrees: 180 });
  });

  it("has distances that add up to the route's", async () => {
    await assertForRandomRoutes(({ graph, line }) => {
      const totalMeters = buildSteps(graph, line).reduce(
        (sum, step) => sum + step.distanceMeters,
        0,
      );

      expect(totalMeters).toBe(Math.round(line.offsets.at(-1)));
    });
  });
});

describe("turns", () => {
  it("omits a bend without a junction", async () => {
    const ways = [createFootway([0, 0], [100, 0]), createFootway([100, 0], [100, 100])];

    expect(await describeSteps(ways, [100, 100])).toEqual(["depart path 200"]);
  });

  it("reports a turn at a junction of unnamed paths", async () => {
    const ways = [createFootway([0, 0], [100, 0], [200, 0]), createFootway([100, 0], [100, -100])];

    expect(await describeSteps(ways, [100, -100])).toEqual(["depart path 100", "right path 100"]);
  });

  it("reports a turn at a junction where the street keeps its name", async () => {
    const ways = [QUAY_ROAD, createStreet("Quay Road", [100, 0], [100, 100])];

    expect(await describeSteps(ways, [100, 100])).toEqual([
      "depart Quay Road 100",
      "left Quay Road 100",
    ]);
  });

  it("reports the branch at a shallow fork of unnamed paths", async () => {
    const ways = [createFootway([0, 0], [100, 0], [196, 28]), createFootway([100, 0], [196, -28])];

    expect(await describeSteps(ways, [196, 28])).toEqual([
      "depart path 100",
      "slight_left path 100",
    ]);
  });

  it("reports a slight turn of a street where another leads straight on", async () => {
    const ways = [
      createStreet("Quay Road", [0, 0], [100, 0], [180, 60]),
      createStreet("Mill Lane", [100, 0], [200, 0]),
    ];

    expect(await describeSteps(ways, [180, 60])).toEqual([
      "depart Quay Road 100",
      "slight_left Quay Road 100",
    ]);
  });

  it("gives a long segment from the graph to the destination its own step", async () => {
    expect(await describeSteps([QUAY_ROAD], [200, 120])).toEqual([
      "depart Quay Road 200",
      "left street 120",
    ]);
  });

  it("adds a short segment from the graph to the last step", async () => {
    expect(await describeSteps([QUAY_ROAD], [200, 30])).toEqual(["depart Quay Road 230"]);
  });
});
