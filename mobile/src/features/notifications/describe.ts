import type { Notification } from '@govproc/core/notifications';
import { statusText } from '@/i18n';
import { text } from './text';

/** The screen that a notification is about. */
export function pathOf({ kind, caseId }: Notification): string {
  if (kind === 'identity_withdrawn') return '/identity';
  if (!caseId) return '/deletion';
  if (kind === 'signature_voided') return '/documents';
  if (kind === 'signer_answered') return `/case/${caseId}/sign`;
  return kind === 'message' ? `/case/${caseId}/chat` : `/case/${caseId}`;
}

/** A component passes its own translators, so that it follows a change of language. */
export function describe(
  { kind, caseNumber, status }: Notification,
  t = text,
  nameOf = statusText,
) {
  return t(kind, { number: caseNumber ?? '', status: status ? nameOf(status) : '' });
}
