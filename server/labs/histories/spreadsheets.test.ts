import { LIMITS } from '@govproc/core/limits';
import { standingOf, studyValueInputSchema } from '@govproc/core/studies';
import { expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { readReport } from '../read-report';
import { steps } from '../steps';
import { resultsIn } from '../testing/typed';

const read = (content) => readReport([async () => Buffer.from(content)], steps);
const workbook = (sheets) =>
  writeWorkbook(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: 'mmm-yy' })),
  ).toBuffer();

test('a result a row, as a Spanish Excel saves it', async () => {
  const report = await read(
    Buffer.from(
      `Mis analíticas;;;;
Paciente;Inés Vidal;;;
Fecha de nacimiento;23/02/1969;;;

Fecha;Análisis;Resultado;Unidad;Referencia;Estado
03/02/2020;Plaquetas;245.000;/µL;150.000 a 400.000;
;TSH;2,145;µUI/mL;0,350 - 4,940;
;Tensión arterial;130/85;mmHg;;
17/11/2022;PCR;< 0,6;mg/L;Inferior a 5;
;Colesterol;200;mg/dL;Hasta 200;Alto
;Potasio;7,9;mmol/L;;Anulado por error
;Nitritos en orina;Positivo;;Negativo;
;Ferritina;pendiente;ng/mL;;`,
      'latin1',
    ),
  );
  expect(resultsIn(report)).toEqual([
    '2020-02-03 Plaquetas = 245000 /µL [150000..400000]',
    '2020-02-03 TSH = 2.145 µUI/mL [0.35..4.94]',
    '2022-11-17 PCR = <0.6 mg/L [..5]',
    '2022-11-17 Colesterol = 200 mg/dL [..200] Alto',
    '2022-11-17 Nitritos en orina = Positivo',
  ]);
  expect(report).toMatchObject({
    patient: { name: 'Inés Vidal', birthDate: '1969-02-23' },
    leftOut: { notLab: 1, inError: 1, noResult: 1, undated: 0 },
  });
});

test('dates across on several tabs, with real dates, percentages and marks in cells', async () => {
  const [first, second] = [new Date('2021-06-07'), new Date('2023-02-01')];
  const percent = (value) => ({ value, type: Number, format: '0.0%' });
  const report = await read(
    await workbook({
      Blood: [
        ['My results'],
        ['Marker', 'Units', 'Min', 'Max', first, second, 'Average'],
        ['Sugar and fat'],
        ['HbA1c', '%', null, 5.6, percent(0.054), percent(0.06), 0.057],
        ['LDL', 'mg/dL', null, null, '152*', '231 H', 191],
        ['Weight', 'kg', null, null, 70, 71, 70.5],
      ],
      Urine: [
        [null, first, null, second, null],
        ['Test', 'Result', 'Range', 'Result', 'Range'],
        ['Specific gravity', 1.025, '1.005-1.030', 'n/a', null],
        ['Creatinine (mg/dL)', 88, '20-275', 110, '28-217'],
      ],
      Notes: [['Ask about statins']],
    }),
  );
  expect(resultsIn(report)).toEqual([
    '2021-06-07 HbA1c = 5.4 % [..5.6]',
    '2021-06-07 LDL = 152 mg/dL *',
    '2021-06-07 Specific gravity = 1.025 [1.005..1.03]',
    '2021-06-07 Creatinine = 88 mg/dL [20..275]',
    '2023-02-01 HbA1c = 6 % [..5.6]',
    '2023-02-01 LDL = 231 mg/dL H',
    '2023-02-01 Creatinine = 110 mg/dL [28..217]',
  ]);
  expect(report.values.at(-1)).toMatchObject({ specimen: 'urine', doubts: [] });
});

