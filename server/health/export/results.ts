import { type Analyte, analyteByKey, loincOf, type Unit } from '@govproc/core/analytes';
import { isSplitOff, type StudyResults } from '@govproc/core/series';
import { type Flag, flagOf, type StudyValue } from '@govproc/core/studies';
import type { Context } from '../../platform';
import { allStudies, placerFor } from '../find-studies';

/** A result as printed, with what we know of it beside it. */
export interface ExportedResult extends StudyValue {
  flag: Flag;
  test: Analyte | null;
  loinc: string | undefined;
  knownUnit: Unit | null;
}

export interface ExportedStudy extends StudyResults {
  values: ExportedResult[];
}

export async function exportedStudies(ctx: Context, userId: string): Promise<ExportedStudy[]> {
  const placeOf = await placerFor(ctx, userId);
  return (await allStudies(ctx, userId)).map((study) => ({
    ...study,
    values: study.values.map((printed) => {
      const { key, analyteKey, measure } = placeOf(printed, study.lab);
      // The table's codes are for quantities, and "Glucose: negative" may well be from urine.
      const test = printed.value === null || isSplitOff(key) ? null : analyteByKey(analyteKey);
      const loinc = test ? loincOf(test, printed.unit) : undefined;
      return { ...printed, flag: flagOf(printed), test, loinc, knownUnit: measure.unit };
    }),
  }));
}
