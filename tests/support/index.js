export * from "./actions";
export * from "./devServerClient";
export * from "./launchApp";
