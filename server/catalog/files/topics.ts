import type { ProcedureContent } from '@govproc/core/catalog';
import type { Language } from '@govproc/core/language';
import { readDay } from '../../platform/spreadsheets';
import { readMode, readUrl, readYesNo } from '../cells/answers';
import { readFields, readUploads, writeFields, writeUploads } from '../cells/declarations';
import { readDuration, writeDuration } from '../cells/duration';
import { readCurrency, readFee } from '../cells/fee';
import { readList, readTerms } from '../cells/list';
import type { ColumnName } from './column-names';
import { quote } from './problem';
import type { RowReader } from './row-reader';
import type { Property, Values } from './table';

/** One thing that a row says of a procedure, with the way to read it and to write it. */
export interface Topic {
  /** The first is the main one. A file with any of them decides `properties`. */
  columns: [ColumnName, ...ColumnName[]];
  /** How many of the columns an export has, when more than the first. */
  written?: number;
  properties: Property[];
  read(row: RowReader): Values;
  write(procedure: ProcedureContent, language: Language): (string | undefined)[];
}

type Shared = ColumnName & Property;

function single<Name extends Shared>(
  name: Name,
  read: (text: string, row: RowReader) => unknown,
  write: (value: NonNullable<ProcedureContent[Name]>, language: Language) => string = String,
): Topic {
  return {
    columns: [name],
    properties: [name],
    read(row) {
      const text = row.text(name);
      return text ? { [name]: read(text, row) } : {};
    },
    write: ({ [name]: value }, language) => [value == null ? '' : write(value, language)],
  };
}

const line = (name: Shared) => single(name, (_, row) => row.line(name));
const prose = (name: Shared) => single(name, (text) => text);
const terms = (name: 'keywords' | 'relatedIds') => single(name, readTerms, (all) => all.join(', '));
const list = (name: 'requirements' | 'steps') =>
  single(name, readList, (items) => items.map((item) => `• ${item}`).join('\n'));

const WORDS = {
  en: { yes: 'Yes', free: 'Free', online: 'Online', in_person: 'In person', both: 'Both' },
  es: { yes: 'Sí', free: 'Gratuito', online: 'En línea', in_person: 'Presencial', both: 'Ambas' },
};

function flag(name: Extract<Shared, 'guestAllowed' | `needs${string}`>): Topic {
  const read = (text: string, row: RowReader) =>
    readYesNo(text) ??
    row.warn(name, `${quote(text)} is neither yes nor no, so it is not turned on`);
  return single(name, read, (value, language) => (value ? WORDS[language].yes : 'No'));
}

const mode: Topic = {
  columns: ['mode', 'online', 'inPerson'],
  properties: ['mode'],
  read(row) {
    const text = row.line('mode');
    if (text) {
      return {
        mode: readMode(text) ?? row.warn('mode', `${quote(text)} is not online, in person or both`),
      };
    }
    const online = readYesNo(row.line('online')) ?? Boolean(readUrl(row.line('online')));
    if (readYesNo(row.line('inPerson'))) return { mode: online ? 'both' : 'in_person' };
    if (online) return { mode: 'online' };
    return row.line('online') && readYesNo(row.line('online')) === false
      ? { mode: 'in_person' }
      : {};
  },
  write: (procedure, language) => [WORDS[language][procedure.mode]],
};

const duration: Topic = {
  columns: ['duration'],
  properties: ['durationDays', 'durationMinDays', 'businessDays', 'durationText'],
  read(row) {
    const text = row.text('duration');
    const bare = /^\d[\d.,]*(?: ?(?:[-–]|to|a) ?\d[\d.,]*)?$/.test(text);
    const unit =
      row.line('durationUnit').replace(/^(?=h[aá]bil|natural|corrido|calendario)/i, 'días ') ||
      row.layout.durationUnit;
    const read = readDuration(bare && unit ? `${text} ${unit}` : text);
    if (text && read.durationDays === null) {
      const fault =
        bare && !unit ? 'has no unit (add one here or in the header)' : 'is not one clear period';
      row.warn('duration', `${quote(text)} ${fault}, so it is shown as written`);
    }
    return read;
  },
  write: (procedure, language) => [writeDuration(procedure, language)],
};

const fee: Topic = {
  columns: ['fee', 'feeNote', 'hasFee', 'free'],
  written: 2,
  properties: ['fee'],
  read(row) {
    const cell = row.raw('fee');
    const named = row.line('currency') || row.layout.priceUnit;
    const stated = readFee(typeof cell === 'number' ? cell : row.text('fee'), {
      thousands: row.layout.thousands,
      currency: readCurrency(named ?? ''),
    });
    if (stated?.text && /\d/.test(stated.text)) {
      row.warn('fee', `${quote(stated.text)} is not one clear amount, so it is shown as written`);
    }
    const saidFree =
      readYesNo(row.line('free')) ||
      (row.line('hasFee') && readYesNo(row.line('hasFee')) === false);
    // Tax units such as UMA are not money, and their number alone would mislead.
    const inUnits = stated?.amount && named && !stated.currency;
    const price = inUnits
      ? { text: `${row.line('fee')} ${named}` }
      : (stated ?? (saidFree ? { amount: 0 } : undefined));
    const text = [price?.text, row.text('feeNote')].filter(Boolean).join('\n');
    return { fee: text ? { ...price, text } : price };
  },
  write({ fee }, language) {
    if (fee?.amount === undefined) return [fee?.text];
    return [
      fee.amount ? `${fee.amount} ${fee.currency ?? ''}`.trim() : WORDS[language].free,
      fee.text,
    ];
  },
};

const offices: Topic = {
  columns: ['offices', 'address', 'hours', 'phone'],
  written: 4,
  properties: ['offices'],
  read(row) {
    const details = (['address', 'hours', 'phone'] as const)
      .map((column) => [column, row.text(column)])
      .filter(([, text]) => text);
    if (details.length === 0) {
      const names = readList(row.text('offices'));
      return names.length > 0 ? { offices: names.map((name) => ({ name })) } : {};
    }
    const name = row.line('offices') || row.line('department') || details[0]?.[1];
    return { offices: [{ name, ...Object.fromEntries(details) }] };
  },
  write: ({ offices: [office] = [] }) => [
    office?.name,
    office?.address,
    office?.hours,
    office?.phone,
  ],
};

/** In the order of an export's columns. */
export const TOPICS: Topic[] = [
  // Data tools save the id 7 as 7.0.
  single('id', (_, row) => row.line('id').replace(/^(\d+)\.0$/, '$1')),
  line('name'),
  line('category'),
  prose('description'),
  mode,
  duration,
  fee,
  prose('eligibility'),
  list('requirements'),
  list('steps'),
  prose('outcome'),
  single('requiredDocs', readUploads, writeUploads),
  single('fields', readFields, writeFields),
  flag('guestAllowed'),
  flag('needsSignature'),
  flag('needsAppointment'),
  flag('needsLocation'),
  flag('needsChat'),
  line('department'),
  offices,
  prose('legalBasis'),
  terms('keywords'),
  single(
    'url',
    (text, row) =>
      readUrl(text) ?? row.warn('url', `${quote(text)} is not a web address, so it is left out`),
  ),
  single(
    'updatedOn',
    (text, row) =>
      readDay(text, row.layout.dateLocale) ??
      row.warn(
        'updatedOn',
        `${quote(text)} is not one clear date, so it is left out. Write it as YYYY-MM-DD`,
      ),
  ),
  terms('relatedIds'),
];
