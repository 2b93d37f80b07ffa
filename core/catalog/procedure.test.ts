import { describe, expect, test } from 'vitest';
import {
  decidingPart,
  procedureSchema,
  settledNotices,
  translate,
  whatApplies,
  whyNotOpen,
} from '.';
import { checkForm, listAnswers } from '../forms';

const reading = { locale: 'en', today: '2027-01-11' };
const other = { field: 'whose', is: 'Someone else’s' };
const CERTIFICATE = {
  id: 'birth',
  name: 'Birth certificate',
  mode: 'online',
  fee: { amount: 5 },
  fields: [
    { key: 'whose', label: 'Whose?', type: 'choice', options: ['Mine', 'Someone else’s'] },
    { key: 'died', label: 'Have they died?', type: 'choice', options: ['Yes', 'No'], when: other },
    { key: 'born', label: 'Born', type: 'date', section: 'Birth' },
    { key: 'why', label: 'Why', type: 'text', requiredWhen: other, section: 'Birth' },
    { key: 'from', label: 'From', type: 'date', group: 'homes', required: true },
    {
      key: 'to',
      label: 'To',
      type: 'date',
      group: 'homes',
      when: { field: 'from', answered: true },
      refuse: [{ when: { field: 'to', below: { field: 'from' } }, text: 'it ends too soon.' }],
    },
  ],
  groups: [{ key: 'homes', label: 'Home', min: 1, max: 2, when: other }],
  requiredDocs: [{ key: 'death', label: 'Death record', when: { field: 'died', is: ['Yes'] } }],
  notices: [{ text: 'Too young', stops: true, when: { field: 'born', above: 'today-18y' } }],
  fees: [{ when: other, fee: { amount: 9 } }],
  signers: [
    { key: 'owner', label: 'Owner', when: { all: [other, { not: { field: 'died', is: 'Yes' } }] } },
  ],
  translations: { es: { 'Birth certificate': 'Acta', Mine: 'La mía', whose: 'no', Home: 'Casa' } },
};
const procedure = procedureSchema.parse(CERTIFICATE);

function outcome(input) {
  const { answers, problems } = checkForm(procedure, input, reading);
  const { documents, stop, signers, fee } = whatApplies(procedure, answers, reading.today);
  const keys = [...documents, ...signers].map(({ key }) => key);
  return { answers, problems: Object.fromEntries(problems), keys, stop: stop?.text, fee };
}

describe('what applies', () => {
  test('a hidden answer is dropped, and decides nothing', () => {
    expect(outcome({ whose: 'Mine', died: 'Yes', homes: 'junk' })).toEqual({
      answers: { whose: 'Mine' },
      problems: {},
      keys: [],
      fee: { amount: 5 },
    });
  });

  test('what shows is asked for, entry by entry', () => {
    const homes = [{ to: 'junk' }, { from: '2020-05-01', to: '2020-04-30' }];
    expect(outcome({ whose: 'Someone else’s', died: 'Yes', homes })).toMatchObject({
      problems: {
        why: 'Why: an answer is required.',
        'homes.0.from': 'Home 1, From: an answer is required.',
        'homes.1.to': 'Home 2, To: it ends too soon.',
      },
      keys: ['death'],
      fee: { amount: 9 },
    });
    expect(outcome({ whose: 'Someone else’s' })).toMatchObject({
      problems: { homes: 'Home: add at least 1.' },
      keys: ['owner'],
    });
  });

  test('a person is 18 on their birthday', () => {
    expect(['2009-01-11', '2009-01-12'].map((born) => outcome({ born }).stop)).toEqual([
      undefined,
      'Too young',
    ]);
  });

  test('the deciding questions include those that they depend on', () => {
    expect(decidingPart(procedure).fields.map(({ key }) => key)).toEqual(['whose', 'died', 'born']);
  });

  test('both the opening and the closing day are open', () => {
    const dates = { opensOn: '2027-01-11', closesOn: '2027-01-11' };
    expect(['10', '11', '12'].map((day) => whyNotOpen(dates, `2027-01-${day}`))).toEqual([
      'not_yet',
      undefined,
      'closed',
    ]);
  });
});

test('answers are listed by section and entry, in the reader’s language', () => {
  const spanish = translate(procedure, 'es');
  const list = (answers) =>
    listAnswers(spanish, answers, { ...reading, locale: 'es' }).map(({ section, entry, rows }) => [
      entry ?? section,
      ...rows.map(({ path, text }) => `${path}: ${text ?? '-'}`),
    ]);
  expect(spanish.name).toBe('Acta');
  expect(list({ whose: 'Mine' })).toEqual([
    [undefined, 'whose: La mía'],
    ['Birth', 'born: -', 'why: -'],
  ]);
  expect(list({ whose: 'Someone else’s', homes: [{ from: '2020-05-01' }] }).at(-1)).toEqual([
    'Casa 1',
    'homes.0.from: 1 de mayo de 2020',
    'homes.0.to: -',
  ]);
});

