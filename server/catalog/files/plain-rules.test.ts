import { procedureSchema, ruleInWords } from '@govproc/core/catalog';
import { holds } from '@govproc/core/forms';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { readRule } from '../cells/rule';
import { errorsOf, read } from '../testing/files';
import { writeCatalog } from '.';

const sheet = (row, options?) =>
  read(Papa.unparse([{ Name: 'Copy', Mode: 'Online', ...row }]), options);

const FORM = `About you [section]
Name [your name]
Is it your own? [yes/no]
Has the person died? [yes/no] [if Is it your own is no]
Born [past date]
Copies [whole number] [min 1] [max 5] [hint: Each costs the same]
Uses (optional) [choices: Travel, Work or study, Not sure]
Children [repeats 0 to 4] [if Uses includes travel]
Name
Age [number]
School [if Age is at least 5]
[end]
Notes (optional) [long text]`;

test('a sheet says its rules in plain words, and its export says them too', async () => {
  const file = await sheet({
    'Form fields': FORM,
    'Files to upload': 'ID\nDeath record (only if Has the person died? = Yes)\nDeed (if married)',
    Notices: 'Ask a parent. [if Born is less than 18 years ago] [stops] [use instead: copy]',
    'Conditional fees': 'Free [if Uses is Not sure or Work or study and Copies is below 2]',
    'Other signers': 'The person named [unless Is it your own? is Yes]',
  });
  expect(file.problems).toEqual([]);
  const [procedure] = file.procedures;
  expect(procedure).toMatchObject({
    fields: [
      { key: 'name', prefill: 'fullName', section: 'About you' },
      { options: ['Yes', 'No'] },
      { when: { field: 'is-it-your-own', is: 'No' } },
      { latest: 'today' },
      { format: 'integer', min: 1, max: 5, hint: 'Each costs the same' },
      { multiple: true, required: false },
      { key: 'children-name', group: 'children' },
      { group: 'children' },
      { when: { all: [{ answered: true }, { not: { field: 'children-age', below: 5 } }] } },
      { multiline: true, group: undefined },
    ],
    groups: [{ key: 'children', min: 0, max: 4, when: { field: 'uses', is: 'Travel' } }],
    requiredDocs: [
      { label: 'ID' },
      { label: 'Death record', when: { field: 'has-the-person-died', is: 'Yes' } },
      { label: 'Deed (if married)', when: undefined },
    ],
    notices: [
      { text: 'Ask a parent.', when: { above: 'today-18y' }, stops: true, useInstead: 'copy' },
    ],
    fees: [
      { fee: { amount: 0 }, when: { all: [{ is: ['Not sure', 'Work or study'] }, { below: 2 }] } },
    ],
    signers: [{ label: 'The person named', when: { not: { is: 'Yes' } } }],
  });
  for (const language of ['en', 'es']) {
    const csv = await writeCatalog({ items: [procedure], synonyms: [] }, 'csv', language);
    expect(String(csv)).not.toContain('{');
    expect((await read(csv)).procedures).toEqual([procedure]);
  }
});

test('a condition or a limit is read however it is led or written', async () => {
  const file = await sheet({
    'Form fields': 'Who [choice: Me, A firm]\nArea [number] [min 0.5] [max: 1 200]',
    'Files to upload':
      'Deed [show only if Who is A firm]\nID (needed if Who is Me)\nPlan [call if unsure]',
    Notices: 'Firms apply elsewhere. [stop if Who is A firm]',
  });
  expect(errorsOf(file)).toEqual([]);
  expect(file.procedures[0]).toMatchObject({
    fields: [{}, { min: 0.5, max: 1200 }],
    requiredDocs: [
      { label: 'Deed', when: { is: 'A firm' } },
      { label: 'ID', when: { is: 'Me' } },
      { label: 'Plan [call if unsure]', when: undefined },
    ],
    notices: [{ text: 'Firms apply elsewhere.', when: { is: 'A firm' }, stops: true }],
  });
});

test.each([
  ['Form fields', 'Own [yes/no]\nDied (if Own is Yess)', /one of "Yes", "No" at "yess"/],
  ['Form fields', 'Own [yes/no]\nDied [hide if Own is Yes]', /"hide" is not understood/],
  [
    'Form fields',
    'Own [yes/no]\nDied [if Owner is No]',
    /"Died.*earlier form field at "owner is no"/,
  ],
  ['Form fields', 'Own [yes/no]\nDied [if Own is Maybe]', /one of "Yes", "No" at "maybe"/],
  ['Form fields', 'Age [years]', /"\[years\]" is not understood/],
  [
    'Form fields',
    '[{"key":"a","label":"A","type":"text","showIf":1}]',
    /Field "a": Unknown key "showIf"/,
  ],
  ['Form fields', 'Own [yes/no]\nDied [if Own is No', /bracket is not closed/],
  ['Form fields', 'Own [yes/no]\nDied - if Own is No', /as \[if Own is No\]/],
  ['Conditional fees', '$5', /Say when this fee applies/],
  ['Closing date', '03/04/2027', /not one clear date/],
])('a fault in %s names its row and cause: %j', async (column, cell, message) => {
  expect(errorsOf(await sheet({ [column]: cell }))).toEqual([
    { severity: 'error', row: 2, column, message: expect.stringMatching(message) },
  ]);
});

