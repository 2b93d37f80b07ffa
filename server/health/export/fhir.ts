import { randomUUID } from 'node:crypto';
import type { Patient } from '@govproc/core/patients';
import { type Flag, PRINTED_EXTENSION } from '@govproc/core/studies';
import type { ExportedResult, ExportedStudy } from './results';

const LOINC = 'http://loinc.org';
const UCUM = 'http://unitsofmeasure.org';
const HL7 = 'http://terminology.hl7.org/CodeSystem';
const LABORATORY_REPORT = '11502-2';
const INTERPRETATIONS: Partial<Record<Flag, string>> = {
  low: 'L',
  high: 'H',
  abnormal: 'A',
  within: 'N',
};

// FHIR allows no null, empty text or empty list, so whatever is absent is left undefined.

const concept = (system: string, code: string) => ({ coding: [{ system, code }] });

function entryOf(resourceType: string, content: object, id: string = randomUUID()) {
  return { fullUrl: `urn:uuid:${id.toLowerCase()}`, resource: { resourceType, id, ...content } };
}

/** What FHIR has no field for. With it, a result that is read back is the same as it was. */
function printedExtension(result: ExportedResult) {
  const { digits, refLowStrict, refHighStrict, mark, category, code } = result;
  const parts = Object.entries({
    digits,
    refLowStrict,
    refHighStrict,
    mark,
    category,
    code,
    unit: result.unit || null,
  });
  return {
    url: PRINTED_EXTENSION,
    extension: parts.flatMap(([url, value]) =>
      value === null
        ? []
        : { url, [typeof value === 'string' ? 'valueString' : 'valueBoolean']: value },
    ),
  };
}

function observationOf(result: ExportedResult) {
  const { name, value, text, comparator, unit, knownUnit, refLow, refHigh, loinc, specimen } =
    result;
  const quantity = (amount: number | null) =>
    amount === null
      ? undefined
      : {
          value: amount,
          unit: unit || undefined,
          ...(unit && knownUnit && { system: UCUM, code: knownUnit.ucum }),
        };
  const interpretation = INTERPRETATIONS[result.flag];
  const extension = printedExtension(result);
  const rangeText = result.refText ?? undefined;
  return {
    ...(extension.extension.length > 0 && { extension: [extension] }),
    category: [concept(`${HL7}/observation-category`, 'laboratory')],
    code: { ...(loinc && concept(LOINC, loinc)), text: name },
    ...(value === null
      ? { valueString: text }
      : { valueQuantity: { ...quantity(value), comparator: comparator ?? undefined } }),
    ...((interpretation ?? result.category) && {
      interpretation: [
        {
          ...(interpretation && concept(`${HL7}/v3-ObservationInterpretation`, interpretation)),
          text: result.category ?? undefined,
        },
      ],
    }),
    ...(specimen && { specimen: { display: specimen } }),
    ...((refLow ?? refHigh ?? rangeText) !== undefined && {
      referenceRange: [{ low: quantity(refLow), high: quantity(refHigh), text: rangeText }],
    }),
  };
}

function entriesOf(study: ExportedStudy, patientUrl: string) {
  const common = {
    status: 'final',
    subject: { reference: patientUrl },
    effectiveDateTime: study.date,
    ...(study.lab && { performer: [{ display: study.lab }] }),
  };
  const observations = study.values.map((result) =>
    entryOf('Observation', { ...common, ...observationOf(result) }),
  );
  const report = {
    ...common,
    category: [concept(`${HL7}/v2-0074`, 'LAB')],
    code: { ...concept(LOINC, LABORATORY_REPORT), text: 'Laboratory report' },
    result: observations.map(({ fullUrl }) => ({ reference: fullUrl })),
  };
  return [entryOf('DiagnosticReport', report, study.id), ...observations];
}

/** What goes around the entries of a FHIR R4 collection, which opens with its patient. */
export function fhirFrame({ name, birthDate }: Omit<Patient, 'id'>, timestamp: string) {
  const patient = entryOf('Patient', { name: [{ text: name }], birthDate: birthDate ?? undefined });
  const empty = JSON.stringify({
    resourceType: 'Bundle',
    type: 'collection',
    timestamp,
    entry: [patient],
  });
  const tail = ']}';
  return { head: empty.slice(0, -tail.length), tail, patientUrl: patient.fullUrl };
}

/** Each study's DiagnosticReport and its Observations, to follow the head. */
export function fhirEntries(studies: ExportedStudy[], patientUrl: string): string {
  const entries = studies.flatMap((study) => entriesOf(study, patientUrl));
  return entries.map((entry) => `,${JSON.stringify(entry)}`).join('');
}
