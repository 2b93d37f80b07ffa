import type { Point } from '@govproc/core/studies';
import { isOutOfRange } from '@govproc/core/studies';
import { useText } from '../text';
import { useWording, withUnit } from '../wording';
import { useSeriesText } from './text';

export function useLatestChange(points: Point[]): string | null {
  const t = useText();
  const say = useWording();
  const previous = points.at(-2);
  const change = say.change(previous, points.at(-1));
  return previous && change ? t('since', { change, date: say.date(previous.date) }) : null;
}

/** What the chart shows, in short paragraphs to read or to hear. */
export function useSummary(name: string, unit: string, points: Point[]): string[] {
  const t = useSeriesText();
  const say = useWording();
  const change = useLatestChange(points);
  const [first] = points;
  const latest = points.at(-1);
  if (!first || !latest) return [];

  const result = (point: Point) => withUnit(say.amount(point), unit);
  const lowest = points.reduce((a, b) => (b.value < a.value ? b : a));
  const highest = points.reduce((a, b) => (b.value > a.value ? b : a));
  const outside = points.filter(({ flag }) => isOutOfRange(flag)).length;
  const facts = [say.flag(latest), say.range(latest), change].filter(Boolean);
  const paragraphs = [
    t('span', {
      name,
      count: points.length,
      first: say.date(first.date),
      last: say.date(latest.date),
    }),
    [
      t('latestIs', { result: result(latest), date: say.date(latest.date) }),
      ...facts.map((fact) => `${fact}.`),
    ].join(' '),
    lowest !== highest && t('extremes', { lowest: result(lowest), highest: result(highest) }),
    outside > 0 && points.length > 1 && t('outside', { outside, total: points.length }),
  ];
  return paragraphs.filter((paragraph) => paragraph !== false);
}
