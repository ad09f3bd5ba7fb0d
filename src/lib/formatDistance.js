/** Formats a distance no more precisely than a position fix allows: "120 m", "1.1 km", "25 km". */
export function formatDistance(meters) {
  const stepMeters = meters < 50 ? 5 : 10;
  const roundedMeters = Math.max(stepMeters, Math.round(meters / stepMeters) * stepMeters);
  if (roundedMeters < 1000) return `${roundedMeters} m`;

  const kilometers = Math.round(meters / 100) / 10;
  return `${kilometers < 10 ? kilometers.toFixed(1) : Math.round(meters / 1000)} km`;
}
