/** Returns the midpoint and length of the interval that contains `values`, which must not be empty. */
export function getExtent(values: number[]): { center: number; size: number } {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return { center: (minimum + maximum) / 2, size: maximum - minimum };
}
