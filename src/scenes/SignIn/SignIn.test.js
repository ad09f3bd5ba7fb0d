import { screen } from "@testing-library/react-native";

import {
  findField,
  launchApp,
  pressButton,
  signIn,
  submitCredentialRequest,
} from "../../../tests/support";

const UNKNOWN_CREDENTIALS = { username: "unknown.customer", password: "incorrect1" };

it("ignores case and surrounding spaces in the username", async () => {
  const { server } = await launchApp();
  const customer = await server.createCustomer();

  await signIn({ ...customer, username: ` ${customer.username.toUpperCase()} ` });

  expect(await screen.findByText("Step 1 of 4")).toBeOnTheScreen();
});

it("does not trim the password", async () => {
  const { server } = await launchApp();
  const customer = await server.createCustomer();

  await signIn({ ...customer, password: `${customer.password} ` });

  expect(await screen.findByText("Username or password incorrect")).toBeOnTheScreen();
});

it("accepts emailed credentials", async () => {
  const { server } = await launchApp();
  const customer = await server.createCustomer({ hasAccount: false });
  await submitCredentialRequest(customer);
  await screen.findByText(/^If the details match/);
  const [{ text }] = await server.listMail(customer.email);

  await signIn({
    username: text.match(/^Username: (.+)$/m)[1],
    password: text.match(/^Password: (.+)$/m)[1],
  });

  expect(await screen.findByText("Step 1 of 4")).toBeOnTheScreen();
});

it.each([
  ["No connection; try again", { deviceState: { isAirplaneMode: true } }],
  [
    "Too many attempts; wait 2 min",
    { faults: [{ type: "respond", status: 429, retryAfterSeconds: 90 }] },
  ],
  [
    "Something went wrong on our side. Try again in a moment.",
    { faults: [{ type: "respond", status: 503 }] },
  ],
])("shows %p", async (expectedMessage, options) => {
  await launchApp(options);

  await signIn(UNKNOWN_CREDENTIALS);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it("masks the password until the user reveals it", async () => {
  await launchApp();
  await pressButton("Sign in");
  expect(await findField("Password")).toHaveProp("secureTextEntry", true);

  await pressButton("Show password");

  expect(await findField("Password")).toHaveProp("secureTextEntry", false);
});

it("opens Request Credentials for a forgotten password", async () => {
  await launchApp();
  await pressButton("Sign in");

  await pressButton("Forgot your password?");

  expect(screen.getByText("We’ll email them to you")).toBeOnTheScreen();
});
