import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { fileForm, startTestServer } from '../../testing';
import { ADMIN_KEY } from '../../testing/actors';
import { runCli } from '../../testing/cli';
import { requireTool } from '../../testing/tools';
import { makePdf } from '../pdf/testing/make-pdf';
import { sign } from '../pdf/testing/sign';
import { createAuthority } from '../pki/create-authority';
import { consentTo, issuePermit, requestSignature, signCase } from '../testing/scenes';
import { currentAuthority } from './authorities';

const SECRET = 'the-first-secret-of-this-test-server';
const OTHER_SECRET = 'another-secret-altogether-for-this-test';

let server, agency, citizen;
beforeEach(async () => {
  server = await startTestServer({ env: { KEYS_SECRET: SECRET, LOG_LEVEL: 'silent' } });
  agency = await server.agency();
  citizen = await server.citizen(agency);
});
afterEach(() => server.stop());

async function roots() {
  const { bytes } = await server.anonymous.send('GET', `/certificates?agency=${agency.id}`);
  return bytes.toString().match(/-+BEGIN[^]+?END CERTIFICATE-+\n/g);
}

async function signSomething() {
  const { id } = await requestSignature(agency, citizen);
  return citizen.download((await signCase(citizen, id)).fileKey);
}

async function issuerOf(pdf) {
  const { valid, signatures } = await server.anonymous.post('/verify', fileForm(pdf));
  return valid && signatures[0].issuerName;
}

const storedKeys = () => server.ctx.db.selectFrom('signing_authorities').selectAll().execute();
const rotate = () => server.admin.outcome('POST', `/admin/agencies/${agency.id}/authority`, {});

test('keys are made on first use, for each agency, and stored encrypted', async () => {
  expect(await storedKeys()).toEqual([]);
  const other = await server.agency();
  await server.anonymous.with({ 'x-agency-id': other.id }).send('GET', '/certificates');
  expect(await roots()).toHaveLength(1);
  expect(await storedKeys()).toHaveLength(2);

  const { privateKey, timestamping } = await currentAuthority(server.ctx, agency);
  const stored = JSON.stringify(await storedKeys());
  for (const pem of [privateKey, timestamping.privateKey])
    expect(stored).not.toContain(pem.split('\n')[1]);
});

test('a wrong secret stops the start and makes no new keys; the previous one lets it change', async () => {
  const before = await roots();
  const env = { KEYS_SECRET: OTHER_SECRET };
  await expect(server.restart({ env })).rejects.toThrow(/^KEYS_SECRET: It does not open/);
  await server.restart({ env: { ...env, KEYS_SECRET_PREVIOUS: SECRET } });
  await expect(server.restart()).rejects.toThrow(/^KEYS_SECRET/);
  await server.restart({ env });
  expect(await issuerOf(await signSomething())).toBe('Riverside Council signing authority');
  expect(await roots()).toEqual(before);
});

test('rotation retires the old keys, and old files still verify', async () => {
  const old = await signSomething();
  const before = await roots();
  expect(await rotate()).toBe('200');
  expect((await roots()).slice(1)).toEqual(before);
  expect((await storedKeys()).filter(({ encryptedKeys }) => encryptedKeys)).toHaveLength(1);
  for (const pdf of [old, await signSomething()]) expect(await issuerOf(pdf)).toBeTruthy();
});

test('under a stolen key, only the files that were recorded before its date verify', async () => {
  const verify = (pdf) => server.anonymous.post('/verify', fileForm(pdf));
  const distrust = (body) =>
    server.admin.outcome('POST', `/admin/agencies/${agency.id}/distrust`, body);
  const early = await signSomething();
  const [{ signedAt, verificationCode: code }] = (await verify(early)).signatures;
  const stolen = await currentAuthority(server.ctx, agency);
  const forged = await sign(makePdf(), { authority: stolen, code });
  const countersigned = await sign(early, { authority: stolen, code });
  const from = new Date(Date.parse(signedAt) + 1000);
  await setTimeout(from - Date.now() + 5);
  const late = await signSomething();
  const lateCode = (await verify(late)).signatures[0].verificationCode;
  expect((await verify(forged.pdf)).valid).toBe(true);

  expect(await distrust({ from: '2999-01-01' })).toBe('422 invalid');
  expect(await distrust({ from, fingerprint: 'other' })).toBe('404 not_found');
  expect([await distrust({ from }), await distrust({ from })]).toEqual([
    '200',
    '409 already_distrusted',
  ]);

  expect(await verify(early)).toMatchObject({ valid: true, standing: 'current' });
  for (const pdf of [forged.pdf, countersigned.pdf, late]) {
    const { valid, signatures } = await verify(pdf);
    expect([valid, signatures.at(-1).problem]).toEqual([false, expect.stringContaining('stolen')]);
  }
  expect(await server.anonymous.post('/verify/code', { code: lateCode })).toMatchObject({
    valid: false,
  });
  expect(await roots()).not.toContain(stolen.chain[0]);
  expect((await verify(await signSomething())).valid).toBe(true);
});

