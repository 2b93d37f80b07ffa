import { chooseBox } from '../forms/choose-box';
import { templateValues } from '../forms/template-values';
import { openAuthority } from '../pki/authority';
import { issueRevocationList } from '../pki/issue';
import { digest } from '../pki/keys';
import { OID } from '../pki/oids';
import { MAX_TOKEN_BYTES, requestTimestamp } from '../pki/request-timestamp';
import { issueSigner, plainName, type SignerClaims } from '../pki/signer-certificate';
import { issueTimestamp } from '../pki/timestamp';
import { signDigest, writeMessage } from '../pki/write-cms';
import { checkVerifies } from './check-verifies';
import { embedSignature, reserveSignature } from './embed-signature';
import { fillForm } from './fill/fill-form';
import { lockFields, lockReferences } from './locks';
import { drawMark } from './mark/draw-mark';
import { markText } from './mark/mark-text';
import { placeInBlankSpace } from './mark/place-mark';
import { withSignable, type SignableDocument } from './open-signable';
import { restateMetadata } from './restate';
import { NO_BOX, SEAL_BOX } from './roles';
import { fillSignatureField } from './signature-field';
import { Revision } from './syntax/revision';
import { dateString, dict, Stream, textString } from './syntax/values';
import type { Refusal, Signed, SignRequest } from './types';

/** What a signed message and its built-in timestamp take beside certificates and issuer names. */
const MESSAGE_OVERHEAD = 1200;

function claimsOf({ agency, signer, code }: SignRequest): SignerClaims {
  const agencyName = plainName(agency.name);
  const name = signer.kind === 'citizen' ? plainName(signer.name) : agencyName;
  const confirmedBy = (signer.kind === 'citizen' && signer.confirmedBy) || undefined;
  return { kind: signer.kind, agencyId: agency.id, agencyName, code, name, confirmedBy };
}

/** An empty box is somebody's, so a seal takes none but its own unless it is told to. */
function usualBox({ boxes }: SignableDocument, { signer }: SignRequest) {
  if (signer.kind === 'citizen') return undefined;
  return boxes.some(({ role, field }) => role === SEAL_BOX && !field.signature) ? SEAL_BOX : NO_BOX;
}

function valuesOf({ boxes }: SignableDocument, { values, signerFills }: SignRequest) {
  if (!signerFills) return values ?? {};
  const source = { ...signerFills, form: { fields: [] }, answers: {} };
  return { ...templateValues(signerFills.fills, boxes, source).values, ...values };
}

/** Known before signing, so it goes under the signature and the file ends with no unsigned part. */
function addValidationData(revision: Revision, data: Record<'Certs' | 'CRLs', Buffer[]>) {
  const store = revision.editCatalogEntry('DSS');
  for (const [key, items] of Object.entries(data)) {
    const streams = items.map((der) => revision.add(new Stream(dict(), der)));
    store.set(key, [...revision.file.array(store, key), ...streams]);
  }
}

function declarePades(revision: Revision) {
  const { catalog, trailer } = revision.file;
  if (catalog.has('Extensions')) return;
  const ESIC = dict({ BaseVersion: '1.7', ExtensionLevel: 1 });
  revision.edit(trailer.get('Root')).set('Extensions', dict({ ESIC }));
}

/** Signs a PDF for a citizen, or seals it for an agency, at PAdES level B-LT. */
export function signPdf(request: SignRequest): Promise<Signed | Refusal> {
  return withSignable<Signed>(request.pdf, async (document) => {
    const { timestampService, language, reason } = request;
    const { issuer, timestamping, chain, revocationLists } = openAuthority(request.authority);
    const isFirstSignature = document.signatures === 0;
    const revision = new Revision(document.file, { isFirstSignature });
    const { filled } = fillForm(revision, document, valuesOf(document, request));
    const chosen = await chooseBox(document, request.signField ?? usualBox(document, request));
    const placement = chosen.placement ?? (await placeInBlankSpace(document, revision));
    const lock = lockFields(revision, document, placement.over, [...filled.keys()]);

    // Certificates, timestamps and PDF dates all count whole seconds.
    const now = new Date(Math.floor(Date.now() / 1000) * 1000);
    if (now > issuer.certificate.notAfter) throw new Error('The signing authority has expired.');
    const claims = claimsOf(request);
    const signer = issueSigner(issuer, claims, language, now, request.revocationUrl);
    const certificates = [signer.certificate.der, timestamping.certificate.der, ...chain];
    const size =
      MESSAGE_OVERHEAD +
      Buffer.concat(certificates).length +
      4 * issuer.certificate.subject.length +
      (timestampService ? MAX_TOKEN_BYTES : 0);

    const signature = reserveSignature(revision, size, {
      M: dateString(now),
      Reason: reason ? textString(reason) : undefined,
      Reference: lock && lockReferences(document, lock),
    });
    const text = markText(claims, now, request);
    fillSignatureField(revision, document, placement, {
      signature,
      appearance: drawMark(revision, placement, text, request.verifyUrl),
      description: text.join('. '),
      lock,
    });
    addValidationData(revision, {
      Certs: certificates,
      CRLs: [issueRevocationList(issuer, now), ...revocationLists],
    });
    if (isFirstSignature) {
      declarePades(revision);
      restateMetadata(revision);
    }

    const signed = await embedSignature(revision, signature, async (sha256) => {
      const parts = signDigest(signer, OID.data, sha256);
      const timestampToken = timestampService
        ? await requestTimestamp(timestampService, parts.signature, now)
        : issueTimestamp(timestamping, digest('sha256', parts.signature), now);
      return writeMessage({ ...parts, chain, timestampToken });
    });
    if (request.roots) await checkVerifies(document, signed.pdf, request.roots);
    return {
      ok: true,
      ...signed,
      signedAt: now.toISOString(),
      certificateSerial: signer.certificate.serial.toString('hex'),
      markPage: placement.box ? placement.page.index + 1 : null,
    };
  });
}
