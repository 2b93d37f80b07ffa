import type { Form } from './field';
import { formParts, type Part } from './parts';
import { fieldsNamed } from './rule';

const FIELDS_PER_PAGE = 5;
const FIELDS_PER_SECTION_PAGE = 10;

export interface FormPage {
  title: string | undefined;
  parts: Part[];
}

/** Each question, with those right after it that its answer shows or hides. */
function withFollowUps(parts: Part[]): Part[][] {
  const questions: Part[][] = [];
  for (const part of parts) {
    const last = questions.at(-1) ?? [];
    const named = 'field' in part ? fieldsNamed(part.field.when) : [];
    if (last.length < FIELDS_PER_SECTION_PAGE && last.some(({ key }) => named.includes(key))) {
      last.push(part);
    } else questions.push([part]);
  }
  return questions;
}

/**
 * Splits a form into pages that fit a phone: one for each group, one for each section, and long
 * sections evenly. Hidden fields count, so that a question never moves to another page.
 */
export function formPages(form: Form): FormPage[] {
  const sections: FormPage[] = [];
  let open: FormPage | undefined;
  for (const part of formParts(form)) {
    if ('group' in part) {
      // A group in the middle of a section must not repeat its title.
      const section = part.fields[0]?.section;
      const title = section && section !== open?.title ? section : part.group.label;
      sections.push({ title, parts: [part] });
      open = undefined;
    } else if (open && open.title === part.field.section) {
      open.parts.push(part);
    } else {
      open = { title: part.field.section, parts: [part] };
      sections.push(open);
    }
  }
  return sections.flatMap(({ title, parts }) => {
    const questions = withFollowUps(parts);
    const most = title ? FIELDS_PER_SECTION_PAGE : FIELDS_PER_PAGE;
    const count = Math.ceil(questions.length / most);
    const edge = (page: number) => Math.ceil((page * questions.length) / count);
    return Array.from({ length: count }, (_, page) => ({
      title,
      parts: questions.slice(edge(page), edge(page + 1)).flat(),
    }));
  });
}
