import { screen } from "@testing-library/react-native";

import {
  launchSignedInApp,
  openAccountLink,
  pressButton,
  pullToRefresh,
  waitUntilCached,
} from "../../../tests/support";

const MAC_ADDRESS = "DA:A1:19:5E:7C:42";

async function launchActivityWithOneDevice() {
  const networkSession = {
    daysAgo: 1,
    bytesDown: 40 * 1024 ** 2,
    bytesUp: 2 * 1024 ** 2,
    durationSeconds: 1500,
    macAddress: MAC_ADDRESS,
  };
  const app = await launchSignedInApp({ customer: { networkSessions: [networkSession] } });
  await openAccountLink("Devices and activity");
  await screen.findByText("Recent connections");
  return app;
}

it("lists a device with its data", async () => {
  await launchActivityWithOneDevice();

  expect(screen.getByTestId("activity-device-list")).toHaveTextContent(
    /Device 7C:42Last used: .+42 MB/,
  );
});

it("lists a network session with its time, duration and data", async () => {
  await launchActivityWithOneDevice();

  expect(screen.getByTestId("activity-session-list")).toHaveTextContent(
    /, \d+:\d\d25 min · Device 7C:4242 MB$/,
  );
});

it("warns about a device that retries an old password", async () => {
  const { server, customer } = await launchActivityWithOneDevice();
  await server.authenticateOnNetwork({
    ...customer,
    password: "previous1",
    macAddress: MAC_ADDRESS,
  });

  await pullToRefresh();

  expect(await screen.findByText("This device can’t connect")).toBeOnTheScreen();
});

it("shows the cached activity with its badge when offline", async () => {
  const app = await launchActivityWithOneDevice();
  await waitUntilCached(app, "activity");
  await app.relaunch({ isAirplaneMode: true });

  await openAccountLink("Devices and activity");

  expect(screen.getByText("Device 7C:42")).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
});

it("shows an error when offline without a cache", async () => {
  await launchSignedInApp({ deviceState: { isAirplaneMode: true } });

  await openAccountLink("Devices and activity");

  expect(await screen.findByText("Couldn’t load your activity")).toBeOnTheScreen();
});

it("leads from the empty state to Coverage", async () => {
  await launchSignedInApp();
  await openAccountLink("Devices and activity");

  await pressButton("Find a hotspot");

  expect(await screen.findByRole("tab", { name: "Coverage" })).toBeSelected();
});
