import { expect, test } from 'vitest';
import { readTyped, valuesIn } from '../testing/typed';

test('results in and out of range in two columns, with the unit after the range', () => {
  expect(
    valuesIn(`
Test Name                      In Range    Out Of Range   Reference Range          Lab
LIPID PANEL, STANDARD
  CHOLESTEROL, TOTAL                       221 H          <200 mg/dL               KS
  HDL CHOLESTEROL              58                         > OR = 50 mg/dL          KS
  LDL-CHOLESTEROL                          139 H          mg/dL (calc)             KS
      Reference range: <100

      Desirable range <100 mg/dL for primary prevention;
      <70 mg/dL for patients with heart disease
      with > or = 2 risk factors.
  CHOL/HDLC RATIO              3.8                        <5.0 (calc)              KS
  GLUCOSE                      91                         65-99 mg/dL              KS
                                          Fasting reference interval
  eGFR NON-AFR. AMERICAN       88                         > OR = 60 mL/min/1.73m2
  BUN/CREATININE RATIO         NOT APPLICABLE             6-22 (calc)
  HEMOGLOBIN A1c               5.4                        <5.7 % of total Hgb
       <5.7%       Consistent with the absence of diabetes
       5.7-6.4%    Consistent with increased risk
  VITAMIN D,25-OH,TOTAL,IA     34                         30-100 ng/mL
      Deficiency:          <20 ng/mL
      Optimal:             > or = 30 ng/mL`),
  ).toEqual([
    'CHOLESTEROL, TOTAL = 221 mg/dL [..200]',
    'HDL CHOLESTEROL = 58 mg/dL [50..]',
    'LDL-CHOLESTEROL = 139 mg/dL [..100]',
    'CHOL/HDLC RATIO = 3.8 [..5]',
    'GLUCOSE = 91 mg/dL [65..99]',
    'eGFR NON-AFR. AMERICAN = 88 mL/min/1.73m2 [60..]',
    'BUN/CREATININE RATIO = NOT APPLICABLE [6..22]',
    'HEMOGLOBIN A1c = 5.4 % of total Hgb [..5.7]',
    'VITAMIN D,25-OH,TOTAL,IA = 34 ng/mL [30..100]',
  ]);
});

test('previous results with their dates, site codes, and guidance between the rows', () => {
  expect(
    valuesIn(`
Test                Current Result and Flag   Previous Result and Date   Units    Reference Interval  Lab
Glucose             104       High            97       03/14/2024        mg/dL    70-99               01
Hemoglobin A1c      5.9       High            5.6      03/14/2024        %        4.8-5.6             01
Please Note:                                                                                          01
                      Prediabetes: 5.7 - 6.4
                      Glycemic control for adults with diabetes: <7.0
T. Chol/HDL Ratio   4.1                                                  ratio    0.0-5.0             01
                                         Men    Women
                         1/2 Avg.Risk    3.4    3.3
                             Avg.Risk    5.0    4.4
                          2X Avg.Risk    9.6    7.1
Ferritin                                      61       03/14/2024        ng/mL    30-400              02
CA 19-9             12                                                   U/mL     0-35                02
Base excess         -1.5                                                 mmol/L   -2 - 2              02`),
  ).toEqual([
    'Glucose = 104 mg/dL [70..99]',
    'Hemoglobin A1c = 5.9 % [4.8..5.6]',
    'T. Chol/HDL Ratio = 4.1 ratio [0..5]',
    'CA 19-9 = 12 U/mL [0..35]',
    'Base excess = -1.5 mmol/L [-2..2]',
  ]);
});

test('a column of methods, marks before values, and digits grouped in lakhs', () => {
  expect(
    valuesIn(`
Name : Mrs. Asha Example            Age/Gender : 44 Y / Female
TEST NAME                      TECHNOLOGY        VALUE        UNITS        NORMAL RANGE
25-OH VITAMIN D (TOTAL)        C.L.I.A        L  18.4         ng/ml        Deficiency : <20
                                                                           Insufficiency : 20-30
                                                                           Sufficiency : 30-100
PLATELET COUNT                 IMPEDANCE         2,45,000     /cumm        1,50,000 - 4,10,000
TOTAL LEUCOCYTE COUNT          FLOW           H  11,200       cells/cu.mm  4,000 - 10,000
SERUM COPPER                   PHOTOMETRY        112.5        µg/dL        Male : 63.5 - 150
                                                                           Female : 80 - 155
ESR                            WESTERGREN        08           mm at 1 hr   0 - 20
TC/ HDL CHOLESTEROL RATIO      CALCULATED        4.2          Ratio        3 - 5
Sample Type : SERUM                              Labcode : 2108074501`),
  ).toEqual([
    '25-OH VITAMIN D (TOTAL) = 18.4 ng/ml [30..100]',
    'PLATELET COUNT = 245000 /cumm [150000..410000]',
    'TOTAL LEUCOCYTE COUNT = 11200 cells/cu.mm [4000..10000]',
    'SERUM COPPER = 112.5 µg/dL [80..155]',
    'ESR = 8 mm at 1 hr [0..20]',
    'TC/ HDL CHOLESTEROL RATIO = 4.2 Ratio [3..5]',
  ]);
});

test('results under low, within and high columns', () => {
  expect(
    valuesIn(`
Prueba                    Bajo (LR)   Dentro (LR)   Sobre (LR)    Límites de referencia
Glucosa                               88                          55 - 99 mg/dL
Urea                      14.2                                    16.6 - 48.5 mg/dL
Triglicéridos                                       212           < 150 mg/dL`),
  ).toEqual([
    'Glucosa = 88 mg/dL [55..99]',
    'Urea = 14.2 mg/dL [16.6..48.5]',
    'Triglicéridos = 212 mg/dL [..150]',
  ]);
});

