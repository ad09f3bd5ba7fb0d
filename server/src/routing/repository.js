/** @param {import("better-sqlite3").Database} database */
export function createRouteRepository(database) {
  const selectPosition = database
    .prepare("SELECT lat, lng FROM access_points WHERE id = ? AND is_deleted = 0")
    .raw();

  return {
    /** @returns {import("./geometry.js").Position | undefined} */
    findAccessPointPosition: (accessPointId) => selectPosition.get(accessPointId),
  };
}
