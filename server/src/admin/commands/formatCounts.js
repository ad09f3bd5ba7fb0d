/** Formats `{ added: 1200, removed: 3 }` as "1,200 added, 3 removed". */
export function formatCounts(countsByLabel) {
  return Object.entries(countsByLabel)
    .map(([label, count]) => `${count.toLocaleString("en-US")} ${label}`)
    .join(", ");
}