test('a notice shows as soon as the answers settle it, and no sooner', () => {
  const yesNo = (key, when?) => ({
    key,
    label: key,
    type: 'choice',
    options: ['Y', 'N'],
    required: true,
    when,
  });
  const yes = (field) => ({ field, is: 'Y' });
  const form = procedureSchema.parse({
    ...{ id: 'a', name: 'A', mode: 'online' },
    fields: [yesNo('banned'), yesNo('drives'), yesNo('insured', yes('drives')), yesNo('owes')],
    notices: [
      { text: 'barred', when: { any: [yes('owes'), yes('banned')] } },
      { text: 'uninsured', when: { not: yes('insured') } },
      { text: 'both', when: { all: [yes('banned'), yes('owes')] } },
    ],
  });
  const told = (answers) =>
    settledNotices(form, checkForm(form, answers, reading), reading.today).map(
      ({ notice, by }) => `${notice.text}: ${by}`,
    );
  expect(told({})).toEqual([]);
  expect(told({ banned: 'Y', drives: 'Y' })).toEqual(['barred: banned']);
  expect(told({ drives: 'N' })).toEqual(['uninsured: insured']);
  expect(told({ banned: 'Y', owes: 'Y' })).toEqual(['barred: owes', 'both: banned,owes']);
});

test('rules on a long list of options are quick in every entry of a group', () => {
  const options = Array.from({ length: 1000 }, (_, at) => `Option ${at}`);
  const when = { field: 'crops', is: options.slice(500) };
  const form = {
    fields: [
      { key: 'crops', label: 'Crops', type: 'choice', multiple: true, options },
      ...options
        .slice(0, 20)
        .map((key) => ({ key, label: key, type: 'text', group: 'plots', when })),
    ],
    groups: [{ key: 'plots', label: 'Plot', min: 0, max: 200 }],
  };
  const answers = { crops: options.slice(0, 500), plots: Array(200).fill({}) };
  expect(checkForm(form, answers, reading).answers).toEqual(answers);
});

describe('publishing', () => {
  const deep = (depth) => Array.from({ length: depth }).reduce((not) => ({ not }), other);
  const withField = (at, change) => ({
    fields: CERTIFICATE.fields.with(at, { ...CERTIFICATE.fields[at], ...change }),
  });

  test.each([
    [withField(1, { showIf: other }), 'fields.1', /showIf/],
    [withField(0, { when: { field: 'died', is: 'No' } }), 'fields.0.when', /not an earlier/],
    [withField(0, { when: other }), 'fields.0.when', /not an earlier/],
    [withField(1, { when: { field: 'whose', is: 'Hers' } }), 'fields.1.when', /"Hers" is not/],
    [withField(1, { when: { ...other, equals: 1 } }), 'fields.1.when', /equals/],
    [withField(1, { when: { ...other, above: 1 } }), 'fields.1.when', /A rule is/],
    [withField(1, { when: { any: [other, 'x'] } }), 'fields.1.when.any.1', /object/],
    [withField(1, { when: { field: 'whose', above: 1 } }), 'fields.1.when', /number or a date/],
    [withField(3, { when: { field: 'born', above: 18 } }), 'fields.3.when', /with a date/],
    [withField(3, { when: { field: 'born', above: 'soon' } }), 'fields.3.when.above', /today/],
    [withField(1, { when: deep(50_000) }), expect.any(String), /nested/],
    [withField(3, { group: 'cars' }), 'fields.3.group', /No group/],
    [withField(2, { format: 'money' }), 'fields.2.format', /type number/],
    [withField(2, { latest: '2027-02-30' }), 'fields.2.latest', /Give a date/],
    [{ fees: [{ when: { field: 'from', below: 'today' }, fee: {} }] }, 'fees.0.when', /group/],
    [{ fees: [{ when: other, fee: { price: 3 } }] }, 'fees.0.fee', /price/],
    [{ requiredDocs: [{ key: 'a', label: 'A', if: other }] }, 'requiredDocs.0', /"if"/],
    [{ notices: [{ text: 'A', when: { field: 'x', is: 'y' } }] }, 'notices.0.when', /"x"/],
  ])('refuses fault %#', (change, path, message) => {
    const { error } = procedureSchema.safeParse({ ...CERTIFICATE, ...change });
    expect(error?.issues.map((issue) => [issue.path.join('.'), issue.message])).toEqual([
      [path, expect.stringMatching(message)],
    ]);
  });

  test('a null in a rule is a member that was never set', () => {
    const change = withField(1, { when: { ...other, above: null, not: null } });
    expect(procedureSchema.parse({ ...CERTIFICATE, ...change })).toEqual(procedure);
  });

  test('adds nothing to a procedure of 0.2.0, whose version is the hash of its JSON', () => {
    const stored =
      '{"id":"a","name":"A","description":"","category":"","mode":"both","durationDays":null,"guestAllowed":false,"needsSignature":false,"needsAppointment":false,"needsLocation":false,"needsChat":false,"requiredDocs":[{"key":"d","label":"D","mimeTypes":["image/*"],"maxMB":1,"required":true,"hint":"h"}],"fields":[{"key":"f","label":"F","type":"text","required":false,"max":9,"section":"S"}],"keywords":[],"requirements":[],"url":"https://example.org"}';
    expect(JSON.stringify(procedureSchema.parse(JSON.parse(stored)))).toBe(stored);
  });
});
