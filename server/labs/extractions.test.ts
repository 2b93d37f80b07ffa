import { randomUUID } from 'node:crypto';
import { reviewedOf } from '@govproc/core/extraction';
import { inParts } from '@govproc/core/imports';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { erasePerson } from '../accounts';
import { DAY, timestamp } from '../platform';
import { startTestServer } from '../testing';
import { WAITING } from './queue-extraction';
import { slip } from './testing/slips';
import { CLAIM_MS, READING_JOB, readingJobs } from './work-queue';

let server, agency;
beforeAll(async () => {
  server = await startTestServer();
  agency = await server.agency();
});
afterAll(() => server.stop());

const rowOf = (id) =>
  server.ctx.db.selectFrom('extractions').selectAll().where('id', '=', id).executeTakeFirst();

async function queue(bytes?, citizen?) {
  citizen ??= await server.citizen(agency);
  const { fileKey } = await citizen.upload(bytes ?? (await slip()));
  const body = { id: randomUUID(), fileKeys: [fileKey] };
  await citizen.post('/extractions', body);
  const path = `/extractions/${body.id}`;
  const ended = () => server.runJobs(READING_JOB).then(() => citizen.get(path));
  return { ...body, body, citizen, fileKey, path, ended };
}

/** Leaves a row as a process would that is reading it, or died doing so. */
const claimElsewhere = (id, attempts = 1) =>
  server.ctx.db
    .updateTable('extractions')
    .set({
      status: 'reading',
      report: null,
      attempts,
      claim: 'elsewhere',
      claimedUntil: timestamp(server.ctx, 30 * CLAIM_MS),
    })
    .where('id', '=', id)
    .execute();

test('a report is read once however often it is asked for, and nothing is charted', async () => {
  const { citizen, body, id, ended } = await queue();
  const extraction = await ended();
  expect(extraction).toMatchObject({
    status: 'done',
    pagesRead: 1,
    pageCount: 1,
    report: { date: '2024-03-14' },
  });
  expect(extraction.report.values[0]).toMatchObject({
    value: 92,
    page: 1,
    strip: { uri: expect.stringMatching(/^data:image/) },
  });
  expect(await citizen.post('/extractions', body)).toEqual(extraction);
  expect((await citizen.get('/studies/series')).items).toEqual([]);

  const other = { id, fileKeys: [(await citizen.upload()).fileKey] };
  expect(await citizen.outcome('POST', '/extractions', other)).toBe('409 id_conflict');
  const stranger = await server.citizen(agency);
  expect(await stranger.outcome('POST', '/extractions', { ...body, id: randomUUID() })).toBe(
    '422 file_missing',
  );
});

test('a password is asked for, is never stored in clear, and is forgotten', async () => {
  const password = 'clave-del-informe';
  const { citizen, id, path, ended } = await queue(await slip({ password }));
  expect(await ended()).toMatchObject({ status: 'failed', failure: 'password_needed' });
  await citizen.post(`${path}/retry`, { password: 'a guess' });
  expect(await ended()).toMatchObject({ failure: 'wrong_password' });

  await citizen.post(`${path}/retry`, { password });
  expect(JSON.stringify(await rowOf(id))).not.toContain(password);
  const { report } = await ended();
  expect(report.values[0].strip).not.toBeNull();
  expect((await rowOf(id)).password).toBeNull();
});

test('a reading that a restart cuts short is picked up again', async () => {
  await server.restart();
  const { id, ended } = await queue();
  await vi.waitFor(async () => expect((await rowOf(id)).status).not.toBe('queued'), 30_000);
  await server.restart();
  expect(await ended()).toMatchObject({ status: 'done' });
  expect((await rowOf(id)).attempts).toBe(1);
});

test('a stop that comes while a reading is being claimed costs it no attempt', async () => {
  const { id, ended } = await queue();
  await ended();
  const waiting = { status: 'queued', attempts: 0 };
  await server.ctx.db.updateTable('extractions').set(waiting).where('id', '=', id).execute();
  const stopper = new AbortController();
  const run = readingJobs[0].run(server.ctx, stopper.signal);
  stopper.abort();
  await run;
  expect(await ended()).toMatchObject({ status: 'done' });
  expect((await rowOf(id)).attempts).toBe(1);
});

