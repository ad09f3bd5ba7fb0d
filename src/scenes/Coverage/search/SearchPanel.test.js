import { screen } from "@testing-library/react-native";

import { fillField, openTab, pressButton, pressControl } from "../../../../tests/support/actions";
import { findRowLabels, findRowNames, openCoverage } from "../../../../tests/support/coverage";

async function openList(options) {
  await openCoverage(options);
  await pressButton("Show list");
}

it("lists the hotspots by distance", async () => {
  await openList();

  expect(await findRowLabels()).toEqual([
    "Central Library, 12 Market Street, High coverage, 120 m",
    "Mill Bridge, Åvägen 1, Medium coverage, 200 m",
    "Harbour Café, 3 Quay Road, High coverage, 300 m",
  ]);
});

it.each([
  ["no permission", { locationPermission: "blocked" }],
  ["approximate location", { isLocationPrecise: false }],
])("lists no distances with %s", async (_description, deviceState) => {
  await openList({ deviceState });

  expect((await findRowLabels())[0]).toBe("Central Library, 12 Market Street, High coverage");
});

it("searches addresses without their accents", async () => {
  await openCoverage();

  await fillField("Search hotspots", "AVAGEN");

  expect(await findRowNames()).toEqual(["Mill Bridge"]);
});

it("explains a search without results", async () => {
  await openCoverage();

  await fillField("Search hotspots", "airport");

  expect(await screen.findByText("No hotspots found")).toBeOnTheScreen();
});

it("filters the list by high coverage", async () => {
  await openList();

  await pressControl("checkbox", "High coverage");

  expect(await findRowNames()).toEqual(["Central Library", "Harbour Café"]);
});

it("filters the pins by high coverage", async () => {
  await openCoverage();
  const mediumPin = await screen.findByLabelText("Mill Bridge, Medium coverage");

  await pressControl("checkbox", "High coverage");

  expect(mediumPin).not.toBeOnTheScreen();
});

it("keeps a saved hotspot after a relaunch", async () => {
  const app = await openCoverage();
  await pressButton("Harbour Café, High coverage");
  await pressButton("Save hotspot");

  await app.relaunch();
  await openTab("Coverage");
  await pressButton("Show list");
  await pressControl("checkbox", "Saved");

  expect(await findRowNames()).toEqual(["Harbour Café"]);
});

it("explains the Saved filter after the last hotspot is removed from it", async () => {
  await openCoverage();
  await pressButton("Harbour Café, High coverage");
  await pressButton("Save hotspot");
  await pressButton("Remove from saved");
  await pressButton("Close");

  await pressControl("checkbox", "Saved");

  expect(await screen.findByText("No saved hotspots yet")).toBeOnTheScreen();
});
