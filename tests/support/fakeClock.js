import { act } from "@testing-library/react-native";

/** Installs timers that a test can advance, and that otherwise follow real time for real I/O. */
export function installFakeClock() {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ["nextTick", "setImmediate", "clearImmediate", "queueMicrotask"],
  });
}

export function advanceClock(durationMs) {
  return act(async () => jest.advanceTimersByTime(durationMs));
}

/** Moves the date without running timers, as happens while the app is suspended or closed. */
export function skipTime(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}
