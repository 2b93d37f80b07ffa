import { afterAll, beforeAll, expect, test } from 'vitest';
import { eraseCase } from '../cases';
import { confirmAtDesk } from '../identity/testing/desk';
import { DAY } from '../platform';
import { fileForm, runCli, startTestServer } from '../testing';
import {
  consentTo,
  enrolPhone,
  HOUSING,
  inviteSpouse,
  offerOf,
  signCase,
  signedDraft,
  signInvited,
} from './testing/scenes';

const WITNESSED = {
  ...HOUSING,
  id: 'witnessed',
  signers: [...HOUSING.signers, { key: 'witness', label: 'Witness' }],
};
const answers = { address: '1 Elm Street', married: 'Yes' };

let server, agency, ana, luis;
beforeAll(async () => {
  server = await startTestServer();
  const procedures = [HOUSING, WITNESSED, { ...HOUSING, id: 'strict', needsIdentity: true }];
  agency = await server.agency({ procedures });
  ana = await server.citizen(agency);
  luis = await server.citizen(agency, { fullName: 'Luis Ortega', nationalId: '555' });
});
afterAll(() => server.stop());

const verify = async (citizen, { fileKey }) =>
  server.anonymous.post('/verify', fileForm(await citizen.download(fileKey)));
const invite = (id, signer, more = {}) => ana.post(`/cases/${id}/invitations`, { signer, ...more });
const open = (citizen, code) => citizen.outcome('POST', `/invitations/${code}/signing`, {});
const signersOf = async (id) => (await ana.get(`/cases/${id}/signers`)).items;
const copyOf = async (citizen, { verificationCode }) =>
  (await citizen.get('/documents')).items.find(
    (held) => held.verificationCode === verificationCode,
  );
const lastNews = async (citizen) => (await citizen.get('/notifications')).items[0].kind;

test('a spouse signs from their own account, sees only the document, and keeps a copy', async () => {
  const { id, code, submit, record } = await inviteSpouse(ana);
  const { link } = await invite(id, 'spouse', { email: 'luis@example.org' });
  expect(link).toBe(`${server.url}/invitation/${code}?agency=${agency.id}`);
  expect(await server.sentMail('luis@example.org')).toMatchObject([
    { text: expect.stringContaining(link) },
  ]);
  expect(await submit()).toBe('422 signature_required');
  expect(await open(ana, code)).toBe('403 own_invitation');

  const offer = await luis.post(`/invitations/${code.toLowerCase()}/signing`);
  expect(offer).toMatchObject({
    fileKey: record.fileKey,
    declaration: HOUSING.declaration,
    invitation: { label: 'Spouse', invitedBy: 'Ana María Núñez' },
  });
  expect(await luis.outcome('GET', `/cases/${id}`)).toBe('404 not_found');
  expect(await signersOf(id)).toMatchObject([{ state: 'opened', name: 'Luis Ortega' }]);

  const body = (await enrolPhone(luis)).prove(id, offer);
  const sign = () => luis.post(`/invitations/${code}/sign`, body);
  const [second, repeated] = await Promise.all([sign(), sign()]);
  expect(repeated).toEqual(second);
  expect(await lastNews(ana)).toBe('signer_answered');
  expect(await submit()).toBe('200');
  expect(await sign()).toEqual(second);
  expect(await open(luis, code)).toBe('409 already_signed');

  // Whatever is not shared counts toward the limit on unsent files.
  const holds = server.ctx.db.selectFrom('file_holds').select('holder');
  expect(await holds.where((eb) => eb.and({ personId: ana.user.id, shared: 0 })).execute()).toEqual(
    [],
  );
  const { attachments } = await agency.get(`/office/cases/${id}`);
  expect(attachments).toMatchObject([{ role: 'signed', fileKey: second.fileKey }]);
  expect(await verify(agency, second)).toMatchObject({
    valid: true,
    standing: 'current',
    signatures: [{ signerName: 'Ana María Núñez' }, { signerName: 'Luis Ortega' }],
  });
  expect((await agency.get(`/office/cases/${id}/signatures`)).items).toEqual([record, second]);
  expect((await ana.get(`/cases/${id}/signatures`)).items[1].signerNationalId).toBe('');
  expect(await copyOf(ana, record)).toMatchObject({ fileKey: second.fileKey, caseId: id });
  expect(await copyOf(luis, second)).toMatchObject({ standing: 'current', caseId: null });
});

