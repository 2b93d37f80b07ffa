import { type Point, type Source, sourceId } from '@govproc/core/studies';
import { useWording } from '../wording';
import { useSeriesText } from './text';

export interface ListedSource {
  id: string;
  source: Source;
  hint: string;
}

export function useSources(points: Point[]): ListedSource[] {
  const t = useSeriesText();
  const say = useWording();
  const counted = new Map<string, { source: Source; count: number }>();
  for (const { printed, lab } of points) {
    const source = { name: printed.name, unit: printed.unit, lab };
    counted.set(sourceId(source), {
      source,
      count: (counted.get(sourceId(source))?.count ?? 0) + 1,
    });
  }
  return [...counted].map(([id, { source, count }]) => ({
    id,
    source,
    hint: [say.lab(source.lab), source.unit, t('resultCount', { count })]
      .filter(Boolean)
      .join(' · '),
  }));
}
