import { expect, test } from 'vitest';
import { readTyped } from '../testing/typed';

const read = (rows) =>
  readTyped(`Lakeside Laboratory
Collected: 2026-02-17
Test                                       Result    Units    Range
Sodium                                     140       mmol/L   135 - 145

${rows}

Potassium                                  4.1       mmol/L   3.5 - 5.1`).values.slice(1, -1);
const row = (name) => `${name.padEnd(43)}52        ng/mL    30 - 90`;

test.each([
  'Iron studies Ferritin',
  'Perfil férrico Ferritina',
  'Ferritin Immunochemiluminometric',
  'Ferritin, XR',
  'Ferritin Desirable',
  'q 7 Ferritin',
])('a known test with stray words in its name is asked about: %s', (name) => {
  expect(read(row(name))).toMatchObject([{ name, doubts: ['unsure_name'] }]);
});

test('so is one that took a line of any words', () => {
  const [value] = read(`Reserves Of The Body And Their Carriers\n${row('Ferritin')}`);
  expect(value).toMatchObject({
    name: expect.stringMatching(/^Reserves/),
    doubts: ['unsure_name'],
  });
});

test.each([
  'LDL particle number',
  'Toxoplasma IgG',
  'Anticuerpos rubéola IgM',
  'Soluble transferrin receptor',
  'Magnesium, RBC',
])('a test of its own that holds the name of another is not: %s', (name) => {
  expect(read(row(name))).toMatchObject([{ name, doubts: [] }]);
});

test('a pointer to a note is no part of a name', () => {
  expect(read(row('Ferritin (see note)'))).toMatchObject([{ name: 'Ferritin', doubts: [] }]);
});

test('the end of a note is left out of the name under it, or else asked about', () => {
  const note = 'taken before breakfast.';
  expect(read(`${note}\nHepcidin: 52 ng/mL (30 - 90)`)).toMatchObject([{ name: 'Hepcidin' }]);
  expect(read(`${note}\n${row('Hepcidin')}`)).toMatchObject([{ doubts: ['unsure_name'] }]);
});
