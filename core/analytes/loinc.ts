import type { Analyte } from './analyte';
import { analyteByKey, type AnalyteKey, ANALYTES } from './table';

/** Codes that differ from the table's own only in method, or in whole blood against serum. */
const ALSO: Partial<Record<AnalyteKey, string[]>> = {
  glucose: ['2339-0', '1558-6', '15074-8', '14771-0'],
  hba1c: ['17856-6', '4549-2', '17855-8'],
  ldl: ['2089-1', '13457-7', '18262-6', '22748-8', '39469-2'],
  creatinine: ['38483-4'],
  bun: ['6299-2'],
  egfr: ['33914-3', '48642-3', '62238-1', '69405-9', '77147-7', '98979-8'],
  sodium: ['2947-0'],
  potassium: ['6298-4'],
  chloride: ['2069-3'],
  calcium: ['49765-1'],
  tsh: ['3016-3', '11579-0', '11580-8'],
  alt: ['1743-4', '1744-2'],
  ast: ['30239-8'],
  hematocrit: ['20570-8'],
  platelets: ['26515-7'],
};

let byCode: Map<string | undefined, Analyte | null> | undefined;

/** The test with a LOINC code. Of several that share one, the table lists the plainest first. */
export function analyteByLoinc(code: string | null | undefined): Analyte | null {
  if (!code) return null;
  byCode ??= new Map([
    ...Object.entries(ALSO).flatMap(([key, codes]) =>
      codes.map((also) => [also, analyteByKey(key)] as const),
    ),
    ...[...ANALYTES]
      .reverse()
      .flatMap((test) => [test.loinc, test.loincSi].map((own) => [own, test] as const)),
  ]);
  return byCode.get(code) ?? null;
}
