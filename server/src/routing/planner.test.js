import polyline from "@mapbox/polyline";
import { describe, expect, it } from "vitest";
import { planOnWays } from "../../test/routing/planOnWays.js";
import { createFootway, createWay } from "../../test/routing/streetNetwork.js";

describe("distance and duration", () => {
  it("walks at 4.8 km/h", async () => {
    const route = await planOnWays([createFootway([0, 0], [1000, 0])], [100, 0], [740, 0]);

    expect(route).toMatchObject({ distanceMeters: 640, durationSeconds: 480 });
  });

  it("walks at half that speed on stairs", async () => {
    const stairs = createWay({ highway: "steps" }, [0, 0], [40, 0]);

    expect(await planOnWays([stairs], [0, 0], [40, 0])).toMatchObject({ durationSeconds: 60 });
  });

  it("includes the straight segments to and from the graph", async () => {
    const route = await planOnWays([createFootway([0, 0], [500, 0])], [100, 30], [300, -20]);

    expect(route.distanceMeters).toBe(250);
  });

  it("has no length when origin and destination coincide on a way", async () => {
    const route = await planOnWays([createFootway([0, 0], [500, 0])], [100, 0], [100, 0]);

    expect(route).toMatchObject({ distanceMeters: 0, durationSeconds: 0 });
  });
});

describe("polyline", () => {
  it("runs from the origin along the way to the destination, with precision 5", async () => {
    const route = await planOnWays(
      [createFootway([200, 200], [200, 0], [0, 0])],
      [100, -10],
      [210, 100],
    );

    expect(polyline.decode(route.polyline, 5)).toEqual([
      [49.99991, 10.0014],
      [50, 10.0014],
      [50, 10.0028],
      [50.0009, 10.0028],
      [50.0009, 10.00294],
    ]);
  });
});

describe("path choice", () => {
  const detour = createFootway([0, 0], [0, 100], [200, 100], [200, 0]);
  const createGatedWay = (gateTags) => ({
    ...createFootway([0, 0], [100, 0], [200, 0]),
    nodeTags: { 1: { barrier: "gate", ...gateTags } },
  });

  it("walks against a one-way street", async () => {
    const oneWay = createWay({ highway: "residential", oneway: "yes" }, [0, 0], [200, 0]);

    const route = await planOnWays([oneWay, detour], [200, 0], [0, 0]);

    expect(route.distanceMeters).toBe(200);
  });

  it("passes a gate without access tags", async () => {
    const route = await planOnWays([createGatedWay({}), detour], [90, 0], [110, 0]);

    expect(route.distanceMeters).toBe(20);
  });

  it("detours around a private gate", async () => {
    const route = await planOnWays(
      [createGatedWay({ access: "private" }), detour],
      [90, 0],
      [110, 0],
    );

    expect(route.distanceMeters).toBe(580);
  });

  it("leaves the edge of both endpoints when another way is shorter", async () => {
    const route = await planOnWays([detour, createFootway([0, 0], [200, 0])], [0, 10], [200, 10]);

    expect(route.distanceMeters).toBe(220);
  });
});

describe("errors", () => {
  const disconnectedWays = [
    createFootway([0, 0], [0, 21_000]),
    createFootway([300, 0], [300, 21_000]),
  ];

  it.each([
    ["origin_unreachable", [-510, 0], [0, 100]],
    ["destination_unreachable", [0, 100], [-510, 0]],
    ["distance_too_long", [0, 0], [0, 20_010]],
    ["no_path", [0, 100], [300, 100]],
  ])("throws %s from %j to %j", async (code, from, to) => {
    await expect(planOnWays(disconnectedWays, from, to)).rejects.toMatchObject({
      status: 422,
      code,
    });
  });

  it("routes just under the 20 km limit", async () => {
    const route = await planOnWays(disconnectedWays, [0, 0], [0, 19_990]);

    expect(route.distanceMeters).toBe(19_990);
  });

  it("throws no_path when the only path is over 100 km long", async () => {
    const ways = [createFootway([0, 0], [0, 60_000]), createFootway([0, 60_000], [900, 0])];

    await expect(planOnWays(ways, [0, 0], [900, 0])).rejects.toMatchObject({ code: "no_path" });
  });
});
