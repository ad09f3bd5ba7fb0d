import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import MapView, { Marker, Polyline } from "react-native-maps";
import Supercluster from "supercluster";

import { buildAccessPointGrid } from "../../../tests/support/accessPoints";
import { pressButton } from "../../../tests/support/actions";
import { buildFeedFault, openCoverage, openSearchResult } from "../../../tests/support/coverage";
import { createMapService } from ".";

jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({}));
// On iOS the library checks for the Google SDK's view manager while it is being imported.
jest.mock("react-native-maps", () => {
  require("react-native").UIManager.hasViewManagerConfig = (name) => name === "AIRGoogleMap";
  return jest.requireActual("react-native-maps");
});

const CITY_REGION = { latitude: 57.71, longitude: 11.98, latitudeDelta: 0.1, longitudeDelta: 0.1 };

const getMapProps = () => screen.UNSAFE_getByType(MapView).props;
const listMarkerProps = () => screen.UNSAFE_queryAllByType(Marker).map((marker) => marker.props);
const listMarkerLabels = () => listMarkerProps().map((props) => props.accessibilityLabel);

async function emitMapEvent(handlerName, nativeEvent) {
  const map = await screen.findByTestId("coverage-map");
  await act(async () => map.props[handlerName]({ nativeEvent }));
}

const moveCamera = (region) => emitMapEvent("onRegionChangeComplete", { region });

function pressMarker(label) {
  return act(async () => fireEvent.press(screen.getByLabelText(label), { stopPropagation() {} }));
}

async function openGoogleMap(options) {
  const app = await openCoverage({
    ...options,
    services: { map: createMapService({ isConfigured: true }) },
  });
  await emitMapEvent("onMapReady");
  await emitMapEvent("onMapLoaded");
  return app;
}

it("starts Google Maps at the user's position", async () => {
  await openGoogleMap();

  expect(getMapProps()).toMatchObject({
    provider: "google",
    showsUserLocation: true,
    initialRegion: { latitude: 57.7046, longitude: 11.969 },
  });
});

it("opens the detail when a native marker is pressed", async () => {
  await openGoogleMap();

  await pressMarker("Harbour Café, High coverage");

  expect(screen.getByText("3 Quay Road")).toBeOnTheScreen();
});

it("counts aggregated access points in the clusters", async () => {
  await openGoogleMap({ faults: [buildFeedFault({ items: buildAccessPointGrid(25, 0.001) })] });

  await moveCamera(CITY_REGION);

  expect(listMarkerLabels().reduce((sum, label) => sum + (parseInt(label, 10) || 1), 0)).toBe(625);
});

it("zooms to a pressed cluster", async () => {
  const animateToRegion = jest.spyOn(MapView.prototype, "animateToRegion").mockClear();
  await openGoogleMap();
  await moveCamera(CITY_REGION);

  await pressMarker("3 hotspots");

  await waitFor(() => expect(animateToRegion.mock.lastCall[0].latitude).toBeCloseTo(57.7065, 5));
});

it("accepts the negative span that Android reports across the antimeridian", async () => {
  await openGoogleMap();

  await moveCamera({ latitude: 50, longitude: 100, latitudeDelta: 60, longitudeDelta: -180 });

  expect(listMarkerLabels()).toEqual(["3 hotspots"]);
});

it("recovers when the camera stops while the clusters are being replaced", async () => {
  await openGoogleMap();
  await moveCamera(CITY_REGION);
  const staleHandler = getMapProps().onRegionChangeComplete;
  await moveCamera({ ...CITY_REGION, latitude: 40 });

  await act(async () => staleHandler(CITY_REGION));

  expect(listMarkerLabels()).toEqual(["3 hotspots"]);
});

it("stops redrawing a marker after it is mounted", async () => {
  await openGoogleMap();

  await waitFor(() => expect(listMarkerProps()[0].tracksViewChanges).toBe(false));
});

it("does not rebuild the clusters when the user moves", async () => {
  const app = await openGoogleMap();
  const loadClusters = jest.spyOn(Supercluster.prototype, "load");

  await app.setDeviceState({ position: { lat: 57.7047, lng: 11.969 } });

  expect(loadClusters).not.toHaveBeenCalled();
});

it("draws the route from the user to the access point", async () => {
  await openGoogleMap({ faults: [] });
  await openSearchResult("Järntorget Tram Stop");

  await pressButton("Route");

  await screen.findByTestId("coverage-route-line");
  const { coordinates } = screen.UNSAFE_getAllByType(Polyline)[0].props;
  expect([coordinates[0], coordinates.at(-1)]).toEqual([
    { latitude: 57.7046, longitude: 11.969 },
    { latitude: 57.69995, longitude: 11.9529 },
  ]);
});
