import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { procedureSchema } from '../catalog';
import { buildSearch, createSearch, matchNames } from '.';
import { ENGLISH, SPANISH } from './testing';

const catalog = (...entries) =>
  entries.map((entry, index) =>
    procedureSchema.parse({ id: `${index}`, mode: 'online', ...entry }),
  );
const names = ({ procedures }) => procedures.map(({ name }) => name);
const marked = (result, text) =>
  result
    .highlight(text)
    .map((segment) => (segment.matched ? `[${segment.text}]` : segment.text))
    .join('');

describe.each([ENGLISH, SPANISH])('in the $name catalog', ({ procedures, locale, queries }) => {
  const search = createSearch(procedures, { locale });

  test.each(queries.filter(({ kind }) => kind !== 'absent'))('$kind: $q', ({ q, relevant }) => {
    expect(relevant).toContain(search(q).procedures[0]?.id);
  });

  test.each(queries.filter(({ kind }) => kind === 'absent'))('$q is only partial', ({ q }) => {
    expect(search(q).partial).toBe(true);
  });

  test('nothing but a sentence is called partial when its answer is there', () => {
    const answered = queries.filter(({ kind }) => !['absent', 'sentence'].includes(kind));
    expect(answered.filter(({ q }) => search(q).partial)).toEqual([]);
  });

  test('each procedure is first for its own name', () => {
    for (const procedure of procedures)
      expect(search(procedure.name).procedures[0]).toBe(procedure);
  });

  test('case, spacing and the encoding of accents change nothing', () => {
    for (const { q } of queries) {
      const untidy = ` \u00a0${q.toUpperCase().normalize('NFD').replaceAll(' ', '\u00a0 ')}?\n`;
      expect(names(search(untidy))).toEqual(names(search(q)));
    }
  });

  test('any query gives distinct procedures, and highlighting keeps any text whole', () => {
    const word = fc.constantFrom(...queries.flatMap(({ q }) => q.split(' ')), 'constructor');
    const text = fc
      .array(fc.oneof(word, fc.string({ unit: 'binary' }), fc.string()))
      .map((parts) => parts.join(' '));
    fc.assert(
      fc.property(text, text, (query, shown) => {
        const result = search(query);
        expect(new Set(result.procedures).size).toBe(result.procedures.length);
        expect(result.highlight(shown).reduce((all, piece) => all + piece.text, '')).toBe(shown);
      }),
      { seed: 3, numRuns: 300 },
    );
  });
});

const inEnglish = (entries, synonyms = []) =>
  createSearch(catalog(...entries), { locale: 'en-GB', synonyms });

test('finds a procedure by its keywords and by the agency’s synonyms, typos included', () => {
  const search = inEnglish(
    [{ name: 'Community Levy', keywords: ['head money'] }, { name: 'Ward Clearance' }],
    [['cedula', 'community levy']],
  );
  for (const query of ['head money', 'cedula', 'cedulla']) {
    expect(search(query)).toMatchObject({
      procedures: [{ name: 'Community Levy' }],
      partial: false,
    });
  }
});

test('an exact acronym or form number ranks above any typo match, even from a description', () => {
  const search = inEnglish([
    { name: 'Soda Tax' },
    { name: 'Form B-21' },
    { name: 'Statutory declaration', description: 'Also called SODI, or form B-12.' },
  ]);
  expect(names(search('sodi'))).toEqual(['Statutory declaration']);
  expect(names(search('b12'))).toEqual(['Statutory declaration']);
});

test('a form number that is only the id is found, and a row number is not', () => {
  const search = inEnglish([
    { id: 'ds-82', name: 'Passport renewal' },
    { id: '417', name: 'Dog licence' },
  ]);
  expect(names(search('DS82'))).toEqual(['Passport renewal']);
  expect(names(search('417'))).toEqual([]);
});

test('searches names in other scripts', () => {
  const search = inEnglish([{ name: 'Справка о рождении' }, { name: 'Giấy khai sinh' }]);
  expect(names(search('справка'))).toEqual(['Справка о рождении']);
  expect(names(search('giay khai'))).toEqual(['Giấy khai sinh']);
});

test('highlights the words that matched, however they were asked for', () => {
  const english = createSearch(ENGLISH.procedures, ENGLISH);
  const spanish = createSearch(SPANISH.procedures, SPANISH);
  expect(marked(english('i130'), 'I-130, Petition')).toBe('[I-130], Petition');
  expect(marked(english('renew car'), 'Motor Vehicle Registration Renewal')).toBe(
    '[Motor Vehicle] Registration [Renewal]',
  );
  expect(marked(spanish('lisensia de construc'), 'Licencia de construcción')).toBe(
    '[Licencia] de [construcción]',
  );
});

