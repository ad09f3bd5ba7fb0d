import { screen, within } from "@testing-library/react-native";

import { buildAccessPoint, buildFeedPage } from "./accessPoints";
import { fillField, openTab, pressButton } from "./actions";
import { launchSignedInApp } from "./launchApp";

const USER_POSITION = { lat: 57.7046, lng: 11.969 };

/** North of USER_POSITION, in order of distance. */
export const NEARBY_ACCESS_POINTS = [
  { id: "library", name: "Central Library", addressText: "12 Market Street", lat: 57.7057 },
  {
    id: "bridge",
    name: "Mill Bridge",
    addressText: "Åvägen 1",
    lat: 57.7064,
    likelihood: "medium",
  },
  { id: "cafe", name: "Harbour Café", addressText: "3 Quay Road", lat: 57.7073 },
].map((fields) => buildAccessPoint({ lng: 11.969, ...fields }));

/** A server fault that replaces the response of the access point feed. */
export function buildFeedFault(pageFields, count) {
  return {
    type: "respond",
    path: "/access-points",
    status: 200,
    body: buildFeedPage(pageFields),
    count,
  };
}

/** `launchSignedInApp` on the Coverage tab. Without `faults`, the list is NEARBY_ACCESS_POINTS. */
export async function openCoverage(options) {
  const app = await launchSignedInApp({
    faults: [buildFeedFault({ items: NEARBY_ACCESS_POINTS })],
    ...options,
    deviceState: { position: USER_POSITION, ...options?.deviceState },
  });
  await openTab("Coverage");
  return app;
}

export async function openSearchResult(name) {
  await fillField("Search hotspots", name);
  await pressButton(new RegExp(`^${name},`));
}

export async function findSheet() {
  return within(await screen.findByTestId("coverage-sheet"));
}

export async function findRowLabels() {
  const rows = await screen.findAllByTestId("coverage-hotspot-row");
  return rows.map((row) => row.props.accessibilityLabel);
}

export async function findRowNames() {
  return (await findRowLabels()).map((label) => label.split(",")[0]);
}
