import { fold } from '@govproc/core/language';
import type { Panel, Series } from '@govproc/core/studies';

const wordsOf = (text: string) =>
  fold(text)
    .split(/[\s,.()/_-]+/)
    .filter(Boolean);

/** Finds series by the start of any word of their names, in either language or as printed, or of their results. */
export function searchSeries(
  all: Series[],
  query: string,
  panelName?: (panel: Panel) => string,
): Series[] {
  const starts = wordsOf(query);
  if (starts.length === 0) return [...all];
  return all.filter(({ names, analyteKey, panel, points }) => {
    const printed = new Set(points.flatMap(({ printed, text }) => [printed.name, text]));
    const words = wordsOf(
      [names.en, names.es, analyteKey, panelName?.(panel), ...printed].join(' '),
    );
    return starts.every((start) => words.some((word) => word.startsWith(start)));
  });
}
