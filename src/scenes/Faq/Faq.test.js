import { screen } from "@testing-library/react-native";

import { fillField, launchApp, pressButton } from "../../../tests/support";

async function launchFaq(options) {
  await launchApp(options);
  await pressButton("FAQ");
}

it("expands an answer", async () => {
  await launchFaq();

  await pressButton("Is the network secure?");

  expect(screen.getByRole("button", { name: "Is the network secure?" })).toBeExpanded();
  expect(screen.getByText(/^Yes\. The link between your phone/)).toBeOnTheScreen();
});

it("leads from a search without results back to all questions", async () => {
  await launchFaq();
  await fillField("Search questions", "zzzz");

  await pressButton("Show all questions");

  expect(screen.getByText("What is Veranda?")).toBeOnTheScreen();
});

it("shows an error when offline without a cache", async () => {
  await launchFaq({ deviceState: { isAirplaneMode: true } });

  expect(await screen.findByText("Couldn’t load the questions")).toBeOnTheScreen();
});

it("links to Contact", async () => {
  await launchFaq();

  await pressButton(/^Still need help/);

  expect(screen.getByRole("header", { name: "Contact" })).toBeOnTheScreen();
});
