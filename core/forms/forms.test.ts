import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  checkAnswer,
  checkForm,
  FIELD_TYPES,
  fieldDefSchema,
  formPages,
  checkTyped,
  localeOfExample,
  pinLocale,
  showsDateExample,
  textFor,
} from '.';

const today = '2027-01-11';
const checkAll = (fields, input, locale = 'en') => checkForm({ fields }, input, { locale, today });
const field = (type, rest = {}) =>
  fieldDefSchema.parse({ key: 'k', label: 'Label', type, options: ['Sí', 'No'], ...rest });
const check = (type, given, locale = 'en', rest = {}) => {
  const result = checkAnswer(field(type, rest), given, { locale, today });
  return result?.code ?? result;
};
const seeded = { seed: 7, numRuns: 300 };

afterEach(() => vi.unstubAllEnvs());

describe('numbers', () => {
  test.each([
    ['1,5', 'es', 1.5],
    ['1.5', 'es', 1.5],
    ['1,5', 'en', 1.5],
    [' 12 ', 'en', 12],
    [',5', 'es', 0.5],
    ['1,250', 'en', 1250],
    ['1.250', 'en', 1.25],
    ['0,125', 'es', 0.125],
    ['1,2500', 'es', 1.25],
    ['1.234,56', 'es', 1234.56],
    ['1,234.56', 'es', 1234.56],
    ['1\u00a0234,5', 'es', 1234.5],
    ['1.234.567', 'es', 1234567],
    ['1,23,456', 'en', 123456],
    ['−3', 'en', -3],
    ['-0', 'en', 0],
    [0, 'en', 0],
    ['1.250', 'es', 'ambiguous_number'],
    ['1,250', 'es-MX', 'ambiguous_number'],
    ['1.250', 'pt-BR', 'ambiguous_number'],
    ['1.250', 'de-DE', 'ambiguous_number'],
    ['1,250', 'en-ZA', 'ambiguous_number'],
    ['1,2,3', 'en', 'not_number'],
    ['12 kg', 'en', 'not_number'],
    ['1e3', 'en', 'not_number'],
    ['-', 'en', 'not_number'],
    [true, 'en', 'not_number'],
    [NaN, 'en', 'not_number'],
    ['12345678901234567890', 'en', 'too_many_digits'],
  ])('%j in %s is %j', (given, locale, expected) => {
    expect(check('number', given, locale)).toBe(expected);
  });

  test('bounds include their ends', () => {
    const results = [0, 1, 5, 6].map((given) => check('number', given, 'en', { min: 1, max: 5 }));
    expect(results).toEqual(['too_small', 1, 5, 'too_big']);
  });

  test('an amount reads back from every locale’s own spelling', () => {
    const locales = fc.constantFrom('en-US', 'en-IN', 'es-ES', 'es-MX', 'es-AR', 'fr', 'de-CH');
    fc.assert(
      fc.property(fc.integer(), locales, fc.constantFrom('en', 'es'), (cents, spelling, locale) => {
        const typed = (cents / 100).toLocaleString(spelling, { minimumFractionDigits: 2 });
        expect(check('number', typed, locale)).toBe(cents / 100);
      }),
      seeded,
    );
  });
});

describe('dates', () => {
  test.each([
    ['2024-02-29', 'en', '2024-02-29'],
    ['1990/4/3', 'es', '1990-04-03'],
    ['03/04/1990', 'es', '1990-04-03'],
    ['03/04/1990', 'en-US', '1990-03-04'],
    ['3.4.1990', 'en-GB', '1990-04-03'],
    ['25/12/1990', 'en', '1990-12-25'],
    ['4/4/1990', 'en', '1990-04-04'],
    ['April 3rd, 1990', 'en', '1990-04-03'],
    ['3 de Abril de 1990', 'es', '1990-04-03'],
    ['3-dic-1990', 'es', '1990-12-03'],
    ['03/04/1990', 'en', 'ambiguous_date'],
    ['2025-02-31', 'en', 'not_date'],
    ['31 February 2024', 'en', 'not_date'],
    ['2023-02-29', 'en', 'not_date'],
    ['3/4/90', 'es', 'not_date'],
    ['2024-13-01', 'en', 'not_date'],
    ['2024-01-05T23:00:00Z', 'en', 'not_date'],
  ])('%j in %s is %j', (given, locale, expected) => {
    expect(check('date', given, locale)).toBe(expected);
  });

  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Sao_Paulo'])(
    'a birth date is the same day in %s',
    (zone) => {
      vi.stubEnv('TZ', zone);
      expect(check('date', '1 January 1990')).toBe('1990-01-01');
      expect(check('date', '2017-10-15')).toBe('2017-10-15');
    },
  );
});

