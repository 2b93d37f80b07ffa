import { checklistEntries, progressOf } from './checklist-entries';

function entriesOf(...requirements) {
  const procedure = { requiredDocs: [], requirements };
  return checklistEntries(procedure, procedure, '');
}

test.each([
  ['Copy of the deed, showing:', 'item'],
  ['Plano de ubicación que indique:', 'item'],
  ['General requirements:', 'heading'],
  ['A. Si es persona individual:', 'case'],
  ['For businesses', 'case'],
  ['PERSONA JURÍDICA', 'case'],
  ['REQUISITOS GENERALES', 'heading'],
  ['For minors: a letter', 'item'],
  ['For a copy of the deed:', 'case'],
  ['Requisitos para persona jurídica:', 'case'],
])('%j is a line of kind %s', (line, kind) => expect(entriesOf(line, 'x')[0].kind).toBe(kind));

test('only the common lines and the chosen case are counted', () => {
  const entries = entriesOf(
    'For residents:',
    'ID',
    'For firms:',
    'ID',
    'Deed',
    'For all:',
    'Photo',
  );
  const after = (...lines) => progressOf(entries, new Set(lines.map((at) => entries[at].key)));
  expect(after(6)).toMatchObject({ done: 1, total: 1, open: true });
  expect(after(3)).toMatchObject({ done: 1, total: 3, open: false });
  expect(after(0)).toMatchObject({ done: 0, total: 2 });
});

test('a line keeps its key when others are added, and a repeated line has its own', () => {
  const requirements = ['People:', 'ID', 'Firms:', 'ID'];
  const keys = (lines) => entriesOf(...lines).map(({ key }) => key);
  expect(new Set(keys(requirements)).size).toBe(4);
  expect(keys(['Form', ...requirements]).slice(1)).toEqual(keys(requirements));
});
