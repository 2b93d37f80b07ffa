import { useDeferredValue } from 'react';

/** The start of a long list for a screen's first frame. The rest is drawn in the background. */
export function useGradual<Item>(items: Item[], first: number): Item[] {
  return useDeferredValue(true, items.length <= first) ? items : items.slice(0, first);
}
