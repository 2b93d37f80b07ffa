import { expect, test } from 'vitest';
import { isSamePerson, NO_QUESTIONS, NOBODY } from '../extraction';
import { studyValueInputSchema } from '../studies';
import { inParts, newsIn, overlapsIn, planImport } from '.';

const value = (fields, questions = {}) => ({
  ...studyValueInputSchema.parse(fields),
  ...NO_QUESTIONS,
  ...questions,
  strip: null,
});
const source = (id, studies) => ({
  id,
  name: id,
  fileKeys: [id],
  report: {
    studies: studies.map((study) => ({
      date: null,
      dateChoices: [],
      lab: null,
      patient: NOBODY,
      ...study,
    })),
  },
});
const ANA = { id: null, name: 'Ana María Vega', birthDate: null };
const plan = (sources, answers = {}) => planImport(sources, answers, ANA, '2025-06-01');

test('one answer settles a file’s dates, one its decimal mark, and one each test’s unit', () => {
  const study = (year, ferritin, glucose) => ({
    dateChoices: [`${year}-04-09`, `${year}-09-04`],
    dateDoubt: 'order',
    values: [
      value(
        { name: 'Ferritin', value: ferritin / 1000, unit: 'ng/mL' },
        {
          doubts: ['ambiguous_number'],
          valueChoices: [ferritin / 1000, ferritin],
          otherReading: { value: ferritin },
        },
      ),
      value({ name: 'Glucose', value: glucose }, { doubts: ['missing_unit'] }),
    ],
  });
  const sources = [
    source('a', [study(2023, 1250, 92), study(2024, 1100, 5.1), study(2025, 1005, 95)]),
  ];
  const first = plan(sources);
  const [number, unit, ...more] = newsIn(first).questions;
  expect([first.dates.length, number.count, unit.count, more]).toEqual([1, 3, 3, []]);

  const values = { [number.key]: { choice: 1 }, [unit.key]: { changes: { unit: 'mg/dL' } } };
  const second = plan(sources, { dates: { [first.dates[0].key]: 1 }, values });
  const { studies, questions } = newsIn(second);
  expect(studies).toMatchObject([
    { date: '2023-09-04', values: [{ value: 1250 }, { unit: 'mg/dL' }] },
    { date: '2024-09-04', values: [{ value: 1100 }, {}] },
  ]);
  // September 2025 has not come, and 5.1 mg/dL of glucose is hardly possible.
  expect(second.dates.map(({ isOpen }) => isOpen)).toEqual([false, true]);
  expect(questions.filter(({ isOpen }) => isOpen)).toMatchObject([
    { value: { doubts: ['implausible'] } },
  ]);
});

test('another person’s report waits for an answer, and saved results raise no question', () => {
  const values = [
    value({ name: 'Potassium', value: 42, unit: 'mmol/L' }, { doubts: ['implausible'] }),
  ];
  const report = (name) =>
    source(name, [{ date: '2024-01-05', patient: { name, birthDate: null }, values }]);
  const planned = plan(['VEGA, ANA M.', 'Rosa Vega', 'R. Vega'].map(report));
  expect(planned.people.map(({ patientId }) => patientId)).toEqual([null, undefined]);
  const { questions, alreadyThere } = newsIn(planned, {
    repeats: [planned.studies[0].values[0].place],
    rivals: [],
  });
  expect([questions.length, alreadyThere]).toEqual([2, 1]);
});

test('two files that differ on a day’s result raise a question, and two samples in one do not', () => {
  const report = (id, ...numbers) =>
    source(id, [
      {
        date: '2024-01-05',
        values: numbers.map((number) => value({ name: 'Glucose', value: number, unit: 'mg/dL' })),
      },
    ]);
  const sources = [report('lab', 95, 140), report('mine', 59)];
  const [question, ...more] = newsIn(plan(sources)).questions;
  expect([question.value, more]).toMatchObject([
    { value: { value: 59 }, doubts: ['other_result'] },
    [],
  ]);
  expect(newsIn(plan(sources, { values: { [question.key]: { isRemoved: true } } })).added).toBe(2);
});

test('a name that fits two people does not make them one', () => {
  const report = ([name, birthDate = null]) =>
    source(name, [{ date: '2024-01-05', patient: { name, birthDate }, values: [] }]);
  const owners = (...names) => plan(names.map(report)).studies.map(({ patientId }) => patientId);
  expect(owners(['A. Vega'], ['Alberto Vega'], ['Ana Vega'])).toEqual([null, undefined, null]);
  const namesakes = [['Ana Vega'], ['Ana Vega', '1980-01-01'], ['Ana Vega', '1951-05-14']];
  expect(owners(...namesakes)).toEqual([null, null, undefined]);
});

test('a result out of range is no repeat of a copy that hides it', () => {
  const day = (fields) => ({
    date: '2024-01-05',
    values: [value({ name: 'HbA1c', value: 5.7, unit: '%', ...fields })],
  });
  const [lenient, strict] = [day({ refText: '4-6', mark: 'N' }), day({ refText: '<5.7' })];
  const counts = ({ repeats, rivals }) => [repeats.size, rivals.size];
  expect(counts(overlapsIn([strict], [lenient]))).toEqual([0, 1]);
  expect(counts(overlapsIn([strict], [lenient, strict]))).toEqual([1, 0]);
  expect([...overlapsIn([lenient, strict]).repeats]).toEqual(lenient.values);
});

test.each([
  ['Sra. Inés de la Vega Roca', 'INES VEGA', null, true],
  ['María Vega Luna', 'Ana María Vega', null, false],
  ['Rosa Vega', 'Mum', '1951-05-14', true],
  ['Rosa Vega', 'Lucía Vega', '1951-05-14', false],
  ['Rosa Vega', 'Rosa Vega', '1980-01-01', false],
])('%s and %s, born %s: %s', (printed, name, birthDate, fits) => {
  expect(isSamePerson({ name: printed, birthDate: '1951-05-14' }, { name, birthDate })).toBe(fits);
});

test('a long history is cut into requests that each fit, in order', () => {
  const values = Array(40).fill(value({ name: 'Ácido úrico', value: 5 }));
  const studies = Array.from({ length: 200 }, (_, lab) => ({
    date: '2024-01-05',
    lab: String(lab),
    values,
  }));
  const parts = inParts(studies);
  expect(parts.flat()).toEqual(studies);
  expect(Math.max(...parts.map((part) => JSON.stringify(part).length))).toBeLessThan(400_000);
});
