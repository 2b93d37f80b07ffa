import { expect, test } from 'vitest';
import { typedWords } from '../testing/typed';
import { reportOf } from '../studies';
import { readLayout } from './read-layout';

/** Reads a page as if by OCR, which is sure of every word but the `unsure` one. */
function readByOcr(page, unsure?) {
  const words = typedWords(page).map((word) => ({
    ...word,
    confidence: [...word.text].map(() => (word.text === unsure ? 0.7 : 1)),
  }));
  return reportOf(readLayout([words]));
}

test('the usual slips of OCR are mended without a question', () => {
  const report = readByOcr(`
Sex0: F     Extracci6n: 18/03/2508:15
Acido urico^01    5,O   mg/d1    Hombres:3,4a7,0  Mujeres:2,4a5,7`);
  expect(report).toMatchObject({
    date: '2025-03-18',
    values: [{ name: 'Ácido úrico', value: 5, unit: 'mg/dl', refLow: 2.4, doubts: [] }],
  });
});

test('a mended name and an unsure digit are doubtful, and a result that was not seen is named', () => {
  const page = `
Ferrtin       80     ng/mL    30 - 400
Glucose       98     mg/dL    70 - 99
Sodium               mmol/L   136 - 145`;
  expect(readByOcr(page, '98')).toMatchObject({
    unreadTests: ['Sodium'],
    values: [
      { name: 'Ferritin', doubts: ['hard_to_read'] },
      { name: 'Glucose', doubts: ['hard_to_read'] },
    ],
  });
});

test('a unit that is no known unit is doubtful, whatever the test and the heading', () => {
  const page = `
CHEMISTRY, SERUM
Calcium       9.4    rng/dL   8.6 - 10.2
Zonulin       31     ng/mk    10 - 48
Sodium        140    mmol/L   136 - 145`;
  expect(readByOcr(page).values).toMatchObject([
    { name: 'Calcium', doubts: ['hard_to_read'] },
    { name: 'Zonulin', doubts: ['hard_to_read'] },
    { name: 'Sodium', doubts: [] },
  ]);
});
