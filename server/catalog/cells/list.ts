import { fold } from '@govproc/core/language';
import { isPlaceholder, plainWords } from '../../platform/spreadsheets';
import { withFigures } from './number-words';

// "?" is what Windows encoding leaves of a bullet that it lacks. Paired asterisks are emphasis.
const BULLET = /^(?:(?:[-–—−─.](?!\d)|\*(?![^*]*[^\s*]\*|\*\S.*\*\*)|[•·●○◦▪■□►▸➢➤✓✔?])+ ?)/;
const NUMBERING =
  /^(?:\d{1,3}(?:\.?\)|\.-|-\.|\.(?!\d)| ?[-–] (?!\d)|-(?=\p{Lu}\p{Ll}))|\d{1,2}(?:\.\d{1,2})+(?:[.)] |[. ](?=\p{Lu}\p{Ll}))|\(?[a-zA-Z]\)|[a-z]\.-? |(?:[Ss]tep|[Pp]aso|STEP|PASO) \d{1,2}(?: ?[:.)-]+|$)) ?/u;
const NOTHING =
  /^(?:none|nil|no|na|not? (?:applicable|required)|none required|no (?:requirements|documents)(?: required| needed)?|ningun[oa]?|no (?:hay|aplica|tiene|requiere)|(?:sin|no hay|no tiene|ningun) requisitos?)$/;

/** Only a run that counts up from 1 in one style is taken for a list: "1. Two (2) photos" is not. */
function splitNumbered(line: string): string[] {
  if (!/2[.)]/.test(line)) return [line];
  const starts: number[] = [];
  let style: string | undefined;
  for (const match of line.matchAll(/(?<![^ :;])\(?(\d{1,2})(?:\)|\.-|\.(?= ?\p{L}))/gu)) {
    const { 0: marker, 1: number, index } = match;
    const spelled = withFigures(
      fold(/\p{L}+(?= ?$)/u.exec(line.slice(Math.max(0, index - 20), index))?.[0] ?? ''),
    );
    const ownStyle = marker.replace(/\d+|-/g, '');
    if (Number(number) !== starts.length + 1 || spelled === number) continue;
    if ((style ??= ownStyle) === ownStyle) starts.push(index);
  }
  const opensList = starts.length > 1 && /(?:^|[:.] ?)$/.test(line.slice(0, starts[0]));
  return opensList ? [0, ...starts].map((start, at) => line.slice(start, starts[at])) : [line];
}

function splitOutsideBrackets(line: string): string[] {
  const items = [''];
  let depth = 0;
  for (const piece of line.split(/([()[\];])/)) {
    if (piece === '(' || piece === '[') depth++;
    if ((piece === ')' || piece === ']') && depth > 0) depth--;
    if (piece === ';' && depth === 0) items.push('');
    else items[items.length - 1] += piece;
  }
  return items;
}

/** The items of a list, without the bullets and numbers that the app draws for itself. */
export function readList(text: string): string[] {
  const lines = text.split(/[\n|•●▪]/).flatMap(splitNumbered);
  const pieces = (lines.length === 1 ? splitOutsideBrackets(text) : lines).map((line) =>
    line.trim().replace(BULLET, ''),
  );
  // On its own, "(2) photos" is a quantity.
  const opensLine = (marker: string) => pieces.some((line) => line.startsWith(marker));
  const bracketed = opensLine('(1)') && opensLine('(2)') ? /^\(\d+\) ?/ : '';
  const items = pieces
    .map((line) => line.replace(bracketed, '').replace(NUMBERING, '').replace(BULLET, ''))
    .filter((line) => !isPlaceholder(line));
  return items.length === 1 && NOTHING.test(plainWords(items.join())) ? [] : items;
}

/** Keywords or ids, which commas separate too. */
export function readTerms(text: string): string[] {
  return [...new Set(text.split(/[\n,;|•]/).map((term) => term.trim()))].filter(Boolean);
}
