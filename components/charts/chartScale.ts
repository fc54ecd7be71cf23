import { range } from 'es-toolkit/math';

const STEP_FACTORS = [1, 2, 5, 10];
const TARGET_INTERVAL_COUNT = 4;

/** Returns at least two evenly spaced round numbers that enclose `values`, in ascending order. */
export function buildAxisTicks(values: number[]): number[] {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const minStep = Math.max((maximum - minimum) / TARGET_INTERVAL_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.floor(minimum / step);
  const lastIndex = Math.max(Math.ceil(maximum / step), firstIndex + 1);
  return range(firstIndex, lastIndex + 1).map((index) => index * step);
}

/** Maps the extent of `values` linearly to `start`…`end`. A single value maps to the middle. */
export function createScale(
  values: number[],
  start: number,
  end: number
): (value: number) => number {
  const minimum = Math.min(...values);
  const extent = Math.max(...values) - minimum;
  return (value) => start + (extent === 0 ? 0.5 : (value - minimum) / extent) * (end - start);
}
