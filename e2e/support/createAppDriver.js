import { expect } from "@playwright/test";

import { createSignedInDeviceState } from "../../tests/support/createSignedInDeviceState";
import { createDevServerClient } from "../../tests/support/devServerClient";

/** Operates the app in a browser page, with the vocabulary of tests/support. */
export function createAppDriver(page) {
  const server = createDevServerClient();
  const getVisibleLocator = (locator) => locator.filter({ visible: true }).last();
  const pressControl = (role, name) =>
    getVisibleLocator(page.getByRole(role, { name, exact: true })).click();

  async function launch({ deviceState = {}, faults = [] } = {}) {
    await server.setFaults(...faults);
    await page.addInitScript((state) => {
      globalThis.initialDeviceState = state;
    }, deviceState);
    const query = new URLSearchParams({
      frame: "none",
      api: server.httpConfig.baseURL,
      client: server.clientId,
    });
    await page.goto(`${process.env.PREVIEW_URL}/?${query}`);
  }

  async function launchSignedIn({ customer: customerOptions, setup, deviceState, faults } = {}) {
    const customer = await server.createCustomer(customerOptions);
    const signedInState = await createSignedInDeviceState(server, customer, { setup, deviceState });
    await launch({ deviceState: signedInState, faults });
    return customer;
  }

  return {
    page,
    server,
    launch,
    launchSignedIn,
    pressControl,
    pressButton: (name) => pressControl("button", name),
    openTab: (name) => pressControl("tab", name),
    fillField: (name, text) => getVisibleLocator(page.getByLabel(name, { exact: true })).fill(text),
    waitForText: (text) => expect(getVisibleLocator(page.getByText(text))).toBeVisible(),
    setDeviceState: (state) =>
      page.evaluate((changes) => globalThis.simulatedDevice.setState(changes), state),
  };
}
