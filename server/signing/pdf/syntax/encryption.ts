import { PDF } from '@libpdf/core';
import { serialize } from './serialize';
import { asBuffer, dict, MalformedPdf, Ref, type Value } from './values';

/** The file opens only with a password or a recipient's key. */
export class LockedPdf extends Error {}

type Convert = (data: Buffer, object: Ref) => Buffer;
type Operation = 'encryptString' | 'encryptStream' | 'decryptString' | 'decryptStream';

export interface Encryption extends Record<Operation, Convert> {
  allowsSigning: boolean;
  allowsNewPages: boolean;
}

/**
 * libpdf gives out its security handler only for a document that it has loaded, and forgets the
 * encryption of one that it had to repair. So it gets an empty document with the same settings.
 */
function emptyDocument(settings: Value, fileId: Buffer): Buffer {
  const body = '%PDF-1.7\n1 0 obj<</Type/Catalog>>endobj\n';
  const trailer = dict({ Size: 2, Root: new Ref(1), Encrypt: settings, ID: [fileId, fileId] });
  const table = 'xref\n1 1\n0000000009 00000 n \n';
  return Buffer.from(`${body}${table}trailer${serialize(trailer)}\nstartxref\n${body.length}\n`);
}

/** Opens a file that has only an owner's password, as any reader does without asking. */
export async function openEncryption(settings: Value, fileId: Buffer): Promise<Encryption> {
  const loaded = await PDF.load(emptyDocument(settings, fileId)).catch(() => undefined);
  const handler = loaded?.context.info.securityHandler;
  if (!handler?.isAuthenticated) throw new LockedPdf();

  const convert =
    (operation: Operation): Convert =>
    (data, { number, generation }) => {
      try {
        return asBuffer(handler[operation](Uint8Array.from(data), number, generation));
      } catch (cause) {
        // Some writers leave the odd string unencrypted.
        if (operation === 'decryptString') return data;
        throw new MalformedPdf(`Object ${number} cannot be decrypted`, { cause });
      }
    };
  const { hasOwnerAccess, permissions, revision } = handler;
  // Revision 2 has only the broad permissions; the bits of the narrow ones mean nothing there.
  const allows = (broad: boolean, narrow: boolean) =>
    hasOwnerAccess || broad || (revision > 2 && narrow);
  return {
    encryptString: convert('encryptString'),
    encryptStream: convert('encryptStream'),
    decryptString: convert('decryptString'),
    decryptStream: convert('decryptStream'),
    allowsSigning: allows(permissions.annotate, permissions.fillForms),
    allowsNewPages: allows(permissions.modify, permissions.assemble),
  };
}
