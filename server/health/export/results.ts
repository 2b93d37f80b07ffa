import { type Analyte, analyteByKey, loincOf, type Unit } from '@govproc/core/analytes';
import { type Choices, createPlacer, isSplitOff, type StudyResults } from '@govproc/core/series';
import { type Flag, flagOf, type StudyValue } from '@govproc/core/studies';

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

export function exportedStudies(studies: StudyResults[], choices: Choices): ExportedStudy[] {
  const placeOf = createPlacer(choices);
  return studies.map((study) => ({
    ...study,
    values: study.values.map((printed) => {
      const { key, analyteKey, measure } = placeOf(printed, study.lab, study.id);
      // The table's codes are for quantities.
      const test = printed.value === null || isSplitOff(key) ? null : analyteByKey(analyteKey);
      const loinc = test ? loincOf(test, printed.unit) : undefined;
      return { ...printed, flag: flagOf(printed), test, loinc, knownUnit: measure.unit };
    }),
  }));
}
