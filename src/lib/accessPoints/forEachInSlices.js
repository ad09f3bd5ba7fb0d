const SLICE_DURATION_MS = 12;

/** Calls `processItem` for each item, yielding between time slices so that touches are handled. */
export async function forEachInSlices(items, processItem) {
  let deadline = performance.now() + SLICE_DURATION_MS;
  for (const item of items) {
    if (performance.now() > deadline) {
      await new Promise((resolve) => setTimeout(resolve));
      deadline = performance.now() + SLICE_DURATION_MS;
    }
    processItem(item);
  }
}
