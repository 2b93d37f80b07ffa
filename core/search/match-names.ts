import SearchableMap from 'minisearch/SearchableMap';
import { withNeighboursSwapped } from './spelling';
import { wordsOf } from './tokens';

const FORGIVEN_FROM = 4;

/** Whether a word, whole or half typed, is one slip away from one of these. */
function nearlyAmong(words: string[], typed: string): boolean {
  if (typed.length < FORGIVEN_FROM) return false;
  const starts = words.flatMap((word) =>
    [-1, 0, 1].map((more) => word.slice(0, typed.length + more)),
  );
  return (
    withNeighboursSwapped(typed).some((swapped) => starts.includes(swapped)) ||
    SearchableMap.from(starts.map((start) => [start, true])).fuzzyGet(typed, 1).size > 0
  );
}

/** The items whose names hold every typed word or, if there are none, do so but for a slip. */
export function matchNames<Item>(items: Item[], nameOf: (item: Item) => string, query: string) {
  const typed = wordsOf(query);
  const matching = (forgiving: boolean) =>
    items.filter((item) => {
      const words = wordsOf(nameOf(item));
      const joined = words.join('');
      return typed.every(
        (word) => joined.includes(word) || (forgiving && nearlyAmong(words, word)),
      );
    });
  const exact = matching(false);
  return exact.length > 0 ? exact : matching(true);
}
