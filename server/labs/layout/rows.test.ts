import { expect, test } from 'vitest';
import { readTyped, valuesIn } from '../testing/typed';

test('a header holds on the next page, and tables of guidance are not results', () => {
  expect(
    valuesIn(
      `
Test               Previous    Result    Units     Range
LDL cholesterol    151         132       mg/dL     <100

Interpretation
Risk group         LDL goal    Treat at
Extreme            <50         >=50
Very high          <70         >=70`,
      `
Page 2 of 2                    Phone     5550142
Creatinine         0.8         1.1       mg/dL     0.7 - 1.3`,
    ),
  ).toEqual(['LDL cholesterol = 132 mg/dL [..100]', 'Creatinine = 1.1 mg/dL [0.7..1.3]']);
});

test('wrapped names are whole, and methods under them are left out', () => {
  expect(
    valuesIn(`
Determinación                  Resultado   Unidades   Valores de referencia
Concentración de hemoglobina   33,1        g/dL       32,0 - 36,0
corpuscular media

Hormona estimulante de
tiroides (TSH)                 2,15        µUI/mL     0,27 - 4,20

Anticuerpos frente a           14          U/mL       Hasta 20
Saccharomyces IgA

Ferritina                      74          ng/mL      15 - 150
Quimioluminiscencia

PERFIL HEPÁTICO
Bilirrubina total              0,6         mg/dL      0,2 - 1,2`),
  ).toEqual([
    'Concentración de hemoglobina corpuscular media = 33.1 g/dL [32..36]',
    'Hormona estimulante de tiroides (TSH) = 2.15 µUI/mL [0.27..4.2]',
    'Anticuerpos frente a Saccharomyces IgA = 14 U/mL [..20]',
    'Ferritina = 74 ng/mL [15..150]',
    'Bilirrubina total = 0.6 mg/dL [0.2..1.2]',
  ]);
});

test('results in words, titres and counts a field stay text', () => {
  expect(
    valuesIn(`
Test                 Result            Unit     Reference
URINE ROUTINE
Colour               Pale Yellow                Pale Yellow
Specific Gravity     1.015                      1.005 - 1.030
pH                   6.0                        5.0 - 8.0
Protein              Negative          mg/dL    <10
Ketones              2+                         Negative
Urobilinogen         Normal                     Normal
Pus Cells            2-3               /hpf     0 - 5
SEROLOGY
ANA titre            1:160                      <1:80`),
  ).toEqual([
    'Colour = Pale Yellow',
    'Specific Gravity = 1.015 [1.005..1.03]',
    'pH = 6 [5..8]',
    'Protein = Negative mg/dL [..10]',
    'Ketones = 2+',
    'Urobilinogen = Normal',
    'Pus Cells = 2-3 /hpf [0..5]',
    'ANA titre = 1:160',
  ]);
});

test('names that look like marks, units or paperwork', () => {
  expect(
    valuesIn(`
Analyte                            Value     Unit       Range
K                                  4.1       mmol/L     3.5 - 5.1
Mg                                 2.0       mg/dL      1.7 - 2.2
INR                                1.0                  0.8 - 1.2
A/G Ratio                          1.6                  1.2 - 2.2
% Saturation                       31        %          20 - 50
S. Creatinine                      0.9       mg/dL      0.6 - 1.2
High Sensitivity CRP               < 0.3     mg/L       < 1.0
Sex Horm Binding Glob, Serum       41.2      nmol/L     16.5 - 55.9
17 OH Progesterone                 88        ng/dL      27 - 199
Omega 3 Index                      5.1       %          8 - 12
LDL Size                           21.2      nm         >20.5`).map(
      (value) => value.split(' [')[0],
    ),
  ).toEqual([
    'K = 4.1 mmol/L',
    'Mg = 2 mg/dL',
    'INR = 1',
    'A/G Ratio = 1.6',
    '% Saturation = 31 %',
    'S. Creatinine = 0.9 mg/dL',
    'High Sensitivity CRP = <0.3 mg/L',
    'Sex Horm Binding Glob, Serum = 41.2 nmol/L',
    '17 OH Progesterone = 88 ng/dL',
    'Omega 3 Index = 5.1 %',
    'LDL Size = 21.2 nm',
  ]);
});

test('scales and references under a result are not more results', () => {
  expect(
    valuesIn(`
Investigation         Result       Reference        Unit
Base excess           - 2.1        -2.0 - +3.0      mmol/L
Vitamin D             28.1         30 - 100         ng/mL
   level of vitamin D less than 20 ng/mL (1,2).
Fasting glucose       <100         100-125          >=126
HbA1c (%)             6      7      8      9      10

Stage                 eGFR         Description
Kidney failure        <15
                      (mg/dL)      (mg/dL)
Cholesterol           < 200        < 240`),
  ).toEqual(['Base excess = -2.1 mmol/L [-2..3]', 'Vitamin D = 28.1 ng/mL [30..100]']);
});

test('guidance under a row is no result, and gives way to the row’s own range', () => {
  expect(
    valuesIn(`
Test            Result    Range        Units       Site
Folate          9.0       4 - 20       ng/mL       QX
  Optimal:                > 6
Lymphocytes     2.2       1.0 - 3.5    x E9/L      QX
Erythroblasts   1         0 - 2        /100 WBC    QX
                Society Guidelines:
                <3 % Normal`),
  ).toEqual([
    'Folate = 9 ng/mL [4..20]',
    'Lymphocytes = 2.2 x E9/L [1..3.5]',
    'Erythroblasts = 1 /100 WBC [0..2]',
  ]);
});

test('the dates of a panel and the heading of a page are no results in words', () => {
  const { values } = readTyped(`
Test Name               In Range      Out Of Range     Reference Range
URINALYSIS, COMPLETE    Collected: 03/14/2025 02:11 PM   Received: 03/14/2025 02:12 PM
  GLUCOSE               NEGATIVE                       NEGATIVE
Jo Example              STATUS: Final                  Pat A Doctor
HEMATOLOGY              Collected: 03/14/2025 02:11 PM
  PLATELET COUNT        250                            140-400 Thousand
                                                       /uL`);
  expect(values).toMatchObject([
    { name: 'GLUCOSE', specimen: 'urine' },
    { name: 'PLATELET COUNT', unit: 'Thousand/uL', doubts: [] },
  ]);
});
