import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { ANALYTES } from '@govproc/core/analytes';
import { describe, expect, test } from 'vitest';
import { withAccounts } from '../health/testing/account';
import { addStudy, glucose, newStudy } from '../health/testing/studies';
import { requireTool } from '../testing';
import { result } from './testing/findings';

const scene = withAccounts();
const sodium = result('Sodium', 140, 'mmol/L', 135, 145);

async function twoStudies(person = scene.ana) {
  const earlier = await addStudy(person, { values: [result('Glucemia', 5, 'mmol/L', 3.9, 6.1)] });
  const later = await addStudy(person, { date: '2025-01-20', values: [sodium, glucose(104.5)] });
  return { earlier: `/studies/${earlier.id}`, later: `/studies/${later.id}` };
}

test('with no model, a reading comes from the notes and says so', async () => {
  const { earlier, later } = await twoStudies();
  const reading = await scene.ana.post(`${later}/reading`);
  expect(reading).toMatchObject({ educational: true, writtenBy: 'reference', outdated: false });
  expect(reading.text).toMatch(
    /^\*Educational information.*reference notes.*## Glucose.*## Sodium/s,
  );
  expect(reading.text).not.toMatch(/\bAI\b/);
  expect(reading.text).toContain(
    'The result is 104.5 mg/dL, above the lab’s range (70 to 100 mg/dL). Up from 90.1 mg/dL on March 10, 2024',
  );
  expect((await scene.ana.post(`${earlier}/reading`)).text).not.toContain('2025');
});

test('language follows the request, and numbers follow the country', async () => {
  const { later } = await twoStudies();
  const spanish = await scene.ana.with({ 'accept-language': 'es' }).post(`${later}/reading`);
  expect(spanish.text).toContain('104,5 mg/dL, por encima del rango');
  expect((await scene.ana.post(`${later}/reading`, { locale: 'es-MX' })).text).toContain(
    '104.5 mg/dL, por encima',
  );
  expect(await scene.ana.outcome('POST', `${later}/reading`, { locale: 'x' })).toBe('422 invalid');
});

test('unknown tests, limits and words give a reading and a report with a source', async () => {
  const { id } = await addStudy(scene.ana, {
    values: [
      result('![Zeta](x)\n# index', 3, 'zu'),
      { ...result('Omega factor', 5, 'zu', 1, 3), comparator: '<' },
      { name: 'Look', text: '*Clear*' },
    ],
  });
  const { text } = await scene.ana.post(`/studies/${id}/reading`);
  expect(text).toContain('## !\\[Zeta\\](x) \\# index\n\nWe have no reference note');
  expect(text).toContain('3 zu, with no range given.');
  expect(text).toContain('\\<5 zu, a limit that cannot be placed');
  expect(text).toContain('“\\*Clear\\*”');
  expect(text).not.toMatch(/normal|within/);
  const { sources } = await scene.ana.post(`/studies/${id}/report`);
  expect(sources).toEqual([
    expect.objectContaining({ url: expect.stringContaining('understand') }),
  ]);
});

test('a unit that means a thousand or a million by the test is written out', async () => {
  const { id } = await addStudy(scene.ana, { values: [result('RBC', 4.8, 'mil/uL', 4, 6)] });
  expect((await scene.ana.post(`/studies/${id}/reading`)).text).toContain('4.8 ×10^6/µL');
});

test('a report is made once, and a correction outdates it and the reading', async () => {
  const { ana } = scene;
  const { later } = await twoStudies();
  const [report, again] = await Promise.all([
    ana.post(`${later}/report`),
    ana.post(`${later}/report`),
  ]);
  expect(again).toEqual(report);
  expect(report.text).toMatch(
    /out of range\n\n- \*\*Glucose.*Changes over time.*Up from.*Questions to ask.*Sodium/s,
  );
  await ana.post(`${later}/reading`);

  await addStudy(ana, { date: '2025-06-01' });
  await ana.put('/studies/series/glucose/unit', { unit: 'mmol/L' });
  expect(await ana.get(`${later}/report`)).toEqual(report);

  await ana.put(later, newStudy({ date: '2025-01-20', values: [glucose(99)] }));
  expect(await ana.get(`${later}/report`)).toEqual({ ...report, outdated: true });
  expect(await ana.get(`${later}/reading`)).toMatchObject({ outdated: true });
  expect(await ana.post(`${later}/report`)).toMatchObject({
    outdated: false,
    text: expect.stringContaining('No value is outside'),
  });
  expect(await ana.outcome('GET', `/files/${report.pdfKey}`)).toBe('404 not_found');
});

