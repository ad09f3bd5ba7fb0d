import { describeStep } from "./describeStep";

const STEP = { maneuver: "left", streetName: "Quay Road", wayKind: "street", bearingDegrees: 90 };

it.each([
  [{ maneuver: "depart" }, "Head east on Quay Road"],
  [{ maneuver: "depart", bearingDegrees: 350 }, "Head north on Quay Road"],
  [{}, "Turn left onto Quay Road"],
  [{ wayKind: "path" }, "Turn left onto Quay Road"],
  [{ streetName: null }, "Turn left"],
  [{ streetName: null, wayKind: "path" }, "Turn left along the path"],
  [{ maneuver: "slight_right", wayKind: "steps" }, "Bear right and take the steps"],
  [{ maneuver: "straight", wayKind: "crossing" }, "Continue and cross the street"],
  [{ maneuver: "arrive" }, "Arrive at Central Library"],
])("formats %j as %j", (fields, expectedInstruction) => {
  expect(describeStep({ ...STEP, ...fields }, "Central Library").instruction).toBe(
    expectedInstruction,
  );
});
