import type { CaseDetail } from '@govproc/core/cases';
import { lazyPart } from '@/components/layout';

const SignatureCards = lazyPart(async () => (await import('./parts')).SignatureCards);

/** Most cases have nothing to do with signing, and load none of its code. */
export function CaseSignatures({ detail }: { detail: CaseDetail }) {
  const involved =
    detail.request?.signFileKey || detail.attachments.some(({ role }) => role === 'signed');
  return involved ? <SignatureCards detail={detail} /> : null;
}
