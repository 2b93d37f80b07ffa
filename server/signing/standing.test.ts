import { afterAll, beforeAll, expect, test } from 'vitest';
import { eraseCase } from '../cases';
import { fileForm, startTestServer } from '../testing';
import { runCli } from '../testing/cli';
import { issuePermit, requestSignature, signCase } from './testing/scenes';

let server, agency, citizen;
beforeAll(async () => {
  server = await startTestServer();
  agency = await server.agency();
  citizen = await server.citizen(agency);
});
afterAll(() => server.stop());

const byFile = (pdf) => server.anonymous.post('/verify', fileForm(pdf));
const byCode = ({ verificationCode: code }) => server.anonymous.post('/verify/code', { code });
const revoke = ({ verificationCode }, reason = 'The stall was sold') =>
  agency.outcome('POST', `/office/documents/${verificationCode}/revoke`, { reason });

test('a revoked permit says so to anyone and why to its holder alone, also after erasure', async () => {
  const permit = await issuePermit(agency, citizen, { resultValidUntil: '2099-12-31' });
  const pdf = await citizen.download(permit.fileKey);
  expect(await byFile(pdf)).toMatchObject({
    valid: true,
    standing: 'current',
    record: { document: 'issued', procedureName: 'Street permit', validUntil: '2099-12-31' },
  });

  const settings = { GOVPROC_URL: server.url, AGENCY_KEY: agency.key };
  const office = async (...args) => (await runCli(['office', ...args], settings)).stdout;
  const typed = permit.verificationCode.toLowerCase();
  expect(await office('revoke', typed, '--reason', 'The stall was sold')).toMatch('revoked');
  expect(await revoke(permit, 'Again')).toBe('200');
  expect(await office('documents', permit.caseId)).toMatch(
    /revoked +issued +2099-12-31 +Permit.pdf/,
  );

  const { items } = await citizen.get('/notifications');
  expect(items.filter(({ kind }) => kind === 'document_revoked')).toHaveLength(1);
  expect((await server.sentMail(citizen.email)).at(-1).subject).toMatch(/was revoked/);
  expect((await citizen.get('/documents')).items).toMatchObject([
    { standing: 'revoked', reason: 'The stall was sold' },
  ]);
  expect(JSON.stringify([await byFile(pdf), await byCode(permit)])).not.toMatch(/sold|Núñez/);

  await eraseCase(server.ctx, permit.caseId);
  expect(await byFile(pdf)).toMatchObject({ valid: false, verdict: 'intact', standing: 'revoked' });
  expect(await byCode(permit)).toMatchObject({ valid: false, standing: 'revoked' });
});

test('a later signature does not revive a revoked permit, and cannot itself be revoked', async () => {
  const permit = await issuePermit(agency, citizen);
  const { id } = await requestSignature(agency, citizen, await citizen.download(permit.fileKey));
  const signature = await signCase(citizen, id);
  expect([await revoke(permit), await revoke(signature)]).toEqual(['200', '404 not_found']);
  expect((await byFile(await citizen.download(signature.fileKey))).standing).toBe('revoked');
});

test('a document that has ended, or would end sooner, is not issued or sent for signing again', async () => {
  const permit = await issuePermit(agency, citizen, { resultValidUntil: '2098-12-31' });
  const copy = await agency.upload(await citizen.download(permit.fileKey));
  const { id } = await citizen.fileCase();
  await agency.move(id, 'in_review');
  const move = (to, more) => agency.outcome('POST', `/office/cases/${id}/status`, { to, ...more });
  const issue = ({ fileKey }, more) => move('approved', { resultFileKeys: [fileKey], ...more });
  expect(await issue(permit, { resultValidUntil: '2099-12-31' })).toBe('422 unsealable');

  await revoke(permit);
  expect([await issue(permit), await issue(copy)]).toEqual(['422 unsealable', '422 unsealable']);
  expect(await move('action_required', { signFileKey: copy.fileKey })).toBe('422 unsignable');
  expect(await issue(copy, { unsealed: true })).toBe('200');
});

test('a document and an earlier file are attached by key, by their holder alone', async () => {
  const [owner, stranger] = [await server.citizen(agency), await server.citizen(agency)];
  const proof = ({ fileKey }) => ({ attachments: [{ docKey: 'proof', fileKey }] });
  const first = await owner.fileCase(proof(await owner.upload(undefined, 'bill.pdf')));
  const permit = await issuePermit(agency, owner);
  const { items } = await owner.get('/earlier-files');
  expect(items).toMatchObject([
    { name: 'bill.pdf', label: 'Proof of address', caseNumber: first.number },
  ]);

  await expect(stranger.fileCase(proof(permit))).rejects.toThrow(/422.*file_missing/);
  const [withBill, withPermit] = [
    await owner.fileCase(proof(items[0])),
    await owner.fileCase(proof(permit)),
  ];
  await revoke(permit);
  for (const id of [first.id, permit.caseId]) await eraseCase(server.ctx, id);
  expect((await agency.get(`/office/cases/${withPermit.id}/documents`)).items).toMatchObject([
    { standing: 'revoked', reason: null },
  ]);
  const [{ fileKey }] = (await agency.get(`/office/cases/${withBill.id}`)).attachments;
  expect((await agency.download(fileKey)).length).toBe(items[0].sizeBytes);
});

test('a permit holds through its last day in the agency’s zone', async () => {
  const permit = await issuePermit(agency, await server.guest(agency), {
    resultValidUntil: '2031-03-01',
  });
  server.clock.set('2031-03-01T23:58:00-05:00');
  expect(await byCode(permit)).toMatchObject({ valid: true, standing: 'current' });
  server.clock.set('2031-03-02T00:00:00-05:00');
  expect(await byCode(permit)).toMatchObject({ valid: false, standing: 'expired' });
});
