import type { NumericPoint as Point, Target } from '../studies';
import { timeScale, type TimeUnit } from './time-scale';
import { valueScale } from './value-scale';

export type Plotted = Pick<Point, 'date' | 'value' | 'refLow' | 'refHigh'>;

export interface Frame {
  width: number;
  height: number;
  /** Kept clear at each edge, so that a marker there is drawn whole. */
  inset: number;
  valueSteps?: number;
  timeTicks?: number;
}

/** What a chart shows besides its results. */
export interface Extras {
  target?: Target | null;
  /** The days of notes, oldest first. */
  noteDates?: string[];
  /** More days for the time axis to reach, so that several charts can share it. */
  alsoDates?: string[];
}

export interface Mark<P> {
  point: P;
  x: number;
  y: number;
}

/** A stretch of the reference band. An open side, whose limit is null, runs to the plot's edge. */
export interface Band extends Pick<Point, 'refLow' | 'refHigh'> {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** In the frame's own units, from its top left corner. */
export interface ChartLayout<P> {
  marks: Mark<P>[];
  bands: Band[];
  valueTicks: { value: number; y: number }[];
  timeTicks: { date: string; x: number }[];
  timeUnit: TimeUnit;
  /** The heights at which the axis skips ahead to an extreme result. */
  breaks: number[];
  /** The heights of the target's ends. */
  targetYs: number[];
  noteXs: number[];
}

/** Each result's range holds until halfway to the next result, where the band steps. */
function bandsOf(marks: Mark<Plotted>[], frame: Frame, yOf: (value: number) => number): Band[] {
  const bands: Band[] = [];
  marks.forEach(({ point: { refLow, refHigh }, x }, index) => {
    if (refLow === null && refHigh === null) return;
    const before = marks[index - 1];
    const after = marks[index + 1];
    const left = before ? (before.x + x) / 2 : 0;
    const right = after ? (x + after.x) / 2 : frame.width;
    const last = bands.at(-1);
    if (last?.right === left && last.refLow === refLow && last.refHigh === refHigh) {
      last.right = right;
      return;
    }
    const top = refHigh === null ? 0 : yOf(refHigh);
    const bottom = refLow === null ? frame.height : yOf(refLow);
    bands.push({ left, right, top, bottom, refLow, refHigh });
  });
  return bands;
}

/** Places one or more results, oldest first. Screen, sparkline and PDF all draw from this. */
export function layoutChart<P extends Plotted>(
  points: P[],
  frame: Frame,
  { target, noteDates = [], alsoDates = [] }: Extras = {},
): ChartLayout<P> {
  const { width, height, inset } = frame;
  const limits = points
    .flatMap(({ refLow, refHigh }) => [refLow, refHigh])
    .filter((limit) => limit !== null);
  const aims = [target?.low, target?.high].filter((end) => end != null);
  const dates = [...points.map(({ date }) => date), ...noteDates, ...alsoDates].sort();
  const values = valueScale(
    points.map(({ value }) => value),
    [...limits, ...aims],
    frame.valueSteps,
  );
  const time = timeScale(dates[0] ?? '', dates.at(-1) ?? '', frame.timeTicks);
  const heightAt = (position: number) => height - inset - position * (height - 2 * inset);
  const yOf = (value: number) => heightAt(values.position(value));
  const xOf = (date: string) => inset + time.position(date) * (width - 2 * inset);

  const marks = points.map((point) => ({ point, x: xOf(point.date), y: yOf(point.value) }));
  return {
    marks,
    bands: bandsOf(marks, frame, yOf),
    valueTicks: values.ticks.map((value) => ({ value, y: yOf(value) })),
    timeTicks: time.ticks.map((date) => ({ date, x: xOf(date) })),
    timeUnit: time.unit,
    breaks: values.breaks.map(heightAt),
    targetYs: aims.map(yOf),
    noteXs: noteDates.map(xOf),
  };
}
