import { randomUUID } from 'node:crypto';
import { CONSENT } from '@govproc/core/signing';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { erasePerson } from '../accounts';
import { eraseCase } from '../cases';
import { sha256 } from '../platform';
import { fileForm, SMALL_PDF, startTestServer } from '../testing';
import { consentTo, enrolPhone, LICENCE, offerOf, signCase, signedDraft } from './testing/scenes';

let server, agency;
beforeAll(async () => {
  server = await startTestServer();
  agency = await server.agency({ procedures: [LICENCE] });
});
afterAll(() => server.stop());

async function startDraft({ profile = {}, answers = {}, at = agency } = {}) {
  const citizen = await server.citizen(at, profile);
  const { fileKey } = await citizen.upload(SMALL_PDF, 'plan.pdf');
  const body = {
    id: randomUUID(),
    procedureId: LICENCE.id,
    answers: { trade: 'Flores Ana', ...answers },
    attachments: [{ docKey: 'plan', fileKey }],
  };
  const save = (changes = {}) => citizen.post('/cases', { ...body, ...changes, draft: true });
  const submit = (changes = {}) => citizen.outcome('POST', '/cases', { ...body, ...changes });
  await save();
  return { citizen, id: body.id, save, submit };
}

const textOf = async (citizen, fileKey, page = 1) =>
  (await citizen.get(`/files/${fileKey}/pages/${page}/text`)).paragraphs.join('\n');
const verify = (pdf) => server.anonymous.post('/verify', fileForm(pdf));

test('the application shows agency, procedure, signer, answers and each file’s hash', async () => {
  const { citizen, id } = await startDraft({
    profile: { fullName: 'José 王小明' },
    answers: { trade: 'Цветы <b>Ana</b> 🦖', area: 1250.125, opens: '2031-03-01' },
  });
  const offer = await offerOf(citizen, id);
  expect(offer.sha256).toBe(sha256(await citizen.download(offer.fileKey)));
  expect((await offerOf(citizen, id)).sha256).toBe(offer.sha256);
  const pages = [await textOf(citizen, offer.fileKey), await textOf(citizen, offer.fileKey, 2)];
  expect(pages.join('\n').split('\n')).toEqual(
    expect.arrayContaining([
      'Riverside Council',
      'Street vendor licence',
      'José 王小明',
      'Цветы <b>Ana</b> [U+1F996]',
      '1250.125',
      'March 1, 2031 (2031-03-01)',
      'plan.pdf',
      `SHA-256 ${sha256(SMALL_PDF)}`,
    ]),
  );
});

test('a long application runs over pages in the agency’s language, with the mark at its end', async () => {
  const fields = Array.from({ length: 40 }, (_, n) => ({
    key: `f${n}`,
    label: `Dato ${n}`,
    type: 'text',
  }));
  const procedures = [{ ...LICENCE, fields: [...LICENCE.fields, ...fields] }];
  const { citizen, id } = await startDraft({
    at: await server.agency({ locale: 'es-GT', procedures }),
  });
  const { fileKey, verificationCode, consentText } = await signCase(citizen, id);
  const { pages, name } = await citizen.get(`/files/${fileKey}/pages`);
  expect(pages.length).toBeGreaterThan(2);
  expect(name).toMatch(/^Solicitud .* \(firmado\)\.pdf$/);
  expect(await textOf(citizen, fileKey, pages.length)).toContain(verificationCode);
  expect(consentText).toBe(CONSENT.es);
});

test('a case is submitted only once signed, and the agency sees nothing before', async () => {
  const { citizen, id, submit } = await startDraft();
  expect(await submit()).toBe('422 signature_required');
  expect(await submit({ id: randomUUID() })).toBe('422 signature_required');

  const consent = await consentTo(citizen, id);
  const record = await citizen.post(`/cases/${id}/sign`, consent);
  expect((await offerOf(citizen, id)).signature).toEqual(record);
  for (const path of [`/office/files/${record.fileKey}`, `/office/cases/${id}/signatures`]) {
    expect(await agency.outcome('GET', path)).toBe('404 not_found');
  }
  expect(JSON.stringify(await agency.get('/office/events'))).not.toContain(id);

  expect(await submit()).toBe('200');
  expect(await citizen.post(`/cases/${id}/sign`, consent)).toEqual(record);
  expect((await agency.get(`/office/cases/${id}`)).attachments).toMatchObject([
    { role: 'filed', signed: false },
    { role: 'signed', signed: true, fileKey: record.fileKey },
  ]);
  expect(await verify(await agency.download(record.fileKey))).toMatchObject({
    valid: true,
    signatures: [
      {
        kind: 'citizen',
        signerName: 'Ana María Núñez',
        nameDeclared: true,
        verificationCode: record.verificationCode,
        sha256: record.signedSha256,
      },
    ],
  });
});

test.each(['answer', 'file'])('changing one %s voids the signature for good', async (what) => {
  const { citizen, id, save, submit } = await startDraft();
  const change =
    what === 'answer'
      ? { answers: { trade: 'Frutas Ana' } }
      : { attachments: [{ docKey: 'plan', fileKey: (await citizen.upload()).fileKey }] };
  const consent = await consentTo(citizen, id);
  const first = await citizen.post(`/cases/${id}/sign`, consent);

  expect(await submit(change)).toBe('422 signature_required');
  await save();
  expect((await offerOf(citizen, id)).signature).toEqual(first);

  await save(change);
  expect(await submit()).toBe('422 signature_required');
  expect(await citizen.outcome('GET', `/files/${first.fileKey}`)).toBe('404 not_found');
  expect(await citizen.outcome('POST', `/cases/${id}/sign`, consent)).toBe('409 document_changed');

  const second = await signCase(citizen, id);
  expect(await submit(change)).toBe('200');
  expect((await agency.get(`/office/cases/${id}/signatures`)).items).toEqual([second]);
});

