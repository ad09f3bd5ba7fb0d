import * as Location from "expo-location";
import { Platform } from "react-native";

import { toPermissionStatus } from "./permissionStatus";

const POSITION_TIMEOUT_MS = 15_000;
const WATCH_DISTANCE_METERS = 10;
// The app explains disabled location services itself, in place of Android's unprompted dialog.
const POSITION_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };

const toPosition = ({ coords }) => ({ lat: coords.latitude, lng: coords.longitude });

// expo-location rejects without the permission, without location services and without a fix.
async function resolvePosition(locationPromise) {
  const location = await locationPromise.catch(() => null);
  return location ? toPosition(location) : null;
}

async function getAccess() {
  const [foreground, background, areServicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Platform.OS === "android" ? Location.getBackgroundPermissionsAsync() : null,
    Location.hasServicesEnabledAsync(),
  ]);
  const isApproximate =
    foreground.android?.accuracy === "coarse" || foreground.ios?.accuracy === "reduced";

  return {
    permission: toPermissionStatus(foreground),
    backgroundPermission: background && toPermissionStatus(background),
    isPrecise: foreground.granted && !isApproximate,
    areServicesEnabled,
  };
}

// Without the foreground permission Android denies the request, and records that as a refusal.
async function requestBackgroundPermission() {
  const { granted } = await Location.getForegroundPermissionsAsync();
  if (granted && Platform.OS === "android") await Location.requestBackgroundPermissionsAsync();
}

async function getCurrentPosition() {
  let timeoutId;
  const timeoutPromise = new Promise((resolve) => {
    timeoutId = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
  });
  const position = await resolvePosition(
    Promise.race([Location.getCurrentPositionAsync(POSITION_OPTIONS), timeoutPromise]),
  );
  clearTimeout(timeoutId);
  return position;
}

function watchPosition(listener) {
  const subscriptionPromise = Location.watchPositionAsync(
    { ...POSITION_OPTIONS, distanceInterval: WATCH_DISTANCE_METERS },
    (location) => listener(toPosition(location)),
  ).catch(() => null);

  return () => {
    subscriptionPromise.then((subscription) => subscription?.remove());
  };
}

/** @returns {import("./types").LocationService} */
export function createLocationService() {
  return {
    getAccess,
    async requestPermission() {
      await Location.requestForegroundPermissionsAsync();
    },
    requestBackgroundPermission,
    getLastKnownPosition: () => resolvePosition(Location.getLastKnownPositionAsync()),
    getCurrentPosition,
    watchPosition,
  };
}