describe('a draft', () => {
  test.each([
    ['date', '03/04/1990', 'en-US', 'es', '1990-03-04', '1990-03-04'],
    ['date', '03/04/1990', 'en-GB', 'es', '1990-04-03', '03/04/1990'],
    ['date', '03/04/1990', 'en', 'es', undefined, '03/04/1990'],
    ['number', '1,250', 'en', 'es', 1250, '1250'],
    ['number', '1.125', 'en', 'es', 1.125, '1,1250'],
    ['number', '1.250', 'es', 'en', undefined, '1.250'],
  ])(
    'keeps the %s %s, typed in %s, when read in %s',
    (type, text, typedIn, locale, meant, shown) => {
      const form = { fields: [field(type)] };
      const typed = pinLocale(form, { k: text }, typedIn);
      expect(checkTyped(form, typed, { locale, today }).answers.k).toBe(meant);
      expect(textFor(form.fields[0], typed.k, locale)).toBe(shown);
    },
  );

  test.each([
    ['Date of birth (MM/DD/YYYY)', true, 'en-US'],
    ['Fecha, dd/mm/aaaa', true, 'en-GB'],
    ['For example, 27 3 2007', true, 'en-GB'],
    ['Such as 3 April 1990', true, undefined],
    ['Under section 12 of the Act 2004', false, undefined],
  ])('follows the agency’s own example in %j', (wording, shows, locale) => {
    expect([showsDateExample(wording), localeOfExample(wording)]).toEqual([shows, locale]);
  });
});

describe('ID numbers', () => {
  test.each(['00123456', '00.123.456', '00-123–456', ' 00 123 456 '])(
    '%j keeps its zeros',
    (given) => {
      expect(check('idnumber', given, 'en', { pattern: '\\d{8}' })).toBe('00123456');
    },
  );

  test('a pattern that asks for dashes gets them', () => {
    const pattern = '^\\d{3}-\\d{2}-[A-Z]$';
    expect(check('idnumber', '012 34 x', 'en', { pattern })).toBe('012-34-X');
  });

  test('a JSON number and stray signs are refused', () => {
    expect([123, '12#3', '--'].map((given) => check('idnumber', given))).toEqual([
      'not_text',
      'not_id',
      'not_id',
    ]);
  });
});

describe('formats', () => {
  test.each([
    ['number', 'integer', '2.5', 'en', 'not_integer'],
    ['number', 'integer', 2.5, 'en', 'not_integer'],
    ['number', 'integer', '2.000', 'es', 2000],
    ['number', 'money', '$1,200.50', 'en', 1200.5],
    ['number', 'money', 'BDS $ 1,200', 'es', 1200],
    ['number', 'money', '1.200,50\u00a0€', 'es', 1200.5],
    ['number', 'money', 'Q.75.00', 'es', 75],
    ['number', 'money', 'S/. 75', 'es', 75],
    ['number', 'money', '$.50', 'en', 0.5],
    ['number', 'money', '-$5', 'en', -5],
    ['number', 'money', '12 USD', 'en', 12],
    ['number', 'money', '1.005', 'en', 'not_money'],
    ['number', 'money', '5k', 'en', 'not_money'],
    ['number', 'money', '5 mil', 'es', 'not_money'],
    ['number', 'money', '50¢', 'en', 'not_money'],
    ['text', 'email', ' ana+1@correo.gob.gt ', 'en', 'ana+1@correo.gob.gt'],
    ['text', 'email', 'ana@correo', 'en', 'not_email'],
    ['text', 'email', 'a@b.org, c@d.org', 'en', 'not_email'],
    ['text', 'phone', '\u202d+1 (246)\u00a0555‑0100\u202c', 'en', '+1 (246) 555-0100'],
    ['text', 'phone', '(+502) 2222 3333 ext. 4', 'en', '(+502) 2222 3333 ext. 4'],
    ['text', 'phone', '12', 'en', 'not_phone'],
    ['text', 'phone', 'call me', 'en', 'not_phone'],
  ])('%s as %s: %j in %s is %j', (type, format, given, locale, expected) => {
    expect(check(type, given, locale, { format })).toBe(expected);
  });

  test.each([
    [{ latest: 'today' }, '2027-01-11', '2099-01-01', 'too_late'],
    [{ latest: 'today-18y' }, '2009-01-11', '2009-01-12', 'too_late'],
    [{ earliest: 'today+21d' }, '2027-02-01', '2027-01-31', 'too_early'],
    [{ earliest: '2020-02-29' }, '2020-02-29', '2020-02-28', 'too_early'],
  ])('%j takes %s and not %s', (bound, last, beyond, code) => {
    expect([last, beyond].map((day) => check('date', day, 'en', bound))).toEqual([last, code]);
  });

  test('a multiple choice is a list in the agency’s order', () => {
    const several = { multiple: true, options: ['A', 'B', 'C'], max: 2 };
    const given = [['C', 'a', 'C'], [], ['A', 'B', 'C'], ['D'], 'A'];
    expect(given.map((each) => check('choice', each, 'en', several))).toEqual([
      ['A', 'C'],
      undefined,
      'too_many_options',
      'not_option',
      'not_list',
    ]);
  });
});

