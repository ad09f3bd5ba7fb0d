import { defineConfig } from "vitest/config";

// These tests need FreeRADIUS, so their suffix keeps them out of `npm test`.
export default defineConfig({
  test: { include: ["test/radius/*.spec.js"], testTimeout: 60_000, hookTimeout: 30_000 },
});
