import type { AnalyteKey } from '@govproc/core/analytes';
import type { SourceKey } from './sources';

/** Says what a test measures, and never what a result means: that would be a diagnosis. */
export type Note = [source: SourceKey, english: string, spanish: string];
export type Notes = Partial<Record<AnalyteKey, Note>>;

/** One note for tests that measure the same thing in different ways. */
export function alike<Key extends AnalyteKey>(keys: Key[], note: Note) {
  return Object.fromEntries(keys.map((key) => [key, note])) as Record<Key, Note>;
}