test('dates down, with units in the titles or the cells, and columns that are no tests', async () => {
  const report = await read(`date,ldl_mg_dl,Glucose,Glucose flag,hdl,Zorb,systolic,notes
Range,<100,70-99,,,,,
2024-01-05,130,104 mg/dL,H,50,3,132,tired
,131,,,,,,
Average,130,104,,50,3,132,`);
  expect(resultsIn(report)).toEqual([
    '2024-01-05 ldl = 130 mg/dl [..100]',
    '2024-01-05 Glucose = 104 mg/dL [70..99] H',
    '2024-01-05 hdl = 50',
    '2024-01-05 Zorb = 3',
  ]);
  expect(report.values.map(({ doubts }) => doubts)).toEqual([
    [],
    [],
    ['missing_unit'],
    ['unsure_layout'],
  ]);
  expect(report.leftOut).toMatchObject({ notLab: 1, undated: 1 });
});

test('what a file leaves open is not guessed', async () => {
  const { studies } = await read(',03/04/2021,05/05/2022,Mar 2023\nFerritin (ng/mL),1.250,980,700');
  expect(studies).toMatchObject([
    {
      date: null,
      dateDoubt: 'order',
      dateChoices: ['2021-04-03', '2021-03-04'],
      values: [{ doubts: ['ambiguous_number'], valueChoices: [1.25, 1250] }],
    },
    { date: null, dateDoubt: 'order' },
    { date: null, dateDoubt: 'month', dateChoices: ['2023-03-01'] },
  ]);
  expect((await read('Date (dd/mm/yyyy),Sodium\n03/04/2021,140')).date).toBe('2021-04-03');
});

test('a column of people keeps their results apart, whatever its title', async () => {
  const { studies } = await read(`Name,Description,Value,Unit,Date
Rosa Vega,Glucose,140,mg/dL,2024-01-05
Ana Vega,Glucose,90,mg/dL,2024-01-05`);
  expect(studies.map(({ patient }) => patient.name)).toEqual(['Rosa Vega', 'Ana Vega']);
});

test.each([
  ['no_lab_results', 'Date,Weight,Steps\n2024-01-05,70,9000'],
  ['not_a_report', 'Item,Price\nPaper,4.50'],
  ['unreadable', 'Date,Test,Result\n2024-01-05,"Glucose,92'],
  [
    'too_many_results',
    `Date,Test,Result\n${'2024-01-05,Sodium,140\n'.repeat(LIMITS.importResults + 1)}`,
  ],
])('a file is refused as %s', async (code, content) => {
  await expect(read(content)).rejects.toMatchObject({ code });
});

test('a range in a title is kept, and one in another unit is not taken for the result’s', async () => {
  const titled = await read('Date,Glucose (mg/dL) [70-100]\n2023-02-14,101\n2024-02-14,5.0 mmol/L');
  expect(resultsIn(titled)).toEqual([
    '2023-02-14 Glucose = 101 mg/dL [70..100]',
    expect.stringMatching(/^2024-02-14 Glucose = 5 mmol\/L \[3\.88\d\.\.5\.55\d?\]$/),
  ]);
  const { values } = await read(
    'Test,Range,2023-05-01\nLDL,<100 mg/dL,4.9 mmol/L\nLp(a),<75 nmol/L,60 mg/dL',
  );
  expect(values.map((value) => standingOf(studyValueInputSchema.parse(value)))).toEqual([
    'high',
    'unclear',
  ]);
});

test('tests may stand under "Measurement", among vital signs and beside a tab of medicines', async () => {
  const cells = (rows) => rows.map((row) => row.split('|').map((value) => ({ value })));
  const report = await read(
    await workbook({
      Diary: cells([
        'Date|Type|Measurement|Result|Unit',
        '2025-03-14|Blood test|LDH|185|U/L',
        '2025-03-21|Vitals||71.8 kg, 69 bpm|',
      ]),
      Medicines: cells(['Brand|Strength|Refills', 'Lipitor|40 mg|3', 'Glucophage|850 mg|2']),
    }),
  );
  expect(resultsIn(report)).toEqual(['2025-03-14 LDH = 185 U/L']);
  expect(report.leftOut.notLab).toBe(1);
});
