import { screen } from "@testing-library/react-native";

import { SECURE_STORAGE_KEYS, STORAGE_KEYS } from "~/storage/storageKeys";

import { launchApp, launchSignedInApp, pressButton } from "../support";

describe("corrupt storage", () => {
  beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => {}));
  beforeEach(() => jest.spyOn(console, "warn").mockImplementation(() => {}));
  afterEach(() => [console.error, console.warn].forEach((spy) => spy.mockRestore()));

  function createEntries(keys, value) {
    return Object.fromEntries(Object.values(keys).map((key) => [key, value]));
  }

  it.each([
    '{"state":',
    "null",
    '{"state":7,"version":1}',
    '{"state":{"session":{},"messages":[null],"setupState":[],"lockedUntil":"x"},"version":1}',
  ])("starts the app when every stored value is %s", async (value) => {
    await launchApp({
      deviceState: {
        keyValueEntries: createEntries(STORAGE_KEYS, value),
        secureEntries: createEntries(SECURE_STORAGE_KEYS, value),
      },
    });

    expect(screen.getByText("Your Wi-Fi, all over town")).toBeOnTheScreen();
  });

  it("recovers on restart from a cached response that crashes the app", async () => {
    const app = await launchSignedInApp({
      faults: [{ type: "respond", path: "/networks", status: 200, body: {} }],
    });
    await screen.findByText("Something went wrong");
    await app.server.setFaults();

    await pressButton("Restart");

    expect(await screen.findByText("Hotspot data")).toBeOnTheScreen();
  });
});
