import { createSimulatedDevice } from "../../dev/standIns";
import { createPositionStore } from "./position";

const POSITION = { lat: 57.7, lng: 11.97 };

let device;

beforeEach(() => {
  device = createSimulatedDevice({
    httpConfig: {},
    initialState: { locationPermission: "granted", position: POSITION },
  });
});

async function launchStore() {
  const store = createPositionStore(device.services);
  await store.getState().refreshPosition();
  return store;
}

it("falls back to the stored position when a relaunch gets no fix", async () => {
  await launchStore();
  device.store.setState({ position: null });

  expect((await launchStore()).getState().position).toEqual(POSITION);
});

it("does not offer the last known position as the current one", async () => {
  const store = await launchStore();
  device.store.setState({ position: null });

  expect(await store.getState().getCurrentPosition()).toBeNull();
});

it("erases the stored position when the permission is revoked", async () => {
  await launchStore();
  device.store.setState({ locationPermission: "blocked" });

  await launchStore();

  expect(JSON.stringify(device.store.getState().keyValueEntries)).not.toContain("57.7");
});

it("follows the device until the watch ends", async () => {
  const store = await launchStore();
  const stopWatching = store.getState().watchPosition();

  device.store.setState({ position: { lat: 58, lng: 12 } });
  stopWatching();
  device.store.setState({ position: { lat: 59, lng: 13 } });

  expect(store.getState().position).toEqual({ lat: 58, lng: 12 });
});
