import { fold, type Language } from '@govproc/core/language';
import { isOutOfRange, UNRECORDED } from '@govproc/core/studies';
import type { Finding } from '../findings';
import { claimsAgree, statesStanding } from './claims';
import { forbiddenIn } from './forbidden';
import { numbersAgree, quotesResult } from './numbers';
import { passagesOf } from './passages';
import { everywhere, phrases } from './phrases';

export type Fault =
  'link' | 'diagnosis' | 'medicine' | 'number' | 'standing' | 'language' | 'refusal';

const COMMON_WORDS = {
  en: everywhere(phrases('the|is|of|and|your|this|it|in|to')),
  es: everywhere(phrases('el|la|es|de|del|su|que|en|esta')),
};
const ALL_RESULTS = phrases(
  'all (?:\\S+ ){0,3}(?:results|values|tests|levels)|everything|(?:your|these|the) results are|todos? (?:\\S+ )?(?:resultados|valores|niveles|esta)|(?:sus|tus|los) resultados (?:son|estan)',
);
const SOME_RESULTS = phrases(
  '(?:some|most|other|remaining|several|few|one|two|three|\\d+) (?:\\S+ ){0,2}(?:results|values|tests)|the rest are|everything else',
  '(?:algun[oa]s|mayoria|demas|otr[oa]s|resto|vari[oa]s|dos|tres|\\d+) (?:\\S+ ){0,2}(?:resultados|valores|pruebas)',
);

/** Stands for a test that the model was not given: no number or standing is true of it. */
const NOT_GIVEN: Finding = {
  ...UNRECORDED,
  names: { en: '', es: '' },
  analyteKey: null,
  value: null,
  text: null,
  comparator: null,
  unit: '',
  refLow: null,
  refHigh: null,
  flag: 'unknown',
  standing: 'no_range',
  history: [],
  previous: null,
};

/** Lower case, with no accents, emphasis or list numbers. */
function plain(text: string): string {
  // Without its accent, "bajó" (it fell) would read as "bajo" (low).
  return fold(text.normalize('NFC').replace(/bajó/gi, 'disminuyo'))
    .replace(/’/g, "'")
    .replace(/[*_`~\\"“”«»]/g, '')
    .replace(/[^\S\n]+/g, ' ')
    .replace(/^ | $/gm, '')
    .replace(/^(#+ )?\d{1,2}[.)] /gm, '$1');
}

/**
 * Checks a model's text against the findings that it was given. `covered` holds those whose result
 * it states; the reading takes the others from the reference notes.
 */
export function checkText(written: string, findings: Finding[], language: Language) {
  const text = plain(written);
  const covered = new Set<Finding>();
  const placed = new Set<Finding>();
  const verdict = (fault: Fault | null) => ({ fault, covered });

  const forbidden = forbiddenIn(text);
  if (forbidden) return verdict(forbidden);
  const wordsIn = (tongue: Language) => text.match(COMMON_WORDS[tongue])?.length ?? 0;
  if (wordsIn(language) < wordsIn(language === 'en' ? 'es' : 'en')) return verdict('language');

  for (const passage of passagesOf(text, findings, language)) {
    const isOfSome = SOME_RESULTS.test(passage.text);
    const isOfAll = !isOfSome && ALL_RESULTS.test(passage.text);
    const candidates = (isOfSome || isOfAll ? null : passage.about) ?? findings;
    const meant = (candidates.length > 0 ? candidates : [NOT_GIVEN]).filter((finding) =>
      numbersAgree(passage.text, finding, findings.length),
    );
    if (meant.length === 0) return verdict('number');
    const agreeing = meant.filter((finding) => claimsAgree(passage.text, finding));
    if (agreeing.length < (isOfAll ? meant.length : 1)) return verdict('standing');
    for (const finding of agreeing) {
      if (quotesResult(passage.text, finding)) covered.add(finding);
      if (statesStanding(passage.text, finding)) placed.add(finding);
    }
  }
  // There are endless ways to call a result fine, so one out of range must be called that.
  if ([...covered].some((finding) => isOutOfRange(finding.flag) && !placed.has(finding)))
    return verdict('standing');
  // However a refusal is worded, it states no result.
  return verdict(covered.size === 0 ? 'refusal' : null);
}
