import { isPlaceholder, plainWords } from '../../platform/spreadsheets';

// "?" is what Windows encoding leaves of a bullet that it lacks.
const BULLET = /^(?:(?:[-–—−─.](?!\d)|[•·●○◦▪■□►▸➢➤✓✔*?])+ ?)/;
const NUMBERING =
  /^(?:\d{1,3}(?:\.?\)|\.-|-\.|\.(?!\d)| ?[-–] (?!\d)|-(?=\p{Lu}\p{Ll}))|\d{1,2}(?:\.\d{1,2})+(?:[.)] |[. ](?=\p{Lu}\p{Ll}))|\(?[a-zA-Z]\)|[a-z]\.-? |(?:[Ss]tep|[Pp]aso|STEP|PASO) \d{1,2}(?: ?[:.)-]+|$)) ?/u;
const NOTHING =
  /^(?:none|nil|no|na|not? (?:applicable|required)|none required|no (?:requirements|documents)(?: required| needed)?|ningun[oa]?|no (?:hay|aplica|tiene|requiere)|(?:sin|no hay|no tiene|ningun) requisitos?)$/;

/** Breaks "1) Form 2) Photo" apart. Only a run that counts up from 1 is taken for a list. */
function splitNumbered(line: string): string[] {
  if (!/2[.)]/.test(line)) return [line];
  const starts: number[] = [];
  for (const match of line.matchAll(/(?<![^ :;])\(?(\d{1,2})(?:\)|\.-|\.(?= ?\p{L}))/gu)) {
    if (Number(match[1]) === starts.length + 1) starts.push(match.index);
  }
  const opensList = starts.length > 1 && /(?:^|[:.] ?)$/.test(line.slice(0, starts[0]));
  return opensList ? [0, ...starts].map((start, at) => line.slice(start, starts[at])) : [line];
}

function splitOutsideBrackets(line: string): string[] {
  const items = [''];
  let depth = 0;
  for (const piece of line.split(/([();])/)) {
    if (piece === '(') depth++;
    if (piece === ')' && depth > 0) depth--;
    if (piece === ';' && depth === 0) items.push('');
    else items[items.length - 1] += piece;
  }
  return items;
}

/** The items of a list, without the bullets and numbers that the app draws for itself. */
export function readList(text: string): string[] {
  const lines = text.split(/[\n|•●▪]/).flatMap(splitNumbered);
  // On its own, "(2) photos" is a quantity.
  const bracketed = text.includes('(1)') && text.includes('(2)') ? /^\(\d+\) ?/ : '';
  const items = (lines.length === 1 ? splitOutsideBrackets(text) : lines)
    .map((line) =>
      line
        .trim()
        .replace(BULLET, '')
        .replace(bracketed, '')
        .replace(NUMBERING, '')
        .replace(BULLET, ''),
    )
    .filter((line) => !isPlaceholder(line));
  return items.length === 1 && NOTHING.test(plainWords(items.join())) ? [] : items;
}

/** Keywords or ids, which commas separate too. */
export function readTerms(text: string): string[] {
  return [...new Set(text.split(/[\n,;|•]/).map((term) => term.trim()))].filter(Boolean);
}
