import { defineTasks, handOver } from '../platform/workers';
import type { Application } from './application/write-application';
import { inspectPdf } from './pdf/inspect-pdf';
import { signPdf } from './pdf/sign-pdf';
import type { SignRequest } from './pdf/types';
import { createAuthority } from './pki/create-authority';

export default defineTasks({
  createAuthority,
  inspectPdf,
  async signPdf(request: SignRequest) {
    const signed = await signPdf(request);
    if (signed.ok) handOver(signed.pdf);
    return signed;
  },
  // pdfkit is slow to load, and only applications need it.
  writeApplication: async (application: Application) =>
    (await import('./application/write-application')).writeApplication(application),
});