test('a signer is needed only where their rule holds, and invited only after the applicant', async () => {
  const single = await signedDraft(ana, {
    procedureId: 'housing',
    answers: { ...answers, married: 'No' },
  });
  await expect(invite(single.id, 'spouse')).rejects.toThrow(/422.*needs no signer/);
  expect(await single.submit()).toBe('200');
  const { id } = await ana.fileCase({ procedureId: 'housing', answers, draft: true });
  await expect(invite(id, 'spouse')).rejects.toThrow(/422.*Sign the application before/);
});

test('two who read at once sign one after the other, and nobody signs twice', async () => {
  const { id, submit } = await signedDraft(ana, { procedureId: 'witnessed', answers });
  const [spouse, witness] = [await invite(id, 'spouse'), await invite(id, 'witness')];
  const eva = await server.citizen(agency, { fullName: 'Eva Paz' });
  const { sha256 } = await eva.post(`/invitations/${witness.code}/signing`);
  expect(await open(eva, spouse.code)).toBe('403 second_capacity');
  const second = await signInvited(luis, spouse.code);
  const stale = { sha256, password: eva.password };
  expect(await eva.outcome('POST', `/invitations/${witness.code}/sign`, stale)).toBe(
    '409 document_changed',
  );
  await signInvited(eva, witness.code);
  expect(await submit()).toBe('200');
  const { valid, signatures } = await verify(luis, await copyOf(luis, second));
  expect([valid, signatures.length]).toEqual([true, 3]);
});

test.each([
  ['an answer', ({ save }) => save({ answers: { ...answers, address: '2 Oak Street' } })],
  ['the applicant’s name', (_, owner) => owner.patch('/users/me', { fullName: 'Ana Ruiz' })],
  ['the signer', ({ id }, owner) => owner.delete(`/cases/${id}/invitations?signer=spouse`)],
])('a change of %s voids every signature, and tells the signers', async (_, change) => {
  const owner = await server.citizen(agency);
  const draft = await inviteSpouse(owner);
  const second = await signInvited(luis, draft.code);
  await change(draft, owner);

  expect(await lastNews(luis)).toBe('signature_voided');
  expect((await server.sentMail(luis.email)).at(-1).subject).toMatch(/no longer counts/);
  expect(await verify(luis, await copyOf(luis, second))).toMatchObject({
    valid: false,
    standing: 'replaced',
  });
  expect(await owner.get(`/cases/${draft.id}/signers`)).toMatchObject({
    applicant: null,
    items: [{ state: 'uninvited' }],
  });
  await signCase(owner, draft.id);
  expect(await open(luis, draft.code)).toBe('409 invitation_ended');
  expect(await draft.submit()).toBe('422 signature_required');
});

