import { readNumber, type FieldDef, type Form, type Group, type Rule } from '@govproc/core/forms';
import { fold, type Language } from '@govproc/core/language';
import { quote } from '../files/problem';
import { allOf, readLines, takeHint, takeNote, writeLine, type NotedLine } from './noted-line';
import { slug } from './slug';

type Kind = Pick<FieldDef, 'type'> & Partial<FieldDef>;

/** By their English and Spanish names. Each comes after the plainer kinds that it refines. */
const KINDS: [en: string, es: string, Kind][] = [
  ['text', 'texto', { type: 'text' }],
  ['long text', 'texto largo', { type: 'text', multiline: true }],
  ['email', 'correo', { type: 'text', format: 'email' }],
  ['phone', 'teléfono', { type: 'text', format: 'phone' }],
  ['number', 'número', { type: 'number' }],
  ['whole number', 'número entero', { type: 'number', format: 'integer' }],
  ['money', 'dinero', { type: 'number', format: 'money' }],
  ['date', 'fecha', { type: 'date' }],
  ['past date', 'fecha pasada', { type: 'date', latest: 'today' }],
  ['future date', 'fecha futura', { type: 'date', earliest: 'today' }],
  ['ID number', 'identificación', { type: 'idnumber' }],
  ['choice', 'opción', { type: 'choice' }],
  ['choices', 'opciones', { type: 'choice', multiple: true }],
  ['your name', 'su nombre', { type: 'text', prefill: 'fullName' }],
  ['your ID number', 'su identificación', { type: 'idnumber', prefill: 'nationalId' }],
  ['your email', 'su correo', { type: 'text', format: 'email', prefill: 'email' }],
  ['your phone', 'su teléfono', { type: 'text', format: 'phone', prefill: 'phone' }],
];
const BY_NAME = new Map<string, Kind>([
  ...KINDS.flatMap(([en, es, kind]) => [en, es].map((name) => [fold(name), kind] as const)),
  ['yes/no', { type: 'choice', options: ['Yes', 'No'] }],
  ['si/no', { type: 'choice', options: ['Sí', 'No'] }],
  ['tick box', { type: 'choice', options: ['Yes'] }],
  ['checkbox', { type: 'choice', options: ['Yes'] }],
  ['multiple choice', { type: 'choice', multiple: true }],
  ['telephone', { type: 'text', format: 'phone' }],
  ['casilla', { type: 'choice', options: ['Sí'] }],
]);
const REPEATS =
  /^(?:repeats|se repite)(?: (?:(?:de )?(\d+) ?(?:to|a|[-–]) ?|up to |hasta )(\d+))?$/;
const WORDS = {
  en: { section: 'section', end: 'end', repeats: 'repeats', to: 'to' },
  es: { section: 'sección', end: 'fin', repeats: 'se repite de', to: 'a' },
};

function kindOf(line: NotedLine): Kind {
  const [note, extra] = line.notes;
  if (!note) return { type: 'text' };
  const kind = BY_NAME.get(note.name.replace('e-mail', 'email').replace(/ ?\/ ?/, '/'));
  if (!kind || extra) {
    const known = [...KINDS.map(([name]) => name), 'yes/no', 'tick box'].join(', ');
    throw new Error(
      `${quote((kind ? extra! : note).typed.trim())} is not understood. A field has one kind: ${known}`,
    );
  }
  if (note.value === undefined) return kind;
  // A tick box has one option, whatever marks are in it.
  const separator =
    kind.options?.length !== 1 && [';', ',', '/'].find((mark) => note.value?.includes(mark));
  const options = separator ? note.value.split(separator) : [note.value];
  return { ...kind, options: options.map((it) => it.trim()) };
}

function limitOf(line: NotedLine, name: 'min' | 'max', locale: string) {
  const typed = takeNote(line, new RegExp(`^${name}(?: -?\\d|$)`))?.typed.trim();
  if (!typed) return undefined;
  const [limit, orElse] = readNumber(typed.replace(/^\[ *\p{L}+\.?[: ]*|\]$/gu, ''), locale);
  if (limit !== undefined && orElse === undefined) return limit;
  throw new Error(`${quote(typed)} needs one clear number`);
}

/**
 * One field a line, such as `Zone [choice: North, South] [if Resident is Yes]`. A line marked
 * `[section]` or `[repeats 1 to 5]` heads the fields under it, down to the next one or to `[end]`.
 */
export function readForm(text: string, locale: string): Form {
  const fields: FieldDef[] = [];
  const groups: Group[] = [];
  let section: { label?: string; when?: Rule } = {};
  let group: string | undefined;
  const keys = new Set<string>();

  function keyFor(label: string) {
    const within = group ?? section.label;
    const key = within && (group || keys.has(slug(label))) ? `${within} ${label}` : label;
    keys.add(slug(key));
    return slug(key);
  }

  readLines(text, { questions: fields, locale }, (line) => {
    const { label, when } = line;
    const hint = takeHint(line);
    const repeats = REPEATS.exec(takeNote(line, REPEATS)?.name ?? '');
    const isSection = takeNote(line, /^(?:section|seccion)$/);
    if (repeats || isSection || takeNote(line, /^(?:end|fin)$/)) {
      if (isSection) section = { label, when };
      else if (!repeats && !group) section = {};
      group = undefined;
      if (!repeats) return;
      const [, min = line.optional ? 0 : 1, max = 20] = repeats;
      group = keyFor(label);
      const shown = allOf([section.when, when]);
      groups.push({ key: group, label, min: Number(min), max: Number(max), when: shown, hint });
      return;
    }
    const limits = { min: limitOf(line, 'min', locale), max: limitOf(line, 'max', locale) };
    fields.push({
      key: keyFor(label),
      label,
      required: !line.optional,
      ...limits,
      ...kindOf(line),
      hint,
      section: section.label || undefined,
      when: allOf([group ? undefined : section.when, when]),
      group,
    });
  });
  return { fields, groups: groups.length > 0 ? groups : undefined };
}

function kindNote(field: FieldDef, language: Language) {
  const [en, es] = KINDS.findLast(([, , kind]) =>
    Object.entries(kind).every(([key, value]) => field[key as keyof FieldDef] === value),
  )!;
  const options = field.options?.join(field.options.join('').includes(',') ? '; ' : ', ');
  return en !== 'text' && `${{ en, es }[language]}${options ? `: ${options}` : ''}`;
}

export function writeForm({ fields, groups = [] }: Form, language: Language): string {
  const words = WORDS[language];
  const lines = fields.flatMap((field, at) => {
    const { section, group: key, min, max } = field;
    const above = fields[at - 1];
    const group = key === above?.group ? undefined : groups.find((it) => it.key === key);
    const newSection = section !== above?.section;
    const limits = [min !== undefined && `min ${min}`, max !== undefined && `max ${max}`];
    const repeats = group && `${words.repeats} ${group.min} ${words.to} ${group.max}`;
    return [
      newSection && `${section ?? ''} [${words.section}]`.trim(),
      !newSection && above?.group && !key && `[${words.end}]`,
      group && writeLine(group, [repeats], fields, language),
      writeLine(field, [kindNote(field, language), ...limits], fields, language),
    ];
  });
  return lines.filter(Boolean).join('\n');
}
