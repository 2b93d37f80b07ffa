import { DEFAULT_MIME_TYPES, type DocRequirement } from '../catalog';
import { LIMITS } from '../limits';
import type { AgencyRequest, Case } from './case';

/** Any request takes files that it did not name, such as what its note asks for. */
export const otherDocuments = (label: string): DocRequirement => ({
  key: 'other_documents',
  label,
  required: false,
  mimeTypes: DEFAULT_MIME_TYPES,
  maxMB: LIMITS.defaultUploadMB,
});

export function whatIsAwaited(request: AgencyRequest | null): Case['awaits'] {
  if (request?.signFileKey || request?.correction) return 'signature';
  return request && !request.answeredAt ? 'response' : null;
}

/** The required documents that have not come. A citizen may answer without them. */
export function missingDocuments({ requestedDocs, sentDocs, answeredAt }: AgencyRequest) {
  if (answeredAt && !sentDocs) return [];
  return requestedDocs.filter(({ key, required }) => required && !sentDocs?.includes(key));
}

/** What an answer can bring: the documents asked for, those that a correction adds, and others. */
export function responseSlots(
  { requestedDocs }: AgencyRequest,
  added: DocRequirement[],
  onFile: { docKey: string }[],
  other: DocRequirement,
): DocRequirement[] {
  const isMissing = (key: string) => !onFile.some(({ docKey }) => docKey === key);
  return [
    // Someone who lacks one document can still send the others, and say why.
    ...requestedDocs.map((slot) => ({ ...slot, required: false })),
    ...added.map((slot) => ({ ...slot, required: slot.required && isMissing(slot.key) })),
    other,
  ];
}
