const SMALL = [
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
  'cero uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciseis diecisiete dieciocho diecinueve veinte veintiuno veintidos veintitres veinticuatro veinticinco veintiseis veintisiete veintiocho veintinueve',
];
const TENS = [
  'twenty thirty forty fifty sixty seventy eighty ninety',
  'veinte treinta cuarenta cincuenta sesenta setenta ochenta noventa',
];

const counted = (lists: string[], value: (at: number) => number) =>
  lists.flatMap((list) => list.split(' ').map((word, at) => [word, value(at)] as const));

const VALUES = new Map([
  ...counted(SMALL, (at) => at),
  ...counted(TENS, (at) => 20 + at * 10),
  ...Object.entries({ un: 1, una: 1, veintiun: 21, cien: 100, ciento: 100 }),
]);

const ANY = [...VALUES.keys()].join('|');
const DIGIT = [...VALUES].flatMap(([word, value]) => (value < 10 ? word : [])).join('|');
const COMPOUND = `(?:${TENS.join(' ').replaceAll(' ', '|')})(?:-| y | )(?:${DIGIT})`;
// "once" is also an English word, so it counts only before a Spanish unit or its own figure.
const SPELLED = new RegExp(
  `\\b(?!once\\b(?! (?:\\(|dias|horas|semanas|meses|minutos)))(?:ciento )?(?:${COMPOUND}|${ANY})\\b`,
  'g',
);

/** Turns the spelled numbers of folded text into figures, and "five (5)" into one 5. */
export function withFigures(text: string): string {
  const sum = (words: string) =>
    words.split(/[ -]/).reduce((total, word) => total + (VALUES.get(word) ?? 0), 0);
  return text.replace(SPELLED, (words) => String(sum(words))).replace(/\b(\d+) ?\(0?\1\)/g, '$1');
}
