import type { SeriesEdit, TargetChoice } from '../studies';

/** A series, and what is needed to tell whether a result can be converted into it. */
export interface Place {
  key: string;
  /** The test whose conversions apply. */
  analyteKey: string | null;
  family: string;
}

interface Edit {
  id: string;
  from: string;
  /** What was merged in or split off, as printed, for the list of things to undo. */
  name: string;
}
export type StoredEdit = Edit &
  ({ kind: 'merge'; into: Place } | Exclude<SeriesEdit, { kind: 'merge' }>);

/** A person's own arrangement of their series. Studies are never rewritten, so all of it undoes. */
export interface Choices {
  version: 1;
  units: Record<string, string>;
  targets: Record<string, TargetChoice>;
  pinned: string[];
  /** Applied in order. */
  edits: StoredEdit[];
}

export const NO_CHOICES: Choices = { version: 1, units: {}, targets: {}, pinned: [], edits: [] };

/** The family of results in words, which join each other whatever their unit. */
export const WORDS = 'words';

const SPLIT_PREFIX = 'split-';

export const isSplitOff = (key: string) => key.startsWith(SPLIT_PREFIX);

/** The series that an edit moves results into. */
export function targetOf(edit: StoredEdit): string {
  return edit.kind === 'merge' ? edit.into.key : SPLIT_PREFIX + edit.id;
}
