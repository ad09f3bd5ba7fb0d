import { expect, test } from "@playwright/test";

async function readCredentialsFromInbox(page) {
  const inboxPromise = page.waitForEvent("popup");
  await page.getByRole("link", { name: "Open the inbox" }).click();
  const inbox = await inboxPromise;
  const message = inbox.locator("details", { hasText: "to new.customer@example.com" });
  const body = message.frameLocator("iframe").locator("body", { hasText: "Password" });
  const text = await body.innerText();
  await inbox.close();

  return {
    username: text.match(/^Username\s+(\S+)/im)[1],
    password: text.match(/^Password\s+(\S+)/im)[1],
  };
}

test("a new customer gets credentials, sets up Wi-Fi and sees the connection", async ({ page }) => {
  const phone = page.frameLocator('iframe[title="Phone"]');
  const pressButton = (name) => phone.getByRole("button", { name, exact: true }).last().click();
  const fillField = (name, text) => phone.getByLabel(name, { exact: true }).fill(text);
  await page.goto(`${process.env.PREVIEW_URL}/?api=${process.env.DEV_SERVER_URL}`);

  await test.step("request credentials", async () => {
    await pressButton("I need credentials");
    await fillField("Customer ID or national ID", "C-204815");
    await fillField("Email", "new.customer@example.com");
    await phone.getByRole("checkbox").click();
    await pressButton("Request credentials");
    await expect(phone.getByText("If the details match a customer")).toBeVisible();
  });

  await test.step("sign in with the emailed credentials", async () => {
    const { username, password } = await readCredentialsFromInbox(page);
    await pressButton("Sign in");
    await fillField("Username", username);
    await fillField("Password", password);
    await pressButton("Sign in");
  });

  await test.step("finish the wizard", async () => {
    for (const stepNumber of [1, 2, 3]) {
      await phone.getByText(`Step ${stepNumber} of 4`).waitFor();
      await pressButton("Continue");
    }
    await pressButton("Install profile");
    await pressButton("Allow Notifications");
    await pressButton("Allow Location");
    await pressButton("Go to Home");
  });

  await test.step("join the network", async () => {
    await page.getByLabel("Network", { exact: true }).selectOption("Veranda WiFi");
    await expect(phone.getByText("Connected to the network")).toBeVisible();
    await expect(page.getByLabel("Posted notification")).toHaveText("Veranda WiFi");
    await expect(phone.getByText("Updated just now")).toBeVisible();
    await expect(phone.getByText("30% used")).toBeVisible();
  });

  await test.step("reload and land on Home", async () => {
    await page.reload();
    await expect(phone.getByText("Connected to the network")).toBeVisible();
  });

  expect(await page.pageErrors()).toEqual([]);
});