test('codes before names, and the ends of a range in columns of their own', () => {
  expect(
    valuesIn(`
Código   Examen                  Mínimo   Máximo   Resultado   Unidad
0302047  Glucosa 120 min         70       140      131         mg/dL
0302067  Colesterol total                 200      187         mg/dL
0302068  Colesterol HDL          40                52          mg/dL`),
  ).toEqual([
    'Glucosa 120 min = 131 mg/dL [70..140]',
    'Colesterol total = 187 mg/dL [..200]',
    'Colesterol HDL = 52 mg/dL [40..]',
  ]);
});

test('of columns headed by dates, the latest is read, wherever it stands', () => {
  const page = `
Component        Ref Range & Units     Mar 3, 2025    Aug 19, 2024   Jan 8, 2023
Sodium           135 - 145 mmol/L      141            138            140
Potassium        3.5 - 5.1 mmol/L      5.4 H          4.4
Magnesium        1.7 - 2.2 mg/dL                      1.9            2.0`;
  expect(valuesIn(page)).toEqual([
    'Sodium = 141 mmol/L [135..145]',
    'Potassium = 5.4 mmol/L [3.5..5.1]',
  ]);
  expect(readTyped(page).date).toBe('2025-03-03');
});

test('two tables side by side, each with its own headings and tiers', () => {
  const page = `
Examen        Resultado  Referencia         Examen        Resultado   Referencia
BIOQUÍMICA                                  ORINA
Glucosa       92 mg/dL   70 - 100           Densidad      1,020       1,005 - 1,030
Colesterol    180 mg/dL  Alto: > 240        Glucosa       30 mg/dL    0 - 15
                         Óptimo: < 200      Nitritos      Negativo
Creatinina    0,9 mg/dL  0,6 - 1,2`;
  expect(valuesIn(page)).toEqual([
    'Glucosa = 92 mg/dL [70..100]',
    'Colesterol = 180 mg/dL [..200]',
    'Creatinina = 0.9 mg/dL [0.6..1.2]',
    'Densidad = 1.02 [1.005..1.03]',
    'Glucosa = 30 mg/dL [0..15]',
    'Nitritos = Negativo',
  ]);
  const inUrine = readTyped(page).values.map(({ specimen }) => specimen === 'urine');
  expect(inUrine).toEqual([false, false, false, true, true, true]);
});

test('a share and a count on one row are two results', () => {
  expect(
    valuesIn(`
Leucocitos            6.800 /mm3        4.000 - 10.000
Hemoglobina           13.9 g/dl         12.0 - 16.0
Neutrófilos           61 %      4.148 /mm3      45 - 70     1.800 - 7.000
Linfocitos            30 % (20 - 45)    2.040 /mm3 (1.000 - 4.000)`),
  ).toEqual([
    'Leucocitos = 6800 /mm3 [4000..10000]',
    'Hemoglobina = 13.9 g/dl [12..16]',
    'Neutrófilos = 61 % [45..70]',
    'Neutrófilos = 4148 /mm3 [1800..7000]',
    'Linfocitos = 30 % [20..45]',
    'Linfocitos = 2040 /mm3 [1000..4000]',
  ]);
});

test('columns headed by units give each number its unit', () => {
  expect(
    valuesIn(`
Differential      %       x10^9/L     Range %     Range
Neutrophils       55      3.3         40 - 75     2.0 - 7.5`),
  ).toEqual(['Neutrophils = 55 % [40..75]', 'Neutrophils = 3.3 x10^9/L [2..7.5]']);
});

test('a date beside the title of the results is theirs, and a questionnaire has none', () => {
  const page = `
Test            Result 21/06/2023        Range
Insulin                   9.1            2.6 - 24.9 µU/mL

Symptoms        Result 21/06/2023
Tiredness       40%`;
  expect([readTyped(page).date, ...valuesIn(page)]).toEqual([
    '2023-06-21',
    'Insulin = 9.1 µU/mL [2.6..24.9]',
  ]);
});

test('of rows that each carry a date, those of the latest visit are read', () => {
  const page = `
Printed: 30/09/2025
Test        Result   Units    Date
Glucose     97       mg/dL    14/02/2024
Glucose     104      mg/dL    18/08/2025
Sodium      139      mmol/L   18/08/2025`;
  expect([readTyped(page).date, ...valuesIn(page)]).toEqual([
    '2025-08-18',
    'Glucose = 104 mg/dL',
    'Sodium = 139 mmol/L',
  ]);
});

test('ranges in a column for each sex, and cells that a narrow column broke', () => {
  expect(
    valuesIn(`
Sexo: Mujer

Prueba        Resultado   Unidad    Hombres       Mujeres
Hemoglobina   13,1        g/dL      13,5 - 17,5   12,0 - 15,5
Hb F          <1,0        %         <1,5          <2,0
Plaquetas     250000      /mm3      <400000       150000 -
                                                  410000
FG estimado   95          mL/min/   >60           >60
                          1,73m2`),
  ).toEqual([
    'Hemoglobina = 13.1 g/dL [12..15.5]',
    'Hb F = <1 % [..2]',
    'Plaquetas = 250000 /mm3 [150000..410000]',
    'FG estimado = 95 mL/min/1,73m2 [60..]',
  ]);
});
