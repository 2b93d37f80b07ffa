import type { Fill, ProcedureInput } from '@govproc/core/catalog';
import { hasFlag } from '../pdf/boxes';
import { heightOf } from '../pdf/geometry';
import { withSignable, type SignableDocument } from '../pdf/open-signable';
import { refusal } from '../pdf/refusals';
import { NO_BOX } from '../pdf/roles';
import { readText } from '../pdf/syntax/values';
import type { Refusal } from '../pdf/types';
import { chooseBox, signatureBlanks } from './choose-box';
import { askFor, isBeside, type Asked } from './questions/ask';
import { calmed, ownName, shortened } from './reading/describe';
import type { Caption } from './reading/print';
import { readBlanks, type Blank } from './reading/read-blanks';
import { HEADING, KIND_OF_FORM, REMARK } from './reading/words';
import { labelOfBox, seemsAnothers } from './signature-boxes';

export interface DraftRequest {
  pdf: Uint8Array;
  id: string;
  /** By default the language that the PDF states, or else English. */
  locale?: string;
  signField?: string;
}

export interface DraftProcedure {
  ok: true;
  /** Its template lacks `fileKey`. */
  procedure: Omit<ProcedureInput, 'template'> & {
    template: Omit<NonNullable<ProcedureInput['template']>, 'fileKey'>;
  };
  signatureFields: { name: string; label: string; page: number; someoneElses: boolean }[];
  /** What the agency should look at. `field` is a question's key. */
  notes: { kind: 'someone_else' | 'unsure' | 'signature'; field?: string; message: string }[];
}

function localeOf({ file }: SignableDocument, blanks: Blank[]): string {
  const text = blanks[0]?.sheet.captions.map((caption) => caption.text).join(' ') ?? '';
  const count = (words: RegExp) => text.match(words)?.length ?? 0;
  const language =
    count(/\b(de|del|la|el|y|fecha|nombre)\b/gi) > count(/\b(of|the|and|date|name)\b/gi)
      ? 'es'
      : 'en';
  const stated = /^[a-z]{2}-[a-z]{2}$/i.exec(readText(file.get(file.catalog, 'Lang')))?.[0];
  return stated?.toLowerCase().startsWith(language) ? stated : language;
}

/** The PDF's own title, unless that is a file's name, or else the largest words on its first page. */
function titleOf({ file }: SignableDocument, blanks: Blank[]): string | undefined {
  const stated = readText(file.get(file.trailer, 'Info', 'Title'))
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  const isWords = (text: string) =>
    (text.match(/\p{L}{3,}/gu)?.length ?? 0) >= 3 && !/\.\w{3,4}$/.test(text);
  // The government's own name is often larger than the form's.
  const weightOf = ({ text, lastLine }: Caption) =>
    heightOf(lastLine) * (KIND_OF_FORM.test(text) && text.length < 90 ? 1.25 : 1);
  const { captions = [], page } = blanks[0]?.sheet ?? {};
  const [largest] = captions
    .filter(
      ({ text, box }) =>
        isWords(text) &&
        ![HEADING, REMARK].some((words) => words.test(text)) &&
        /^[\p{Lu}\d][^?:]{0,160}[^.:?]$/u.test(text) &&
        box[1] > (page?.height ?? 0) * 0.7,
    )
    .sort((a, b) => weightOf(b) - weightOf(a));
  const title = isWords(stated) ? stated : largest?.text;
  return title && shortened(calmed(title), 200);
}

