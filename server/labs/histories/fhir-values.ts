import { specimenOf } from '@govproc/core/analytes';
import {
  COMPARATORS,
  PRINTED_EXTENSION,
  readRange,
  SPECIMENS,
  type StudyValue,
  type StudyValueInput,
} from '@govproc/core/studies';
import { type Cells, exactly } from './cells';
import type { Concept, Measure, Resource } from './fhir-resources';

const VERDICTS: Record<string, string> = {
  POS: 'Positive',
  NEG: 'Negative',
  DET: 'Detected',
  ND: 'Not detected',
  RR: 'Reactive',
  NR: 'Non-reactive',
};
const MARK_CODE = /^(?:[HL][HLU]?|AA?|N|[<>])$/;

export const wordsOf = (concept?: Concept) =>
  concept?.text ?? concept?.coding.find(({ display }) => display)?.display;

const numberIn = (quantity: Measure['valueQuantity']) =>
  /^-?[\d.]+(?:e[-+]?\d+)?$/i.test(String(quantity?.value)) ? Number(quantity?.value) : undefined;

function markOf([interpretation]: Concept[]): string | undefined {
  const codes = interpretation?.coding.map(({ code = '' }) => code) ?? [];
  const coded =
    codes.find((code) => MARK_CODE.test(code)) ?? codes.map((code) => VERDICTS[code]).find(Boolean);
  return coded ?? wordsOf(interpretation);
}

function rangeOf({ referenceRange: ranges }: Measure): Pick<Cells, 'range' | 'known'> {
  const [only, other] = ranges;
  const [refLow = null, refHigh = null] = [numberIn(only?.low), numberIn(only?.high)];
  if (
    only &&
    !other &&
    (refLow ?? refHigh) !== null &&
    (refLow ?? -Infinity) <= (refHigh ?? Infinity)
  ) {
    const [worded] = readRange(only.text ?? '', 'en');
    const refLowStrict =
      refLow !== null && (only.low?.comparator === '>' || !!worded?.refLowStrict);
    const refHighStrict =
      refHigh !== null && (only.high?.comparator === '<' || !!worded?.refHighStrict);
    return {
      known: { refLow, refHigh, refLowStrict, refHighStrict, refText: only.text?.slice(0, 200) },
    };
  }
  const lines = ranges.map(({ low, high, text = '', type, meaning, appliesTo }) => {
    const [from, to] = [low?.value, high?.value];
    const ends =
      from === undefined
        ? to === undefined
          ? ''
          : `<=${to}`
        : to === undefined
          ? `>=${from}`
          : `${from} - ${to}`;
    const hasOwn = /\d/.test(text) || !ends;
    const label = [type ?? meaning, ...appliesTo].flatMap(
      (each) => (other && wordsOf(each)?.replace(/ range$/i, '')) || [],
    );
    const words = hasOwn ? label : [...label, text].filter(Boolean);
    return [words.join(' '), hasOwn ? text : ends].filter(Boolean).join(': ');
  });
  return { range: lines.join('\n') };
}

function resultOf(measure: Measure): Pick<Cells, 'value' | 'unit' | 'known'> {
  const { valueQuantity: quantity, valueRatio: ratio, valueRange: span } = measure;
  const unit = (quantity ?? span?.low)?.unit ?? quantity?.code?.replace(/^1$/, '');
  const number = numberIn(quantity);
  if (number !== undefined) {
    const comparator = COMPARATORS.find((sign) => sign === quantity?.comparator) ?? null;
    const digits = typeof quantity?.value === 'string' ? exactly(quantity.value).digits : null;
    return {
      value: number,
      unit,
      known: { value: number, digits: digits ?? String(number), comparator },
    };
  }
  const value =
    quantity?.value ??
    measure.valueInteger ??
    measure.valueString?.trim() ??
    wordsOf(measure.valueCodeableConcept)?.replace(/ \((?:qualifier value|finding)\)$/, '') ??
    (ratio &&
      `${ratio.numerator?.comparator ?? ''}${ratio.numerator?.value}:${ratio.denominator?.value}`) ??
    (span && `${span.low?.value ?? 0}-${span.high?.value ?? ''}`);
  return { value: value ?? '', unit };
}

/** An observation or a component as cells. `sample` is what its specimen is called. */
export function cellsOf(measure: Measure, sample = ''): Cells {
  const loinc = measure.code?.coding.find(({ system }) =>
    /loinc|2\.16\.840\.1\.113883\.6\.1$/.test(system ?? ''),
  );
  const name = wordsOf(measure.code) ?? measure.code?.coding[0]?.code ?? '';
  const [range, result] = [rangeOf(measure), resultOf(measure)];
  const [ends] = measure.referenceRange;
  // LOINC's names end with the specimen: "Glucose [Mass/volume] in Urine".
  const specimen =
    specimenOf(sample) ?? specimenOf(/ (?:in|of) (.*)/.exec(loinc?.display ?? name)?.[1] ?? '');
  return {
    name: name.trim(),
    ...range,
    ...result,
    rangeUnit: (ends?.low ?? ends?.high)?.unit,
    specimen: specimen === 'blood' ? null : specimen,
    mark: markOf(measure.interpretation),
    known: { ...range.known, ...result.known, code: loinc?.code?.slice(0, 20) },
  };
}

/** The value that we exported, if the observation is one of ours. */
export function storedValueOf(observation: Resource): StudyValueInput | undefined {
  const printed = observation.extension.find(({ url }) => url === PRINTED_EXTENSION);
  if (!printed) return undefined;
  const {
    valueQuantity: quantity,
    referenceRange: [range],
  } = observation;
  const parts: Partial<StudyValue> = Object.fromEntries(
    printed.extension.map(({ url, valueString, valueBoolean }) => [
      url,
      valueString ?? valueBoolean,
    ]),
  );
  return {
    name: wordsOf(observation.code) ?? '',
    value: numberIn(quantity),
    text: observation.valueString,
    comparator: COMPARATORS.find((sign) => sign === quantity?.comparator),
    unit: quantity?.unit,
    refLow: numberIn(range?.low),
    refHigh: numberIn(range?.high),
    refLowStrict: null,
    refHighStrict: null,
    refText: range?.text,
    specimen: SPECIMENS.find((specimen) => specimen === observation.specimen[0]?.display),
    ...parts,
  };
}
