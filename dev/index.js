import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import { createBrowserRoot } from "./preview/createBrowserRoot";
import { createSimulatedApp } from "./preview/createSimulatedApp";

registerRootComponent(
  Platform.OS === "web" ? createBrowserRoot() : createSimulatedApp().SimulatedApp,
);
