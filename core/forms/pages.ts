import type { FieldDef } from './field';

const FIELDS_PER_PAGE = 5;
const FIELDS_PER_SECTION_PAGE = 10;

export interface FormPage {
  title: string | undefined;
  fields: FieldDef[];
}

/** Splits a form into pages that fit a phone: one for each section, and long ones evenly. */
export function formPages(fields: FieldDef[]): FormPage[] {
  const sections: FormPage[] = [];
  for (const field of fields) {
    const last = sections.at(-1);
    if (last && last.title === field.section) last.fields.push(field);
    else sections.push({ title: field.section, fields: [field] });
  }
  return sections.flatMap(({ title, fields }) => {
    const count = Math.ceil(fields.length / (title ? FIELDS_PER_SECTION_PAGE : FIELDS_PER_PAGE));
    const edge = (page: number) => Math.ceil((page * fields.length) / count);
    return Array.from({ length: count }, (_, page) => ({
      title,
      fields: fields.slice(edge(page), edge(page + 1)),
    }));
  });
}
