/** Returns the SQL equivalent of `formatTimestamp(column)`. */
export function formatTimestampSql(column) {
  return `strftime('%Y-%m-%dT%H:%M:%fZ', ${column} / 1000.0, 'unixepoch')`;
}
