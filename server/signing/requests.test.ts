import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { fileForm, SMALL_PDF, startTestServer } from '../testing';
import { agreementPdf } from './testing/agreement';
import { permitForm } from './testing/form-pdfs';
import { consentTo, issuePermit, offerOf, requestSignature, signCase } from './testing/scenes';

let server, agency, citizen;
beforeAll(async () => {
  server = await startTestServer({ env: { TRUSTED_PROXIES: '127.0.0.1' } });
  agency = await server.agency();
  citizen = await server.citizen(agency);
});
afterAll(() => server.stop());

const verify = (pdf) => server.anonymous.post('/verify', fileForm(pdf));

async function feedOf(caseId) {
  const { items } = await agency.get('/office/events?limit=200');
  return items.filter((event) => event.caseId === caseId && /sign/.test(event.type));
}

function pdfWith(options) {
  const doc = new PDFDocument(options);
  doc.end();
  return buffer(doc);
}

describe('a PDF from the agency', () => {
  test('is signed by appending, and the agency is told', async () => {
    const original = await agreementPdf(2);
    const { id, fileKey, requestId } = await requestSignature(agency, citizen, original);
    expect((await offerOf(citizen, id)).fileKey).toBe(fileKey);
    const record = await signCase(citizen, id);

    const signed = await agency.download(record.fileKey);
    expect(signed.subarray(0, original.length).equals(original)).toBe(true);
    expect(record).toMatchObject({ requestId, fileName: 'Agreement (signed).pdf' });
    const detail = await citizen.get(`/cases/${id}`);
    expect(detail).toMatchObject({
      status: 'action_required',
      request: { signFileKey: null, answeredAt: expect.any(String) },
    });
    expect(detail.events.at(-1).kind).toBe('signed');
    expect(detail.attachments.map(({ outcome }) => outcome)).toEqual(['signed', null]);
    expect(await feedOf(id)).toMatchObject([
      { type: 'case.signed', data: { fileKey: record.fileKey } },
    ]);
    expect(await citizen.outcome('POST', `/cases/${id}/signing`, {})).toBe('409 nothing_to_sign');

    expect((await verify(signed)).verdict).toBe('intact');
    expect((await verify(original)).verdict).toBe('unsigned');
    signed[signed.indexOf('Agreement')] ^= 1;
    expect(await verify(signed)).toMatchObject({ valid: false, verdict: 'changed' });
  });

  test('is signed again when the agency asks again', async () => {
    const { id, fileKey } = await requestSignature(agency, citizen);
    const first = await signCase(citizen, id);
    await agency.move(id, 'in_review');
    await agency.move(id, 'action_required', { signFileKey: fileKey });
    const second = await signCase(citizen, id);
    expect(second.fileKey).not.toBe(first.fileKey);
    expect((await citizen.get(`/cases/${id}/signatures`)).items).toEqual([first, second]);
  });

  test('is not signed with a wrong password, another hash, or after the request ended', async () => {
    const { id } = await requestSignature(agency, citizen);
    const consent = await consentTo(citizen, id);
    const attempt = (changes) =>
      citizen.outcome('POST', `/cases/${id}/sign`, { ...consent, ...changes });
    expect(await attempt({ password: 'not my password' })).toBe('403 wrong_password');
    expect(await attempt({ password: undefined, biometric: true })).toBe('422 invalid');
    expect(await attempt({ sha256: 'f'.repeat(64) })).toBe('409 document_changed');
    await agency.move(id, 'in_review');
    expect(await attempt({})).toBe('409 nothing_to_sign');
    expect((await citizen.get(`/cases/${id}/signatures`)).items).toEqual([]);
    expect((await citizen.get(`/cases/${id}`)).attachments).toMatchObject([
      { outcome: 'withdrawn' },
    ]);
  });

  test('cannot be used to guess a password', async () => {
    const owner = await server.citizen(agency);
    const { id } = await requestSignature(agency, owner);
    const consent = await consentTo(owner, id);
    for (let n = 0; n < 10; n++)
      await owner.send('POST', `/cases/${id}/sign`, { ...consent, password: `guess ${n}` });
    expect(await owner.outcome('POST', `/cases/${id}/sign`, consent)).toBe('429 rate_limited');
  });

  test('can be declined once, with a reason', async () => {
    const { id, requestId } = await requestSignature(agency, citizen);
    const consent = await consentTo(citizen, id);
    const decline = (reason) =>
      citizen.outcome('POST', `/cases/${id}/decline`, { requestId, reason });
    expect(await decline('  ')).toBe('422 invalid');
    expect(await Promise.all([decline('Wrong fee'), decline('Wrong fee')])).toEqual(['204', '204']);

    const { events, attachments } = await agency.get(`/office/cases/${id}`);
    expect(events.filter(({ kind }) => kind === 'declined')).toMatchObject([{ note: 'Wrong fee' }]);
    expect(attachments).toMatchObject([{ outcome: 'declined' }]);
    expect(await feedOf(id)).toMatchObject([{ type: 'case.signature_declined' }]);
    expect(await citizen.outcome('POST', `/cases/${id}/sign`, consent)).toBe('409 nothing_to_sign');
  });

  test.each([
    [/password/, () => pdfWith({ userPassword: 'secret' })],
    [/damaged/, () => SMALL_PDF.subarray(0, 40)],
    [/not a PDF/, () => 'Please sign here'],
  ])('is refused when it is sent: %s', async (cause, make) => {
    const { id } = await citizen.fileCase();
    const change = {
      to: 'action_required',
      signFileKey: (await agency.upload(await make())).fileKey,
    };
    const { status, body } = await agency.send('POST', `/office/cases/${id}/status`, change);
    expect([status, body.error.code]).toEqual([422, 'unsignable']);
    expect(body.error.message).toMatch(cause);
    expect((await citizen.get(`/cases/${id}`)).status).toBe('submitted');
  });

  test('is filled in by both sides, and signed in the box that the agency names', async () => {
    const ask = (more) => requestSignature(agency, citizen, permitForm(), more);
    await expect(ask({})).rejects.toThrow(/422.*officer.*holder/);
    await expect(ask({ signField: 'holder', signValues: { zome: 'B' } })).rejects.toThrow(
      /422.*zome/,
    );
    const { id } = await ask({ signField: 'holder', signValues: { zone: 'Harbour' } });
    const { inputs, box } = await offerOf(citizen, id);
    expect(inputs).toMatchObject([{ label: 'Number plate', required: true, max: 8 }]);
    expect(box).toMatchObject({ label: 'Permit holder', page: 1 });
    await expect(signCase(citizen, id)).rejects.toThrow(/422.*Number plate/);

    const fill = (answers) => citizen.post(`/cases/${id}/signing`, { answers });
    await expect(fill({ colour: 'Red' })).rejects.toThrow(/422.*colour/);
    await expect(fill({ [inputs[0].key]: 'much too long' })).rejects.toThrow(/422/);
    const stale = await fill({ [inputs[0].key]: 'P-111' });
    await fill({ [inputs[0].key]: 'P-204' });
    const attempt = { sha256: stale.sha256, password: citizen.password };
    expect(await citizen.outcome('POST', `/cases/${id}/sign`, attempt)).toBe(
      '409 document_changed',
    );
    expect(await citizen.outcome('GET', `/files/${stale.fileKey}`)).toBe('404 not_found');

    const { fileKey } = await signCase(citizen, id);
    const { paragraphs } = await citizen.get(`/files/${fileKey}/pages/1/text`);
    expect(paragraphs.join()).toMatch(/P-204.*Harbour/s);
    expect((await verify(await agency.download(fileKey))).valid).toBe(true);
  });

  test('is never for a guest to sign', async () => {
    const guest = await server.guest(agency);
    await expect(requestSignature(agency, guest)).rejects.toThrow(/422.*guests cannot sign/);
    const { id } = await guest.fileCase({ draft: true });
    expect(await guest.outcome('POST', `/cases/${id}/signing`, {})).toBe('403 account_required');
  });
});

