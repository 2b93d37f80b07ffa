import type { ProcedureContent } from '@govproc/core/catalog';
import { fieldDefSchema } from '@govproc/core/forms';
import { languageOf, type Language } from '@govproc/core/language';
import { cleanText } from '../../platform/spreadsheets';
import { readUrl } from '../cells/answers';
import { readFee, writePrice } from '../cells/fee';
import { readForm, writeForm } from '../cells/form';
import { readList } from '../cells/list';
import {
  readLines,
  STOPS,
  takeHint,
  takeNote,
  withOtherNotes,
  writeLine,
  type Labelled,
  type NotedLine,
  type Notes,
} from '../cells/noted-line';
import { slug } from '../cells/slug';
import { readTranslations, writeTranslations } from '../cells/translations';
import { LOCAL_FILE, localPath } from '../procedure-files';
import { quote } from './problem';
import { priceHabits, type RowReader } from './row-reader';
import type { Property } from './table';
import { single, type Topic } from './topic';

/** What is declared, and never reduced to text. An entirely empty column of these changes nothing. */
export const DECLARED: Property[] = [
  'fields',
  'requiredDocs',
  'notices',
  'fees',
  'signers',
  'blankForms',
  'template',
  'translations',
];

const saysNone = (text: string) => readList(text).length === 0;

type Ruled = 'requiredDocs' | 'notices' | 'fees' | 'signers';

/** A list with an item a line, whose conditions name the row's form fields. */
function ruled<Name extends Ruled>(
  name: Name,
  read: (line: NotedLine, row: RowReader) => object,
  write: (
    item: NonNullable<ProcedureContent[Name]>[number],
    language: Language,
  ) => [Labelled, Notes],
): Topic {
  return single(
    name,
    (text, row, { fields }) => {
      // Fields given as JSON are not checked yet.
      const questions = fieldDefSchema.array().safeParse(fields).data ?? [];
      const wording = { questions, locale: row.layout.locale };
      const items = readLines(text, wording, (line) => {
        const item = { ...read(line, row), when: line.when };
        for (const { typed } of line.notes)
          row.warn(name, `${quote(typed.trim())} is not understood, so it stays in the text`);
        return item;
      });
      return items.length > 0 ? items : undefined;
    },
    (items, language, { fields }) =>
      items.map((item) => writeLine(...write(item, language), fields, language)).join('\n'),
  );
}

const form: Topic = {
  columns: ['fields'],
  properties: ['fields', 'groups'],
  read: (row) => readForm(row.text('fields'), row.layout.locale),
  write: (procedure, language) => [writeForm(procedure, language)],
};

const documents = ruled(
  'requiredDocs',
  (line) => {
    const hint = takeHint(line);
    const label = withOtherNotes(line);
    return { key: slug(label), label, required: !line.optional, hint };
  },
  (document) => [document, []],
);

const NOTICE_WORDS = {
  en: { stops: 'stops', useInstead: 'use instead' },
  es: { stops: 'impide', useInstead: 'use en su lugar' },
};

const notices = ruled(
  'notices',
  (line) => ({
    stops: takeNote(line, STOPS) && true,
    useInstead: takeNote(line, /^use (?:instead|en su lugar)$/)?.value,
    text: withOtherNotes(line),
  }),
  ({ text, when, stops, useInstead }, language) => {
    const words = NOTICE_WORDS[language];
    const notes = [stops && words.stops, useInstead && `${words.useInstead}: ${useInstead}`];
    return [{ label: text, when }, notes];
  },
);

const fees = ruled(
  'fees',
  (line, row) => {
    if (!line.when) throw new Error('Say when this fee applies, as in [if Service is Express]');
    const hint = takeHint(line);
    const fee = readFee(withOtherNotes(line), priceHabits(row));
    return { fee: hint ? { ...fee, text: [fee?.text, hint].filter(Boolean).join('\n') } : fee };
  },
  ({ fee, when }, language) => {
    const [label = '', hint] = writePrice(fee, language);
    return [{ label, when, hint }, []];
  },
);

const signers = ruled(
  'signers',
  (line) => {
    const signField = takeNote(line, /^(?:box|casilla)$/)?.value;
    return { key: slug(line.label), label: withOtherNotes(line), signField };
  },
  (signer, language) => [
    signer,
    [signer.signField && `${language === 'es' ? 'casilla' : 'box'}: ${signer.signField}`],
  ],
);

/** One a line: `Form A: forms/a.pdf`, or with a web address. */
const blankForms = single(
  'blankForms',
  (text) => {
    const forms = readList(text).map((line) => {
      const [, named, place = line] = /^(.+): (.+)$/.exec(line) ?? [];
      const label = named ?? place.replace(/^.*[/\\](?=.)/, '');
      const url = /^(?:https?:|www\.)/i.test(place) ? readUrl(place) : undefined;
      return url ? { label, url } : { label, fileKey: LOCAL_FILE + place };
    });
    return forms.length > 0 ? forms : undefined;
  },
  (forms) =>
    forms
      .map(({ label, url, fileKey = '' }) => `${label}: ${url ?? localPath(fileKey)}`)
      .join('\n'),
);

const template = single(
  'template',
  (text) => {
    if (saysNone(text)) return undefined;
    throw new Error('A template is written as JSON, which "govproc catalog from-pdf" makes');
  },
  () => '',
);

export const translations: Topic = {
  columns: ['translations'],
  properties: ['translations'],
  read(row, earlier) {
    const other = languageOf(row.layout.locale) === 'en' ? 'es' : 'en';
    const pairs = row.text('translations');
    const all = saysNone(pairs) ? {} : readTranslations(pairs, other);
    for (const { column, language, at } of row.layout.translated) {
      const published = earlier[column as Property];
      const text = cleanText(String(row.cells[at] ?? ''));
      if (!text || !published) continue;
      const [texts, given] = Array.isArray(published)
        ? [published, readList(text)]
        : [[published], [text]];
      if (texts.length !== given.length) {
        row.warn(column, 'Its translation has another number of items, so that is left out');
        continue;
      }
      all[language] = {
        ...all[language],
        ...Object.fromEntries(texts.map((it, n) => [it, given[n]])),
      };
    }
    return Object.keys(all).length > 0 ? { translations: all } : {};
  },
  write: (procedure) => [writeTranslations(procedure.translations ?? {})],
};

export const FORM_TOPICS = [form, documents, notices, fees, signers, blankForms, template];
