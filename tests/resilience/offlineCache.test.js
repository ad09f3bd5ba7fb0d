import { screen, waitFor, within } from "@testing-library/react-native";

import { DAY_MS, MINUTE_MS, SECOND_MS } from "~/lib/durations";
import { STORAGE_KEYS } from "~/storage/storageKeys";

import {
  advanceClock,
  createMobileCustomerOptions,
  CUSTOMER_WITH_USAGE,
  installFakeClock,
  launchSignedInApp,
  openTab,
  pullToRefresh,
  skipTime,
  waitUntilCached,
} from "../support";

async function launchWithCachedUsage() {
  installFakeClock();
  const app = await launchSignedInApp({ customer: CUSTOMER_WITH_USAGE });
  await waitUntilCached(app, "hotspotUsage");
  return app;
}

const getMonthTotal = () => within(screen.getByTestId("home-hotspot-month"));

function waitForRequestCount({ server }, path, expectedCount) {
  return waitFor(async () => expect(await server.countRequests(path)).toBe(expectedCount));
}

describe("a request that gets no response", () => {
  async function startHangingRefresh() {
    const app = await launchWithCachedUsage();
    await app.server.setFaults({ type: "hang", path: "/usage/hotspot" });
    const startedAt = Date.now();
    await pullToRefresh();
    await waitForRequestCount(app, "/usage/hotspot", 4);
    return startedAt;
  }

  it("times out at 15 s and falls back to the cache with its badge", async () => {
    const startedAt = await startHangingRefresh();

    await advanceClock(startedAt + 14 * SECOND_MS - Date.now());
    await screen.findByText(/^Last updated/);

    expect(Date.now() - startedAt).toBeGreaterThanOrEqual(15_000);
    expect(getMonthTotal().getByText("1.4 GB")).toBeOnTheScreen();
  });
});

describe("after 30 days offline and two relaunches", () => {
  async function stayOfflineFor30Days() {
    const app = await launchWithCachedUsage();
    await openTab("FAQ");
    await waitUntilCached(app, "faq");
    skipTime(15 * DAY_MS);
    await app.relaunch({ isAirplaneMode: true });
    await openTab("FAQ");
    // Lets the refreshes fail, which by default would remove them from the stored cache.
    await waitFor(() =>
      expect(app.getDeviceState().keyValueEntries[STORAGE_KEYS.queryCache]).not.toContain(
        '"success"',
      ),
    );
    skipTime(15 * DAY_MS);
    await app.relaunch();
  }

  it("still shows the usage", async () => {
    await stayOfflineFor30Days();

    expect(getMonthTotal().getByText("1.4 GB")).toBeOnTheScreen();
  });

  it("still shows the FAQ", async () => {
    await stayOfflineFor30Days();

    await openTab("FAQ");

    expect(screen.getByText("Is the network secure?")).toBeOnTheScreen();
  });
});

describe("cache age", () => {
  it("shows cached Home at launch while the server does not answer", async () => {
    const app = await launchWithCachedUsage();
    await app.server.setFaults({ type: "hang" });
    skipTime(20 * MINUTE_MS);

    await app.relaunch();

    expect(getMonthTotal().getByText("1.4 GB")).toBeOnTheScreen();
  });

  it('does not call the figures of an earlier month "This month"', async () => {
    const app = await launchWithCachedUsage();
    skipTime(32 * DAY_MS);

    await app.relaunch({ isAirplaneMode: true });

    expect(getMonthTotal().queryByText("This month")).toBeNull();
  });

  it("does not apply the allowance to the mobile usage of an earlier month", async () => {
    installFakeClock();
    const app = await launchSignedInApp({ customer: createMobileCustomerOptions(5, 5) });
    await waitUntilCached(app, "mobileUsage");
    skipTime(32 * DAY_MS);

    await app.relaunch({ isAirplaneMode: true });

    expect(screen.getByTestId("home-mobile-card")).toHaveTextContent(
      /^Mobile data5\.0 GBused in \w+$/,
    );
  });

  it("does not refresh usage that is 14 minutes old", async () => {
    const app = await launchWithCachedUsage();
    skipTime(14 * MINUTE_MS);

    await app.resume();

    expect(await app.server.countRequests("/usage/hotspot")).toBe(2);
    expect(screen.getByText("Updated 14 min ago")).toBeOnTheScreen();
  });

  it("refreshes usage that is 16 minutes old on resume", async () => {
    const app = await launchWithCachedUsage();
    skipTime(16 * MINUTE_MS);

    await app.resume();

    await waitForRequestCount(app, "/usage/hotspot", 4);
    expect(await screen.findByText("Updated just now")).toBeOnTheScreen();
  });

  it.each([
    [6, 1],
    [8, 2],
  ])(
    "has requested the FAQ, %d days after opening it, %d times",
    async (dayCount, expectedCount) => {
      const app = await launchWithCachedUsage();
      await openTab("FAQ");
      await waitUntilCached(app, "faq");
      skipTime(dayCount * DAY_MS);

      await app.resume();
      await waitForRequestCount(app, "/usage/hotspot", 4);

      expect(await app.server.countRequests("/faq")).toBe(expectedCount);
    },
  );
});
