import {
  isNumeric,
  isOutOfRange,
  type Point,
  type Series,
  shownPoint,
  trendOf,
} from '@govproc/core/studies';
import { useText } from '../text';
import { useWording, withUnit } from '../wording';
import { useSeriesText } from './text';

export function useLatestChange(points: Point[]): string | null {
  const t = useText();
  const say = useWording();
  const previous = points.at(-2);
  const latest = points.at(-1);
  const change = latest === shownPoint({ points }) ? say.change(previous, latest) : null;
  if (previous?.text) return change && `${change} (${say.date(previous.date)})`;
  return previous && change ? t('since', { change, date: say.date(previous.date) }) : null;
}

/** What the chart shows, in short paragraphs to read or to hear. */
export function useSummary(name: string, { unit, target }: Series, points: Point[]): string[] {
  const t = useSeriesText();
  const say = useWording();
  const change = useLatestChange(points);
  const [first] = points;
  const latest = shownPoint({ points });
  if (!first || !latest) return [];

  const result = (point: Point) => withUnit(say.amount(point), unit);
  const byValue = points.filter(isNumeric).sort((a, b) => a.value - b.value);
  const [lowest = latest, highest = latest] = [byValue[0], byValue.at(-1)];
  const trend = say.trend(trendOf(points));
  const outside = points.filter(({ flag }) => isOutOfRange(flag)).length;
  const facts = [say.standing(latest), say.range(latest), change].filter(Boolean);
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
    trend !== null && `${withUnit(trend, unit)}.`,
    lowest.value !== highest.value &&
      t('extremes', { lowest: result(lowest), highest: result(highest) }),
    outside > 0 && points.length > 1 && t('outside', { outside, total: points.length }),
    target !== null && `${t('target')}: ${say.target(target, unit)}.`,
  ];
  return paragraphs.filter((paragraph) => paragraph !== false);
}