test('a dead process’s reading is taken over, but not for ever', async () => {
  const [first, fatal] = [await queue(), await queue()];
  await first.ended();
  await claimElsewhere(first.id);
  await claimElsewhere(fatal.id, 3);
  expect(await first.ended()).toMatchObject({ status: 'reading' });
  server.clock.advance(31 * CLAIM_MS);
  expect(await first.ended()).toMatchObject({ status: 'done' });
  expect(await fatal.ended()).toMatchObject({ status: 'failed', failure: 'interrupted' });
});

test('readers that race for the queue take each report once', async () => {
  const reports = await Promise.all(Array.from({ length: 5 }, () => queue()));
  const { signal } = new AbortController();
  await Promise.all(reports.map(() => readingJobs[0].run(server.ctx, signal)));
  await server.runJobs(READING_JOB);
  for (const { id } of reports)
    expect(await rowOf(id)).toMatchObject({ status: 'done', attempts: 1 });
});

test('one person cannot fill the queue', async () => {
  const citizen = await server.citizen(agency);
  for (let count = 0; count < WAITING.perPerson; count++) {
    const { id, ended } = await queue(undefined, citizen);
    await ended();
    await claimElsewhere(id);
  }
  await expect(queue(undefined, citizen)).rejects.toThrow(/429.*too_many_readings/);
  expect(await (await queue()).ended()).toMatchObject({ status: 'done' });
});

test('deleting a reading erases its upload, unless a study holds it', async () => {
  const [dropped, saved] = [await queue(), await queue()];
  const { report } = await saved.ended();
  await saved.citizen.post('/studies', { ...report, id: randomUUID(), fileKeys: saved.fileKeys });
  for (const { citizen, path } of [dropped, saved]) await citizen.delete(path);
  expect(await rowOf(saved.id)).toBeUndefined();
  expect(await dropped.citizen.outcome('GET', `/files/${dropped.fileKey}`)).toBe('404 not_found');
  expect(await saved.citizen.outcome('GET', `/files/${saved.fileKey}`)).toBe('200');
});

test('a reading goes with its owner, with its study’s file, or after 30 days', async () => {
  const [erased, deleted, forgotten] = [await queue(), await queue(), await queue()];
  const study = { ...(await deleted.ended()).report, id: randomUUID(), fileKeys: deleted.fileKeys };
  await deleted.citizen.post('/studies', study);
  await deleted.citizen.delete(`/studies/${study.id}`);
  await erasePerson(server.ctx, erased.citizen.user.id);
  expect([await rowOf(erased.id), await rowOf(deleted.id)]).toEqual([undefined, undefined]);

  expect(await rowOf(forgotten.id)).toBeDefined();
  server.clock.advance(31 * DAY);
  await server.runJobs();
  expect(await rowOf(forgotten.id)).toBeUndefined();
});

test('a long spreadsheet is read, and is accepted in the parts that the app cuts it into', async () => {
  const rows = Array.from({ length: 1600 }, (_, at) => `${1980 + (at % 40)}-05-20,Na,${at},mmol/L`);
  const { citizen, id, ended } = await queue(['Date,Test,Result,Unit', ...rows].join('\n'));
  const studies = (await ended()).report.studies.map(({ date, values }) => ({
    date,
    values: values.map((value) => reviewedOf(value).value),
  }));
  for (const part of inParts(studies)) await citizen.post('/imports', { id, studies: part });
  expect(await citizen.get(`/imports/${id}`)).toMatchObject({ studyCount: 40, resultCount: 1600 });
});

test('a reading that release 0.2.0 stored opens as one study', async () => {
  const { citizen, id, path, ended } = await queue();
  await ended();
  const value = {
    name: 'Glucose',
    value: 92,
    text: null,
    comparator: null,
    unit: 'mg/dL',
    refLow: null,
    refHigh: null,
    specimen: null,
  };
  const questions = {
    doubts: [],
    valueChoices: [],
    rangeChoices: [{ label: 'Men', refLow: 70, refHigh: 99 }],
  };
  const values = [{ ...value, ...questions, section: null, page: 1, strip: null }];
  const old = {
    date: '2024-03-14',
    dateChoices: [],
    lab: null,
    values,
    unreadPages: [],
    unreadTests: [],
  };
  await server.ctx.db
    .updateTable('extractions')
    .set({ report: JSON.stringify(old) })
    .where('id', '=', id)
    .execute();
  expect((await citizen.get(path)).report).toMatchObject({ ...old, studies: [{ values }] });
});
