import * as SplashScreen from "expo-splash-screen";
import { AppState } from "react-native";

import { createAppLifecycle } from "./appLifecycle";

jest.mock("expo-splash-screen", () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

function subscribeWhileActive() {
  AppState.currentState = "active";
  const removeSubscription = jest.fn();
  AppState.addEventListener.mockReturnValue({ remove: removeSubscription });
  const listener = jest.fn();
  const unsubscribe = createAppLifecycle().subscribe(listener);
  const emitAppState = AppState.addEventListener.mock.lastCall[1];
  return { listener, emitAppState, unsubscribe, removeSubscription };
}

beforeEach(() => jest.clearAllMocks());

it("keeps the splash screen visible at launch", () => {
  createAppLifecycle();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

it("hides the splash screen on request", () => {
  createAppLifecycle().hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

it("reports each move between foreground and background once", () => {
  const { listener, emitAppState } = subscribeWhileActive();

  emitAppState("inactive");
  emitAppState("background");
  emitAppState("active");

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it("removes its AppState subscription on unsubscribe", () => {
  const { unsubscribe, removeSubscription } = subscribeWhileActive();

  unsubscribe();

  expect(removeSubscription).toHaveBeenCalledTimes(1);
});
