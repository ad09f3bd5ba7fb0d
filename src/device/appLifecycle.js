import * as SplashScreen from "expo-splash-screen";
import { AppState } from "react-native";

// iOS's "inactive" counts as background, because Control Centre can change the Wi-Fi network.
function subscribe(listener) {
  let wasActive = AppState.currentState === "active";
  const subscription = AppState.addEventListener("change", (appState) => {
    const isActive = appState === "active";
    if (isActive === wasActive) return;
    wasActive = isActive;
    listener(isActive);
  });
  return () => subscription.remove();
}

/**
 * Keeps the splash screen visible until `hideSplashScreen` is called.
 *
 * @returns {import("./types").AppLifecycle}
 */
export function createAppLifecycle() {
  SplashScreen.preventAutoHideAsync();
  return { subscribe, hideSplashScreen: () => SplashScreen.hide() };
}
