export * from "./actions";
export * from "./describeOnPlatform";
export * from "./devServerClient";
export * from "./fakeClock";
export * from "./fixtures";
export * from "./launchApp";
export * from "./storedState";
