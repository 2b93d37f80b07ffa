import type { Fill } from '@govproc/core/catalog';
import type { FieldDef } from '@govproc/core/forms';
import type { Wording } from '../reading/describe';
import type { Blank } from '../reading/read-blanks';

/** One thing to ask, and the boxes that its answer fills. */
export interface Question {
  blanks: [Blank, ...Blank[]];
  wording: Wording;
  input: Omit<FieldDef, 'key' | 'label' | 'required'>;
  fills: Omit<Fill, 'answer'>[];
  /** What was guessed, for the agency to check. */
  doubt?: string;
}

export const namesOf = (blanks: Blank[]) => blanks.map(({ field }) => field.name);

/** Numbers the texts that would otherwise read the same. */
export function distinct(texts: string[]): string[] {
  const taken = new Set<string>();
  const counts = new Map<string, number>();
  return texts.map((text) => {
    let result = text;
    while (taken.has(result)) {
      counts.set(text, (counts.get(text) ?? 1) + 1);
      result = `${text} (${counts.get(text)})`;
    }
    taken.add(result);
    return result;
  });
}
