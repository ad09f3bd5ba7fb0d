import * as SecureStore from "expo-secure-store";

import { createSecureStorage } from "./secureStorage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "thisDeviceOnly",
  getItemAsync: jest.fn(async (key) => `value of ${key}`),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

it("stores a value so that it cannot move to another device", async () => {
  await createSecureStorage().setItem("session", "token");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session", "token", {
    keychainAccessible: "thisDeviceOnly",
  });
});

it("reads a value", async () => {
  expect(await createSecureStorage().getItem("session")).toBe("value of session");
});

it("deletes a value", async () => {
  await createSecureStorage().removeItem("session");

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith("session", expect.anything());
});
