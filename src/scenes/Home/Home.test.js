import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  createMobileCustomerOptions,
  CUSTOMER_WITH_USAGE,
  launchSignedInApp,
  pressButton,
  pullToRefresh,
} from "../../../tests/support";

describe("hotspot card", () => {
  it("explains that there is no usage yet", async () => {
    await launchSignedInApp();

    expect(await screen.findByText("No usage yet")).toBeOnTheScreen();
  });

  it("gives the chart a text equivalent", async () => {
    await launchSignedInApp({ customer: CUSTOMER_WITH_USAGE });

    expect(
      await screen.findByRole("image", {
        name: /Used on 1 of 30 days\. The highest was 1\.4 GB on/,
      }),
    ).toBeOnTheScreen();
  });

  it("shows the amount of a touched day", async () => {
    await launchSignedInApp({ customer: CUSTOMER_WITH_USAGE });
    const bars = await screen.findByTestId("home-chart-bars");
    fireEvent(bars, "layout", { nativeEvent: { layout: { width: 300 } } });

    fireEvent(bars, "responderStart", { nativeEvent: { locationX: 295 } });

    expect(screen.getByText(/^\d+ \w+ · 1\.4 GB$/)).toBeOnTheScreen();
  });

  it("recovers from an error without cache on Try again", async () => {
    const { server } = await launchSignedInApp({
      faults: [{ type: "respond", path: "/usage/hotspot", status: 500 }],
    });
    await screen.findByText("Couldn’t load your usage");
    await server.setFaults();

    await pressButton("Try again");

    expect(await screen.findByText("No usage yet")).toBeOnTheScreen();
  });

  it("loads by itself when the connection returns", async () => {
    const app = await launchSignedInApp({ deviceState: { isAirplaneMode: true } });
    await screen.findByText("Couldn’t load your usage");

    await app.setDeviceState({ isAirplaneMode: false });

    expect(await screen.findByText("No usage yet")).toBeOnTheScreen();
  });
});

describe("mobile card", () => {
  it.each([
    [1.3, { width: "26%", backgroundColor: "#1864ab" }],
    [5.4, { width: "100%", backgroundColor: "#f59f00" }],
  ])("draws the bar for %d GB of 5 GB", async (usedGigabytes, expectedStyle) => {
    await launchSignedInApp({ customer: createMobileCustomerOptions(usedGigabytes, 5) });

    expect(await screen.findByTestId("common-progress-fill")).toHaveStyle(expectedStyle);
  });

  it("shows only the used figure without an allowance", async () => {
    await launchSignedInApp({ customer: createMobileCustomerOptions(12.4, null) });

    expect(await screen.findByText("12.4 GB")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Mobile data used")).toBeNull();
  });

  it("does not present a month without figures as zero", async () => {
    await launchSignedInApp({ customer: { hasMobileLine: true } });

    expect(await screen.findByText(/^No figures for this month yet/)).toBeOnTheScreen();
  });

  it("has its own badge when only its refresh fails", async () => {
    const { server } = await launchSignedInApp({ customer: createMobileCustomerOptions(1.3, 5) });
    await screen.findByText("26% used");
    await server.setFaults({ type: "respond", path: "/usage/mobile", status: 500 });

    await pullToRefresh();

    await waitFor(() =>
      expect(screen.getByTestId("home-mobile-card")).toHaveTextContent(/Last updated/),
    );
  });
});

it("hides the nearest hotspot once location services are off", async () => {
  const app = await launchSignedInApp();
  await screen.findByText(/^Nearest hotspot/);

  await app.resume({ areLocationServicesEnabled: false });

  expect(screen.queryByText(/^Nearest hotspot/)).toBeNull();
});