test('results are sealed where they can be, and a citizen never passes for the agency', async () => {
  const namesake = await server.citizen(agency, { fullName: 'Riverside Council' });
  const { id } = await requestSignature(agency, namesake);
  const signature = await signCase(namesake, id);
  const contents = [await agreementPdf(), await pdfWith({ userPassword: 'secret' }), 'A note'];
  const uploads = await Promise.all(contents.map((bytes) => agency.upload(bytes)));
  await agency.move(id, 'in_review');
  const resultFileKeys = uploads.map(({ fileKey }) => fileKey);
  const issue = (more) => agency.move(id, 'approved', { resultFileKeys, ...more });
  await expect(issue({})).rejects.toThrow(/422.*unsealable.*password/);
  await expect(issue({ unsealed: true, resultValidUntil: '2099-01-01' })).rejects.toThrow(/422/);
  const { attachments } = await issue({ unsealed: true });

  const results = attachments.filter(({ role }) => role === 'result');
  expect(results.map(({ signed }) => signed)).toEqual([true, false, false]);
  const [seal] = (await verify(await namesake.download(results[0].fileKey))).signatures;
  const [own] = (await verify(await namesake.download(signature.fileKey))).signatures;
  expect(seal).toMatchObject({ status: 'intact', kind: 'agency', nameDeclared: false });
  expect(own).toMatchObject({ status: 'intact', kind: 'citizen', nameDeclared: true });
  const shown = await server.anonymous.post('/verify/code', { code: seal.verificationCode });
  expect(shown).toMatchObject({ kind: 'agency', initials: null, sha256: seal.sha256 });
});