describe('a signature covers exactly what is filed', () => {
  const location = { lat: 14.6, lng: -90.5, accuracyM: 8, at: '2031-03-01T10:00:00Z' };
  const fields = [{ key: 'news', label: 'Newsletter?', type: 'choice', options: ['Yes'] }];
  const procedure = { ...LICENCE, needsLocation: true, fields };
  const reword = (changes) => (at) => at.agency.publish([{ ...procedure, ...changes }]);

  async function setScene() {
    const agency = await server.agency({ procedures: [procedure] });
    const citizen = await server.citizen(agency);
    const input = { procedureId: LICENCE.id, answers: { news: 'Yes' }, location };
    return { agency, citizen, ...(await signedDraft(citizen, input)) };
  }

  test.each([
    ['name', (at) => at.citizen.patch('/users/me', { fullName: 'Eva Paz' })],
    ['ID number', (at) => at.citizen.patch('/users/me', { nationalId: '999' })],
    ['question', reword({ fields: [{ ...fields[0], label: 'Accept the yearly fee?' }] })],
    ['declaration', reword({ declaration: 'I waive my rights.' })],
    ['location', () => {}, { location: { ...location, lat: 15 } }],
  ])('another %s asks for a new one', async (_, change, changes = {}) => {
    const scene = await setScene();
    const { citizen, id, record, save, submit } = scene;
    const first = await citizen.download(record.fileKey);
    expect(await verify(first)).toMatchObject({ valid: true, standing: 'not_submitted' });
    await change(scene);
    expect(await submit(changes)).toBe('422 signature_required');

    await save(changes);
    const second = await signCase(citizen, id);
    expect(await submit(changes)).toBe('200');
    expect(await verify(first)).toMatchObject({ valid: false, standing: 'replaced' });
    expect((await verify(await citizen.download(second.fileKey))).standing).toBe('current');
  });

  test('it lists the location, and outlasts a change to what it does not show', async () => {
    const scene = await setScene();
    expect(await textOf(scene.citizen, scene.record.fileKey)).toContain('-90.5');
    await reword({ description: 'Now faster', keywords: ['stall'] })(scene);
    expect(await scene.submit()).toBe('200');
  });
});

test('an edit that races a signature never leaves the new content signed', async () => {
  const { citizen, id, save, submit } = await startDraft();
  const change = { answers: { trade: 'Frutas Ana' } };
  const consent = await consentTo(citizen, id);
  await Promise.all([citizen.send('POST', `/cases/${id}/sign`, consent), save(change)]);
  expect(await submit(change)).toBe('422 signature_required');
});

test('a new name changes an unsigned application, but never an audit record', async () => {
  const { citizen, id, submit } = await startDraft();
  const rename = (fullName) => citizen.patch('/users/me', { fullName, nationalId: '0123456789' });
  const stale = await consentTo(citizen, id);
  await rename('Ana Ruiz');
  expect(await citizen.outcome('POST', `/cases/${id}/sign`, stale)).toBe('409 document_changed');

  const { sha256: shown } = await offerOf(citizen, id);
  const record = await signCase(citizen, id);
  expect(record).toMatchObject({
    signerName: 'Ana Ruiz',
    method: 'password',
    consentText: CONSENT.en,
    documentSha256: shown,
    signedSha256: sha256(await citizen.download(record.fileKey)),
  });
  const times = [record.shownAt, record.consentedAt, record.signedAt];
  expect(times).toEqual(times.toSorted());

  expect(await submit()).toBe('200');
  await rename('Someone Else');
  expect((await citizen.get(`/cases/${id}/signatures`)).items).toEqual([record]);
  expect((await agency.get(`/office/cases/${id}/signatures`)).items).toEqual([record]);
});

test('after erasure nothing of the signer is left, and their own copy still verifies', async () => {
  const { citizen, id, submit } = await startDraft({ profile: { fullName: 'Zoe de Quiroga' } });
  await enrolPhone(citizen);
  const { fileKey, verificationCode: code, signedAt, signedSha256 } = await signCase(citizen, id);
  const copy = await citizen.download(fileKey);
  await submit();
  const lookUp = () =>
    server.anonymous.post('/verify/code', { code: ` ${code.toLowerCase().replaceAll('-', '')}` });
  const shown = {
    code,
    kind: 'citizen',
    agencyName: 'Riverside Council',
    signedAt,
    sha256: signedSha256,
    document: 'application',
    standing: 'current',
    valid: true,
    nameDeclared: true,
    procedureName: null,
    validUntil: null,
    endedAt: null,
  };
  expect(await lookUp()).toEqual({ ...shown, initials: 'Z. D. Q.' });

  await eraseCase(server.ctx, id);
  await erasePerson(server.ctx, citizen.user.id);

  expect((await verify(copy)).valid).toBe(true);
  expect(await lookUp()).toEqual({ ...shown, initials: null });
  const tables = [
    'files',
    'signatures',
    'signing_offers',
    'signing_challenges',
    'signing_devices',
    'verification_codes',
  ];
  const rows = await Promise.all(
    tables.map((table) => server.ctx.db.selectFrom(table).selectAll().execute()),
  );
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`Quiroga|${id}|${citizen.user.id}`));
});
