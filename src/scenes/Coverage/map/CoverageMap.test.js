import { screen, waitFor } from "@testing-library/react-native";
import { View } from "react-native";

import { createMapStandIn } from "../../../../dev/map";
import { openTab, pressButton } from "../../../../tests/support/actions";
import { findRowNames, openCoverage } from "../../../../tests/support/coverage";
import { advanceClock, installFakeClock } from "../../../../tests/support/fakeClock";

const ALL_NAMES = ["Central Library", "Mill Bridge", "Harbour Café"];
const LIBRARY_PIN = "Central Library, High coverage";

/** Opens the tab with a MapView mock, which renders the stand-in unless `renderMap` is given. */
async function openMap({ renderMap, isConfigured = true, ...options } = {}) {
  const standIn = createMapStandIn({});
  const renderStandIn = (props) => <standIn.MapView {...props} />;
  const MapView = jest.fn(renderMap ?? renderStandIn);
  const app = await openCoverage({
    ...options,
    services: { map: { ...standIn, isConfigured, MapView } },
  });
  await screen.findByLabelText("Search hotspots");
  return { ...app, MapView, renderStandIn };
}

function waitForCameraAt({ MapView }, latitude, longitude) {
  return waitFor(() =>
    expect(MapView.mock.lastCall[0].targetRegion).toMatchObject({ latitude, longitude }),
  );
}

function throwMapError() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  throw new Error("The map failed to render");
}

afterEach(() => console.error.mockRestore?.());

describe("leaving the tab", () => {
  const HIDDEN_INCLUDED = { includeHiddenElements: true };

  it("unmounts a map that is still loading", async () => {
    await openMap({ renderMap: () => <View testID="loading-map" /> });
    await screen.findByTestId("loading-map");

    await openTab("Home");

    expect(screen.queryByTestId("loading-map", HIDDEN_INCLUDED)).toBeNull();
  });

  it("keeps a map that has loaded", async () => {
    await openMap();
    await screen.findByLabelText(LIBRARY_PIN);

    await openTab("Home");

    expect(screen.queryByLabelText(LIBRARY_PIN, HIDDEN_INCLUDED)).not.toBeNull();
  });
});

describe("the list fallback", () => {
  it("never mounts a map that has no key", async () => {
    const { MapView } = await openMap({ isConfigured: false });

    expect(await findRowNames()).toEqual(ALL_NAMES);
    expect(MapView).not.toHaveBeenCalled();
  });

  it("replaces a map that throws", async () => {
    await openMap({ renderMap: throwMapError });

    expect(await findRowNames()).toEqual(ALL_NAMES);
  });

  it("replaces a map that has not loaded after 15 seconds", async () => {
    installFakeClock();
    await openMap({ renderMap: () => null });

    await advanceClock(15_000);

    expect(
      screen.getByText("The map couldn’t load. Here are the nearest hotspots."),
    ).toBeOnTheScreen();
  });

  it("mounts the map again on Retry", async () => {
    const { MapView, renderStandIn } = await openMap({ renderMap: throwMapError });
    MapView.mockImplementation(renderStandIn);

    await pressButton("Retry");

    expect(await screen.findByLabelText(LIBRARY_PIN)).toBeOnTheScreen();
  });
});

describe("Locate me", () => {
  it("centers the map on the user", async () => {
    const app = await openMap();
    await app.setDeviceState({ position: { lat: 58, lng: 12.5 } });

    await pressButton("Locate me");

    await waitForCameraAt(app, 58, 12.5);
  });

  it("centers the map once the permission is granted", async () => {
    const app = await openMap({ deviceState: { locationPermission: "requestable" } });

    await pressButton("Locate me");
    await pressButton("Allow");

    await waitForCameraAt(app, 57.7046, 11.969);
  });

  it.each([
    [{ locationPermission: "blocked" }, "Settings", "settings:app"],
    [{ areLocationServicesEnabled: false }, "Turn on", "settings:location"],
  ])("with %j offers %s", async (deviceState, label, expectedLink) => {
    const app = await openMap({ deviceState });

    await pressButton("Locate me");
    await pressButton(label);

    expect(app.getDeviceState().openedLinks).toEqual([expectedLink]);
  });

  it("reports a missing fix", async () => {
    await openMap({ deviceState: { position: null } });

    await pressButton("Locate me");

    expect(await screen.findByText(/^We couldn’t find your position/)).toBeOnTheScreen();
  });
});
