import { defineTasks } from '../platform/workers';
import type { Application } from './application/write-application';
import { checkTemplate } from './forms/check-template';
import { inspectPdf } from './pdf/inspect-pdf';
import { signPdf } from './pdf/sign-pdf';
import type { FillRequest } from './pdf/types';
import { createAuthority } from './pki/create-authority';
import { writeRevocationList } from './pki/revocation-list';

export default defineTasks({
  checkTemplate,
  createAuthority,
  inspectPdf,
  signPdf,
  writeRevocationList,
  // pdfkit is slow to load, and only these two need it.
  fillPdf: async (request: FillRequest) => (await import('./forms/fill-pdf')).fillPdf(request),
  writeApplication: async (application: Application) =>
    (await import('./application/write-application')).writeApplication(application),
});
