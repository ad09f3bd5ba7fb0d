import { screen } from "@testing-library/react-native";

import { openTab, pressButton } from "../../../tests/support/actions";
import {
  buildFeedFault,
  NEARBY_ACCESS_POINTS,
  openCoverage,
} from "../../../tests/support/coverage";

const LIBRARY_PIN = "Central Library, High coverage";

it("shows the progress of the first download", async () => {
  const firstPage = { items: NEARBY_ACCESS_POINTS, hasMore: true, totalCount: 1200 };

  await openCoverage({
    faults: [buildFeedFault(firstPage, 1), { type: "hang", path: "/access-points" }],
  });

  expect(await screen.findByText("3 of 1,200")).toBeOnTheScreen();
});

it("downloads the list when the connection returns", async () => {
  const app = await openCoverage({ deviceState: { isAirplaneMode: true } });
  await screen.findByText(/^Connect once to download the hotspots/);

  await app.setDeviceState({ isAirplaneMode: false });

  expect(await screen.findByLabelText(LIBRARY_PIN)).toBeOnTheScreen();
});

it("retries a failed download on request", async () => {
  const app = await openCoverage({
    faults: [{ type: "respond", path: "/access-points", status: 500 }],
  });
  await screen.findByRole("button", { name: "Try again", disabled: false });
  await app.server.setFaults(buildFeedFault({ items: NEARBY_ACCESS_POINTS }));

  await pressButton("Try again");

  expect(await screen.findByLabelText(LIBRARY_PIN)).toBeOnTheScreen();
});

it("explains an empty list", async () => {
  await openCoverage({ faults: [buildFeedFault({ serviceRegion: null })] });

  expect(await screen.findByText("No hotspots yet")).toBeOnTheScreen();
});

it("shows the stored list with its age after an offline relaunch", async () => {
  const app = await openCoverage();
  await screen.findByLabelText(LIBRARY_PIN);

  await app.relaunch({ isAirplaneMode: true });
  await openTab("Coverage");

  expect(await screen.findByLabelText(LIBRARY_PIN)).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
});
