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

it("shows the neutral message for an unknown customer", async () => {
  await launchApp();

  await submitCredentialRequest(UNKNOWN_CUSTOMER);

  expect(await screen.findByText(/^If the details match a customer/)).toBeOnTheScreen();
});

it("shows the neutral message for the fourth request of a day", async () => {
  const { server } = await launchApp();
  const customer = await server.createCustomer();
  await Promise.all([customer, customer, customer].map(server.requestCredentials));

  await submitCredentialRequest(customer);

  expect(await screen.findByText(/^If the details match a customer/)).toBeOnTheScreen();
});

it("shows an error when the address's rate limit refuses the request", async () => {
  await launchApp({
    faults: [{ type: "respond", path: PATH, status: 429, body: { code: "rate_limited" } }],
  });

  await submitCredentialRequest(UNKNOWN_CUSTOMER);

  expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
});

it("never repeats the request after a dropped connection", async () => {
  const { server } = await launchApp({ faults: [{ type: "dropResponse", path: PATH }] });

  await submitCredentialRequest(UNKNOWN_CUSTOMER);
  await screen.findByText("No connection; try again");

  expect(await server.countRequests(PATH)).toBe(1);
});
