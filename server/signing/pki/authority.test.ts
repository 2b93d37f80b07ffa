import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { requireTool } from '../../testing/tools';
import { makePdf } from '../pdf/testing/make-pdf';
import { agency, authority, impostor, sign, verify } from '../pdf/testing/sign';
import { loadAuthority } from './load-authority';
import { lastSignature, workbench } from './testing/workbench';

const YEAR = 366 * 86_400_000;
afterEach(() => void vi.useRealTimers());

it('says in a citizen’s certificate that the name is declared, whatever the name', async () => {
  const name = `${agency.name} (agency seal)\u202e\n`;
  const { pdf } = await sign(makePdf(), { signer: { kind: 'citizen', name } });
  expect((await lastSignature(pdf)).signer.x509.subject.split('\n')).toEqual([
    'OU=Citizen signature: name declared by the signer',
    `CN=${agency.name} (agency seal) (self-declared name)`,
  ]);
});

it('still verifies old files once the authority has expired, but signs no more', async () => {
  const { pdf } = await sign(makePdf());
  vi.setSystemTime(Date.now() + 40 * YEAR);
  expect((await verify(pdf)).valid).toBe(true);
  await expect(sign(makePdf())).rejects.toThrow('expired');
  await expect(loadAuthority({ ...authority, certificates: authority.chain[0]! })).rejects.toThrow(
    'expired',
  );
});

it.each([
  [authority.chain[0], 'not a key', 'not PEM'],
  [authority.chain[0], impostor.privateKey, 'none of its certificates'],
  [authority.timestamping.certificate, authority.timestamping.privateKey, 'CA:TRUE'],
])(
  'says what is wrong with an operator’s files (%#)',
  async (certificates, privateKey, problem) => {
    await expect(loadAuthority({ certificates: certificates!, privateKey })).rejects.toThrow(
      problem,
    );
  },
);

describe.skipIf(!requireTool('openssl'))('an operator’s own hierarchy', () => {
  const { run, read, write } = workbench();
  const pem = (...names: string[]) => names.map((name) => read(name).toString()).join('');

  beforeAll(() => {
    const issue = (name: string, options: string) =>
      run(
        `openssl req -x509 -config empty.cnf -subj /CN=${name} -keyout ${name}.key -out ${name}.pem ${options}`,
      );
    const curve = '-nodes -newkey ec -pkeyopt ec_paramgen_curve:P-384';
    const isAuthority = '-addext basicConstraints=critical,CA:TRUE';
    const underRoot = '-CA root.pem -CAkey root.key';
    write('empty.cnf', '[req]\ndistinguished_name=name\n[name]\n');
    issue('root', `${curve} ${isAuthority}`);
    issue('issuer', `-newkey rsa:2048 -passout pass:secret ${underRoot} ${isAuthority}`);
    issue('clock', `${curve} ${underRoot} -addext extendedKeyUsage=critical,timeStamping`);
    write('serial', '01');
    write(
      'tsa.cnf',
      '[tsa]\ndefault_tsa=unit\n[unit]\nserial=serial\nsigner_cert=clock.pem\nsigner_key=clock.key\n' +
        'signer_digest=sha384\ndefault_policy=1.2.3\ndigests=sha256\n',
    );
  });

  function stamp(query: Buffer) {
    write('query', query);
    run('openssl ts -reply -config tsa.cnf -queryfile query -out reply');
    return read('reply');
  }

  async function signThrough(answer: (query: Buffer) => Buffer, credentials = 'ana:p%40ss@') {
    const server = createServer(async (request, response) => {
      const isAllowed = request.headers.authorization === `Basic ${btoa('ana:p@ss')}`;
      const reply = answer(await buffer(request));
      response.writeHead(isAllowed ? 200 : 401, { connection: 'close' }).end(reply);
    }).listen(0, '127.0.0.1');
    onTestFinished(() => void server.close());
    await once(server, 'listening');
    const url = `http://${credentials}127.0.0.1:${(server.address() as AddressInfo).port}`;
    return sign(makePdf(), { timestampService: { url } });
  }

  it('signs under an RSA issuer with a passphrase, given the chain in any order', async () => {
    const key = { privateKey: pem('issuer.key'), passphrase: 'secret' };
    await expect(loadAuthority({ ...key, certificates: pem('issuer.pem') })).rejects.toThrow(
      'up to the root',
    );
    const certificates = pem('root.pem', 'issuer.pem').replaceAll('\n', '\r\n');
    const own = await loadAuthority({ ...key, certificates });
    const { pdf } = await sign(makePdf(), { authority: own });
    expect(own.chain).toEqual([pem('issuer.pem'), pem('root.pem')]);
    expect(await verify(pdf, [pem('root.pem')])).toMatchObject({
      valid: true,
      signatures: [{ kind: 'citizen', agencyId: agency.id, issuerName: 'issuer' }],
    });
    write('signer.pem', (await lastSignature(pdf)).signer.x509.toString());
    expect(run('openssl verify -CAfile root.pem -untrusted issuer.pem signer.pem')).toContain('OK');
  });

  it('embeds the timestamp of their RFC 3161 service', async () => {
    const { pdf } = await signThrough(stamp);
    expect(read('reply').includes((await lastSignature(pdf)).timestampToken!)).toBe(true);
    expect(await verify(pdf)).toMatchObject({ valid: true, signatures: [{ timestamped: true }] });
  });

  it('signs nothing when that service refuses, replays or has the wrong time', async () => {
    await expect(signThrough(stamp, '')).rejects.toThrow(
      'The timestamp service answered with HTTP status 401',
    );
    await expect(signThrough(() => read('reply'))).rejects.toThrow('invalid timestamp');
    await expect(signThrough(() => Buffer.from('<html>'))).rejects.toThrow('granted no timestamp');
    await expect(signThrough(() => Buffer.alloc(20_000))).rejects.toThrow('more than');
    vi.setSystemTime(Date.now() + 3_600_000);
    await expect(signThrough(stamp)).rejects.toThrow('clock');
  });
});
