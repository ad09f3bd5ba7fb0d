import * as Location from "expo-location";
import { Platform } from "react-native";

import { createLocationService } from "./location";

jest.mock("expo-location");

const GRANTED = { granted: true, canAskAgain: true };
const NOT_ASKED = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };
const NATIVE_LOCATION = { coords: { latitude: 57.7, longitude: 11.9 } };

const location = createLocationService();

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(NOT_ASKED);
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
});

describe("access", () => {
  it.each([
    [{ ...GRANTED, android: { accuracy: "fine" } }, "granted", true],
    [{ ...GRANTED, android: { accuracy: "coarse" } }, "granted", false],
    [{ ...GRANTED, ios: { accuracy: "full" } }, "granted", true],
    [{ ...GRANTED, ios: { accuracy: "reduced" } }, "granted", false],
    [{ ...NOT_ASKED, ios: { accuracy: "full" } }, "requestable", false],
    [{ ...BLOCKED, android: { accuracy: "none" } }, "blocked", false],
  ])("maps %j to %s with isPrecise %p", async (response, permission, isPrecise) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await location.getAccess()).toMatchObject({ permission, isPrecise });
  });

  it("reports disabled location services", async () => {
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await location.getAccess()).toMatchObject({ areServicesEnabled: false });
  });

  it.each([
    ["android", "requestable"],
    ["ios", null],
  ])("reports the background permission on %s as %p", async (platform, backgroundPermission) => {
    jest.replaceProperty(Platform, "OS", platform);

    expect(await location.getAccess()).toMatchObject({ backgroundPermission });
  });

  it("requests the foreground permission", async () => {
    await location.requestPermission();

    expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it.each([
    [1, "android", GRANTED],
    [0, "android", NOT_ASKED],
    [0, "ios", GRANTED],
  ])("sends %i background requests on %s after %j", async (requestCount, platform, foreground) => {
    jest.replaceProperty(Platform, "OS", platform);
    Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);

    await location.requestBackgroundPermission();

    expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalledTimes(requestCount);
  });
});

describe("position", () => {
  it.each([
    [NATIVE_LOCATION, { lat: 57.7, lng: 11.9 }],
    [null, null],
  ])("maps the last known location %j to %j", async (nativeLocation, expectedPosition) => {
    Location.getLastKnownPositionAsync.mockResolvedValue(nativeLocation);

    expect(await location.getLastKnownPosition()).toEqual(expectedPosition);
  });

  it("returns the current position", async () => {
    Location.getCurrentPositionAsync.mockResolvedValue(NATIVE_LOCATION);

    expect(await location.getCurrentPosition()).toEqual({ lat: 57.7, lng: 11.9 });
  });

  it("returns null without access", async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error("Not authorized"));

    expect(await location.getCurrentPosition()).toBeNull();
  });

  it("returns null when no fix arrives within 15 s", async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const positionPromise = location.getCurrentPosition();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(await positionPromise).toBeNull();
  });

  it("reports watched positions", () => {
    Location.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
    const listener = jest.fn();
    location.watchPosition(listener);

    Location.watchPositionAsync.mock.lastCall[1](NATIVE_LOCATION);

    expect(listener).toHaveBeenCalledWith({ lat: 57.7, lng: 11.9 });
  });

  it("stops a watch that is cancelled before it has started", async () => {
    const remove = jest.fn();
    Location.watchPositionAsync.mockResolvedValue({ remove });
    const unsubscribe = location.watchPosition(jest.fn());

    unsubscribe();
    await jest.runAllTimersAsync();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
