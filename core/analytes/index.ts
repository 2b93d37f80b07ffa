export type { Analyte } from './analyte';
export { analyteByLoinc } from './loinc';
export { convert, convertMeasure, loincOf, MAIN_FAMILY, type Measure, measureOf } from './convert';
export { identify, isKnownTest, type PrintedTest } from './identify';
export { type Doubt, questionValue } from './plausible';
export { specimenOf } from './specimen';
export { lacksUnit, suggestTests, suggestUnits } from './suggest';
export { analyteByKey, type AnalyteKey, ANALYTES } from './table';
export { recogniseUnit, type Unit } from './units';