test('an empty catalog or query finds nothing', () => {
  expect(inEnglish([])('permit')).toMatchObject({ procedures: [], partial: true });
  expect(inEnglish([{ name: 'Permit' }])(' ?! ').procedures).toEqual([]);
});

test('building takes a step for each procedure', () => {
  const steps = (procedures) => [...buildSearch(procedures, SPANISH)].length;
  expect(steps(SPANISH.procedures) - steps([])).toBeGreaterThanOrEqual(SPANISH.procedures.length);
});

test('beside a real answer, procedures that share only a verb or a kind of paper are left out', () => {
  const search = inEnglish([{ name: 'Parking permit' }, { name: 'Fishing permit' }]);
  expect(names(search('parking permit'))).toEqual(['Parking permit']);
  expect(search('hunting permit')).toMatchObject({ procedures: { length: 2 }, partial: true });
});

test('finds a name by its initials, with or without its small words', () => {
  const search = inEnglish([{ name: 'Register a Power of Attorney' }, { name: 'Park Hire' }]);
  expect(names(search('rpa'))).toEqual(['Register a Power of Attorney']);
  expect(names(search('rapoa'))).toEqual(['Register a Power of Attorney']);
});

test('a long word is found with three slips', () => {
  const search = inEnglish([{ name: 'Find an apprenticeship' }, { name: 'App to rent a ship' }]);
  expect(search('apprentaship')).toMatchObject({
    procedures: [{ name: 'Find an apprenticeship' }],
    partial: false,
  });
});

test('something on a related subject is not an answer', () => {
  const search = inEnglish([
    { name: 'Road traffic statistics', description: 'Read the yearly report on traffic.' },
    { name: 'Report a lost passport' },
    { name: 'Resident card' },
  ]);
  for (const query of ['Report a pothole', 'pothole', 'parking card']) {
    expect(search(query).partial, query).toBe(true);
  }
  expect(inEnglish([{ name: 'Road repair' }])('pothole').partial).toBe(false);
});

test('a keyword does not make up for a subject that is missing', () => {
  const search = inEnglish([{ name: 'Proof of enrolment', keywords: ['student', 'school'] }]);
  expect([search('student').partial, search('student loan').partial]).toEqual([false, true]);
});

test('a will is found, though the word is mostly a verb', () => {
  const search = inEnglish([{ name: 'Find a grant' }, { name: 'Deposit a will' }]);
  expect(search('a will for my father').procedures[0].name).toBe('Deposit a will');
});

test('a question prefers the procedure that looks something up', () => {
  const search = inEnglish([{ name: 'Water bill' }, { name: 'Check a water bill' }]);
  expect(names(search('water bill'))[0]).toBe('Water bill');
  expect(names(search('how much is my water bill'))[0]).toBe('Check a water bill');
});

test.each([
  [ENGLISH, 'acta de nacimiento', /Copy of Birth Certificate/],
  [ENGLISH, 'quiero renovar mi licencia de conducir', /Driver’s License Renewal/],
  [ENGLISH, 'partida de nasimiento', /Birth Certificate/],
  [ENGLISH, 'guardería', /Childcare/],
  [SPANISH, 'birth certificate', /de nacimiento/],
  [SPANISH, 'I need a building permit', /construcción/],
])('a query in the other language finds its procedure: %#', (fixed, query, name) => {
  const { procedures, partial } = createSearch(fixed.procedures, fixed)(query);
  expect([procedures[0].name, partial]).toEqual([expect.stringMatching(name), false]);
});

test('a translated procedure is found in either language, beside those that are not', () => {
  const translations = { es: { 'Kite flying area': 'Zona para volar papalotes' } };
  const search = inEnglish([{ name: 'Kite flying area', translations }, { name: 'Dog licence' }]);
  expect(names(search('kites'))).toEqual(['Kite flying area']);
  expect(names(search('papalote'))).toEqual(['Kite flying area']);
  expect(marked(search('papalote'), 'Volar papalotes')).toBe('Volar [papalotes]');
  expect(names(search('licencia para perro'))).toEqual(['Dog licence']);
});

test.each([
  ['', ['Alder Bay', 'Elder Hill', 'Jacarandá']],
  ['alder', ['Alder Bay']],
  ['adler bay', ['Alder Bay']],
  ['hacaran', ['Jacarandá']],
  ['jakarnda', []],
])('names that match %j, forgiving one slip', (query, found) =>
  expect(matchNames(['Alder Bay', 'Elder Hill', 'Jacarandá'], String, query)).toEqual(found),
);
