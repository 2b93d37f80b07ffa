import { expect, test } from 'vitest';
import { readTyped, valuesIn } from '../testing/typed';

test('a surgery’s printout, with single spaces and remarks', () => {
  expect(
    valuesIn(`
Serum sodium level 139 mmol/L [133.0 - 146.0]
Serum vitamin B12 level 412 ng/L [197.0 - 771.0]
Serum ALT level 61 iu/L [0.0 - 40.0]; Above high reference limit
Total white blood count 6.2 10*9/L [4.0 - 11.0]
eGFR using creatinine (CKD-EPI) per 1.73 square metres > 90 mL/min
Haemoglobin A1c level - IFCC standardised 38 mmol/mol [20.0 - 41.0]
Serum cholesterol/HDL ratio 3.4
Please book a repeat test in 3 months if ALT is above 60 iu/L.`),
  ).toEqual([
    'Serum sodium level = 139 mmol/L [133..146]',
    'Serum vitamin B12 level = 412 ng/L [197..771]',
    'Serum ALT level = 61 iu/L [0..40]',
    'Total white blood count = 6.2 10*9/L [4..11]',
    'eGFR using creatinine (CKD-EPI) per 1.73 square metres = >90 mL/min',
    'Haemoglobin A1c level - IFCC standardised = 38 mmol/mol [20..41]',
    'Serum cholesterol/HDL ratio = 3.4',
  ]);
});

test('blocks with the result on a line of its own', () => {
  expect(
    valuesIn(`
GLUCEMIA
  Método: enzimático
  Resultado ..........: 0,94 g/l
  Valor de referencia : 0,70 a 1,10 g/l
  Resultado anterior .: 1,21 g/l (12/03/2024)

TIROTROFINA (TSH)
  Material: suero
  Valor hallado: 3,10 µUI/ml          V.R.: 0,27 - 4,20

CREATININA                   0,80 mg/dL      (0,50 - 0,90)
                             70,7 µmol/L     (44,0 - 80,0)

VDRL
  Resultado: No reactivo`),
  ).toEqual([
    'GLUCEMIA = 0.94 g/l [0.7..1.1]',
    'TIROTROFINA (TSH) = 3.1 µUI/ml [0.27..4.2]',
    'CREATININA = 0.8 mg/dL [0.5..0.9]',
    'VDRL = No reactivo',
  ]);
});

test('a portal’s cards, with the value over a gauge', () => {
  expect(
    valuesIn(`
Sodium                                     Potassium
Normal range: 135 - 145 mmol/L             Normal range: 3.5 - 5.1 mmol/L

              141                                                  5.4 High
     135              145                       3.5        5.1


Chloride                                   Calcium
Normal range: 98 - 107 mmol/L              Normal range: 8.6 - 10.2 mg/dL

          101                                        9.4
     98               107                       8.6        10.2`),
  ).toEqual([
    'Sodium = 141 mmol/L [135..145]',
    'Chloride = 101 mmol/L [98..107]',
    'Potassium = 5.4 mmol/L [3.5..5.1]',
    'Calcium = 9.4 mg/dL [8.6..10.2]',
  ]);
});

test('results run together in a clinical letter', () => {
  expect(
    valuesIn(`
Bioquímica: Glucosa 101 mg/dL (74-106), Urea 38 mg/dL, Creatinina 0,91 mg/dL; Sodio 140 mEq/L.
Hemoglobina 14,2 g/dL, Plaquetas 231 x10^3/µL.`),
  ).toEqual([
    'Glucosa = 101 mg/dL [74..106]',
    'Urea = 38 mg/dL',
    'Creatinina = 0.91 mg/dL',
    'Sodio = 140 mEq/L',
    'Hemoglobina = 14.2 g/dL',
    'Plaquetas = 231 x10^3/µL',
  ]);
});

const RANGES = `
Uric acid      6.1   mg/dL    M: 3.4 - 7.0  F: 2.4 - 5.7
PSA            2.9   ng/mL    40 - 49 years: 0 - 2.5
                              50 - 59 years: 0 - 3.5
HbA1c          5.9   %        >= 6.5 Diabetes
                              5.7 - 6.4 Prediabetes
                              < 5.7 Non-diabetic`;

test('ranges are the patient’s, by sex, age and the desirable tier', () => {
  expect(valuesIn(`Sex: Male   Age: 55 years\n${RANGES}`)).toEqual([
    'Uric acid = 6.1 mg/dL [3.4..7]',
    'PSA = 2.9 ng/mL [0..3.5]',
    'HbA1c = 5.9 % [..5.7]',
  ]);
});

test('when the report does not say whose range holds, the user is asked', () => {
  expect(readTyped(`Drawn at 8 am\n${RANGES}`).values[0]).toMatchObject({
    refLow: null,
    doubts: ['several_ranges'],
    rangeChoices: [
      { label: 'M: 3.4 - 7.0', refLow: 3.4, refHigh: 7 },
      { label: 'F: 2.4 - 5.7', refLow: 2.4, refHigh: 5.7 },
    ],
  });
});

test('1.250 is a question, unless the report’s other numbers settle it', () => {
  const ferritin = (other) => readTyped(`Ferritina   1.250 ng/mL\n${other}`).values[0];
  expect(ferritin('Glucosa   92 mg/dL')).toMatchObject({
    doubts: ['ambiguous_number'],
    valueChoices: [1.25, 1250],
  });
  expect(ferritin('Potasio   4,2 mEq/L')).toMatchObject({ value: 1250, doubts: [] });
  expect(ferritin('Potasio   4.2 mEq/L')).toMatchObject({ value: 1.25, doubts: [] });
});

test('a lost decimal point and a mark that disagrees are questioned, and kept as printed', () => {
  const { values } = readTyped(
    'Potassium   42   mmol/L   3.5 - 5.1\nGlucose     85 H mg/dL    70 - 99',
  );
  expect(values).toMatchObject([
    { value: 42, doubts: ['implausible'] },
    { value: 85, doubts: ['mark_disagrees'] },
  ]);
});

test.each([
  [
    'an invoice',
    'Item          Quantity   Price\nPaper, A4     12         4.50\nToner         2          61.00\nDiscount: 10 %',
  ],
  ['a lab’s price list', 'Test          Price\nGlucose       $ 12.00\nFerritin      $ 31.50'],
  [
    'a food label',
    'Nutrition Facts\nCalories   230\nTotal Fat   8 g   10%\nCholesterol   0 mg   0%\nSodium   160 mg   7%',
  ],
  ['a prescription', 'Vitamin D 1000 IU once a day\nCalcium 500 mg twice a day'],
])('%s has no results', (_, page) => {
  expect(valuesIn(page)).toEqual([]);
});
