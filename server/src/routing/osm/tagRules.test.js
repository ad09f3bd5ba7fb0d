import { describe, expect, it } from "vitest";
import { getWayKind, getWayName, isBlockingNode, isWalkableWay } from "./tagRules.js";

const DENIED_VALUES = ["no", "private", "agricultural", "forestry", "delivery"];
const GRANTED_VALUES = ["yes", "designated", "permissive"];

describe("isWalkableWay", () => {
  it.each([
    "footway",
    "path",
    "pedestrian",
    "steps",
    "cycleway",
    "track",
    "service",
    "living_street",
    "residential",
    "unclassified",
    "road",
    "tertiary",
    "tertiary_link",
    "secondary",
    "secondary_link",
    "primary",
    "primary_link",
  ])("admits highway=%s", (highway) => {
    expect(isWalkableWay({ highway })).toBe(true);
  });

  it.each([
    { highway: "platform" },
    { railway: "platform" },
    { public_transport: "platform" },
    { man_made: "pier" },
  ])("admits the platform or pier %j", (tags) => {
    expect(isWalkableWay(tags)).toBe(true);
  });

  it("admits a tunnel", () => {
    expect(isWalkableWay({ highway: "footway", tunnel: "yes" })).toBe(true);
  });

  it.each(["motorway", "motorway_link", "trunk", "trunk_link", "bridleway", "busway"])(
    "excludes highway=%s",
    (highway) => {
      expect(isWalkableWay({ highway })).toBe(false);
    },
  );

  it.each(DENIED_VALUES)("excludes a way with access=%s", (access) => {
    expect(isWalkableWay({ highway: "service", access })).toBe(false);
  });

  it.each(DENIED_VALUES)("lets foot=%s override access=yes", (foot) => {
    expect(isWalkableWay({ highway: "service", access: "yes", foot })).toBe(false);
  });

  it.each(GRANTED_VALUES)("lets foot=%s override access=no", (foot) => {
    expect(isWalkableWay({ highway: "service", access: "no", foot })).toBe(true);
  });

  it.each(GRANTED_VALUES)("admits a trunk road with foot=%s", (foot) => {
    expect(isWalkableWay({ highway: "trunk", foot })).toBe(true);
  });

  it.each(GRANTED_VALUES)("admits a bridleway with access=%s", (access) => {
    expect(isWalkableWay({ highway: "bridleway", access })).toBe(true);
  });

  it("excludes a motorway with access=yes", () => {
    expect(isWalkableWay({ highway: "motorway", access: "yes" })).toBe(false);
  });

  it("admits a street with access=destination", () => {
    expect(isWalkableWay({ highway: "residential", access: "destination" })).toBe(true);
  });

  it("excludes a private pier", () => {
    expect(isWalkableWay({ man_made: "pier", access: "private" })).toBe(false);
  });

  it.each(["construction", "proposed", "abandoned", "razed"])(
    "excludes highway=%s even with foot=yes",
    (highway) => {
      expect(isWalkableWay({ highway, foot: "yes" })).toBe(false);
    },
  );

  it("excludes a ferry even with foot=yes", () => {
    expect(isWalkableWay({ route: "ferry", foot: "yes" })).toBe(false);
  });
});

describe("isBlockingNode", () => {
  it.each([
    { barrier: "wall" },
    { barrier: "fence" },
    { barrier: "gate", access: "private" },
    { barrier: "gate", access: "yes", foot: "no" },
  ])("blocks at %j", (tags) => {
    expect(isBlockingNode(tags)).toBe(true);
  });

  it.each([
    { barrier: "gate" },
    { barrier: "bollard" },
    { barrier: "gate", access: "private", foot: "yes" },
    { barrier: "fence", foot: "yes" },
    { entrance: "yes", access: "private" },
  ])("does not block at %j", (tags) => {
    expect(isBlockingNode(tags)).toBe(false);
  });
});

describe("getWayKind", () => {
  it.each([
    [{ highway: "residential" }, "street"],
    [{ highway: "pedestrian" }, "street"],
    [{ highway: "trunk" }, "street"],
    [{ highway: "footway", footway: "sidewalk" }, "path"],
    [{ man_made: "pier" }, "path"],
    [{ highway: "steps" }, "steps"],
    [{ highway: "footway", footway: "crossing" }, "crossing"],
    [{ highway: "cycleway", cycleway: "crossing" }, "crossing"],
  ])("classifies %j as %s", (tags, expectedKind) => {
    expect(getWayKind(tags)).toBe(expectedKind);
  });
});

describe("getWayName", () => {
  it.each([
    [{ highway: "primary", name: "Quay Road", ref: "N230" }, "Quay Road"],
    [{ highway: "primary", ref: "N230" }, "N230"],
    [{ railway: "platform", ref: "4" }, null],
    [{ highway: "footway", footway: "crossing", name: "Quay Road" }, null],
    [{ highway: "service" }, null],
  ])("names %j as %s", (tags, expectedName) => {
    expect(getWayName(tags)).toBe(expectedName);
  });
});