/** A form repeats a number at the head of each page, in boxes that its own script would fill. */
function echoesOf({ blanks: sources, fills }: Asked, all: Blank[]): Fill[] {
  const stem = ({ field }: Blank) =>
    `${ownName(field.name).replace(/\[\d+\]$/, '')} ${field.maxLength}`;
  const [fill] = fills;
  if (!fill || !sources.every(({ field }) => field.kind === 'text' && field.maxLength)) return [];
  const isOnlySource =
    all.filter((blank) => stem(blank) === stem(sources[0]) && !hasFlag(blank.field, 'readOnly'))
      .length === 1;
  const echoes = all.filter(
    ({ field }) => isOnlySource && hasFlag(field, 'readOnly') && field.values.length === 0,
  );
  return [...new Set(echoes.map(({ page }) => page))].flatMap((page) => {
    const into = sources.flatMap(
      (source) =>
        echoes.find((echo) => echo.page === page && stem(echo) === stem(source))?.field.name ?? [],
    );
    return into.length === sources.length ? { ...fill, into } : [];
  });
}

async function applicantsBox(document: SignableDocument, blanks: Blank[], named?: string) {
  const free = signatureBlanks(document, blanks);
  if (named === undefined && free.length > 1) return undefined;
  return chooseBox(document, named ?? (free.some(seemsAnothers) ? NO_BOX : undefined), blanks);
}

/** A procedure whose questions are the boxes of an official form. */
export function procedureFromPdf(request: DraftRequest): Promise<DraftProcedure | Refusal> {
  return withSignable<DraftProcedure | Refusal>(request.pdf, async (document) => {
    if (document.signatures > 0) return refusal('already_signed');
    const blanks = await readBlanks(document);
    const chosen = await applicantsBox(document, blanks, request.signField);
    const locale = request.locale ?? localeOf(document, blanks);
    const asked = askFor(
      document.file,
      blanks,
      locale,
      ({ field }) => field.name !== chosen?.signField,
    );

    const signed = blanks.find(({ field }) => field === chosen?.placement?.over);
    const dated = asked.find(
      ({ field, blanks: [first] }) =>
        signed &&
        field.type === 'date' &&
        isBeside(signed, first) &&
        /^(\w+\. )?(today.s )?(date|fecha)( signed| of signature| de (la )?firma)?( \(.*\))?$/i.test(
          field.label,
        ),
    );
    const questions = asked.filter((question) => question !== dated);
    const anothers = questions.filter(({ isAnothers }) => isAnothers);
    const fills = [
      ...questions.flatMap((question) => [...question.fills, ...echoesOf(question, blanks)]),
      ...(dated?.fills ?? []).map(({ into, dateFormat }): Fill => ({
        value: 'signingDate',
        into,
        dateFormat,
      })),
    ];
    const signatureFields = signatureBlanks(document, blanks).map((blank) => ({
      name: blank.field.name,
      label: labelOfBox(blank),
      page: blank.page.index + 1,
      someoneElses: seemsAnothers(blank),
    }));

    const notes: DraftProcedure['notes'] = [
      ...anothers.map(({ field }) => ({
        kind: 'someone_else' as const,
        field: field.key,
        message: `"${field.label}" seems to be for someone other than the applicant.`,
      })),
      ...questions.flatMap(({ field, doubt }) =>
        doubt
          ? { kind: 'unsure' as const, field: field.key, message: `"${field.label}": ${doubt}` }
          : [],
      ),
    ];
    if (!chosen)
      notes.unshift({
        kind: 'signature',
        message: 'The form has several signature boxes. Set template.signField to the applicant’s.',
      });
    else if (!chosen.placement)
      notes.unshift({
        kind: 'signature',
        message: 'No box or line is clearly the applicant’s, so the mark goes on the added page.',
      });
    if (asked.length === 0)
      notes.unshift({
        kind: 'unsure',
        message: 'The PDF has no boxes to fill, so there are no questions.',
      });

    const openBoxes = anothers.flatMap((question) =>
      question.blanks.map(({ field }) => field.name),
    );
    return {
      ok: true,
      procedure: {
        id: request.id,
        name: titleOf(document, blanks) ?? request.id,
        mode: 'online',
        needsSignature: true,
        fields: questions.map(({ field }) => field),
        template: {
          signField: chosen?.signField,
          fills,
          openBoxes: openBoxes.length > 0 ? openBoxes : undefined,
        },
      },
      signatureFields,
      notes,
    };
  });
}
