import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { cleanText, dateLocale, readDay } from '../../platform/spreadsheets';
import { readMode, readUrl, readYesNo } from './answers';
import { readFee, thousandsMark } from './fee';
import { readList } from './list';
import { slug } from './slug';

describe('fees', () => {
  test.each([
    ['', undefined],
    ['Gratuito.', { amount: 0 }],
    ['No fee', { amount: 0 }],
    ['Q 0.00', { amount: 0 }],
    ['7,75', { amount: 7.75 }],
    ['Q.45.00', { amount: 45, currency: 'GTQ' }],
    ['S/. 61.20', { amount: 61.2, currency: 'PEN' }],
    ['1.234,50 €', { amount: 1234.5, currency: 'EUR' }],
    ['$1,234.50 MXN', { amount: 1234.5, currency: 'MXN' }],
    ['USD $25', { amount: 25, currency: 'USD' }],
    ['１２．５', { amount: 12.5 }],
    ['0E+00', { amount: 0 }],
    ['1.25E+03', { amount: 1250 }],
    ['$20', { amount: 20, currency: '$' }],
    ['₹1,50,000/-', { amount: 150_000, currency: 'INR' }],
  ])('%j', (cell, fee) => expect(readFee(cell, { thousands: '' })).toEqual(fee));

  test.each([
    '1.250',
    '$10 per page',
    '$10-$20',
    'From $40',
    '2%',
    '3 UMA',
    'Free for seniors',
    '-5',
    '(5)',
    '.50',
    '$.50',
    '5k',
    '50p',
    '€5 USD',
  ])('%j stays as written', (text) => expect(readFee(text, { thousands: '' })).toEqual({ text }));

  test('the other amounts, or else the country, settle a thousands mark', () => {
    const read = (others, locale) => readFee('1.250', { thousands: thousandsMark(others, locale) });
    expect(read(['7,75'], 'es-MX')).toEqual({ amount: 1250 });
    expect(read([], 'es-AR')).toEqual({ amount: 1250 });
    expect(read([], 'es')).toEqual({ text: '1.250' });
    expect(read(['7,75', '3.50'], 'es-AR')).toEqual({ text: '1.250' });
  });

  test('a dollar sign takes the column’s currency only if that is written with one', () => {
    expect(readFee('$9', { thousands: '', currency: 'MXN' }).currency).toBe('MXN');
    expect(readFee('$9', { thousands: '', currency: 'GTQ' }).currency).toBe('$');
  });

  test('an amount as any country prints it reads back exactly', () => {
    const formats = ['en-US', 'en-IN', 'es-ES', 'es-MX', 'es-CR', 'de-CH'].map(
      (locale) => new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }),
    );
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 1e10 }),
        fc.constantFrom(...formats),
        (cents, { format }) => {
          expect(readFee(cleanText(format(cents / 100)), { thousands: '' })).toEqual({
            amount: cents / 100,
            currency: 'EUR',
          });
        },
      ),
      { seed: 1, numRuns: 300 },
    );
  });
});

test.each([
  [
    '<p>One\n line</p><p>&nbsp;</p><p>Tr&aacute;mite &amp; <b>fee</b></p>',
    'One line\nTrámite & fee',
  ],
  ['<ul><li><p>ID</p></li><li>Photo</li></ul><script>alert(1)</script>', '• ID\n• Photo'],
  ['<a href="https://example.org/f">The form</a>', 'The form (https://example.org/f)'],
  ['<table><tr><td><p>Car</p></td><td>$5</td></tr><tr><td>Bus</td></tr></table>', 'Car $5\nBus'],
  [
    'Age <18 &amp; write <your name> or <a relative>',
    'Age <18 & write <your name> or <a relative>',
  ],
  [' Cafe\u0301\u200b\u00a0 \r\n\r\n\r\n bar ', 'Café\n\nbar'],
])('text %j', (cell, text) => expect(cleanText(cell)).toBe(text));

test.each([
  [
    '1. ID\n\n2.- Photo\na) Front\n– Back\n\uf0b7 Deed\nStep 3: Pay',
    ['ID', 'Photo', 'Front', 'Back', 'Deed', 'Pay'],
  ],
  ['For minors: 1) Consent 2) Photo', ['For minors:', 'Consent', 'Photo']],
  ['ID (old; new); Photo', ['ID (old; new)', 'Photo']],
  ['1. ID || 2. Photo', ['ID', 'Photo']],
  [
    '2 photos\n1.5 liters\n3 - 4 copies\nI-9 form\n1-A form\n-18 °C storage',
    ['2 photos', '1.5 liters', '3 - 4 copies', 'I-9 form', '1-A form', '-18 °C storage'],
  ],
  ['One (1) original and two (2) copies', ['One (1) original and two (2) copies']],
  ['(2) passport photos\nID', ['(2) passport photos', 'ID']],
  ['1. Two (2) passport photos', ['Two (2) passport photos']],
  ['(1) Dos (2) fotos (2) Un (1) recibo', ['Dos (2) fotos', 'Un (1) recibo']],
  ['One (1) form\n(2) photos', ['One (1) form', '(2) photos']],
  ['**ID** card\n* Photo\n*Deed', ['**ID** card', 'Photo', 'Deed']],
  ['Ninguno.', []],
])('list %j', (text, items) => expect(readList(cleanText(text))).toEqual(items));

test.each([
  ['En Línea', 'online'],
  ['Ventanilla virtual', 'online'],
  ['No presencial', 'online'],
  ['in_person', 'in_person'],
  ['Walk-in', 'in_person'],
  ['Presencial / web', 'both'],
  ['Semipresencial', 'both'],
  ['Not available online', undefined],
  ['By post', undefined],
])('mode %j', (text, mode) => expect(readMode(text)).toBe(mode));

test('yes and no', () => {
  expect(['Sí', 'TRUE', 'x', 'No', '', 'Sometimes'].map(readYesNo)).toEqual([
    true,
    true,
    true,
    false,
    false,
    undefined,
  ]);
});

test.each([
  ['www.example.org/a', 'https://www.example.org/a'],
  ['See https://example.org/a.', 'https://example.org/a'],
  ['https://example.org/My form.pdf', 'https://example.org/My%20form.pdf'],
  ['form.pdf', undefined],
  ['javascript:alert(1)', undefined],
])('link %j', (text, url) => expect(readUrl(text)).toBe(url));

test('a date is read only when its order is known', () => {
  expect(readDay('2025-03-04 23:59:00', 'en')).toBe('2025-03-04');
  expect(readDay('4 de marzo de 2025', 'en')).toBe('2025-03-04');
  expect(readDay('45720', 'en')).toBe('2025-03-04');
  expect(readDay('4/3/25', 'es')).toBe('2025-03-04');
  expect(readDay('03/04/2025', 'en')).toBeUndefined();
  expect(readDay('03/04/2025', dateLocale(['12/31/2024'], 'es'))).toBe('2025-03-04');
});

test('slugs tell apart long names and names in other scripts', () => {
  const names = ['护照', '签证', `${'long '.repeat(40)}a`, `${'long '.repeat(40)}b`];
  expect(new Set(names.map(slug)).size).toBe(4);
  expect(slug(' Licencia de CONSTRUCCIÓN.')).toBe('licencia-de-construccion');
});
