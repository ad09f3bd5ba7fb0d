import { screen } from "@testing-library/react-native";

import { fillField, launchApp, pressButton, submitCredentialRequest } from "../../../tests/support";

const PATH = "/credential-requests";
const UNKNOWN_CUSTOMER = { customerId: "C-0", email: "unknown@example.com" };

it.each(["Required", "Enter a valid email address", "Tick the box to continue"])(
  "shows the inline error %p",
  async (expectedError) => {
    await launchApp();
    await pressButton("I need credentials");
    await fillField("Email", "name@example");

    await pressButton("Request credentials");

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  },
);

it.each([
  ["an unknown customer", []],
  ["a request over the daily limit", [{ type: "respond", path: PATH, status: 429 }]],
])("shows the neutral message for %s", async (_description, faults) => {
  await launchApp({ faults });

  await submitCredentialRequest(UNKNOWN_CUSTOMER);

  expect(await screen.findByText(/^If the details match a customer/)).toBeOnTheScreen();
});

it("never repeats the request after a dropped connection", async () => {
  const { server } = await launchApp({ faults: [{ type: "dropResponse", path: PATH }] });

  await submitCredentialRequest(UNKNOWN_CUSTOMER);
  await screen.findByText("No connection; try again");

  expect(await server.countRequests(PATH)).toBe(1);
});
