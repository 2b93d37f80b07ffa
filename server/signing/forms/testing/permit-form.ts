import { makeForm, stream, text } from '../../pdf/testing/make-pdf';

const COMB = 1 << 24;
const box = (name: string, type: string, rect: string, more = '') =>
  `/T (${name}) /F 4 /FT /${type} /Rect [${rect}] ${more}`;
const cells = (name: string, rect: string, count: number, more = '') =>
  box(name, 'Tx', rect, `/Ff ${COMB} /MaxLen ${count} ${more}`);
const tick = (name: string, x: number, y: number, state = 'Yes') =>
  box(
    name,
    'Btn',
    `${x} ${y} ${x + 10} ${y + 10}`,
    `/MK <</BC [0]>> /AP <</N <</${state} 40 0 R /Off 41 0 R>>>>`,
  );
const print = (words: string, x: number, y: number) => text(words, x, y, 9);

/** Listed out of reading order, and mostly with the names that form editors give. */
const BOXES = [
  box('Witness', 'Sig', '72 150 300 190'),
  box('f1_09[0]', 'Tx', '72 470 300 510', '/Ff 4096'),
  box('f1_01[0]', 'Tx', '72 670 260 686', '/Ff 2'),
  cells('f1_02[0]', '300 670 330 686', 2),
  cells('f1_03[0]', '340 670 370 686', 2),
  cells('f1_04[0]', '380 670 440 686', 4),
  cells('f1_05[0]', '72 630 117 646', 3, '/TU (3. TAX NUMBER. Enter first three numbers.)'),
  cells('f1_06[0]', '130 630 190 646', 4, '/TU (3. TAX NUMBER. Enter last four numbers.)'),
  box('f1_07[0]', 'Ch', '300 630 440 646', '/Ff 131072 /Opt [[(n) (North)] [(s) (South)]]'),
  tick('Check Box1', 72, 560),
  tick('Check Box2', 130, 560),
  box('f1_10[0]', 'Tx', '72 250 300 270'),
  box('f1_11[0]', 'Tx', '340 250 440 270'),
  box('f1_01[0]_office', 'Tx', '72 70 200 86'),
  tick('Check Box3', 300, 72),
];

const PRINT = [
  text('SECTION 1: APPLICANT', 72, 715, 12),
  print('1. Full name', 72, 690),
  print('2. Date of birth \\(DD/MM/YYYY\\)', 300, 690),
  print('4. District', 300, 650),
  text('SECTION 2: STALL', 72, 600, 12),
  print('5. Will you sell food?', 72, 576),
  print('Yes', 86, 562),
  print('No', 144, 562),
  print('6. Goods on sale', 72, 514),
  print('Signature of the applicant', 72, 274),
  print('Date signed', 340, 274),
  print('Signature of a witness', 72, 194),
  print('For office use only', 72, 110),
  print('Permit number', 72, 90),
  print('Fee paid', 314, 74),
];

/** An agency's form as they come: with an XFA copy, usage rights, and fields left to the reader. */
export const PERMIT_FORM = makeForm(BOXES, {
  content: PRINT.join(''),
  form: '/NeedAppearances true /XFA 42 0 R',
  catalog: '/Perms <</UR3 <</Type /Sig>>>>',
  objects: {
    40: stream('BT /ZaDb 8 Tf (4) Tj ET', '/Subtype /Form /BBox [0 0 10 10]'),
    41: stream('0 0 10 10 re S', '/Subtype /Form /BBox [0 0 10 10]'),
    42: stream('<xdp/>'),
  },
});

export const PERMIT_BOXES = {
  applicant: 'f1_10[0]',
  number: 'f1_01[0]_office',
  paid: 'Check Box3',
};
