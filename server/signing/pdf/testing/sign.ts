import { openAuthority } from '../../pki/authority';
import { createAuthority } from '../../pki/create-authority';
import { OID } from '../../pki/oids';
import { issueSigner } from '../../pki/signer-certificate';
import { signDigest, writeMessage } from '../../pki/write-cms';
import { verifyPdf } from '../../verify/verify-pdf';
import { embedSignature, reserveSignature } from '../embed-signature';
import { inspectPdf } from '../inspect-pdf';
import { readPages } from '../pages';
import { signPdf } from '../sign-pdf';
import { openPdf } from '../syntax/open-pdf';
import { Parser } from '../syntax/parser';
import { Revision } from '../syntax/revision';
import { Stream, type Dict, type Ref } from '../syntax/values';
import type { SignRequest } from '../types';

export const agency = { id: 'coban', name: 'Municipalidad de Cobán' };
export const authority = await createAuthority(agency);
/** Has the agency's name, but is not trusted. */
export const impostor = await createAuthority(agency);

export const requestFor = (pdf: Uint8Array, changes: Partial<SignRequest> = {}): SignRequest => ({
  pdf,
  authority,
  agency,
  signer: { kind: 'citizen', name: 'María Ñáñez' },
  code: 'K7M2-9QXD-4HTB',
  verifyUrl: 'https://procedures.example.org/verify?code=K7M29QXD4HTB',
  language: 'en',
  timeZone: 'America/Guatemala',
  ...changes,
});

export async function sign(pdf: Uint8Array, changes: Partial<SignRequest> = {}) {
  const result = await signPdf(requestFor(pdf, changes));
  if (!result.ok) throw new Error(result.message);
  return { ...result, pdf: Buffer.from(result.pdf) };
}

export const inspect = (pdf: Uint8Array, signField?: string) =>
  inspectPdf({ pdf, signField, locale: 'en', roots: authority.chain });

export const verify = (pdf: Uint8Array, roots = authority.chain) => verifyPdf({ pdf, roots });

export const parsed = (source: string) => new Parser(Buffer.from(source)).value() as Dict;
export const streamOf = (data: string, entries = '') =>
  new Stream(parsed(`<<${entries}>>`), Buffer.from(data));

/** Appends an unsigned revision. */
export async function appended(pdf: Uint8Array, change: (revision: Revision) => unknown) {
  const revision = new Revision(await openPdf(pdf));
  change(revision);
  return revision.apply();
}

/** Adds a signature field to the first page. `drawing` fills a unit square, stretched over it. */
export function addField(revision: Revision, entries: string, drawing?: string): Dict {
  const field = parsed(`<</Subtype /Widget /FT /Sig /T (Other) /F 4 /Rect [0 0 0 0] ${entries}>>`);
  if (drawing) {
    const form = revision.add(streamOf(drawing, '/Subtype /Form /BBox [0 0 1 1]'));
    field.set('AP', new Map([['N', form]]));
  }
  const ref = revision.add(field);
  revision.append(revision.editCatalogEntry('AcroForm'), 'Fields', [ref]);
  revision.append(revision.edit(readPages(revision.file)[0]?.ref), 'Annots', [ref]);
  return field;
}

/** Appends a revision under a sound signature of the impostor's. `change` gives it its field. */
export async function signedByStranger(
  pdf: Uint8Array,
  change: (revision: Revision, signature: Ref) => unknown,
) {
  const { issuer, chain } = openAuthority(impostor);
  const claims = { agencyId: agency.id, agencyName: agency.name, name: agency.name, code: 'X' };
  const signer = issueSigner(issuer, { ...claims, kind: 'agency' }, 'en', new Date());
  const revision = new Revision(await openPdf(pdf));
  const signature = reserveSignature(revision, 4000, {});
  change(revision, signature);
  const signed = await embedSignature(revision, signature, async (digest) =>
    writeMessage({ ...signDigest(signer, OID.data, digest), chain }),
  );
  return signed.pdf;
}

/** Certifies a file: 1 allows no change, 2 filling in and signing, 3 also comments. */
export const certified = (pdf: Uint8Array, level: number) =>
  signedByStranger(pdf, (revision, signature) => {
    const transform = `<</TransformMethod /DocMDP /TransformParams <</P ${level} /V /1.2>>>>`;
    revision.edit(signature).set('Reference', [parsed(transform)]);
    revision.editCatalogEntry('Perms').set('DocMDP', signature);
    addField(revision, '').set('V', signature);
  });
