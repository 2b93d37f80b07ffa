import type { Mode, ProcedureContent } from '@govproc/core/catalog';
import { plainWords } from '../../platform/spreadsheets';

const YES =
  /^(?:y|yes|true|t|1(?:\.0)?|x|✓|✔|s|si|verdadero|required|requerid[oa]|obligatori[oa])$/;
const NO =
  /^(?:n|no|none|false|f|0(?:\.0)?|falso|not required|no (?:aplica|requiere|requerid[oa])|)$/;

/** Undefined when the text is neither a yes nor a no. An empty cell is a no. */
export function readYesNo(text: string): boolean | undefined {
  const words = plainWords(text);
  return YES.test(words) || (NO.test(words) ? false : undefined);
}

const ONLINE =
  /\b(?:on[ -]?line|(?:en[ -]?)?linea|internet|web(?:site)?|portal|virtual(?:es)?|digital|electronic[oa]?|telematic[oa]|remot[eoa]|app|e-?service|a distancia)\b/;
const IN_PERSON =
  /\b(?:in[ -]?person|(?:en )?persona(?:l|lmente)?|presencial(?:es|mente)?|walk[ -]?in|counter|office|on[ -]?site|face[ -]to[ -]face|off[ -]?line|physical|ventanillas?|oficinas?|fisic[oa])\b/;
const BOTH =
  /\b(?:both|either|hybrid|mixed|partly|partially|amb[oa]s|mixt[oa]|hibrid[oa]|semi[ -]?presencial|parcialmente)\b/;

/** Undefined when the text names no channel that the app knows, or denies one. */
export function readMode(text: string): Mode | undefined {
  const words = plainWords(text).replaceAll('_', ' ').replace('no presencial', 'online');
  if (/\b(?:not?|sin|except|excepto)\b/.test(words)) return undefined;
  const online = ONLINE.test(words);
  const inPerson = IN_PERSON.test(
    words.replace(/(?:ventanilla|oficina)(?: unica)? (?=virtual|digital|electronica)/g, ''),
  );
  if (BOTH.test(words) || (online && inPerson)) return 'both';
  if (online) return 'online';
  return inPerson ? 'in_person' : undefined;
}

/** Undefined when the text names no way to start. "In the app" is the default, so it sets nothing. */
export function readStart(text: string): Pick<ProcedureContent, 'start'> | undefined {
  const words = plainWords(text);
  if (/^(?:in the app|en la (?:app|aplicacion))$/.test(words)) return {};
  if (/^(?:app|aplicacion)$/.test(words)) return { start: 'app' };
  if (/^(?:link|website|enlace|sitio web)$/.test(words)) return { start: 'link' };
  const informs = /^(?:none|no|ninguno|information(?: only)?|(?:solo )?informacion|informativo)$/;
  return informs.test(words) ? { start: 'none' } : undefined;
}

/** The first web address in the text. One typed without its scheme is taken for HTTPS. */
export function readUrl(text: string): string | undefined {
  const fileWithSpaces = /^https?:\/\/[^\n:]+\.(?:pdf|docx?|xlsx?)$/i.test(text);
  const bare = /^(?:[a-z\d-]+\.)+(?!pdf|docx?|xlsx?|html?|php)[a-z]{2,}(?:[/?]\S*)?$/i.test(text);
  const address = fileWithSpaces
    ? text.replaceAll(' ', '%20')
    : /(?<=\()https?:\/\/[^\s)]+|https?:\/\/\S*[^\s.,;]/i.exec(
        bare ? `https://${text}` : text,
      )?.[0];
  return address && URL.canParse(address) ? address : undefined;
}
