import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { fold } from '../language';
import { ANALYTES, identify, isKnownTest, specimenOf, suggestTests } from '.';

const keyOf = (name, unit, specimen?) => identify({ name, unit, specimen })?.key ?? null;

describe('the table', () => {
  test('has over 150 tests, each under its own key', () => {
    expect(ANALYTES.length).toBeGreaterThan(150);
    expect(new Set(ANALYTES.map(({ key }) => key)).size).toBe(ANALYTES.length);
  });

  test('finds each test by both its names, also as OCR and capitals leave them', () => {
    for (const { key, names, units } of ANALYTES) {
      const printed = Object.values(names).flatMap((name) => [
        name,
        name.normalize('NFD'),
        fold(name).replaceAll(' ', '').toUpperCase(),
      ]);
      for (const name of printed)
        for (const unit of units) expect(keyOf(name, unit), `${name} ${unit}`).toBe(key);
    }
  });

  test('has LOINC codes whose check digits are right', () => {
    for (const code of ANALYTES.flatMap(({ loinc, loincSi }) => [loinc, loincSi]).filter(Boolean)) {
      const digits = [...code.replace('-', '')]
        .reverse()
        .map((digit, place) => Number(digit) * (1 + (place % 2)));
      expect([...digits.join('')].reduce((sum, digit) => sum + Number(digit), 0) % 10, code).toBe(
        0,
      );
    }
  });
});

test.each([
  [
    'glucose',
    'mg/dL',
    [
      'Glucosa',
      'Glucemia',
      'Glucose, fasting',
      'GLICEMIAENAYUNAS',
      'Srm-Glucosa',
      'Blood sugar (F)',
      'Glucose (mg/dL)',
    ],
  ],
  ['hba1c', '%', ['Hb A1C', 'HbAlc', 'Glycosylated haemoglobin', 'Hemoglobina glicada (NGSP)']],
  [
    'alt',
    'U/L',
    ['GPT/ALT', 'S.G.P.T.', 'Transaminasa glutámico-pirúvica', 'Alanine transaminase'],
  ],
  ['hdl', 'mmol/L', ['c-HDL', 'HDL-C', 'Colesterol de alta densidad', 'Cholesterol, HDL (direct)']],
  ['tsh', 'mUl/L', ['Hormona estimulante de la tiroides', 'TSH w/reflex to FT4']],
  ['iron', 'mcg/dl', ['lron', 'Sideremia', 'Fe sérico']],
  ['sodium', 'mEq/L', ['Na+', 'Natremia', 'S. Sodium', 'Sodium, serum/plasma']],
  ['egfr', 'ml/min/1,73 m2', ['eGFR (CKD-EPI 2021)', 'Tasa de filtración glomerular', 'TFGe']],
  ['bilirubin', 'µmol/L', ['Bili.Total', 'Total Bili']],
  ['bilirubin_indirect', 'mg/dL', ['Bili I', 'Bilirrubinaindirecta', 'Bilirrubina no conjugada']],
  [
    'cholesterol_hdl_ratio',
    '',
    ['Chol/HDLC ratio', 'Cociente colesterol total / HDL', 'Total cholesterol:HDL ratio'],
  ],
])('%s goes by many names', (key, unit, names) => {
  for (const name of names) expect(keyOf(name, unit), name).toBe(key);
});

test.each([
  ['Glucosa en orina', 'mg/dL', 'urine_glucose'],
  ['U-Glucose', 'mmol/L', 'urine_glucose'],
  ['Glucose, 2 h postprandial', 'mg/dL', 'glucose_after_meal'],
  ['Glucemia 120 min', 'mg/dL', 'glucose_load_2h'],
  ['Glucose, 3 hours', 'mg/dL', null],
  ['Glucose, CSF', 'mg/dL', null],
  ['Glucose-6-phosphate dehydrogenase', 'U/g Hb', null],
  ['Urea', 'mg/dL', 'urea'],
  ['Nitrógeno de urea', 'mg/dL', 'bun'],
  ['Urea (BUN)', 'mg/dL', null],
  ['Neutrófilos', '%', 'neutrophils_percent'],
  ['Neutrófilos', '/mm³', 'neutrophils'],
  ['Neutrophils', '', null],
  ['Atypical lymphocytes', '%', null],
  ['T4 libre', 'ng/dL', 't4_free'],
  ['Thyroxine', 'µg/dL', 't4_total'],
  ['PSA, free', 'ng/mL', 'psa_free'],
  ['PSA libre/PSA total', '%', 'psa_free_percent'],
  ['Testosterone, bioavailable', 'ng/dL', null],
  ['Calcio iónico', 'mg/dL', 'calcium_ionized'],
  ['Colesterol no-HDL', 'mg/dL', 'non_hdl'],
  ['HDL/LDL', '', null],
  ['HDL cholesterol/Total cholesterol', '', null],
  ['PCT', '%', 'plateletcrit'],
  ['PCT', 'ng/mL', 'procalcitonin'],
  ['TG', 'mg/dL', 'triglycerides'],
  ['Tg', 'ng/mL', 'thyroglobulin'],
  ['Albumin', '%', null],
  ['Albumin', 'mg/L', null],
  ['Hemoglobin S', 'g/dL', null],
  ['Hemoglobin A2', '%', null],
  ['Vitamin B1', 'nmol/L', 'vitamin_b1'],
  ['1,25-dihydroxyvitamin D', 'pg/mL', 'calcitriol'],
  ['Folate, RBC', 'ng/mL', null],
  ['IGF-II', 'ng/mL', null],
  ['Apolipoprotein A-II', 'mg/dL', null],
  ['hs-CRP', 'mg/L', 'crp_sensitive'],
  ['Prothrombin time, control', 's', null],
  ['TSH receptor antibodies', 'IU/L', null],
])('%s in %s is %s, not its neighbour', (name, unit, key) => {
  expect(keyOf(name, unit)).toBe(key);
});

test('a heading gives the specimen unless the name does', () => {
  expect(keyOf('Glucose', 'mg/dL', specimenOf('URINALYSIS'))).toBe('urine_glucose');
  expect(keyOf('Creatinina', 'mg/dL', specimenOf('Examengeneraldeorina'))).toBe('urine_creatinine');
  expect(keyOf('Creatinina sérica', 'mg/dL', 'urine')).toBe('creatinine');
  expect(keyOf('Cortisol', 'nmol/L', 'saliva')).toBeNull();
  expect(specimenOf('Sangre y orina')).toBeNull();
});

test('a word we do not know always keeps a name apart', () => {
  const word = fc.stringMatching(/^[a-z]{0,4}xq[a-z]{0,4}$/);
  fc.assert(
    fc.property(
      fc.constantFrom(...ANALYTES),
      word,
      ({ names }, extra) =>
        !isKnownTest(`${names.en} ${extra}`) && !isKnownTest(`${extra} ${names.es}`),
    ),
    { seed: 1 },
  );
});

test('names that read in countless ways, or in none, are just unknown', () => {
  for (const name of ['as'.repeat(100), '', '/', '%', '血糖', 'constructor'])
    expect(keyOf(name, 'mg/dL')).toBeNull();
});

test('suggests tests from the start of their words, and by abbreviation', () => {
  expect(suggestTests('acido ur', 'es')[0].key).toBe('uric_acid');
  expect(suggestTests('tgp', 'es')[0].key).toBe('alt');
  expect(suggestTests(' ', 'en')).toEqual([]);
});

test('a joining word does not run into the word after it', () => {
  expect(identify({ name: 'Hormona estimulante del tiroides' })?.key).toBe('tsh');
});
