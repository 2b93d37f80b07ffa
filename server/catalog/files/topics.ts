import { languageOf } from '@govproc/core/language';
import { readDay } from '../../platform/spreadsheets';
import { readMode, readStart, readUrl, readYesNo } from '../cells/answers';
import { readDuration, writeDuration } from '../cells/duration';
import { readFee, writePrice } from '../cells/fee';
import { readList, readTerms } from '../cells/list';
import { FORM_TOPICS, translations } from './form-topics';
import { quote } from './problem';
import { priceHabits, priceUnit, type RowReader } from './row-reader';
import { single, type Shared, type Topic } from './topic';

const line = (name: Shared) => single(name, (_, row) => row.line(name));
const prose = (name: Shared) => single(name, (text) => text);
const terms = (name: 'keywords' | 'relatedIds') => single(name, readTerms, (all) => all.join(', '));
const list = (name: 'requirements' | 'steps') =>
  single(name, readList, (items) => items.map((item) => `• ${item}`).join('\n'));

const day = (name: 'updatedOn' | 'opensOn' | 'closesOn') =>
  single(name, (text, row) => {
    const read = readDay(text, row.layout.dateLocale);
    const fault = `${quote(text)} is not one clear date. Write it as YYYY-MM-DD`;
    // Without its dates, a procedure would be open when the agency means it closed.
    if (!read && name !== 'updatedOn' && /\d/.test(text)) throw new Error(fault);
    return read ?? row.warn(name, `${fault}. It is left out`);
  });

const WORDS = {
  en: {
    yes: 'Yes',
    online: 'Online',
    in_person: 'In person',
    both: 'Both',
    unset: 'In the app',
    app: 'App',
    link: 'Link',
    none: 'Information only',
    office: 'Office',
    contact: 'Contact',
  },
  es: {
    yes: 'Sí',
    online: 'En línea',
    in_person: 'Presencial',
    both: 'Ambas',
    unset: 'En la aplicación',
    app: 'App',
    link: 'Enlace',
    none: 'Solo información',
    office: 'Oficina',
    contact: 'Contacto',
  },
};

const start: Topic = {
  columns: ['start'],
  properties: ['start'],
  read(row) {
    const text = row.line('start');
    const read = readStart(text);
    if (text && !read) row.warn('start', `${quote(text)} is not App, Link or Information only`);
    return read ?? {};
  },
  write: (procedure, language) => [WORDS[language][procedure.start ?? 'unset']],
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
    const named = priceUnit(row);
    const stated = readFee(typeof cell === 'number' ? cell : row.text('fee'), priceHabits(row));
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
  write: (procedure, language) => writePrice(procedure.fee, language),
};

const PHONE_ONLY = /^(?:(?:tel[eé]fono|tel|phone|pbx)\.?:? ?)?[+(]{0,2}\d[\d ()./-]{5,}$/i;

const offices: Topic = {
  columns: ['offices', 'address', 'hours', 'phone'],
  written: 4,
  properties: ['offices'],
  read(row) {
    const listed = row.line('offices');
    const onlyPhone = PHONE_ONLY.test(listed) && !row.text('phone');
    const [address, hours] = [row.text('address') || undefined, row.text('hours') || undefined];
    const phone = onlyPhone ? listed : row.text('phone') || undefined;
    if (!address && !hours && !phone) {
      const names = readList(row.text('offices'));
      return names.length > 0 ? { offices: names.map((name) => ({ name })) } : {};
    }
    const nameless = WORDS[languageOf(row.layout.locale)][address ? 'office' : 'contact'];
    const name = (!onlyPhone && listed) || row.line('department') || nameless;
    return { offices: [{ name, address, hours, phone }] };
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
  start,
  day('opensOn'),
  day('closesOn'),
  ...FORM_TOPICS,
  prose('declaration'),
  prose('nextSteps'),
  flag('guestAllowed'),
  flag('needsSignature'),
  flag('needsAppointment'),
  flag('needsLocation'),
  flag('needsChat'),
  flag('needsIdentity'),
  line('department'),
  offices,
  prose('legalBasis'),
  terms('keywords'),
  single(
    'url',
    (text, row) =>
      readUrl(text) ?? row.warn('url', `${quote(text)} is not a web address, so it is left out`),
  ),
  day('updatedOn'),
  terms('relatedIds'),
  translations,
];
