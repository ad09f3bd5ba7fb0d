import { screen } from "@testing-library/react-native";

import { findField, openTab, pressBackKey, pressButton } from "../../../../tests/support/actions";
import {
  buildFeedFault,
  findRowNames,
  findSheet,
  NEARBY_ACCESS_POINTS,
  openCoverage,
  openSearchResult,
} from "../../../../tests/support/coverage";
import { describeOnPlatform } from "../../../../tests/support/describeOnPlatform";

it("shows the name, address, coverage and distance", async () => {
  await openCoverage();

  await pressButton("Mill Bridge, Medium coverage");

  expect(screen.getByTestId("coverage-sheet")).toHaveTextContent(
    /Mill Bridge.*Åvägen 1.*Medium coverage.*200 m away/,
  );
});

it("lists the access points that share coordinates", async () => {
  const items = NEARBY_ACCESS_POINTS.map((accessPoint) => ({ ...accessPoint, lat: 57.705 }));
  await openCoverage({ faults: [buildFeedFault({ items })] });

  await pressButton("3 hotspots");

  expect(await findRowNames()).toEqual(["Central Library", "Mill Bridge", "Harbour Café"]);
});

it("names the hotspot in a problem report", async () => {
  await openCoverage();
  await openSearchResult("Harbour Café");

  await pressButton("Report a problem");

  expect(await findField("Message")).toHaveDisplayValue(
    /^Problem with the hotspot Harbour Café, 3 Quay Road \(cafe\):/,
  );
});

it("opens each time that the nearest hotspot is pressed on Home", async () => {
  await openCoverage();
  await openTab("Home");
  await pressButton("Central Library, Nearest hotspot · 120 m");
  await pressButton("Close");
  await openTab("Home");

  await pressButton("Central Library, Nearest hotspot · 120 m");

  expect((await findSheet()).getByText("Central Library")).toBeOnTheScreen();
});

it("stays closed on returning to the tab that Home opened it in", async () => {
  await openCoverage();
  await openTab("Home");
  await pressButton(/Nearest hotspot/);
  await pressButton("Close");

  await openTab("Account");
  await openTab("Coverage");

  expect(screen.queryByTestId("coverage-sheet")).not.toBeOnTheScreen();
});

describeOnPlatform("android", () => {
  it("closes on the back button without leaving the tab", async () => {
    await openCoverage();
    await pressButton("Mill Bridge, Medium coverage");

    await pressBackKey();

    expect(screen.queryByTestId("coverage-sheet")).not.toBeOnTheScreen();
    expect(screen.getByRole("tab", { name: "Coverage" })).toBeSelected();
  });
});
