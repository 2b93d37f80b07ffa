import type { DocRequirement, Procedure } from '@govproc/core/catalog';
import { fold } from '@govproc/core/language';
import { plainText, withoutMarks } from '@govproc/core/markdown';

export interface Entry {
  /** Survives a new publication and a change of language, so that a tick stays on its own line. */
  key: string;
  label: string;
  /** The label as the agency wrote it, with any links. */
  written?: string;
  /** A `case` heads lines that only some people need, such as "For businesses:". */
  kind: 'item' | 'heading' | 'case';
  /** The key of the case that this line stands under. */
  under?: string;
  document?: DocRequirement;
}

type Listed = Pick<Procedure, 'requiredDocs' | 'requirements'>;

const KEY_LENGTH = 200;

// These are tried on folded text, after any "A." or "2)".
const MARKER = /^\W*(?:\w[.)] )?/;
const FOR_ALL =
  /^(?:(?:the |los |las )?(?:general|common|basic|required|all) )?(?:requirements?|documents?|documentation|requisitos?|documentos?|documentacion)(?: (?:generales|general|comunes|basicos|obligatorios|requeridos|required|needed))?:|^(?:for (?:all|every)|all applicants|everyone|in all cases|para tod[oa]s|en todos los casos|general(?:idades)?|not[ae]s?\b|important|parte |informacion |you (?:will )?need|bring|adjunt|present[ae])/;
/** Other headings, such as "Technical part:", may as well divide the list of one case. */
const ENDS_CASE = /\b(?:all|every\w*|common|general\w*|tod[oa]s|comunes)\b/;
const NEEDS_NO_COLON =
  /^(?:(?:for|para)(?: [^\s,:.]+){1,3}|personas? (?:individual|juridica|natural|fisica|moral)\w*|(?:general )?requirements|requisitos(?: \w+)?)$/;
const FOR_SOME = /^(?:for|if|when|in case|para|si|en (?:el |los )?casos?|cuando|por|tratandose)\b/;
const PAPER =
  /^(?:\S+ ){0,3}?(?:(?:photo|foto)?cop(?:y|ies|ias?)|certific\w+|forms?|formularios?|letters?|cartas?|proof|evidence|passports?|pasaportes?|id|dpi|dni|photo\w*|fotos?|fotografias?|plans?|planos?|deed|receipt|recibo|statement|affidavit|declaracion|constancias?|solicitud|memorial|actas?|manual|programa|contra(?:ct|to)|documento|report|informe|licen[cs]e|permit)\b/;
const ABOUT_PAPERS = /^(?:requi|documents|documentos)/;

/** What a line is. One that ends in a colon may be a document, whose details follow it. */
function kindOf(line: string, isLast: boolean): Entry['kind'] {
  const text = fold(plainText(line)).replace(MARKER, '');
  if (isLast) return 'item';
  if (!text.endsWith(':') && !NEEDS_NO_COLON.test(text)) return 'item';
  if (FOR_ALL.test(text.replace(/:?$/, ':'))) return 'heading';
  return PAPER.test(text) && !FOR_SOME.test(text) && !ABOUT_PAPERS.test(text) ? 'item' : 'case';
}

/** The declared documents, then the free-text requirements. `shown` has the reader's words. */
export function checklistEntries(published: Listed, shown: Listed, othersHeading: string): Entry[] {
  const documents = shown.requiredDocs.map((document): Entry => ({
    key: `document:${document.key}`,
    label: withoutMarks(document.label),
    written: document.label,
    kind: 'item',
    document,
  }));

  // The same paper is often listed again for another kind of applicant.
  const seen = new Map<string, number>();
  const { requirements } = published;
  let under: string | undefined;
  const lines = requirements.map((line, at): Entry => {
    const text = line.slice(0, KEY_LENGTH);
    seen.set(text, (seen.get(text) ?? 0) + 1);
    const key = `line:${seen.get(text)}:${text}`;
    const kind = kindOf(line, at === requirements.length - 1);
    if (kind === 'case') under = key;
    if (kind === 'heading' && ENDS_CASE.test(fold(line).replace(MARKER, ''))) under = undefined;
    const written = shown.requirements[at] ?? line;
    return {
      key,
      label: plainText(written),
      written,
      kind,
      under: kind === 'item' ? under : undefined,
    };
  });

  const needsDivider = documents.length > 0 && lines[0]?.kind === 'item';
  const divider: Entry = { key: 'others', label: othersHeading, kind: 'heading' };
  return [...documents, ...(needsDivider ? [divider] : []), ...lines];
}

/**
 * Counts what this person needs: what everyone does, and the cases that they have ticked or begun.
 * `open` says that more may apply: no case is chosen, or a document's condition is unanswered.
 */
export function progressOf(entries: Entry[], ticks: ReadonlySet<string>) {
  const chosen = new Set(
    entries.flatMap(
      ({ key, kind, under }) => (ticks.has(key) && (kind === 'case' ? key : under)) || [],
    ),
  );
  const items = entries.filter(
    ({ kind, document }) => kind === 'item' && document?.required !== false,
  );
  const applies = ({ key, under, document }: Entry) =>
    under ? chosen.has(under) : !document?.when || ticks.has(key);
  const needed = items.filter(applies);
  const hasCases = entries.some(({ kind }) => kind === 'case');
  return {
    chosen,
    total: needed.length,
    done: needed.filter(({ key }) => ticks.has(key)).length,
    open: (hasCases && chosen.size === 0) || items.some((it) => it.document?.when && !applies(it)),
  };
}
