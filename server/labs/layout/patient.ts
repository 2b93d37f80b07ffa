import type { Line } from './lines';

export interface Patient {
  sex?: 'male' | 'female';
  age?: number;
}

const SEX = '(female|femenin[oa]|fem|mujer|male|masculino|masc|hombre|varon|[fmhv])(?![a-z])';
const YEARS = '(?:years?|yrs?|y|anos|a)(?:\\(s\\))?';
const SEX_PATTERNS = [
  `(?:sexo?|gender|genero)[\\s:.]*${SEX}`,
  `\\d ?${YEARS}\\s*(?:[/,·]\\s*|(?=male|female))${SEX}(?!\\s*:)`,
  `(?:sexo?|gender)[\\s:]*\\d+\\s*/\\s*${SEX}`,
  `(?<![a-z])${SEX}\\s*[/,·]\\s*\\d+ ?${YEARS}(?![a-z])`,
  '(?:name|patient|paciente|nombre)[\\s:]*(mrs|ms|miss|mr|sra|srta|sr)[. ]',
  `¶(?:sexo?|gender)(?:\\t[^¶]*)?¶${SEX}`,
].map((pattern) => new RegExp(pattern));
const AGE_PATTERNS = [
  /(?<![a-z])(?:age|edad)(?: ?\/ ?(?:sexo?|gender))?[\s:]*(\d{1,3})(?! ?(?:\d|-|mes|month|d[ai]))/,
  new RegExp(`(?:male|sexo?:? ?[a-z]+)\\s*[/,·]\\s*(\\d{1,3}) ?${YEARS}`),
];

/** What the report says of the patient, as far as it chooses between printed ranges. */
export function patientOf(lines: Line[]): Patient {
  const text = lines.map(({ plain }) => plain).join('¶');
  const first = (patterns: RegExp[]) =>
    patterns.reduce<string | undefined>(
      (found, pattern) => found ?? pattern.exec(text)?.[1],
      undefined,
    );
  const [sex, age] = [first(SEX_PATTERNS), first(AGE_PATTERNS)];
  return {
    sex:
      sex === undefined ? undefined : /^(f|mujer|mrs|ms|miss|srt?a)/.test(sex) ? 'female' : 'male',
    age: age === undefined ? undefined : Number(age),
  };
}
