import { defineTasks } from '../platform/workers';
import type { Application } from './application/write-application';
import { inspectPdf } from './pdf/inspect-pdf';
import { signPdf } from './pdf/sign-pdf';
import { createAuthority } from './pki/create-authority';

export default defineTasks({
  createAuthority,
  inspectPdf,
  signPdf,
  // pdfkit is slow to load, and only applications need it.
  writeApplication: async (application: Application) =>
    (await import('./application/write-application')).writeApplication(application),
});
