import { screen } from "@testing-library/react-native";

import {
  fillField,
  findField,
  launchApp,
  launchSignedInApp,
  openAccountLink,
  pressButton,
  pressControl,
  pressDialogButton,
  submitMessage,
  SUPPORT_EMAIL,
} from "../../../tests/support";

async function launchContact() {
  await launchApp();
  await pressButton("Contact us");
}

it("sends the topic and text to support, with the account's email as Reply-To", async () => {
  const { server, customer } = await launchSignedInApp();
  await openAccountLink("Contact");
  await screen.findByDisplayValue(customer.email);
  await pressControl("radio", "Suggestion");
  await fillField("Message", "A hotspot at the ferry, please");

  await pressButton("Send");
  await screen.findByText("Message sent");

  expect(await server.listMail(SUPPORT_EMAIL)).toContainEqual(
    expect.objectContaining({
      replyTo: customer.email,
      subject: expect.stringMatching(/suggestion/i),
      text: expect.stringContaining("A hotspot at the ferry, please"),
    }),
  );
});

it("refuses a message under 10 characters", async () => {
  await launchContact();

  await submitMessage("Hello");

  expect(await screen.findByText("Write at least 10 characters")).toBeOnTheScreen();
});

it("clears the message after sending", async () => {
  await launchContact();

  await submitMessage("Is there a hotspot at the airport?");
  await screen.findByText("Sent");

  expect(await findField("Message")).toHaveDisplayValue("");
});

describe("leaving with unsent text", () => {
  beforeEach(async () => {
    await launchContact();
    await fillField("Message", "Half a thought");
    await pressButton("Back");
  });

  it('keeps the text on "Keep writing"', async () => {
    await pressDialogButton("Keep writing");

    expect(await findField("Message")).toHaveDisplayValue("Half a thought");
  });

  it('leaves on "Discard"', async () => {
    await pressDialogButton("Discard");

    expect(await screen.findByText("Your Wi-Fi, all over town")).toBeOnTheScreen();
  });
});