test('a correction counts once all have signed again, and replaces the first application', async () => {
  const { id, code, submit } = await inviteSpouse(ana);
  const first = await signInvited(luis, code);
  await submit();
  const correct = async (address) => {
    const { request } = await agency.move(id, 'action_required', {
      correctFields: ['address'],
      note: address,
    });
    await ana.post(`/cases/${id}/responses`, {
      id: crypto.randomUUID(),
      requestId: request.id,
      answers: { address },
    });
    return signCase(ana, id);
  };
  const dropped = await correct('9 Typo Road');
  expect(await agency.outcome('GET', `/office/files/${dropped.fileKey}`)).toBe('404 not_found');
  expect((await agency.get(`/office/cases/${id}/signatures`)).items).toHaveLength(2);

  await correct('2 Oak Street');
  const standingOf = async ({ verificationCode: code }) =>
    (await server.anonymous.post('/verify/code', { code })).standing;
  expect([await standingOf(dropped), await standingOf(first)]).toEqual(['replaced', 'current']);
  expect((await agency.get(`/office/cases/${id}`)).answers).toEqual(answers);

  const second = await signInvited(luis, (await invite(id, 'spouse')).code);
  expect(await agency.get(`/office/cases/${id}`)).toMatchObject({
    answers: { address: '2 Oak Street' },
    request: { answeredAt: expect.any(String) },
    attachments: [
      { fileKey: first.fileKey, outcome: 'replaced' },
      { fileKey: second.fileKey, outcome: null },
    ],
  });
  expect([await standingOf(first), (await verify(agency, second)).standing]).toEqual([
    'replaced',
    'current',
  ]);
  const settings = { GOVPROC_URL: server.url, AGENCY_KEY: agency.key };
  expect((await runCli(['office', 'case', id], settings)).stdout).toMatch(/pdf: replaced\n.*pdf\n/);
});

test('a correction keeps the applicant as filed, and says under which name it is signed', async () => {
  const owner = await server.citizen(agency);
  const single = { ...answers, married: 'No' };
  const { id, submit } = await signedDraft(owner, { procedureId: 'housing', answers: single });
  await submit();
  await owner.patch('/users/me', { fullName: 'Ana Ruiz' });
  await agency.move(id, 'action_required', { correctFields: ['address'] });
  await owner.post(`/cases/${id}/responses`, {
    id: crypto.randomUUID(),
    answers: { address: '2 Oak Street' },
  });
  const stale = await consentTo(owner, id);
  await owner.patch('/users/me', { fullName: 'Ana Soto' });
  expect(await owner.outcome('POST', `/cases/${id}/sign`, stale)).toBe('409 document_changed');

  const { fileKey } = await signCase(owner, id);
  const { paragraphs } = await owner.get(`/files/${fileKey}/pages/1/text`);
  expect(paragraphs.join('\n')).toMatch(
    /as filed\n.*\nAna María Núñez\n[^]*correction as\n.*\nAna Soto/,
  );
  const { items } = await agency.get(`/office/cases/${id}/signatures`);
  expect(items.map(({ signerName, filedAs }) => [signerName, filedAs?.fullName])).toEqual([
    ['Ana María Núñez', undefined],
    ['Ana Soto', 'Ana María Núñez'],
  ]);
  expect((await owner.get(`/cases/${id}/signatures`)).items).toEqual(items);
  const settings = { GOVPROC_URL: server.url, AGENCY_KEY: agency.key };
  expect((await runCli(['office', 'case', id], settings)).stdout).toMatch(
    /Applicant\W+Ana María Núñez\n.*\nSigned as\W+Ana Soto/,
  );
});

test('where identity is needed, every signer is confirmed, and signs under that name', async () => {
  const [owner, spouse] = [await server.citizen(agency), await server.citizen(agency)];
  const draft = { procedureId: 'strict', answers };
  const unsigned = await owner.fileCase({ ...draft, draft: true });
  expect((await offerOf(owner, unsigned.id)).needsIdentity).toBe(true);
  await expect(signCase(owner, unsigned.id)).rejects.toThrow(/422.*identity_required/);

  await confirmAtDesk(agency, owner, 'Ana María Núñez Soto');
  const { id, record, submit } = await signedDraft(owner, draft);
  const confirmed = { signerName: 'Ana María Núñez Soto', confirmedBy: 'desk' };
  expect(record).toMatchObject(confirmed);
  expect((await verify(owner, record)).signatures).toMatchObject([
    { ...confirmed, nameDeclared: false },
  ]);

  const { code } = await owner.post(`/cases/${id}/invitations`, { signer: 'spouse' });
  await expect(signInvited(spouse, code)).rejects.toThrow(/422.*identity_required/);
  await confirmAtDesk(agency, spouse);
  await signInvited(spouse, code);
  await spouse.patch('/users/me', { fullName: 'Someone Else' });
  expect(await submit()).toBe('422 signer_unconfirmed');
  await confirmAtDesk(agency, spouse);
  expect(await submit()).toBe('200');
});

