import { changeBetween, type Flag } from '@govproc/core/studies';
import type { Finding } from '../findings';
import { quotes } from './numbers';
import { anyOf, everywhere, phrases } from './phrases';

const MORE = 'higher|greater|more|mayor(?:es)?|superior(?:es)?|mas (?:alt|elevad)[oa]s?';
const LESS = 'lower|less|menor(?:es)?|inferior(?:es)?|mas baj[oa]s?';
const HIGH =
  'high|elevated|raised|above|exceed\\w*|excessive|(?:alt|elevad)[oa]s?|(?:encima|arriba)|supera\\w*|excede\\w*|sobrepasa\\w*|(?<=estan? (?:\\w+ )?)aumentad[oa]s?';
const LOW =
  'low|below|no alcanza|baj[oa]s?|debajo|(?<=estan? (?:\\w+ )?)(?:disminuid|reducid)[oa]s?';
const RANGE =
  'should|deberia|range|limits?|normal|expected|maximum|minimum|rango|limites?|intervalo|referencia|esperado|maximo|minimo';
const EARLIER =
  'previous\\w*|earlier|prior|last|before|anterior\\w*|previ[oa]\\w*|antes|pasad[oa]|ultim[oa]';

/** Phrases that hold one of the words above and claim nothing. */
const IDIOMS = everywhere(
  phrases(
    '(?:high|low)[ -](?:density|sensitivity|fat|carb|fiber)|(?:alta|baja) (?:densidad|sensibilidad)',
    '(?:high|low|upper)(?:er)?(?: (?:end|side|limit|bound|part|half|edge)|[ -](?=normal))',
    '(?:limite|extremo|parte|lado|zona|mitad) (?:superior|inferior|(?:mas )?(?:alt|baj)[oa])',
    '(?:high|low|normal|alt[oa]|baj[oa]),? (?:or|o) (?:too )?(?:high|low|alt[oa]|baj[oa])',
    '(?:see|listed|shown|explained|described|results?|notes?) (?:below|above)(?! the| \\d| range| normal)|below (?:is|are|you)|bajo (?:control|supervision)',
    '(?<!\\b(?:in|en) (?:the|a|el|un) )(?:normal(?= (?:\\w+ )?(?:range|limit))|(?:rango|limites?|intervalo) normal(?:es)?)',
    '(?<=(?:limit of|than|above|below|de lo|a lo|que lo|(?:de|a|que) los (?:valores|niveles)) )normal(?:es)?(?= |$|\\W)',
  ),
);

const comparedWith = (comparative: string, target: string) =>
  `(?:${comparative}) (?:than|que|al?|del?|compared \\w+|respecto al?) (?:\\S+ ){0,4}?(?:${target})`;

const STANDINGS: [RegExp, Flag[]][] = [
  [phrases(HIGH, comparedWith(MORE, `${RANGE}|idiom`), `over the (?:${RANGE}|idiom)`), ['high']],
  [
    phrases(LOW, comparedWith(LESS, `${RANGE}|idiom`), `(?:under|short of) the (?:${RANGE}|idiom)`),
    ['low'],
  ],
  [
    phrases('outside|out of (?:\\S+ ){0,2}range|abnormal\\w*|fuera del?|anormal\\w*'),
    ['high', 'low'],
  ],
  [
    phrases(
      `(?:within|inside|in|dentro del?|en) (?:\\S+ ){0,3}?(?:range|limits|rango|limites|intervalo|referencia|esperado)|dentro del? (?:\\S+ ){0,2}idiom`,
      'normal(?:es)?|(?:is|are|looks?) (?:fine|healthy|optimal|ok)|(?:estan?|es|son) (?:bien|saludables?|optim[oa]s?|adecuad[oa]s?)',
    ),
    ['within'],
  ],
];

/** A change of this share of the result, or less, may be called stable. */
const STABLE = 0.05;

const TRENDS: [RegExp, (change: number, value: number) => boolean][] = [
  [
    phrases(
      'rose|risen|rising|increased|climbed|(?:went|gone|is) up(?! to)|up (?:from|by|\\d+)|upward|an? (?:\\w+ )?(?:increase|rise)',
      'subio|subido|subieron|subida|aumento|aumentaron|han? aumentado|increment\\w+|ascendio',
      comparedWith(MORE, EARLIER),
    ),
    (change) => change > 0,
  ],
  [
    phrases(
      'fell(?! within| in)|fallen|dropped|decreased|declined|(?:went|gone|come|is) down|down (?:from|by \\d+|\\d+)|downward|an? (?:\\w+ )?(?:decrease|drop|decline)',
      'bajado|bajaron|disminuyo|disminuyeron|han? disminuido|disminucion|descen\\w+|redujo|reduccion',
      comparedWith(LESS, EARLIER),
    ),
    (change) => change < 0,
  ],
  [
    phrases('unchanged|stayed the same|no change from|sin cambios? (?:desde|respecto)'),
    (change) => change === 0,
  ],
  [
    phrases(
      '(?:is|are|remain\\w*|stay\\w*|been) (?:\\w+ )?(?:stable|steady)|(?:mant\\w+|sigue|permanece|esta) estables?',
    ),
    (change, value) => Math.abs(change) <= Math.abs(value) * STABLE,
  ],
];

