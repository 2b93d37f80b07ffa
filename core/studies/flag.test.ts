import { expect, test } from 'vitest';
import { flagOf, readRange, standingOf, studyValueInputSchema, UNRECORDED } from '.';

const printed = (result) => studyValueInputSchema.parse({ name: 'Test', ...result });

test.each([
  [null, 70, 70, 100, 'within'],
  [null, 100, 70, 100, 'within'],
  [null, 69.9, 70, 100, 'low'],
  [null, 201, null, 200, 'high'],
  [null, -3, -2, 2, 'low'],
  [null, 1, null, 0, 'high'],
  [null, 5, null, null, 'unknown'],
  ['<', 5, null, 5, 'within'],
  ['<', 5, 0, 10, 'within'],
  ['<', 5, 2, 10, 'unknown'],
  ['<', 5, null, 3, 'unknown'],
  ['<', 5, 5, 10, 'low'],
  ['<=', 5, 5, 10, 'unknown'],
  ['>', 60, 60, null, 'within'],
  ['>', 60, 90, null, 'unknown'],
  ['>', 90, 60, 120, 'unknown'],
  ['>', 10, 0, 10, 'high'],
  ['>=', 10, 0, 10, 'unknown'],
])('%s %s against %s to %s is %s', (comparator, value, refLow, refHigh, flag) => {
  expect(flagOf(printed({ comparator, value, refLow, refHigh }))).toBe(flag);
});

test.each([
  [null, 5.7, '<5.7', 'high'],
  [null, 5.6, '< 5,7 %', 'within'],
  [null, 50, '>50', 'low'],
  [null, 100, 'Up to 100', 'within'],
  [null, 60, '>=60', 'within'],
  [null, 60, '> OR = 60', 'within'],
  [null, 200, 'Menor de 200 mg/dL', 'high'],
  [null, 200, 'menor o igual a 200', 'within'],
  [null, 40, '40 o más', 'within'],
  [null, -3, '-2 – 2', 'low'],
  ['<', 5, '<5', 'within'],
  ['<=', 5, '<5', 'unclear'],
  ['>=', 5, '<5', 'high'],
  ['<=', 5, '>5', 'low'],
  ['>', 60, '>60', 'within'],
  [null, 1.02, '1,005 - 1,030', 'unclear'],
  [null, 3, 'Negative', 'unclear'],
  [null, 24, '30+', 'low'],
  [null, 60, '60+ mL/min', 'within'],
  [null, 3, '2+', 'unclear'],
])('%s %s against "%s" is %s', (comparator, value, refText, standing) => {
  expect(standingOf(printed({ comparator, value, refText }))).toBe(standing);
});

test.each([
  ['REACTIVE', 'Non-reactive', 'abnormal'],
  ['NON REACTIVE', 'Negative', 'within'],
  ['No reactivo', 'NO REACTIVO', 'within'],
  ['Negativa', 'Negativo', 'within'],
  ['Negativo (-)', 'Negativo', 'within'],
  ['Weakly positive', 'Negative', 'abnormal'],
  ['Not detected', 'Detected', 'abnormal'],
  ['3+', 'Negative', 'abnormal'],
  ['++', 'Negativo', 'abnormal'],
  ['Trace', 'Negative', 'abnormal'],
  ['Trace', 'Negative-Trace', 'within'],
  ['Escasas', 'Ausentes o escasos', 'within'],
  ['Cloudy', 'Clear', 'abnormal'],
  ['Dark yellow', 'Yellow', 'unclear'],
  ['1:640', '<1:40', 'abnormal'],
  ['1:40', '<1:40', 'abnormal'],
  ['1/40', 'Hasta 1/40', 'within'],
  ['<1:40', '<1:40', 'within'],
  ['Negative', '<1:80', 'within'],
  ['1:4', '>1:10', 'unclear'],
  ['1:80', 'Positive: >=1:80', 'unclear'],
  ['Negativo', 'Mayor de 1/10', 'unclear'],
  ['Abnormal', 'Normal', 'abnormal'],
  ['Aumentado', 'Normal', 'abnormal'],
  ['Yellow', 'Normal', 'unclear'],
  ['Immune', 'Non-immune', 'unclear'],
  ['20-40', '0-5', 'abnormal'],
  ['0-2', '0-5', 'within'],
  ['None seen', '0-5', 'within'],
  ['Few', '0-5', 'unclear'],
  ['>50', '0-5', 'abnormal'],
  ['Incontables', '0-5', 'abnormal'],
  ['(+)', '(-)', 'abnormal'],
  ['(Positive)', 'Negative (neg)', 'abnormal'],
  ['(-)', 'Negativo', 'within'],
  ['-', 'Negativo', 'unclear'],
  ['Negative (repeat: positive)', 'Negative', 'unclear'],
  ['Gram-negative rods', 'No growth', 'abnormal'],
  ['Staphylococcus coagulasa negativo', 'Negativo', 'abnormal'],
  ['No se aislaron', 'Negativo', 'within'],
  ['Positive 1:160, speckled', '<1:80', 'abnormal'],
  ['Positive', 'Negative (<1:40)', 'abnormal'],
  ['1:20', 'Negative (<1:40)', 'within'],
  ['No abnormality detected', 'Normal', 'within'],
  ['Not elevated', 'Normal', 'unclear'],
  ['Not normal', 'Normal', 'abnormal'],
  ['Riesgo alto', 'Riesgo bajo', 'abnormal'],
  ['Límpido', 'Transparente', 'within'],
  ['Straw', 'Yellow', 'unclear'],
  ['Muestra inadecuada', 'Negativo', 'unclear'],
  ['Hemolyzed', '3.5-5.2', 'unclear'],
  ['Pending', 'Negative', 'unclear'],
  ['NR', 'Non-reactive', 'unclear'],
  ['Positive', 'See note', 'unclear'],
  ['Positive', 'Negative: <5; Positive: >=10', 'unclear'],
  ['Positive', null, 'no_range'],
])('"%s" against "%s" is %s', (text, refText, standing) => {
  expect(standingOf(printed({ text, refText }))).toBe(standing);
});