test('a report’s text can come first and its PDF later, and an outdated PDF is erased', async () => {
  const { ana } = scene;
  const { later } = await twoStudies();
  const textOnly = await ana.post(`${later}/report`, { pdf: false });
  expect(textOnly).not.toHaveProperty('pdfKey');
  expect(await ana.get(`${later}/report`)).toEqual(textOnly);

  const whole = await ana.post(`${later}/report`);
  expect(whole.text).toBe(textOnly.text);
  expect(await ana.outcome('GET', `/files/${whole.pdfKey}`)).toBe('200');
  expect(await ana.post(`${later}/report`, { pdf: false })).toEqual(whole);

  await ana.put(later, newStudy({ date: '2025-01-20', values: [glucose(99)] }));
  expect(await ana.post(`${later}/report`, { pdf: false })).not.toHaveProperty('pdfKey');
  expect(await ana.outcome('GET', `/files/${whole.pdfKey}`)).toBe('404 not_found');
});

test('correcting an earlier study outdates what quotes it, and deleting it erases that', async () => {
  const { ana } = scene;
  const { earlier, later } = await twoStudies();
  const { pdfKey } = await ana.post(`${later}/report`);
  await ana.put(earlier, newStudy());
  expect(await ana.get(`${later}/report`)).toMatchObject({ outdated: true });
  await ana.delete(earlier);
  expect(await ana.outcome('GET', `${later}/report`)).toBe('404 not_found');
  expect(await ana.outcome('GET', `/files/${pdfKey}`)).toBe('404 not_found');
});

test.each([
  ['the study', (person, path) => person.delete(path)],
  ['one’s data', (person) => person.post('/users/deletion', { password: person.password })],
])('only its owner reads a report, and deleting %s leaves nothing of it', async (_, erase) => {
  const { ana, server, agency } = scene;
  const { later } = await twoStudies();
  await ana.post(`${later}/reading`);
  const { pdfKey } = await ana.post(`${later}/report`);
  expect(await ana.outcome('GET', `/files/${pdfKey}`)).toBe('200');
  expect(await (await server.citizen(agency)).outcome('GET', `/files/${pdfKey}`)).toBe(
    '404 not_found',
  );
  expect(await agency.outcome('GET', `/office/files/${pdfKey}`)).toBe('404 not_found');

  await erase(ana, later);
  const { db } = server.ctx;
  expect(
    await db.selectFrom('study_writings').selectAll().where('userId', '=', ana.user.id).execute(),
  ).toEqual([]);
  expect(
    await db.selectFrom('files').selectAll().where('ownerId', '=', ana.user.id).execute(),
  ).toEqual([]);
});

const printedText = async (pdfKey) => {
  const { bytes } = await scene.ana.send('GET', `/files/${pdfKey}`);
  return execFileSync('pdftotext', ['-raw', '-', '-'], { input: bytes }).toString();
};

const reportOn = async (...values) =>
  (
    await scene.ana.post(`/studies/${(await addStudy(scene.ana, { values })).id}/report`, {
      pdf: false,
    })
  ).text;

test('a report leads with all that the lab marked, as it was printed', async () => {
  const text = await reportOn(
    {
      name: 'Specific gravity',
      value: 1.02,
      digits: '1.020',
      refText: '1.005-1.030',
      refLow: 1.005,
      refHigh: 1.03,
    },
    { name: 'HbA1c', value: 5.7, unit: '%', refText: '<5.7' },
    { name: 'HbA1c (IFCC)', value: 39, unit: 'mmol/mol' },
    { name: 'HBsAg', text: 'REACTIVE', refText: 'Non-reactive' },
    { name: 'Pus cells', text: '20-40', unit: '/HPF', refText: '0-5', specimen: 'urine' },
    { name: 'Zeta', value: 3, mark: 'H' },
    { name: 'Rubella IgG', value: 45, unit: 'IU/mL', category: 'Immune', refText: '>=10' },
  );
  const [outside, others] = text.split('## Changes over time');
  expect(outside.match(/^- /gm)).toHaveLength(4);
  expect(outside).toContain('5.7 %, above the lab’s range (\\<5.7 %)');
  expect(outside).toContain('“REACTIVE”, not what the lab’s reference expects (Non-reactive)');
  expect(outside).toContain('“20-40 /HPF”, not what the lab’s reference expects (0-5 /HPF)');
  expect(outside).toContain('3, high by the lab’s own mark, “H”');
  expect(others).toContain('1.020, within the lab’s range (1.005-1.030)');
  expect(others).toContain('45 IU/mL, in the lab’s category “Immune”');
});

test('a report gives no all-clear for what could not be judged', async () => {
  const text = await reportOn(sodium, { name: 'Nitrite', text: 'Positive' });
  expect(text).toContain(
    'We could not tell whether these are in range, so ask about them: Nitrite.',
  );
  expect(text).not.toContain('No value is outside');
});

test('a new range on an earlier study outdates a later report, whose chart draws it', async () => {
  const { earlier, later } = await twoStudies();
  await scene.ana.post(`${later}/report`, { pdf: false });
  await scene.ana.put(earlier, newStudy({ values: [result('Glucemia', 5, 'mmol/L', 3.9, 5.5)] }));
  expect(await scene.ana.get(`${later}/report`)).toMatchObject({ outdated: true });
});

