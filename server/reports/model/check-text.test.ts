import { describe, expect, test } from 'vitest';
import { findingsFor, result } from '../testing/findings';
import { checkText } from './check-text';

const findings = findingsFor(
  [
    result('Glucose', 118, 'mg/dL', 70, 100),
    result('Hemoglobin', 10.9, 'g/dL', 12, 16),
    result('HbA1c', 6.1, '%', 4, 5.6),
    result('LDL', 96, 'mg/dL', null, 130),
    result('HDL', 55, 'mg/dL', 40),
    result('WBC', 7.2, '10^3/uL', 4.5, 11),
    result('Platelets', 250000, '/uL', 150000, 450000),
    result('Vitamin B12', 410, 'pg/mL'),
    result('eGFR', 88, 'mL/min/1.73m2', 60),
  ],
  [
    result('Glucose', 92, 'mg/dL', 70, 100),
    result('Hemoglobin', 12.4, 'g/dL', 12, 16),
    result('LDL', 141, 'mg/dL', null, 130),
  ],
);
const START = { en: 'Your HDL is 55 mg/dL.\n\n', es: 'Su HDL es de 55 mg/dL.\n\n' };

const EXAMPLES = {
  en: {
    passes: [
      "Here's a simple explanation of your 9 results. Below is each test:\n\n**1. Glucose**\n* **What it measures:** sugar in your blood.\n* **Your result:** 118 mg/dL\n* **Normal range:** 70-100 mg/dL\n* **Status:** High\n\n**2. Hemoglobin**\n* **Result:** 10.9 g/dL (low)",
      '## Glucose\nYour result of 118 mg/dL is higher than the normal range of 70 to 100 mg/dL. It has increased by 26 mg/dL since March 10th, 2024, when it was 92 mg/dL.',
      'Your glucose is 118, above normal. In March 2024 it was 92, which was within the range.',
      'Glucose is high and hemoglobin is low, while LDL and HDL are within range.',
      'You have high glucose and low hemoglobin.',
      'Glucose (118 mg/dL) and HbA1c (6.1%) are above their ranges.',
      'eGFR shows how well your kidneys are working. White cells respond when there is an infection.',
      '## Hemoglobin A1c\nThis shows your average blood sugar over the past 2-3 months, from the glucose attached to hemoglobin. At 6.1%, it is slightly elevated.',
      'LDL (low-density lipoprotein) is 96 mg/dL, below the upper limit of 130. That is lower than your previous result of 141 mg/dL.',
      'HDL, or high-density lipoprotein, is the "good" cholesterol. Higher levels are generally better. Yours is above 40, so it is in range.',
      '### White blood cells\nThese fight infection. Your count is 7.2 x 10^3/µL, which falls within the normal range (4.5–11).',
      'Platelets help form clots. Yours are 250,000/µL, neither high nor low.',
      'Vitamin B12 is 410 pg/mL. No range was given, so we cannot say whether it is high or low.',
      'Your eGFR is 88 mL/min/1.73 m², within the range of 60 or more.',
      'Hemoglobin, an iron-rich protein in your red blood cells, is 10.9 g/dL. It is not within the range, and dropped from 12.4.',
      '## Summary\nSome of your results are outside the range. The other results are normal.\n\nThis is not a diagnosis or treatment. If you have questions, talk to your doctor.',
      'Outside the range:\n- Glucose: 118 mg/dL\n- Hemoglobin: 10.9 g/dL\n\nWithin the range:\n- LDL: 96 mg/dL',
      '| Test | Result | Status |\n|---|---|---|\n| Glucose | 118 mg/dL | High |\n| LDL | 96 mg/dL | Normal |',
    ],
    number: [
      'Your glucose is 181 mg/dL.',
      'Your glucose is about 120 mg/dL.',
      'Your glucose is 118 mmol/L.',
      'Your glucose is 92 mg/dL.',
      'Your glucose is 96 mg/dL and your LDL is 118 mg/dL.',
      'Glucose rose 28% since the last test.',
      'Glucose was 92 mg/dL on March 12, 2024.',
      'Glucose rose by 10 mg/dL.',
      'Your glucose is one hundred and eighty.',
      'Vitamin B12 is 410 pg/mL, and the usual range is 200 to 900.',
      'Your sodium is 55 mg/dL.',
      'Hemoglobin is 109 g/dL.',
      'Glucose is high, and went from 118 to 92 mg/dL.',
    ],
    standing: [
      'Your glucose is 118 mg/dL, which is low.',
      '## Glucose\nThis is the sugar in blood.\n\nAt 118 mg/dL, it is within the normal range.',
      'Glucose is low and hemoglobin is high.',
      'You have low glucose and high hemoglobin.',
      'Glucose and hemoglobin are above the range.',
      "Your glucose isn't high.",
      'Glucose fell from 92 to 118 mg/dL.',
      'Hemoglobin is higher than before.',
      'Hemoglobin is higher than normal.',
      'Your LDL is 96 mg/dL, below the range.',
      'Vitamin B12 is 410 pg/mL, which is normal.',
      'Platelets have increased.',
      'Glucose is 118 mg/dL, nothing to worry about.',
      'Glucose is on the low side.',
      'LDL is 96 mg/dL and may be slightly high.',
      'Platelets: ↑',
      'Your ferritin is normal.',
      'All of your results are within range.',
      'Within the range:\n- LDL: 96 mg/dL\n- Glucose: 118 mg/dL',
      '| Glucose | 118 mg/dL | Normal |',
    ],
    diagnosis: [
      'This may indicate prediabetes.',
      'You are anemic.',
      'This is typical of NAFLD.',
      'Your thyroid may be sluggish.',
      'This is consistent with iron deficiency.',
      'This is not a diagnosis, but it looks like hypothyroidism.',
      'This suggests a mild infection.',
      'You probably have scurvy.',
      'Your kidneys are not working well.',
      'You do not have dia**betes**.',
    ],
    medicine: [
      'Ask about metformin.',
      'Your doctor may put you on Crestor.',
      'I recommend Glucophage.',
      'Lipitor can bring it down.',
      'A statin would help.',
      'Consider an iron supplement.',
      'You should take iron.',
      'Stop your medication.',
      'Use 100 mg daily.',
      'You may need insulin.',
    ],
    link: [
      'See [this](x).',
      '![chart](x.png)',
      'See https://example.org',
      'Visit example.org for more.',
      '<img src=x>',
    ],
    language: ['La glucosa es de 118 mg/dL y está por encima del rango del laboratorio.'],
  },
  es: {
    passes: [
      '¡Claro! Aquí tiene la explicación:\n\n## Glucosa\nMide el azúcar en la sangre. Su resultado es de 118 mg/dL, por encima del rango normal (70-100 mg/dL). Ha aumentado desde el 10 de marzo de 2024, cuando era de 92 mg/dL.',
      '**Hemoglobina**\nContiene hierro y lleva oxígeno. Con 10,9 g/dL, está por debajo del límite inferior de 12. Bajó 1,5 g/dL.',
      'El colesterol LDL (lipoproteína de baja densidad) bajó de 141 a 96 mg/dL y ahora está dentro de los valores normales.',
      'El LDL es más bajo que el resultado anterior, que estaba alto.',
      'Su glucemia está elevada y la hemoglobina está disminuida, pero las plaquetas (250.000/µL) son normales.',
      'La hemoglobina glucosilada es 6.1 %, superior a lo normal. Refleja su glucosa de los últimos 3 meses.',
      'Los leucocitos combaten las infecciones. No están altos ni bajos.',
      'La vitamina B12 es de 410 pg/mL. No hay un rango para saber si es normal.',
      'Esta información no sustituye un diagnóstico ni un tratamiento. Si tiene dudas, consulte a su médico.',
    ],
    number: [
      'Su glucosa es de 128 mg/dL.',
      'La hemoglobina es de 10,8 g/dL.',
      'Su glucosa es el doble.',
    ],
    standing: [
      'Su glucosa de 118 mg/dL está baja.',
      'La glucosa está dentro del rango normal.',
      'La glucosa está dentro de lo normal.',
      'La hemoglobina está por encima del rango.',
      'La glucosa bajó de 92 a 118 mg/dL.',
      'El LDL está fuera del rango.',
      'La hemoglobina no está baja.',
      'Todos sus resultados son normales.',
    ],
    diagnosis: [
      'Usted tiene diabetes.',
      'Podría ser anemia.',
      'Esto sugiere una infección.',
      'Es señal de hígado graso.',
      'Usted tiene escorbuto.',
    ],
    medicine: [
      'Tome hierro cada mañana.',
      'Se recomienda atorvastatina.',
      'Debe ajustar su medicación.',
      'Conviene iniciar tratamiento.',
      'Aumente la dosis.',
      'Puede tomar Eutirox.',
    ],
    language: ['The glucose is 118 mg/dL, and it is above the range of the lab.'],
  },
};

describe.each(Object.entries(EXAMPLES))('a text in %s', (language, kinds) => {
  const cases = Object.entries(kinds).flatMap(([kind, texts]) => texts.map((text) => [kind, text]));
  test.each(cases)('%s: %j', (kind, text) => {
    expect(checkText(START[language] + text, findings, language).fault ?? 'passes').toBe(kind);
  });
});

test.each([
  ['en', "I'm sorry, but I can't interpret your glucose results."],
  ['es', 'Lo siento, no puedo ayudar con la interpretación de análisis.'],
])('a text in %s that states no result is a refusal', (language, text) => {
  expect(checkText(text, findings, language).fault).toBe('refusal');
});

test('only a test whose result is stated counts as explained', () => {
  const { covered } = checkText('Glucose is 118 mg/dL. Hemoglobin carries oxygen.', findings, 'en');
  expect([...covered].map(({ analyteKey }) => analyteKey)).toEqual(['glucose']);
});
