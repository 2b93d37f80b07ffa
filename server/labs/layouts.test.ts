import { numberOf } from '@govproc/core/forms';
import { studyValueInputSchema } from '@govproc/core/studies';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readReport } from './read-report';
import { steps } from './steps';
import { inventReport, LAYOUTS } from './testing/layouts';
import { readTyped } from './testing/typed';

const facts = ({ date, lab, values }) => ({
  date,
  lab,
  values: values.map(({ name, comparator, value, unit, refLow, refHigh }) =>
    [name, comparator, value, unit, refLow, refHigh].join(' | '),
  ),
});

test.each(Object.keys(LAYOUTS))('any results printed as %s are read back', async (layout) => {
  await fc.assert(
    fc.asyncProperty(fc.nat(10_000), async (seed) => {
      for (const language of ['en', 'es']) {
        const { pdf, truth } = await inventReport(layout, seed, language);
        expect(facts(await readReport([async () => pdf], steps))).toEqual(facts(truth));
      }
    }),
    { seed: 5, numRuns: 3, endOnFailure: true },
  );
});

test('a number reads back however its country groups it', () => {
  const locales = fc.constantFrom(['en-US', '.'], ['en-IN', '.'], ['de', ','], ['de-CH', '.']);
  fc.assert(
    fc.property(
      fc.integer({ min: -1e9, max: 1e9 }),
      fc.nat(3),
      locales,
      (digits, decimals, [locale, mark]) => {
        const number = digits / 10 ** decimals;
        expect(numberOf(number.toLocaleString(locale), mark)).toBe(number);
      },
    ),
    { seed: 5, numRuns: 500 },
  );
});

test('whatever is on a page, each value read can be saved', () => {
  const pieces = [
    ...'Glucose|Sodio|Result|Resultado:|Range|Previous|Min|Units|Men:|Negative|mg/dL|%|H|*|<|>=|-|a|(|)|:|...'.split(
      '|',
    ),
    ...'0|92|1.250|4,5|-3|70-99|9 - 2|1.2.3|999999999999999999|1:80|03/04/2025|\n|\n|\n|   |   '.split(
      '|',
    ),
  ];
  const piece = fc.oneof(
    { arbitrary: fc.constantFrom(...pieces), weight: 9 },
    fc.string({ unit: 'grapheme' }),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 60, size: 'max' }), (page) => {
      for (const value of readTyped(page.join(' ')).values) studyValueInputSchema.parse(value);
    }),
    { seed: 5, numRuns: 500 },
  );
});
