import type { Language } from '@govproc/core/language';
import { seeded } from './paper';

type Test = [
  en: string,
  es: string,
  unit: string,
  low: number | null,
  high: number | null,
  decimals: number,
];

const TESTS: Test[] = [
  ['Hemoglobin', 'Hemoglobina', 'g/dL', 12, 15.5, 1],
  ['Hematocrit', 'Hematocrito', '%', 36, 46, 1],
  [
    'Mean corpuscular hemoglobin concentration',
    'Concentración de hemoglobina corpuscular media',
    'g/dL',
    32,
    36,
    1,
  ],
  ['White blood cells', 'Leucocitos', '/mm3', 4000, 10500, 0],
  ['Platelet count', 'Recuento de plaquetas', 'x10^3/µL', 150, 400, 0],
  ['Eosinophils', 'Eosinófilos', '%', 1, 6, 0],
  ['Glucose, fasting', 'Glucosa en ayunas', 'mg/dL', 70, 99, 0],
  ['Creatinine', 'Creatinina', 'mg/dL', 0.55, 1.02, 2],
  ['eGFR (CKD-EPI)', 'Filtrado glomerular (CKD-EPI)', 'mL/min/1.73m2', 60, null, 0],
  ['Uric acid', 'Ácido úrico', 'mg/dL', 2.4, 5.7, 1],
  ['Potassium', 'Potasio', 'mmol/L', 3.5, 5.1, 1],
  ['Total cholesterol', 'Colesterol total', 'mg/dL', null, 200, 0],
  ['HDL cholesterol', 'Colesterol HDL', 'mg/dL', 50, null, 0],
  ['Alanine aminotransferase (ALT)', 'Alanina aminotransferasa (ALT)', 'U/L', null, 33, 0],
  ['Albumin/globulin ratio', 'Relación albúmina/globulina', '', 1.1, 2.2, 2],
  [
    'Thyroid stimulating hormone (TSH)',
    'Hormona estimulante de tiroides (TSH)',
    'mIU/L',
    0.35,
    4.94,
    3,
  ],
  ['Free T4', 'T4 libre', 'ng/dL', 0.7, 1.48, 2],
  ['Vitamin B12', 'Vitamina B12', 'pg/mL', 190, 880, 0],
  ['25-OH vitamin D', '25-OH vitamina D', 'ng/mL', 30, 100, 1],
  ['CA 125', 'CA 125', 'U/mL', null, 35, 1],
  ['Chromogranin A', 'Cromogranina A', 'ng/mL', 20, 102, 0],
];

export type Visit = ReturnType<typeof inventVisit>;
export type PrintedValue = Visit['values'][number];

/** A made-up patient's results, with each number also as a lab would print it. */
export function inventVisit(seed: number, language: Language) {
  const random = seeded(seed);
  const say = (en: string, es: string) => (language === 'en' ? en : es);
  const locale = language === 'es' && random() < 0.7 ? 'de' : 'en';
  const isWordy = random() < 0.5;
  const values = TESTS.filter(() => random() < 0.85).map(
    ([en, es, unit, refLow, refHigh, decimals]) => {
      const print = (number: number) =>
        number.toLocaleString(locale, { minimumFractionDigits: decimals });
      const [from, to] = [0.9 * (refLow ?? refHigh / 2), 1.1 * (refHigh ?? refLow * 1.8)];
      const draw = () => Number((from + random() * (to - from)).toFixed(decimals));
      const value = draw();
      const comparator = refLow === null && value < refHigh && random() < 0.2 ? '<' : null;
      const range = () => {
        if (refLow === null) return `${isWordy ? say('Up to', 'Hasta') : '<'} ${print(refHigh)}`;
        if (refHigh === null) return `${isWordy ? say('Above', 'Mayor de') : '>'} ${print(refLow)}`;
        return `${print(refLow)} ${isWordy ? say('to', 'a') : '-'} ${print(refHigh)}`;
      };
      return {
        ...{ name: say(en, es), value, comparator, unit, refLow, refHigh },
        result: (comparator ?? '') + print(value),
        previous: print(draw()),
        range: range(),
        low: refLow === null ? '' : print(refLow),
        high: refHigh === null ? '' : print(refHigh),
        mark: value > (refHigh ?? Infinity) ? 'H' : value < (refLow ?? 0) ? 'L' : '',
      };
    },
  );
  const [day, month] = [13 + Math.floor(random() * 13), 1 + Math.floor(random() * 9)];
  const printDay = (of: number) => say(`0${month}/${of}/2024`, `${of}/0${month}/2024`);
  return {
    say,
    values,
    lab: say('Alder Creek Diagnostics', 'Laboratorio Monte Claro'),
    date: `2024-0${month}-${day}`,
    collected: printDay(day),
    printed: printDay(day + 2),
  };
}