test.skipIf(!requireTool('pyhanko'))(
  'pyHanko fetches the list, and rejects a revoked seal, also after a rotation',
  async () => {
    const [kept, revoked] = [
      await issuePermit(agency, citizen),
      await issuePermit(agency, citizen),
    ];
    await agency.post(`/office/documents/${revoked.verificationCode}/revoke`, {
      reason: 'Issued in error',
    });
    await rotate();
    const root = join(server.dataDir, 'roots.pem');
    await writeFile(root, (await roots()).at(-1));
    const judge = async ({ fileKey }) => {
      const path = join(server.dataDir, `${fileKey}.pdf`);
      await writeFile(path, await citizen.download(fileKey));
      const options = ['--trust-replace', '--trust', root];
      const { stdout } = await promisify(execFile)('pyhanko', [
        'sign',
        'validate',
        ...options,
        path,
      ]).catch((error) => error);
      return stdout;
    };
    expect(await Promise.all([judge(kept), judge(revoked)])).toEqual([
      expect.stringContaining('INTACT:TRUSTED,'),
      expect.stringContaining('INTACT:REVOKED'),
    ]);
  },
);

test('the operator distrusts a key from the command line, and then sees its successor', async () => {
  const govproc = (...words) =>
    runCli(['agency', ...words, '--url', server.url, '--key', ADMIN_KEY, '--json']);
  await govproc('distrust-signing-key', agency.id, '--from', '2026-03-01');
  expect(JSON.parse((await govproc('signing-keys', agency.id)).stdout).items).toMatchObject([
    { distrustedFrom: null },
    { distrustedFrom: '2026-03-01T00:00:00.000Z' },
  ]);
});

test('the operator’s authority signs while it is set, and is trusted afterwards', async () => {
  const [own, stranger] = await Promise.all(
    ['State', 'Stranger'].map((name) => createAuthority({ id: 'state', name })),
  );
  const env = {
    SIGNING_CERT_FILE: join(server.dataDir, 'ca.pem'),
    SIGNING_KEY_FILE: join(server.dataDir, 'ca.key'),
  };
  await expect(server.restart({ env })).rejects.toThrow('SIGNING_CERT_FILE: There is no such file');
  await writeFile(env.SIGNING_CERT_FILE, own.chain.join(''));
  await writeFile(env.SIGNING_KEY_FILE, stranger.privateKey);
  await expect(server.restart({ env })).rejects.toThrow(/belongs to its private key/);

  await writeFile(env.SIGNING_KEY_FILE, own.privateKey);
  await server.restart({ env });
  const signed = await signSomething();
  expect((await roots()).map((pem) => pem.trim())).toEqual([own.chain[0].trim()]);
  expect(await storedKeys()).toMatchObject([{ encryptedKeys: null }]);
  expect(await rotate()).toBe('409 operator_authority');

  await server.restart();
  expect(await issuerOf(signed)).toBe('State signing authority');
});

test('while the operator’s timestamp service fails, nothing is signed or issued without it', async () => {
  const asked = [];
  const service = createServer((request, response) => {
    asked.push(request.headers['content-type']);
    response.writeHead(500, { connection: 'close' }).end();
  }).listen(0, '127.0.0.1');
  onTestFinished(() => void service.close());
  await once(service, 'listening');
  await server.restart({ env: { TIMESTAMP_URL: `http://127.0.0.1:${service.address().port}` } });

  const { id, fileKey } = await requestSignature(agency, citizen);
  const consent = await consentTo(citizen, id);
  expect(await citizen.outcome('POST', `/cases/${id}/sign`, consent)).toBe('503 unavailable');
  await expect(agency.move(id, 'in_review', { resultFileKeys: [fileKey] })).rejects.toThrow(
    /503.*timestamp service/,
  );
  expect(asked).toEqual(['application/timestamp-query', 'application/timestamp-query']);

  await server.restart();
  expect(await citizen.outcome('POST', `/cases/${id}/sign`, consent)).toBe('200');
});
