import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ANALYTES } from '../analytes';
import { LANGUAGES } from '../language';
import { splitForSpeech, spokenText } from '.';

test.each([
  [
    'en',
    '104 mg/dL, above 70–100 mg/dL.',
    '104 milligrams per deciliter, above 70 to 100 milligrams per deciliter.',
  ],
  [
    'en',
    'Up 1 mmol/L from 4.5 mmol/l on May 3, 2024',
    'Up 1 millimole per liter from 4.5 millimoles per liter on May 3, 2024.',
  ],
  [
    'en',
    '7.2 x 10^3/uL and 4.8 ×10⁶/µL',
    '7.2 thousand per microliter and 4.8 million per microliter.',
  ],
  [
    'en',
    '\\<0.01 mIU/L (6.1%)',
    'less than 0.01 milli-international units per liter (6.1 percent).',
  ],
  ['en', '2 g/dL. Creatinine is next', '2 grams per deciliter. Creatinine is next.'],
  [
    'es',
    '12,5 mcg/100 ml y 30 UI/L',
    '12,5 microgramos por decilitro y 30 unidades internacionales por litro.',
  ],
  ['es', 'Neutrófilos %: −2 mEq/L', 'Neutrófilos por ciento: menos 2 miliequivalentes por litro.'],
  ['en', '## Free T4\n\n- **Vitamin B12** in 2 studies\n---', 'Free T4. Vitamin B12 in 2 studies.'],
  ['en', '[A page](https://example.org/a) or https://example.org/b_c here', 'A page or here.'],
])('says in %s: %s', (language, text, said) => {
  expect(spokenText(text, language)).toBe(said);
});

test.each(LANGUAGES)('has words in %s for every unit in the table', (language) => {
  const units = new Set(ANALYTES.flatMap((analyte) => analyte.units).filter(Boolean));
  const unsaid = [...units]
    .map((unit) => spokenText(`5 ${unit}`, language))
    .filter((said) => !/^5( ([a-záíú-]{3,}|of|de))+( FEU| DDU)?\.$/.test(said));
  expect(unsaid).toEqual([]);
});

test('splits any text into pieces that fit, and loses nothing', () => {
  expect(splitForSpeech('It is 4.5 now. It was 4.1 then.', 22)).toEqual([
    'It is 4.5 now. ',
    'It was 4.1 then.',
  ]);
  fc.assert(
    fc.property(fc.string({ maxLength: 400 }), fc.integer({ min: 1, max: 50 }), (text, longest) => {
      const pieces = splitForSpeech(text, longest);
      return pieces.join('') === text && pieces.every((piece) => piece.length <= longest);
    }),
    { seed: 7 },
  );
});