test('what 0.2.0 stored opens unchanged, and is judged and written again', async () => {
  const { ana, server } = scene;
  const { id } = await addStudy(ana);
  await ana.post(`/studies/${id}/report`, { pdf: false });
  const stored = {
    name: 'Cholesterol',
    value: 200,
    text: null,
    comparator: null,
    unit: 'mg/dL',
    refLow: null,
    refHigh: 200,
    specimen: null,
  };
  for (const [table, row] of Object.entries({
    studies: { results: JSON.stringify([stored]) },
    health_profiles: { sortedBy: '', choices: '{"version":1,"units":{},"edits":[]}' },
    study_writings: { fingerprint: 'f00d' },
  }))
    await server.ctx.db.updateTable(table).set(row).where('userId', '=', ana.user.id).execute();

  const study = await ana.get(`/studies/${id}`);
  expect(study.values).toMatchObject([stored]);
  expect(await ana.put(`/studies/${id}`, study)).toEqual(study);
  expect((await ana.get('/studies/overview')).series).toMatchObject([
    { points: [{ value: 200, flag: 'unknown', standing: 'at_limit' }] },
  ]);
  expect(await ana.get(`/studies/${id}/report`)).toMatchObject({
    outdated: false,
    text: expect.stringContaining('200 mg/dL, at the limit of the lab’s range'),
  });
});

describe.skipIf(!requireTool('pdftotext'))('a visit', () => {
  test('has each chosen test of its period, with questions, notes, target and sources', async () => {
    const { ana } = scene;
    const ids = [];
    for (const [year, value] of [99, 92, 85, 77, 69].entries()) {
      const values = [
        { name: 'eGFR', value, unit: 'mL/min/1.73m2', refText: '>=60' },
        year ? glucose(90) : sodium,
      ];
      ids.push((await addStudy(ana, { date: `${2020 + year}-05-01`, values })).id);
    }
    await ana.put('/studies/series/egfr/target', { target: { low: 75, unit: 'mL/min/1.73m2' } });
    for (const [date, text] of [
      ['2022-02-01', 'Started metformin'],
      ['2019-01-01', 'Long ago'],
    ])
      await ana.post('/studies/notes', { id: randomUUID(), date, text });
    const wanted = {
      keys: ['egfr', 'sodium'],
      from: '2021-01-01',
      questions: ['Is *this* my age?'],
    };
    const { pdfKey, text, sources } = await ana.post('/studies/summary', wanted);

    const printed = (await printedText(pdfKey)).replace(/\s+/g, ' ');
    for (const said of [text, printed]) {
      expect(said).toContain('Fell at every test since May 1, 2021, from 92 to 69');
      expect(said).toContain('Target agreed with the doctor: 75 mL/min/1.73m2 or more');
      expect(said).toMatch(/Not tested in this period\W+Sodium/);
      expect(said).toMatch(/Feb(ruary)? 1, 2022: Started metformin/);
      expect(said).not.toMatch(/Long ago|Glucose|2020/);
    }
    expect(printed).toContain('Is *this* my age?');
    expect(printed).toContain('May 1, 2023 77 mL/min/1.73m2 >=60 In range Harbour Lab');
    expect(printed).toContain('Date Estimated GFR Range Standing Lab');
    for (const { url } of sources) expect(printed).toContain(url);

    expect(await ana.outcome('POST', '/studies/summary', { keys: ['egfr', 'tsh'] })).toBe(
      '404 not_found',
    );
    expect(await ana.outcome('POST', '/studies/summary', { ...wanted, keys: ['sodium'] })).toBe(
      '422 empty_period',
    );
    await ana.delete(`/studies/${ids[2]}`);
    expect(await ana.outcome('GET', `/files/${pdfKey}`)).toBe('404 not_found');
  });
});

describe.skipIf(!requireTool('pdftotext'))('the PDF', () => {
  test('of 60 values in Spanish holds the label, every value, a chart for each out of range and each source', async () => {
    const values = ANALYTES.filter((_, index) => index % 3 === 0)
      .slice(0, 60)
      .map(({ names, units }, index) => result(names.es, index + 0.25, units[0], 2, 55));
    const { id } = await addStudy(scene.ana, { values });
    const { pdfKey, sources } = await scene.ana.post(`/studies/${id}/report`, { locale: 'es' });
    const text = await printedText(pdfKey);

    const resultsBetween = (from, to) =>
      text.slice(text.indexOf(from), text.indexOf(to)).match(/\d+,25/g);
    expect(text).toContain('No es un diagnóstico');
    expect(resultsBetween('Gráficas', 'Preguntas')).toHaveLength(7);
    expect(resultsBetween('Todos los valores', 'Cambios en el tiempo')).toHaveLength(60);
    for (const { url } of sources) expect(text).toContain(url);
  });
});
