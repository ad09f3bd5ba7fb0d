/** Binary search: returns the first index whose value is at least `value`, else the last index. */
export function findLowerBound(sortedValues, value) {
  let low = 0;
  let high = sortedValues.length - 1;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedValues[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}
