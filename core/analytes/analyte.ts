import type { Language } from '../language';
import type { Panel, Specimen } from '../studies';

/** How many of a unit make one of the test's first unit; a pair is a factor and an offset. */
export type Equivalence = number | [factor: number, offset: number];

/** A row of the table of tests. */
export interface AnalyteRow {
  names: [english: string, spanish: string];
  /** LOINC codes mass and moles apart: these are for the first and the second unit's kind. */
  loinc?: string;
  loincSi?: string;
  /**
   * Sets of words that name the test, in any order, separated by `|`. Each word also stands for
   * its synonyms and its Spanish form (see words.ts). `a / b` is the ratio of a to b.
   */
  spellings: string;
  /** Words that may accompany this test without making it another one. */
  may?: string;
  /** Null marks a unit that labs use for this test but that has no exact conversion. */
  units: Record<string, Equivalence | null>;
  /** In the first unit. Wide enough for the very ill: this catches misreadings, not disease. */
  plausible: [min: number, max: number];
  /** Blood, unless stated. */
  specimen?: Specimen;
}

/** Rows by key. Keys are stored in people's series choices, so they never change. */
export type AnalyteRows = Record<string, AnalyteRow>;

export interface Analyte extends Omit<AnalyteRow, 'names' | 'units' | 'specimen'> {
  key: string;
  panel: Panel;
  names: Record<Language, string>;
  specimen: Specimen;
  /** The units to offer for this test, the conventional one first. */
  units: string[];
  equivalences: AnalyteRow['units'];
}
