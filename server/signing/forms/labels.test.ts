import { expect, it } from 'vitest';
import { makeForm, stream, text } from '../pdf/testing/make-pdf';
import { procedureFromPdf } from './procedure-from-pdf';

const box = (left, bottom, width, more = '') =>
  `/FT /Tx /Rect [${left} ${bottom} ${left + width} ${bottom + 14}] ${more}`;
const tick = (left, bottom) => `/FT /Btn /Rect [${left} ${bottom} ${left + 8} ${bottom + 8}]`;

async function questionsOf(boxes, print, recipe = {}) {
  const content = print.map((line) => (Array.isArray(line) ? text(...line, 9) : line)).join('');
  const { procedure } = await procedureFromPdf({
    pdf: makeForm(boxes, { content, ...recipe }),
    id: 'form',
  });
  return procedure.fields;
}
const labelsOf = async (...form) => (await questionsOf(...form)).map(({ label }) => label);

it('names the cells of a table by their column and row', async () => {
  const rows = [680, 666, 652].flatMap((bottom) => [box(72, bottom, 150), box(222, bottom, 90)]);
  const print = [
    ['Employer', 74, 698],
    ['Years worked', 224, 698],
    ['Keep a copy of this page', 74, 642],
  ];
  expect(await labelsOf(rows, print)).toEqual(
    ['', ' (row 2)', ' (row 3)'].flatMap((row) => [`Employer${row}`, `Years worked${row}`]),
  );
});

it('takes an amount’s label from the start of its paragraph, across dots and a watermark', async () => {
  const print = [
    ['You', 440, 712],
    ['Spouse', 510, 712],
    [
      '4. Rent received. Count every property that you let during the year, here or abroad.',
      72,
      700,
    ],
    ['Leave out deposits . . . . . . . . . . . . . . . . . . . . 4', 72, 690],
    'BT /F1 40 Tf 0.7 0.7 -0.7 0.7 330 640 Tm (SAMPLE) Tj ET\n',
  ];
  expect(await labelsOf([box(430, 686, 60), box(500, 686, 60)], print)).toEqual([
    '4. Rent received: You',
    '4. Rent received: Spouse',
  ]);
});

it('prefers the caption under a blank to the sentence around it, and numbers further lines', async () => {
  const print = [
    ['and makes this request for', 72, 702],
    text('Name of the child', 184, 692, 6),
    ['Give your reasons:', 72, 660],
  ];
  expect(await labelsOf([box(182, 700, 200), box(72, 642, 400), box(72, 628, 400)], print)).toEqual(
    ['Name of the child', 'Give your reasons', 'Give your reasons (line 2)'],
  );
});

it('parts words at a tick box, and gives a question’s boxes to no other', async () => {
  const print = [
    ['Do you own a car?', 72, 700],
    ['Yes', 172, 700],
    ['No', 200, 700],
    ['Send me the decision by post', 84, 684],
    ['Send me reminders', 84, 670],
  ];
  expect(
    await questionsOf([tick(162, 699), tick(190, 699), tick(72, 683), tick(72, 669)], print),
  ).toMatchObject([
    { label: 'Do you own a car?', options: ['Yes', 'No'], multiple: undefined },
    { label: 'Send me the decision by post' },
    { label: 'Send me reminders' },
  ]);
});

it('reads the descriptions that only the XFA copy has', async () => {
  const field = (words) => `<field name="f"><assist><speak>${words}</speak></assist></field>`;
  const template = `<template><subform name="top"><subform>${field('About you. Home address. Enter the town.')}${field('Line 2. Enter your S S N. Do not use dashes.')}</subform></subform></template>`;
  const named = (index) => `/T (top[0].#subform[0].f[${index}]) ${box(72, 700 - 40 * index, 99)}`;
  const recipe = { form: '/XFA [(template) 30 0 R]', objects: { 30: stream(template) } };
  expect(await labelsOf([named(0), named(1)], [], recipe)).toEqual([
    'Home address: Town',
    '2. Your SSN',
  ]);
});

it('takes cells whose last two stand apart for an amount, and a prompt for no option', async () => {
  const cells = [0, 1, 2, 3, 4, 5.3, 6.3].map((at) => box(200 + 16 * at, 698, 14, '/MaxLen 1'));
  const list = '/FT /Ch /Rect [200 650 300 664] /TU (Town) /Opt [(Select a town) (Tactic)]';
  expect(await questionsOf([...cells, list], [['9. Dividends', 140, 700]])).toMatchObject([
    { label: '9. Dividends', format: 'money', max: 99_999.99 },
    { options: ['Tactic'] },
  ]);
});

it('makes one date of the blanks in “a __ de __ de 20__”', async () => {
  const print = [
    ['En Cobán, a', 72, 700],
    ['de', 160, 700],
    ['de 20', 260, 700],
  ];
  expect(
    await questionsOf([box(125, 698, 30), box(175, 698, 80), box(287, 698, 30)], print),
  ).toMatchObject([{ label: 'Fecha', type: 'date' }]);
});

it('tells a signature box from the other boxes of its block', async () => {
  const described = [
    'Sign Here. Keep a copy for your records. Phone number.',
    '7. Your signature. The name of the applicant cannot be typed here.',
  ].map((words, at) => box(72, 700 - 40 * at, 200, `/TU (${words})`));
  const { signatureFields } = await procedureFromPdf({ pdf: makeForm(described), id: 'form' });
  expect(signatureFields).toMatchObject([{ name: 'field1' }]);
});
