// What the command line needs of this domain. Unlike index.ts, it loads none of the server.
export { readCertificate, readCertificates } from './pki/certificate';
export { unlessInvalid } from './pki/unless-invalid';
export type { Verification, VerifiedSignature } from './verify/types';
export { verifyPdf } from './verify/verify-pdf';
export { procedureFromPdf, type DraftProcedure } from './forms/procedure-from-pdf';
