import { scaleLinear, type ScaleLinear } from 'd3-scale';

const TICK_COUNT = 2;
const MIN_TICK_COUNT = 3;

/** Room for the marker above the highest point and below zero. */
const VERTICAL_PADDING = 12;

type LinearScale = ScaleLinear<number, number>;

/** Maps an amount to a y coordinate. The axis always starts at zero. */
export function createAmountScale(amounts: number[], height: number): LinearScale {
  return scaleLinear([0, Math.max(...amounts, 1)], [height - VERTICAL_PADDING, VERTICAL_PADDING]);
}

/** Maps a point's index to the x coordinate of the center of its column. */
export function createIndexScale(pointCount: number, width: number): LinearScale {
  const padding = width / pointCount / 2;
  return scaleLinear([0, pointCount - 1], [padding, width - padding]).clamp(true);
}

/** Returns a few round amounts, from zero up to at most the largest of `amountsMinor`. */
export function listAmountTicks(amountsMinor: number[]): number[] {
  const scale = scaleLinear().domain([0, Math.max(...amountsMinor)]);
  // d3 takes the count as a hint, and returns only zero and one more tick for some domains.
  const ticks = scale.ticks(TICK_COUNT);
  return (ticks.length < MIN_TICK_COUNT ? scale.ticks(TICK_COUNT + 1) : ticks).filter(
    Number.isInteger,
  );
}
