import { afterEach, describe, expect, it, vi } from "vitest";

import { createLoginThrottle } from "./loginThrottle.js";

const ATTEMPT = { username: "wifi.customer", source: "device-1", password: "correct-1" };
const acceptPassword = async () => "account";

async function failAttempts(throttle, count, getPassword = (index) => `guess-${index}`) {
  for (let index = 0; index < count; index++) {
    await throttle.runAttempt({ ...ATTEMPT, password: getPassword(index) }, async () => null);
  }
}

afterEach(() => vi.useRealTimers());

describe("login throttle", () => {
  it("refuses even the correct password after 10 different wrong ones", async () => {
    vi.useFakeTimers();
    const throttle = createLoginThrottle();
    await failAttempts(throttle, 10);

    await expect(throttle.runAttempt(ATTEMPT, acceptPassword)).rejects.toMatchObject({
      status: 429,
      retryAfterSeconds: 600,
    });
  });

  it("accepts attempts again after 10 minutes", async () => {
    vi.useFakeTimers();
    const throttle = createLoginThrottle();
    await failAttempts(throttle, 10);

    vi.advanceTimersByTime(600_000);

    expect(await throttle.runAttempt(ATTEMPT, acceptPassword)).toBe("account");
  });

  it("does not throttle another username from the same source", async () => {
    const throttle = createLoginThrottle();
    await failAttempts(throttle, 10);

    expect(await throttle.runAttempt({ ...ATTEMPT, username: "other" }, acceptPassword)).toBe(
      "account",
    );
  });

  it("counts a repeated wrong password once", async () => {
    const throttle = createLoginThrottle();
    await failAttempts(throttle, 50, () => "previous-1");

    expect(await throttle.runAttempt(ATTEMPT, acceptPassword)).toBe("account");
  });

  it("resets the count after a correct password", async () => {
    const throttle = createLoginThrottle();
    await failAttempts(throttle, 9);
    await throttle.runAttempt(ATTEMPT, acceptPassword);
    await failAttempts(throttle, 9);

    expect(await throttle.runAttempt(ATTEMPT, acceptPassword)).toBe("account");
  });

  it("does not count an attempt whose verification threw", async () => {
    const throttle = createLoginThrottle();
    await failAttempts(throttle, 9);
    await Promise.allSettled([
      throttle.runAttempt(ATTEMPT, () => Promise.reject(new Error("overloaded"))),
    ]);

    expect(await throttle.runAttempt(ATTEMPT, acceptPassword)).toBe("account");
  });
});
