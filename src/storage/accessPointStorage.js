// Stores the change log as one value per batch and a manifest that lists them. The manifest is
// written last, so an interrupted save leaves the previous log intact.

import uuid from "react-native-uuid";

import { EMPTY_CHANGE_LOG } from "~/lib/accessPoints/changeLog";

import { STORAGE_KEYS } from "./storageKeys";

const FORMAT_VERSION = 1;
const KEY_PREFIX = `${STORAGE_KEYS.accessPoints}.`;
const MANIFEST_KEY = `${KEY_PREFIX}manifest`;

// Rows are arrays, which take half the space of objects.
function toRow({ id, name, lat, lng, addressText, likelihood }) {
  return [id, name, lat, lng, addressText, likelihood];
}

function fromRow([id, name, lat, lng, addressText, likelihood]) {
  return { id, name, lat, lng, addressText, likelihood };
}

/** @param {import("~/device/types").KeyValueStorage} keyValueStorage */
export function createAccessPointStorage(keyValueStorage) {
  const keysByBatch = new WeakMap();

  // Reading and writing one batch at a time lets other work run between batches.
  async function readBatches(keys, batchesByKey) {
    for (const key of keys.filter((batchKey) => !batchesByKey.has(batchKey))) {
      const { rows, deletedIds } = JSON.parse(await keyValueStorage.getItem(key));
      const batch = { items: rows.map(fromRow), deletedIds: [...deletedIds] };
      batchesByKey.set(key, batch);
      keysByBatch.set(batch, key);
    }
    return keys.map((key) => batchesByKey.get(key));
  }

  async function writeBatches(batches) {
    for (const batch of batches.filter((candidate) => !keysByBatch.has(candidate))) {
      const key = `${KEY_PREFIX}${uuid.v4()}`;
      const value = { rows: batch.items.map(toRow), deletedIds: batch.deletedIds };
      await keyValueStorage.setItem(key, JSON.stringify(value));
      keysByBatch.set(batch, key);
    }
    return batches.map((batch) => keysByBatch.get(batch));
  }

  async function removeUnusedKeys(usedKeys) {
    const keys = await keyValueStorage.getAllKeys();
    const unusedKeys = keys.filter((key) => key.startsWith(KEY_PREFIX) && !usedKeys.has(key));
    if (unusedKeys.length > 0) await keyValueStorage.multiRemove(unusedKeys);
  }

  return {
    /** Resolves to an empty log if the stored one is missing, corrupt or in another format. */
    async readChangeLog() {
      try {
        const { version, batchKeys, draftBatchKeys, ...fields } = JSON.parse(
          await keyValueStorage.getItem(MANIFEST_KEY),
        );
        if (version !== FORMAT_VERSION) return EMPTY_CHANGE_LOG;

        // A draft starts with the batches of the list that it updates.
        const batchesByKey = new Map();
        const batches = await readBatches(batchKeys, batchesByKey);
        const draftBatches = draftBatchKeys && (await readBatches(draftBatchKeys, batchesByKey));
        return { ...fields, batches, draftBatches };
      } catch {
        return EMPTY_CHANGE_LOG;
      }
    },

    /** @param {import("~/lib/accessPoints/changeLog").ChangeLog} changeLog */
    async writeChangeLog({ batches, draftBatches, ...fields }) {
      const batchKeys = await writeBatches(batches);
      const draftBatchKeys = draftBatches && (await writeBatches(draftBatches));
      const manifest = { version: FORMAT_VERSION, batchKeys, draftBatchKeys, ...fields };
      await keyValueStorage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
      await removeUnusedKeys(new Set([MANIFEST_KEY, ...batchKeys, ...(draftBatchKeys ?? [])]));
    },
  };
}