test.each([
  ['H', null, 'high'],
  ['(L)', '1-9', 'low'],
  ['Below low normal', null, 'low'],
  ['Por encima de lo normal', null, 'high'],
  ['↑↑', '1-9', 'high'],
  ['*', '1-9', 'abnormal'],
  ['A', '1-3', 'high'],
  ['B', '6-9', 'low'],
  ['ABNORMAL', null, 'abnormal'],
  ['N', null, 'within'],
  ['Normal', '1-3', 'high'],
  ['-', '1-9', 'within'],
])('5 marked %s against %s is %s', (mark, refText, flag) => {
  expect(flagOf(printed({ value: 5, mark, refText }))).toBe(flag);
});

test('a category is no flag', () => {
  const immune = printed({ value: 250, refText: '>=10', category: 'Immune' });
  expect([standingOf(immune), flagOf(immune), immune.refLow]).toEqual([
    'category',
    'unknown',
    null,
  ]);
});

test('where strictness was not recorded, only a value on a one-sided limit is in doubt', () => {
  const stored = (result) => standingOf({ ...printed(result), ...UNRECORDED });
  expect(stored({ value: 200, refHigh: 200 })).toBe('at_limit');
  expect(stored({ value: 50, refLow: 50 })).toBe('at_limit');
  expect(stored({ value: 199, refHigh: 200 })).toBe('within');
  expect(stored({ value: 99, refLow: 70, refHigh: 99 })).toBe('within');
});

test('printed forms last only while they agree with the numbers', () => {
  const kept = { value: 1.02, digits: '1.020', refLow: 4500, refHigh: 11000 };
  const words = { refText: '4.500 - 11 000' };
  expect(printed({ ...kept, ...words })).toMatchObject({ ...kept, ...words });
  expect(printed({ ...kept, ...words, value: 1.2, refHigh: 110000 })).toMatchObject({
    digits: null,
    refText: null,
  });
});

test('the words of a range say whether its end is strict', () => {
  expect(flagOf(printed({ value: 5.7, refHigh: 5.7, refText: '<5.7' }))).toBe('high');
  expect(printed({ value: 5, refHigh: 200, refText: 'Desirable: <200' }).refText).not.toBeNull();
  expect(printed({ value: 5, refHigh: 190, refText: 'Desirable: <200' }).refText).toBeNull();
});

test('a typed range has as many readings as its numbers', () => {
  const ends = (text, locale) => readRange(text, locale).map((one) => [one.refLow, one.refHigh]);
  expect(ends('4,500-11,000', 'en')).toEqual([[4500, 11000]]);
  expect(ends('4,500-11,000', 'es')).toHaveLength(2);
  expect(ends('de 0,5 a 1,1', 'es')).toEqual([[0.5, 1.1]]);
  for (const text of ['', '5', '9-3', '<1:40', 'Negative', '18-45 years'])
    expect(ends(text, 'en')).toEqual([]);
});
