import { isKnownTest } from '@govproc/core/analytes';
import type { RangeChoice, Reference } from '@govproc/core/extraction';
import { fold } from '@govproc/core/language';
import { flagOf, NO_RANGE, type StudyValue } from '@govproc/core/studies';
import { labelOf } from './choose-range';
import type { LabelledRange } from './ranges';
import { textOf, type Token } from './tokens';
import { anyOf, BAD_TIER, DETECTION, IMMUNITY } from './vocabulary';

export const NO_REFERENCE: Reference = { ...NO_RANGE, refText: null, category: null };

/** Tests that are positive after a vaccine, an old infection or in pregnancy. */
const HARMLESS = new RegExp(
  anyOf(`
    rube[lo]l|measles|sarampion|mumps|parotiditis|paperas|varicel|vzv|tetan|diphth|difteri|polio
    toxoplasm|cmv|c[iy]tomegalo|ebv|epstein|parvovirus|spike|hcg|hepatitis a(?![a-z])
    anti[ -]?hbs|hbs a[bc](?![a-z])|surface (?:antibod|ab)|(?:anticuerpos?|anti|ac)(?![a-z]).*superficie
  `),
);
/** Tests that are positive only in illness. */
const OF_ILLNESS = /ig ?[mae]\b|antigen|ag\b|hiv|vih|hcv|vhc|hepatitis c|s[iy](?:ph|f)ili|treponem/;

const isHarmless = (name: string) => HARMLESS.test(fold(name)) && !/ig ?m\b/.test(fold(name));

const wordsOf = ({ label }: LabelledRange) => label.map((token) => textOf([token])).join(' ');
const printed = (tier: LabelledRange) =>
  [wordsOf(tier), textOf([tier.range])].filter(Boolean).join(': ');

export interface Candidates {
  /** The ranges that are for someone of the patient's sex and age. */
  fitting: LabelledRange[];
  /** The desirable one of them, if there is one. */
  chosen?: LabelledRange;
  choices: LabelledRange[];
}

/** The space that tiers such as "Low: <40" and "High: >=60" leave between them. */
function between(ranges: Reference[]) {
  const below = ranges.find(({ refLow }) => refLow === null);
  const above = ranges.find(({ refHigh }) => refHigh === null);
  const [refLow = null, refHigh = null] = [below?.refHigh, above?.refLow];
  if (ranges.length > 2 || (refLow ?? -Infinity) >= (refHigh ?? Infinity)) return undefined;
  if ((refLow ?? refHigh) === null) return undefined;
  const [refLowStrict, refHighStrict] = [below?.refHighStrict, above?.refLowStrict].map(
    (isStrict) => isStrict === false,
  );
  return { refLow, refHigh, refLowStrict: !!refLowStrict, refHighStrict: !!refHighStrict };
}

/**
 * What a result is judged by, with the choices to offer where that cannot be told. Tiers of risk
 * give their desirable range. Tiers that are categories give the one that the result falls in.
 */
export function referenceOf(
  value: StudyValue,
  { fitting, chosen, choices }: Candidates,
  rangeOf: (range: Token) => Reference,
  verdict?: string,
): Reference & { choices: RangeChoice[] } {
  const asChoice = (tier: LabelledRange) => ({ ...rangeOf(tier.range), label: printed(tier) });
  const inWords = {
    ...NO_REFERENCE,
    refText: fitting.map(printed).join('; ').slice(0, 200) || null,
  };
  const own = fitting.find(
    ({ range }) => flagOf({ ...value, ...rangeOf(range), mark: null }) === 'within',
  );
  const categorised = { ...inWords, category: verdict ?? ((own && wordsOf(own)) || null) };
  // A result in words is its own verdict, and leaves nothing to ask.
  const label = value.value !== null && categorised.category;
  const asCategory = label ? [{ ...categorised, label }] : [];
  const says = (words: RegExp) => fitting.some((tier) => words.test(labelOf(tier)));

  const isDetection = value.value !== null && (says(DETECTION) || verdict !== undefined);
  const isImmunity = says(IMMUNITY) || IMMUNITY.test(fold(verdict ?? ''));
  if (isImmunity || ((isDetection || verdict) && isHarmless(value.name)))
    return { ...categorised, choices: [] };
  if (!chosen && choices.length > 0) return { ...inWords, choices: choices.map(asChoice) };
  if (!chosen) {
    const gap =
      fitting.every((tier) => BAD_TIER.test(labelOf(tier))) && between(fitting.map(asChoice));
    const label = gap
      ? [gap.refLow ?? '<', gap.refHigh ?? '+'].join(
          gap.refLow === null || gap.refHigh === null ? '' : ' - ',
        )
      : '';
    return {
      ...inWords,
      choices: [...(gap ? [{ ...inWords, ...gap, label }] : []), ...asCategory],
    };
  }
  const isOfIllness = value.mark || isKnownTest(value.name) || OF_ILLNESS.test(fold(value.name));
  if (isDetection && fitting.length > 1 && !isOfIllness)
    return { ...inWords, choices: [asChoice(chosen), ...asCategory] };
  return { ...rangeOf(chosen.range), choices: choices.map(asChoice) };
}
