import type { DocRequirement } from '@govproc/core/catalog';
import { FIELD_TYPES, type FieldDef } from '@govproc/core/forms';
import { fold, type Language } from '@govproc/core/language';
import { readList } from './list';
import { slug } from './slug';

const OPTIONAL = / ?\((?:optional|opcional)\)/i;
const TYPE_NAMES: Record<FieldDef['type'], Record<Language, string>> = {
  text: { en: 'text', es: 'texto' },
  number: { en: 'number', es: 'número' },
  date: { en: 'date', es: 'fecha' },
  choice: { en: 'choice', es: 'opción' },
  idnumber: { en: 'ID number', es: 'identificación' },
};

function declared(line: string) {
  const label = line.replace(OPTIONAL, '').trim();
  return { key: slug(label), label, required: !OPTIONAL.test(line) };
}

const labelled = ({ label, required }: DocRequirement | FieldDef, language: Language) =>
  required ? label : `${label} (${language === 'es' ? 'opcional' : 'optional'})`;

/** One document a line, such as "Police report (optional)". */
export const readUploads = (text: string) => readList(text).map(declared);

export const writeUploads = (documents: DocRequirement[], language: Language) =>
  documents.map((document) => labelled(document, language)).join('\n');

/** One field a line, such as "Zone [choice: North, South]". The schema refuses an unknown type. */
export function readFields(text: string) {
  return readList(text).map((line) => {
    const [brackets = '', name = 'text', options] =
      / ?\[([^[\]:]+)(?::([^[\]]*))?\]/.exec(line) ?? [];
    const type = FIELD_TYPES.find((type) =>
      Object.values(TYPE_NAMES[type]).map(fold).includes(fold(name.trim())),
    );
    return {
      ...declared(line.replace(brackets, '')),
      type: type ?? name,
      ...(options && { options: options.split(',') }),
    };
  });
}

export function writeFields(fields: FieldDef[], language: Language): string {
  const kind = ({ type, options }: FieldDef) =>
    type === 'text'
      ? ''
      : ` [${TYPE_NAMES[type][language]}${options ? `: ${options.join(', ')}` : ''}]`;
  return fields.map((field) => labelled(field, language) + kind(field)).join('\n');
}
