import { useFonts } from "expo-font";
import ErrorBoundary from "react-native-error-boundary";

import { Navigation } from "~/navigation/Navigation";
import { STORAGE_KEYS } from "~/storage/storageKeys";
import { FONT_ASSETS } from "~/theme";

import { BackgroundTasks } from "./BackgroundTasks";
import { CrashFallback } from "./CrashFallback";
import { RuntimeProvider } from "./RuntimeProvider";
import { UiProviders } from "./UiProviders";

/** @param {{ services: import("~/device/types").Services }} props */
export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const canRenderText = areFontsLoaded || fontError !== null;

  function handleCrash() {
    services.appLifecycle.hideSplashScreen();
    // A cached response of the wrong shape would crash every restart as well.
    services.keyValueStorage.removeItem(STORAGE_KEYS.queryCache);
  }

  return (
    <UiProviders>
      <ErrorBoundary FallbackComponent={CrashFallback} onError={handleCrash}>
        <RuntimeProvider services={services}>
          <BackgroundTasks />
          {canRenderText && <Navigation onReady={services.appLifecycle.hideSplashScreen} />}
        </RuntimeProvider>
      </ErrorBoundary>
    </UiProviders>
  );
}