test('a form is read as people type it', async () => {
  const { procedures, problems } = await sheet({
    'Form fields': `Age [number] [required]\nSex [choice: Male/Female]
      School [section] [if Age is between 5 and 17]\nGrade\n[end]
      Tell us if age is a worry [Yes / No]`,
    'Files to upload': 'Pension card [if Age is 65 or more] [original]',
  });
  const [{ fields, requiredDocs }] = procedures;
  const applies = ({ when }) => [4, 5, 17, 65].filter((age) => holds(when, () => age, ''));
  expect(fields[1].options).toEqual(['Male', 'Female']);
  expect([...fields.slice(2), ...requiredDocs].map(applies)).toEqual([
    [5, 17],
    [4, 5, 17, 65],
    [65],
  ]);
  expect(problems.at(-1).message).toContain('"[original]" is not understood');
});

test('any rule, put in words and read back, holds for the same answers', () => {
  const { fields } = procedureSchema.parse({
    ...{ id: 'a', name: 'A', mode: 'online' },
    fields: [
      {
        key: 'a',
        label: 'Is it red or blue?',
        type: 'choice',
        options: ['No', 'Not yet', 'Yes, and'],
      },
      { key: 'b', label: 'No (or yes)', type: 'number' },
      { key: 'c', label: 'Día y hora', type: 'date' },
    ],
  });
  const bounded = (field, ...bounds) =>
    fc
      .constantFrom(...bounds)
      .chain((it) => fc.constantFrom({ field, above: it }, { field, below: it }));
  const { rule } = fc.letrec((tie) => ({
    rule: fc.oneof(
      { maxDepth: 3 },
      fc.subarray(fields[0].options, { minLength: 1 }).map((is) => ({ field: 'a', is })),
      fc.record({ field: fc.constantFrom('a', 'b'), answered: fc.boolean() }),
      bounded('b', 2, -1.5, 'thisYear'),
      bounded('c', 'today', 'today-1y', 'today+14d', '2027-01-01'),
      fc.record({ not: tie('rule') }),
      fc.record({ all: fc.array(tie('rule'), { minLength: 1, maxLength: 3 }) }),
      fc.record({ any: fc.array(tie('rule'), { minLength: 1, maxLength: 3 }) }),
    ),
  }));
  const answers = fc.record(
    {
      a: fc.constantFrom(...fields[0].options),
      b: fc.constantFrom(-3, 2, 3000),
      c: fc.constantFrom('2020-01-01', '2027-01-05', '2027-06-01'),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(rule, answers, fc.constantFrom('en', 'es'), (given, said, language) => {
      const back = readRule(ruleInWords(given, fields, { language }), fields, language);
      const outcome = (it) => holds(it, (key) => said[key], '2027-01-02');
      expect(outcome(back)).toBe(outcome(given));
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a row with nothing to file only informs or links, unless it says otherwise', async () => {
  const csv = `Name,Mode,Link,Form fields,How it starts
A,In person,https://example.org,,\nB,Online,https://example.org,,\nC,Online,,Plate,\nD,Online,,,App`;
  const starts = async (options?) =>
    (await read(csv, options)).procedures.map(({ start }) => start);
  expect(await starts()).toEqual(['none', 'link', undefined, 'app']);
  expect(await starts({ start: 'app' })).toEqual(['app', 'app', undefined, 'app']);
});

test('columns in the other language are translations', async () => {
  const { procedures } = await sheet({
    'Name (Spanish)': 'Copia',
    Requirements: 'ID\nPhoto',
    'Requirements ES': '1. Cédula\n2. Foto',
    Translations: 'Yes = Sí',
  });
  expect(procedures[0].requirements).toEqual(['ID', 'Photo']);
  expect(procedures[0].translations).toEqual({
    es: { Copy: 'Copia', ID: 'Cédula', Photo: 'Foto', Yes: 'Sí' },
  });
});

test.each([{ Phone: '2222 0100' }, { 'Where to apply': '2222 0100' }])(
  'a phone number is not an office’s name: %j',
  async (row) => {
    expect((await sheet(row)).procedures[0].offices).toEqual([
      { name: 'Contact', phone: '2222 0100' },
    ]);
  },
);