describe('patterns', () => {
  test('a phone’s curly apostrophe and no-break space count as plain ones', () => {
    expect(check('text', 'Ana\u00a0O’Neil', 'en', { pattern: "[A-Za-z' ]+" })).toBe("Ana O'Neil");
  });

  test('the whole answer must match', () => {
    expect(check('text', 'ab12x', 'en', { pattern: '[a-z]+\\d+' })).toBe('pattern');
  });

  test.each(['(a+)+', '(a|aa)*b', '(.*a){30}'])('%s cannot hang', (pattern) => {
    expect(check('text', `${'a'.repeat(900)}!`, 'en', { pattern })).toBe('pattern');
  });

  test.each(['(', '(a)\\1', '(?=a)a', '(a?){1000}(b?){1000}'])(
    '%s cannot be published',
    (pattern) => {
      expect(() => field('text', { pattern })).toThrow(/pattern cannot be used/);
    },
  );
});

describe('a form', () => {
  test('names each field at fault, in the reader’s language, and drops what was not asked', () => {
    const fields = [
      field('text', { key: 'constructor', label: 'Nombre', required: true }),
      field('text', { key: 'blank', label: 'Apellido', required: true }),
      field('choice', { key: 'pick' }),
      field('text', { key: 'optional' }),
    ];
    const { answers, problems } = checkAll(fields, { blank: ' \t', pick: 'si', extra: 1 }, 'es');
    expect(answers).toEqual({ pick: 'Sí' });
    expect([...problems.values()]).toEqual([
      'Nombre: esta respuesta es obligatoria.',
      'Apellido: esta respuesta es obligatoria.',
    ]);
  });

  test.each([
    ['Which records?', 'Which records? An answer is required.'],
    ['Surname:', 'Surname: an answer is required.'],
  ])('the label %j keeps its own punctuation', (label, message) => {
    expect(checkAll([field('text', { label, required: true })], {}).problems.get('k')).toBe(
      message,
    );
  });

  test('what the app accepts, the server accepts unchanged in any locale', () => {
    const typed = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d.,/ -]{1,11}$/));
    fc.assert(
      fc.property(fc.constantFrom(...FIELD_TYPES), typed, (type, given) => {
        const first = checkAll([field(type)], { k: given }, 'en').answers;
        expect(checkAll([field(type)], first, 'es')).toMatchObject({
          answers: first,
          problems: new Map(),
        });
      }),
      { ...seeded, numRuns: 2000 },
    );
  });

  test('a question keeps its follow-ups on its page', () => {
    const fields = [...'abcdefg'].map((key) =>
      field('choice', { key, when: 'de'.includes(key) ? { field: 'c', is: 'No' } : undefined }),
    );
    expect(formPages({ fields }).map(({ parts }) => parts.length)).toEqual([7]);
  });

  test('an option that was withdrawn leaves the draft’s answer', () => {
    const fields = [
      field('choice', { key: 'one', options: ['A', 'B'], required: false }),
      field('choice', { key: 'many', options: ['A', 'B'], multiple: true }),
    ];
    const typed = { one: 'C', many: ['C', 'B'] };
    const { answers, problems } = checkTyped({ fields }, typed, {
      locale: 'en',
      today: '2027-01-01',
    });
    expect([answers, problems.size]).toEqual([{ many: ['B'] }, 0]);
  });

  test('pages follow sections and split long ones evenly', () => {
    const many = (count, section) =>
      Array.from({ length: count }, (_, at) => field('text', { key: `${section}${at}`, section }));
    const pages = formPages({ fields: [...many(6), ...many(7, 'Home')] });
    expect(pages.map(({ title, parts }) => [title, parts.length])).toEqual([
      [undefined, 3],
      [undefined, 3],
      ['Home', 7],
    ]);
  });
});
