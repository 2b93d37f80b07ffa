import { rounded } from './geometry';
import { readPages, viewBox, type Page } from './pages';
import { openPdf } from './syntax/open-pdf';
import type { Revision } from './syntax/revision';
import { dict, isDict, Ref, Stream, type Dict, type Value } from './syntax/values';

/** Adds an upright page of the given one's size after `last`. */
function appendPage(revision: Revision, last: Page, like: Page, entries: Dict): Page {
  const Parent = revision.file.catalog.get('Pages');
  const box = viewBox(like).map(rounded);
  const frame = dict({ Type: 'Page', Parent, MediaBox: box, CropBox: box, Rotate: 0 });
  const page = new Map([...entries, ...frame]);
  const ref = revision.add(page);
  const index = last.index + 1;
  revision.append(revision.edit(Parent).set('Count', index + 1), 'Kids', [ref]);
  return { ...like, index, ref, dict: page, rotation: 0, toView: [1, 0, 0, 1, 0, 0] };
}

export const appendBlankPage = (revision: Revision, last: Page) =>
  appendPage(
    revision,
    last,
    last,
    dict({ UserUnit: last.dict.get('UserUnit'), Resources: dict() }),
  );

/** Adds what the pages of a PDF of our own show, after `last`. */
export async function appendPagesOf(revision: Revision, last: Page, pdf: Uint8Array) {
  const source = await openPdf(pdf);
  const copies = new Map<number, Ref>();
  const copyDict = (entries: Dict): Dict =>
    new Map(Array.from(entries, ([key, item]) => [key, copy(item)]));
  function copy(value: Value): Value {
    if (value instanceof Ref) {
      const ref = copies.get(value.number) ?? revision.add(copy(source.get(value)));
      copies.set(value.number, ref);
      return ref;
    }
    if (value instanceof Stream) return new Stream(copyDict(value.dict), value.data);
    if (Array.isArray(value)) return value.map(copy);
    return isDict(value) ? copyDict(value) : value;
  }

  const added: Page[] = [];
  for (const page of readPages(source)) {
    const entries = dict({ Resources: page.resources, Contents: page.dict.get('Contents') });
    added.push(appendPage(revision, added.at(-1) ?? last, page, copyDict(entries)));
  }
  return added;
}