test('a seal fills in the agency’s values, and takes a box only if it is named', async () => {
  const boxesLeftBy = async (more) => {
    const { fileKey } = await issuePermit(agency, citizen, more, permitForm());
    const sealed = await citizen.download(fileKey);
    const next = await requestSignature(agency, citizen, sealed, { signField: 'officer' }).then(
      () => 'officer is free',
      () => 'officer is taken',
    );
    return [next, (await citizen.get(`/files/${fileKey}/pages/1/text`)).paragraphs.join()];
  };
  expect((await boxesLeftBy({}))[0]).toBe('officer is free');
  expect(await boxesLeftBy({ sealField: 'officer', resultValues: { zone: 'Harbour' } })).toEqual([
    'officer is taken',
    expect.stringContaining('Harbour'),
  ]);
});

test('guessing verification codes is cut short, from any address of one subscriber', async () => {
  let host = 0;
  const guess = () =>
    server.anonymous
      .with({ 'x-forwarded-for': `2001:db8::${++host}` })
      .outcome('POST', '/verify/code', { code: 'AAAA-AAAA-AAAA' });
  expect(new Set(await Promise.all(Array.from({ length: 60 }, guess)))).toEqual(
    new Set(['404 not_found']),
  );
  expect(await guess()).toBe('429 rate_limited');
});

describe('pages', () => {
  const pictureOf = async (fileKey, page) =>
    sharp((await citizen.send('GET', `/files/${fileKey}/pages/${page}`)).bytes);

  test('each has a size, a picture and its text', async () => {
    const { fileKey } = await citizen.upload(await agreementPdf(3));
    const { pages } = await citizen.get(`/files/${fileKey}/pages`);
    expect(pages.map(({ width }) => Math.round(width))).toEqual([595, 595, 595]);
    const picture = await pictureOf(fileKey, '3?width=600');
    expect(await picture.metadata()).toMatchObject({ format: 'webp', width: 600, height: 849 });
    const { paragraphs } = await citizen.get(`/files/${fileKey}/pages/3/text`);
    expect(paragraphs[0]).toBe('Clause 3');
    expect(await citizen.outcome('GET', `/files/${fileKey}/pages/4`)).toBe('404 not_found');
  });

  test('an earlier mark is visible', async () => {
    const { id, fileKey } = await requestSignature(agency, citizen);
    const signed = await signCase(citizen, id);
    const darkest = async (key) => (await (await pictureOf(key, 1)).stats()).channels[0].min;
    expect(await darkest(fileKey)).toBeGreaterThan(240);
    expect(await darkest(signed.fileKey)).toBeLessThan(80);
  });

  test('a page as long as a till roll is drawn narrower', async () => {
    const { fileKey } = await citizen.upload(await pdfWith({ size: [200, 14_000], margin: 0 }));
    expect((await (await pictureOf(fileKey, '1?width=2400')).metadata()).height).toBe(16_000);
  });

  test('a file that cannot be opened says so', async () => {
    const { fileKey } = await citizen.upload(await pdfWith({ userPassword: 'secret' }));
    expect(await citizen.outcome('GET', `/files/${fileKey}/pages`)).toBe('422 unreadable_pdf');
  });
});
