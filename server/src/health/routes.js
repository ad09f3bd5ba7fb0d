import { Router } from "express";

export function createHealthRouter({ database }) {
  const selectSchemaVersion = database.prepare("SELECT max(version) FROM schema_version");

  return Router().get("/", (_request, response) => {
    selectSchemaVersion.get();
    response.json({ status: "ok" });
  });
}