test('a draft that is given up ends its invitations, and a filed case cannot be', async () => {
  const [draft, filed] = [await inviteSpouse(ana), await inviteSpouse(ana)];
  const abandon = ({ id }) => ana.outcome('DELETE', `/cases/${id}/signatures`);
  await open(luis, draft.code);
  expect([await abandon(draft), await abandon(draft)]).toEqual(['204', '204']);
  expect(await open(luis, draft.code)).toBe('409 invitation_ended');
  expect(await luis.outcome('GET', `/files/${draft.record.fileKey}`)).toBe('404 not_found');

  await signInvited(luis, filed.code);
  await filed.submit();
  expect(await abandon(filed)).toBe('409 nothing_to_sign');
});

test('deletion covers both the signer and the applicant', async () => {
  const spouse = await server.citizen(agency);
  const [filed, draft] = [await inviteSpouse(ana), await inviteSpouse(ana)];
  const kept = await signInvited(spouse, filed.code);
  await signInvited(spouse, draft.code);
  await filed.submit();
  await spouse.post('/users/deletion', { password: spouse.password });
  const [request] = (await agency.get('/office/deletions?outcome=pending')).items;
  expect(request).toMatchObject({ cases: [], signedCases: [{ id: filed.id }] });
  await agency.post(`/office/deletions/${request.id}/answer`, { outcome: 'erased' });

  expect(await draft.submit()).toBe('422 signature_required');
  expect((await verify(agency, kept)).valid).toBe(true);
  expect((await agency.get(`/office/cases/${filed.id}/signatures`)).items).toMatchObject([
    { signerName: ana.user.fullName, signerNationalId: ana.user.nationalId },
    { signerLabel: 'Spouse', signerName: '', signerNationalId: '' },
  ]);
  for (const table of [
    'invitations',
    'signatures',
    'verification_codes',
    'file_holds',
    'notifications',
  ]) {
    const rows = await server.ctx.db.selectFrom(table).selectAll().execute();
    expect(JSON.stringify(rows)).not.toContain(spouse.user.id);
  }

  const other = await inviteSpouse(ana);
  const copy = await signInvited(luis, other.code);
  await eraseCase(server.ctx, other.id);
  expect(await copyOf(luis, copy)).toBeUndefined();
  expect(await luis.outcome('GET', `/files/${copy.fileKey}`)).toBe('404 not_found');
});

test('an invitation that is declined, withdrawn, readdressed or old serves no longer', async () => {
  const { id, code: first, record } = await inviteSpouse(ana);
  const endings = {
    declined: (code) => luis.post(`/invitations/${code}/decline`, { reason: 'Wrong address' }),
    uninvited: () => ana.delete(`/cases/${id}/invitations?signer=spouse`),
    async invited() {
      for (const email of ['typo@example.org', 'right@example.org'])
        await invite(id, 'spouse', { email });
    },
    async expired() {
      server.clock.advance(15 * DAY);
      await server.runJobs('expired-invitations');
    },
  };
  let code = first;
  for (const [state, end] of Object.entries(endings)) {
    expect(await open(luis, code)).toBe('200');
    await end(code);
    expect(await open(luis, code)).toBe('409 invitation_ended');
    expect(await luis.outcome('GET', `/files/${record.fileKey}`)).toBe('404 not_found');
    expect(await signersOf(id)).toMatchObject([{ state }]);
    ({ code } = await invite(id, 'spouse'));
  }
});
