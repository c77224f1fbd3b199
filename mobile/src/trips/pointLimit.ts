/** Ten hours at one fix a second. */
export const MAX_POINT_COUNT = 36_000;

/**
 * A trip keeps the points whose sequence number is a multiple of the stride. The stride doubles
 * at the limit, which drops every second stored point and halves the rate of new ones.
 */
export function computeStride(trackedPointCount: number): number {
  let stride = 1;
  while (trackedPointCount > MAX_POINT_COUNT * stride) stride *= 2;
  return stride;
}

export function countStoredPoints(trackedPointCount: number): number {
  return Math.ceil(trackedPointCount / computeStride(trackedPointCount));
}
