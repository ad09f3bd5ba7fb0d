import storageConfig from "~/device/storageConfig.json";

import { isAndroid } from "./deviceState";

const BYTES_PER_MB = 1024 * 1024;
const MAX_DATABASE_BYTES = storageConfig.databaseSizeMb * BYTES_PER_MB;
const MAX_VALUE_BYTES = 2 * BYTES_PER_MB;
const SECURE_KEY_PATTERN = /^[\w.-]+$/;

const omitKeys = (entries, keys) =>
  Object.fromEntries(Object.entries(entries).filter(([key]) => !keys.includes(key)));

// Counts one byte per character, since encoding the whole database on each write is slow.
const estimateDatabaseBytes = (entries) =>
  Object.entries(entries).reduce((total, [key, value]) => total + key.length + value.length, 0);

function assertStringValue(key, value) {
  if (typeof value !== "string") throw new TypeError(`The value of "${key}" is not a string.`);
}

function assertSecureKey(key) {
  if (!SECURE_KEY_PATTERN.test(key)) {
    throw new Error(`The secure storage key "${key}" does not match ${SECURE_KEY_PATTERN}.`);
  }
}

/** @returns {import("~/device/types").KeyValueStorage} */
export function createKeyValueStorage(store) {
  // Android accepts an oversized value and fails when it is read.
  function readValue(key) {
    const state = store.getState();
    const value = state.keyValueEntries[key] ?? null;
    if (isAndroid(state) && value && new TextEncoder().encode(value).length > MAX_VALUE_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: "${key}"`);
    }
    return value;
  }

  async function setItem(key, value) {
    assertStringValue(key, value);
    const state = store.getState();
    const keyValueEntries = { ...state.keyValueEntries, [key]: value };
    if (isAndroid(state) && estimateDatabaseBytes(keyValueEntries) > MAX_DATABASE_BYTES) {
      throw new Error("database or disk is full (code 13 SQLITE_FULL)");
    }
    store.setState({ keyValueEntries });
  }

  async function multiRemove(keys) {
    store.setState((state) => ({ keyValueEntries: omitKeys(state.keyValueEntries, keys) }));
  }

  return {
    getItem: async (key) => readValue(key),
    setItem,
    removeItem: (key) => multiRemove([key]),
    getAllKeys: async () => Object.keys(store.getState().keyValueEntries),
    multiRemove,
  };
}

/** @returns {import("~/device/types").SecureStorage} */
export function createSecureStorage(store) {
  return {
    async getItem(key) {
      assertSecureKey(key);
      return store.getState().secureEntries[key] ?? null;
    },
    async setItem(key, value) {
      assertSecureKey(key);
      assertStringValue(key, value);
      store.setState((state) => ({ secureEntries: { ...state.secureEntries, [key]: value } }));
    },
    async removeItem(key) {
      assertSecureKey(key);
      store.setState((state) => ({ secureEntries: omitKeys(state.secureEntries, [key]) }));
    },
  };
}
