import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDuration, writeDuration } from './duration';

test.each([
  ['', { durationDays: null }],
  ['Inmediato.', { durationDays: 0 }],
  ['07 DIAS', { durationDays: 7 }],
  ['Forty-five (45) calendar days', { durationDays: 45 }],
  ['treinta y cinco días naturales', { durationDays: 35 }],
  ['once días', { durationDays: 11 }],
  ['3 working day(s)', { durationDays: 3, businessDays: true }],
  [
    'De dos (2) a seis (6) días hábiles',
    { durationDays: 6, durationMinDays: 2, businessDays: true },
  ],
  ['between 4 and 9 days', { durationDays: 9, durationMinDays: 4 }],
  ['4 days – 9 days', { durationDays: 9, durationMinDays: 4 }],
])('%j is all said by its days', (text, duration) => expect(readDuration(text)).toEqual(duration));

test.each([
  ['1 hour and 20 minutes', 0],
  ['48 hrs.', 2],
  ['6 días y 3 horas', 7],
  ['1,5 días', 2],
  ['6-8 weeks', 56],
  ['un mes', 30],
  ['Up to 12 business days', 12],
  ['Renewals: 9 days (if the file is complete)', 9],
  ['5 days once approved', 5],
])('%j is %i days, and keeps its words', (durationText, durationDays) =>
  expect(readDuration(durationText)).toMatchObject({ durationDays, durationText }),
);

test.each([
  '12',
  'Varies',
  'At least 30 days',
  '30 days or more',
  '30+ days',
  '5 days, 10 days',
  '5 days (15 for foreigners)',
  '20 minutes, plus the inspection',
  '10 días antes del evento',
  'Vigencia: 2 años',
  '1.000 días',
  '9 to 4 days',
  '40 working hours',
  'un mes y medio',
  'No es inmediato',
  '2025-03-04',
])('%j gives no number', (durationText) =>
  expect(readDuration(durationText)).toEqual({ durationDays: null, durationText }),
);

test('any range reads back as it was written, in both languages', () => {
  const days = fc.integer({ min: 1, max: 500 });
  fc.assert(
    fc.property(
      days,
      days,
      fc.boolean(),
      fc.constantFrom('en', 'es'),
      (least, more, business, language) => {
        const duration = {
          durationMinDays: least,
          durationDays: least + more,
          businessDays: business || undefined,
        };
        expect(readDuration(writeDuration(duration, language))).toEqual(duration);
      },
    ),
    { seed: 1 },
  );
});

test('any jumble of words gives a sound range or stays as written', () => {
  const word = fc.constantFrom(
    ...'0 2 15 1,5 dos a to - y ( ) , : días hours mes hábiles de up inmediato'.split(' '),
  );
  fc.assert(
    fc.property(fc.array(word, { minLength: 1, maxLength: 6 }), (words) => {
      const text = words.join(' ');
      const { durationDays, durationMinDays = -1, durationText } = readDuration(text);
      if (durationDays === null) return durationText === text;
      return Number.isInteger(durationDays) && durationMinDays < durationDays;
    }),
    { seed: 1, numRuns: 3000 },
  );
});
