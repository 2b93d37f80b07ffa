import { expect, test } from 'vitest';
import { readTyped, resultsIn } from '../testing/typed';

const HEAD = 'Lakeside Laboratory\nCollected: 2026-02-17\n';
const read = (table: string) => readTyped(HEAD + table);

test('a mark may stand before a result in words', () => {
  const { values } = read(`
Prueba                  Resultado    Unidades   Referencia
Glucosa             *   104          mg/dL      70 - 100
Nitritos            *   Positivo                Negativo`);
  expect(values[1]).toMatchObject({ name: 'Nitritos', text: 'Positivo', mark: '*' });
});

test('a mark between two results is of the one that it follows', () => {
  const report = read(`
Test         Result           Previous                Units   Range
Hemoglobin   10.6       Low   12.0       2025-08-27   g/dL    11.1-15.9`);
  expect(resultsIn(report)).toEqual([
    '2025-08-27 Hemoglobin = 12 g/dL [11.1..15.9]',
    '2026-02-17 Hemoglobin = 10.6 g/dL [11.1..15.9] Low',
  ]);
});

test('a mark is not taken for the name of the first tier', () => {
  const { values } = read(`
Test       Result      Units    Range
Glucose    112 High    mg/dL    Normal: 70-99
                                Impaired: 100-125
                                Diabetes: >=126`);
  expect(values).toMatchObject([{ mark: 'High', refLow: 70, refHigh: 99, doubts: [] }]);
});

test('a place under "Bajo" or "Sobre" is a mark', () => {
  const { values } = read(`
Estudio       Bajo (LR)   Dentro (LR)   Sobre (LR)   Límites de referencia
Urea                      34.2                       16.6 - 48.5 mg/dL
Creatinina    0.62                                   0.70 - 1.2 mg/dL
Glucosa                                 250          Negativo mg/dL`);
  expect(values).toMatchObject([
    { mark: null },
    { mark: 'Bajo (LR)' },
    { mark: 'Sobre (LR)', unit: 'mg/dL' },
  ]);
});
