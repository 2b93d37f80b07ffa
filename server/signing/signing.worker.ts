import { defineTasks } from '../platform/workers';
import type { Application } from './application/write-application';
import { inspectPdf } from './pdf/inspect-pdf';
import { signPdf } from './pdf/sign-pdf';
import { createAuthority } from './pki/create-authority';

export default defineTasks({
  createAuthority,
  inspectPdf: (pdf: Uint8Array) => inspectPdf({ pdf, locale: 'en', roots: [] }),
  signPdf,
  // pdfkit is slow to load, and only applications need it.
  async writeApplication(
    input: Omit<Application, 'applicant'> & { signer: Application['applicant'] },
  ) {
    const { writeApplication } = await import('./application/write-application');
    const written = await writeApplication({ ...input, applicant: input.signer });
    if (!written.ok) throw new Error(written.message);
    return written.pdf;
  },
});
