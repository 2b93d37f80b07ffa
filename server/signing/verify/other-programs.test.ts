import { describe, expect, it } from 'vitest';
import { runCli } from '../../testing/cli';
import { requireTool } from '../../testing/tools';
import { AWKWARD_PDFS } from '../pdf/testing/awkward-pdfs';
import { makeEncrypted, makeForm, makePdf, replaced, stream } from '../pdf/testing/make-pdf';
import { authority, certified, impostor, sign, verify } from '../pdf/testing/sign';
import { valuesIn } from '../pdf/testing/values';
import { lastSignature, workbench } from '../pki/testing/workbench';

const { folder, run, read, write } = workbench();
const signTwice = async (pdf: Uint8Array) =>
  (await sign((await sign(pdf)).pdf, { signer: { kind: 'agency' } })).pdf;

const { pdf: signed } = await sign(makePdf());
const encrypted = await makeEncrypted({ pdfVersion: '1.7' });
write('signed.pdf', signed);
write('root.pem', authority.chain.join(''));
write('other-root.pem', impostor.chain.join(''));

describe('govproc verify', () => {
  const govproc = (line: string) => runCli(['verify', ...line.split(' ')], {}, folder);

  it('prints JSON and exits 0 for a valid file', async () => {
    const { status, stdout } = await govproc('signed.pdf --ca other-root.pem --ca root.pem --json');
    expect([status, JSON.parse(stdout)]).toEqual([
      0,
      { ...(await verify(signed)), standing: null },
    ]);
  });

  it('says that it cannot know whether a valid file still holds', async () => {
    expect((await govproc('signed.pdf --ca root.pem')).stdout).toMatch(/cannot know.*revoked/);
  });

  it('explains a changed file and exits 1', async () => {
    write('changed.pdf', replaced(signed, 'owe 100', 'owe 900'));
    const { status, stdout } = await govproc('changed.pdf --ca root.pem');
    expect(status).toBe(1);
    expect(stdout).toMatch(/changed after it was signed.*María Ñáñez.*only declared/s);
  });

  it('names a root file that is no certificate', async () => {
    expect(await govproc('signed.pdf --ca signed.pdf')).toMatchObject({
      status: 1,
      stderr: 'error: signed.pdf holds no readable certificate.\n',
    });
  });
});

describe.skipIf(!requireTool('pdfsig'))('pdfsig', () => {
  it.each(Object.entries({ ...AWKWARD_PDFS, 'an owner password': encrypted }))(
    'accepts both signatures of a file with %s',
    async (_, pdf) => {
      write('twice.pdf', await signTwice(pdf));
      expect(run('pdfsig -nocert twice.pdf')).toMatch(
        /\(self-declared name\).*Signature is Valid.*\(agency seal\).*- Total document signed.*Signature is Valid/s,
      );
    },
  );
});

it.skipIf(!requireTool('openssl'))(
  'openssl accepts the signature, its chain and its timestamp',
  async () => {
    const { contents, signedBytes, signature, timestampToken } = await lastSignature(signed);
    Object.entries({ contents, signedBytes, signature, timestampToken }).forEach(([name, data]) =>
      write(name, data!),
    );
    expect(
      run(
        'openssl cms -verify -cades -binary -inform DER -in contents -content signedBytes -out copy -CAfile root.pem -x509_strict',
      ),
    ).toContain('Verification successful');
    expect(
      run('openssl ts -verify -token_in -in timestampToken -data signature -CAfile root.pem'),
    ).toContain('Verification: OK');
  },
);

describe.skipIf(!requireTool('pyhanko') || !requireTool('openssl'))('pyHanko', () => {
  function validate(pdf: Uint8Array, options = '') {
    write('check.pdf', pdf);
    const trust = '--trust-replace --trust root.pem --trust other-root.pem';
    return run(`pyhanko sign validate --pretty-print ${trust} ${options}check.pdf`).match(
      /judged \w+/g,
    );
  }
  const BOTH_VALID = ['judged VALID', 'judged VALID'];

  it.each(['hybrid cross-references', 'a signature field and an answer'])(
    'validates both signatures from the embedded data alone, in a file with %s',
    async (kind) => {
      const pdf = await signTwice(AWKWARD_PDFS[kind]!);
      expect(validate(pdf, '--ltv-profile pades --force-revinfo ')).toEqual(BOTH_VALID);
    },
  );

  it('validates a later fill of a form with dotted and repeated names, tags and old metadata', async () => {
    const box = (name, top) => `/T (${name}) /FT /Tx /Rect [72 ${top} 200 ${top + 16}]`;
    const form = makeForm(
      [box('a.town', 600), box('a.town', 570), box('a', 540), `${box('No.', 510)} /StructParent 0`],
      {
        catalog: '/Metadata 20 0 R /StructTreeRoot <</K [21 0 R 22 0 R]>>',
        objects: {
          20: stream('<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"></rdf:RDF>'),
          21: '<</S /Form /K <</Type /OBJR /Obj 13 0 R>>>>',
          22: '<</S /Form /K [<</Type /OBJR /Obj 13 0 R>>]>>',
        },
      },
    );
    const first = await sign(form, { values: { 'a.town': 'Cobán', a_3: 'x' } });
    const { pdf } = await sign(first.pdf, { signer: { kind: 'agency' }, values: { 'No.': '7' } });
    expect(await valuesIn(pdf)).toEqual({ 'a.town': 'Cobán', a_3: 'x', 'No.': '7' });
    expect((await verify(pdf)).verdict).toBe('intact');
    expect(validate(pdf, '--no-revocation-check ')).toEqual(BOTH_VALID);
  });

  it('finds a certification still in force after our signature', async () => {
    expect(validate((await sign(await certified(makePdf(), 2))).pdf)).toEqual(BOTH_VALID);
  });

  it('can add its own visible signature without voiding ours', async () => {
    run(
      'openssl req -x509 -nodes -newkey rsa:2048 -subj /CN=Notary -keyout notary.key -out notary.pem',
    );
    run(
      'pyhanko sign addsig --field 1/72,300,272,360/Notary pemder --key notary.key --cert notary.pem --no-pass signed.pdf both.pdf',
    );
    expect(await verify(read('both.pdf'))).toMatchObject({
      valid: true,
      signatures: [{ status: 'intact' }, { status: 'unknown_signer', signerName: 'Notary' }],
    });
  });
});