const CLAUSES = new RegExp(
  `[;()|]|, |${anyOf('and|but|which|while|although|though|so|y|pero|aunque|mientras|lo (?:que|cual)')}`,
);
const NEGATED = new RegExp(
  `${anyOf("not?|\\w+n't|neither|nor|never|none|ni|tampoco|ningun[oa]?")}(?: \\S+){0,4} $`,
);
const SUPPOSED = phrases('if|whether|si|unless|when(?! it was)|cuando(?! e(?:ra|staba))');
/** "High levels can follow a meal" is about anyone's result. */
const GENERAL = phrases(
  'can|may|could|usually|often|generally|typically|tends?|pueden?|suelen?|generalmente|keeps?|maintain\\w*|mantener|for normal',
);
const PERSONAL =
  /\d|^ ?(?:it |analyte )?(?:may be|could be|pueden? estar) |\b(?:your|this|yours|su|sus|tu|tus|este)\b(?! (?:body|cuerpo|blood|sangre))/;
const PAST = phrases('was|were|had|era|estaban?|fue');
const OF_EARLIER = phrases(EARLIER);

function isSaid(pattern: RegExp, clause: string): boolean | null {
  const match = pattern.exec(clause);
  return match && !NEGATED.test(clause.slice(0, match.index));
}

/** Puts "above the previous result" and "higher than 92" in the one form that `TRENDS` knows. */
function withPlainComparisons(clause: string, { previous, refLow, refHigh }: Finding): string {
  const targetOf = (number: string) => {
    if (quotes(number, refLow) || quotes(number, refHigh)) return number;
    return quotes(number, previous?.value) ? 'previous' : number;
  };
  const near = `(?= (?:\\S+ ){0,3}?(?:${EARLIER}))(?! (?:\\S+ ){0,3}?(?:${RANGE}))`;
  return clause
    .replace(
      /(?<=\b(?:than|above|below|que|(?:encima|debajo) de|(?:superior|inferior) a) (?:\S+ )?)\d[\d.,]*\b/g,
      targetOf,
    )
    .replace(new RegExp(`\\b(?:above|encima)${near}`), 'higher than')
    .replace(new RegExp(`\\b(?:below|debajo)${near}`), 'lower than');
}

/** "Below 200" is true of a result within a range that ends there, and also describes that range. */
function withoutOwnLimit(clause: string, { flag, refLow, refHigh }: Finding): string {
  const describesRange =
    /\b(?:range|rango|should|debe\w*|target|meta)\b.*\b(?:below|above|debajo|encima)/.test(clause);
  return clause.replace(
    /\b(?:(below|under|debajo)|above|over|encima)\b(?: [a-z]+){0,4} (\d[\d.,]*\b)(?! ?(?:to|a|y|-|–) ?\d)/,
    (whole, under: string | undefined, number: string) =>
      quotes(number, under ? refHigh : refLow) && (describesRange || flag === 'within')
        ? ''
        : whole,
  );
}

function clauseAgrees(written: string, finding: Finding, afterEarlier: boolean): boolean {
  if (SUPPOSED.test(written) && !quotes(written, finding.value)) return true;
  if (GENERAL.test(written) && !PERSONAL.test(written)) return true;
  const { previous, value, flag } = finding;
  const clause = withoutOwnLimit(withPlainComparisons(written, finding), finding);

  const change = changeBetween(previous, finding);
  const trends = TRENDS.filter(([pattern]) => isSaid(pattern, clause));
  if (!trends.every(([, holds]) => change !== null && holds(change, value ?? 0))) return false;

  const isOfEarlier =
    trends.length === 0 && !quotes(clause, value) && PAST.test(clause) && afterEarlier;
  const actual = isOfEarlier ? (previous?.flag ?? 'unknown') : flag;
  const rest = trends.reduce((text, [pattern]) => text.replace(pattern, ''), clause);
  return STANDINGS.every(([pattern, flags]) => {
    const said = isSaid(pattern, rest);
    return said === null || (actual !== 'unknown' && said === flags.includes(actual));
  });
}

const EDGE = /\b(?:(high|upper)|low)(?:er)? (?:side|end of (?:the )?normal\b(?! range))/;
const ARROWS = { high: /[↑⬆▲]/, low: /[↓⬇▼]/ };

/** "On the low side" and arrows are too loose to demand a flag, but must not contradict one. */
function hintsAgree(passage: string, finding: Finding): boolean {
  const edge = EDGE.exec(passage);
  const change = changeBetween(finding.previous, finding) ?? 0;
  return (
    !(edge && finding.flag === (edge[1] ? 'low' : 'high')) &&
    (!ARROWS.high.test(passage) || finding.flag === 'high' || change > 0) &&
    (!ARROWS.low.test(passage) || finding.flag === 'low' || change < 0)
  );
}

/** Whether a folded passage says where the finding stands against its range. */
export function statesStanding(passage: string, { flag }: Finding): boolean {
  const clauses = passage.replace(IDIOMS, 'idiom').split(CLAUSES);
  return STANDINGS.some(([pattern, flags]) =>
    clauses.some((clause) => isSaid(pattern, clause) === flags.includes(flag)),
  );
}

/** Whether all that a folded passage says of high, low, up and down is true of this finding. */
export function claimsAgree(passage: string, finding: Finding): boolean {
  const { previous, value } = finding;
  let afterEarlier = false;
  return (
    hintsAgree(passage, finding) &&
    passage
      .replace(IDIOMS, 'idiom')
      .split(CLAUSES)
      .every((clause) => {
        if (quotes(clause, value)) afterEarlier = false;
        else if (
          previous &&
          (OF_EARLIER.test(clause) ||
            quotes(clause, previous.value) ||
            clause.includes(previous.date.slice(0, 4)))
        )
          afterEarlier = true;
        return clauseAgrees(clause, finding, afterEarlier);
      })
  );
}
