export interface ValueScale {
  /** From 0 at the bottom of the plot to 1 at its top. */
  position: (value: number) => number;
  ticks: number[];
  /** The positions at which the axis skips ahead to reach an extreme result. */
  breaks: number[];
}

/** A result is extreme when it lies this many times the spread of the rest away from them. */
const EXTREME = 5;
/** The share of the plot's height that is kept for extreme results. */
const EXTREME_ROOM = 0.2;
const MARGIN = 0.03;

const tidy = (value: number) => Number(value.toPrecision(12)) + 0;

/** The span that numbers cover, widened so that equal or nearly equal ones do not look dramatic. */
function extent(numbers: number[]): [low: number, high: number] {
  const low = numbers.reduce((a, b) => Math.min(a, b));
  const high = numbers.reduce((a, b) => Math.max(a, b));
  const size = Math.max(Math.abs(low), Math.abs(high));
  const lacking = Math.max(0, (size < 1e-9 ? 1 : size / 5) - (high - low));
  return [low - lacking / 2, high + lacking / 2];
}

/** The few highest values, if drawing them to scale would flatten all the others. */
function highExtremes(values: number[], limits: number[]): number[] {
  const sorted = [...values].sort((a, b) => b - a);
  for (let count = Math.min(3, Math.floor(sorted.length / 3)); count > 0; count--) {
    const [low, high] = extent([...sorted.slice(count), ...limits]);
    const gap = (sorted[count - 1] ?? high) - high;
    if (gap > EXTREME * (high - low) && gap > 2 * Math.abs(high)) return sorted.slice(0, count);
  }
  return [];
}

function roundTicks(numbers: number[], mostSteps: number): number[] {
  const [low, high] = extent(numbers);
  const margin = (high - low) * MARGIN;
  const from = numbers.some((number) => number < 0) ? low - margin : Math.max(0, low - margin);
  const to = high + margin;
  const power = 10 ** Math.floor(Math.log10((to - from) / mostSteps));
  const stepsOf = (size: number) => Math.ceil(to / size) - Math.floor(from / size);
  const step =
    [1, 2, 5, 10, 20].map((digit) => digit * power).find((size) => stepsOf(size) <= mostSteps) ??
    50 * power;
  const first = Math.floor(from / step);
  return Array.from({ length: stepsOf(step) + 1 }, (_, index) => tidy((first + index) * step));
}

/** A vertical scale that holds every value and every end of a range. Needs at least one value. */
export function valueScale(values: number[], limits: number[], mostSteps = 5): ValueScale {
  const negated = (numbers: number[]) => numbers.map((number) => -number);
  const above = highExtremes(values, limits);
  const below = negated(highExtremes(negated(values), negated(limits)));
  const ordinary = values.filter((value) => !above.includes(value) && !below.includes(value));
  const [highest] = above;
  const [lowest] = below;
  const floor = lowest === undefined ? 0 : EXTREME_ROOM;
  const ceiling = highest === undefined ? 1 : 1 - EXTREME_ROOM;

  const ticks = roundTicks(
    [...ordinary, ...limits],
    Math.max(2, Math.round(mostSteps * (ceiling - floor))),
  );
  const min = ticks[0] ?? 0;
  const max = ticks.at(-1) ?? 1;
  return {
    position(value) {
      if (highest !== undefined && value > max)
        return ceiling + (EXTREME_ROOM * (value - max)) / (highest - max);
      if (lowest !== undefined && value < min) return (floor * (value - lowest)) / (min - lowest);
      return floor + ((ceiling - floor) * (value - min)) / (max - min);
    },
    ticks: [...below.slice(0, 1), ...ticks, ...above.slice(0, 1)],
    breaks: [...(floor > 0 ? [floor / 2] : []), ...(ceiling < 1 ? [(ceiling + 1) / 2] : [])],
  };
}
