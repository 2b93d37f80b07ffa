import { expect, test } from 'vitest';
import { analyteByKey, ANALYTES, convert, loincOf, questionValue, recogniseUnit } from '.';

test.each([
  ['mg/dL', ['MG/DL', 'mg%', 'mg/100 ml', 'mgr / dl.', 'mg/dI', 'mg per dL']],
  ['µg/dL', ['mcg/dl', 'ug/dL', 'μg/dL']],
  ['µIU/mL', ['uUI/ml', 'u[IU]/mL']],
  ['10^3/µL', ['x10³/µL', 'K/uL', '10*3/mm3', 'x10E3/uL', 'miles/mm³', '×103/µl', 'x 1000/cumm']],
  ['10^9/L', ['×10⁹/L', 'x10e9/l', 'x E9/L']],
  ['/µL', ['cells/mcL', 'por mm3', 'células/µL']],
  ['mm/h', ['mm/1ª hora', 'mm/hr', 'mm in 1st hour']],
  ['mg/g', ['mg/g creat.', 'mg/g de creatinina']],
  ['mg/24 h', ['mg/24hs', 'mg/day']],
  ['U/L', ['U/l (37 °C)']],
  ['%', ['% of total Hgb', 'vol%']],
  ['fL', ['µm³', 'fl']],
])('%s has many spellings', (label, spellings) => {
  for (const spelling of spellings) expect(recogniseUnit(spelling)?.label, spelling).toBe(label);
});

test('other text is no unit', () => {
  for (const text of ['', '.', 'High', 'L', 'N/A', '70-100', '12/03', 'AST/ALT', 'Creatinine'])
    expect(recogniseUnit(text), text).toBeNull();
});

test.each([
  ['hba1c', 6.5, '%', 47.5, 'mmol/mol'],
  ['hba1c', 42, 'mmol/mol', 5.99, '%'],
  ['glucose', 0.95, 'g/L', 95, 'mg/dL'],
  ['calcium', 5, 'mEq/L', 2.5, 'mmol/L'],
  ['hematocrit', 0.42, 'L/L', 42, '%'],
  ['alt', 0.5, 'µkat/L', 30, 'UI/l'],
  ['platelets', 2.5, 'lakhs/cumm', 250, '10^9/L'],
  ['platelets', 250, 'mil/µL', 250, 'G/L'],
  ['red_cells', 4.5, 'mil/uL', 4.5, '10^12/L'],
  ['hemoglobin', 140, 'G/L', 14, 'g/dL'],
])('%s: %d %s is %d %s', (key, value, from, expected, to) => {
  expect(convert(analyteByKey(key), value, from, to) / expected).toBeCloseTo(1, 2);
});

const GRAMS_A_MOLE = {
  glucose: 180.16,
  cholesterol: 386.65,
  hdl: 386.65,
  ldl: 386.65,
  triglycerides: 885.4,
  creatinine: 113.12,
  urine_creatinine: 113.12,
  urea: 60.06,
  bun: 28.01,
  uric_acid: 168.11,
  calcium: 40.08,
  calcium_ionized: 40.08,
  magnesium: 24.31,
  phosphorus: 30.97,
  bilirubin: 584.66,
  iron: 55.85,
  t4_free: 776.87,
  t4_total: 776.87,
  t3_free: 650.97,
  t3_total: 650.97,
  vitamin_d: 400.64,
  vitamin_b12: 1355.4,
  folate: 441.4,
  testosterone: 288.42,
  testosterone_free: 288.42,
  estradiol: 272.38,
  progesterone: 314.46,
  cortisol: 362.46,
  aldosterone: 360.44,
  dhea_sulfate: 368.49,
  lactate: 90.08,
  ammonia: 17.03,
  homocysteine: 135.18,
  zinc: 65.38,
  copper: 63.55,
  lead: 207.2,
  ethanol: 46.07,
};

test('factors agree with molar masses', () => {
  for (const [key, grams] of Object.entries(GRAMS_A_MOLE)) {
    const analyte = analyteByKey(key);
    const unit = analyte.units.find((listed) => listed.includes('g/'));
    expect(convert(null, convert(analyte, 1, 'mol/L', unit), unit, 'g/L') / grams, key).toBeCloseTo(
      1,
      2,
    );
  }
});

test('every conversion in the table comes back to where it started', () => {
  for (const analyte of ANALYTES) {
    const [first] = analyte.units;
    for (const unit of analyte.units)
      expect(convert(analyte, convert(analyte, 7.3, first, unit), unit, first)).toBeCloseTo(7.3, 8);
  }
});

test.each([
  ['lipoprotein_a', 'mg/dL', 'nmol/L'],
  ['insulin', 'µIU/mL', 'pmol/L'],
  ['d_dimer', 'ng/mL FEU', 'ng/mL DDU'],
  ['glucose', 'mg/dL', ''],
  [null, 'mg/dL', 'mmol/L'],
  [null, 'mil/µL', '/µL'],
])('%s does not convert from %s to %s', (key, from, to) => {
  expect(convert(analyteByKey(key), 1, from, to)).toBeNull();
});

test('a LOINC code is given only for the kind of unit that it means', () => {
  expect(loincOf(analyteByKey('glucose'), 'g/L')).toBe('2345-7');
  expect(loincOf(analyteByKey('glucose'), 'mmol/l')).toBe('14749-6');
  expect(loincOf(analyteByKey('zinc'), 'µmol/L')).toBeUndefined();
  expect(loincOf(analyteByKey('zinc'), 'drops')).toBeUndefined();
});

test('questions a lost decimal point, but not illness', () => {
  const potassium = { name: 'Potasio', unit: 'mEq/L', refLow: 3.5, refHigh: 5.1 };
  expect(questionValue({ ...potassium, value: 42 })).toEqual({
    reason: 'implausible',
    suggestion: 4.2,
  });
  expect(questionValue({ ...potassium, value: 6.8 })).toBeNull();
  expect(
    questionValue({ name: 'TSH', unit: 'mIU/L', value: 215, refLow: 0.4, refHigh: 4.2 }),
  ).toEqual({ reason: 'far_from_range', suggestion: 2.15 });
  expect(questionValue({ name: 'Glucose', unit: 'mg/dL', value: 5.4 })?.reason).toBe('implausible');
  expect(questionValue({ name: 'Glucose', unit: 'mg/dL', value: 480, refHigh: 100 })).toBeNull();
});
