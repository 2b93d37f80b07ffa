import { LIMITS } from '../limits';
import type { DocRequirement, ProcedureContent } from './procedure';

export const DEFAULT_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

/** Guests can neither sign nor chat, so needing either overrides `guestAllowed`. */
export function guestMayFile(
  procedure: Pick<ProcedureContent, 'guestAllowed' | 'needsSignature' | 'needsChat'>,
): boolean {
  return procedure.guestAllowed && !procedure.needsSignature && !procedure.needsChat;
}

export const SUPPORTING_DOC_KEY = 'supporting';

/**
 * The slots that take files: the declared documents, plus one optional slot for whatever the
 * free-text requirements ask for.
 */
export function documentSlots({
  requiredDocs,
  requirements,
}: Pick<ProcedureContent, 'requiredDocs' | 'requirements'>): DocRequirement[] {
  if (requirements.length === 0 || requiredDocs.some(({ key }) => key === SUPPORTING_DOC_KEY)) {
    return requiredDocs;
  }
  return [
    ...requiredDocs,
    {
      key: SUPPORTING_DOC_KEY,
      label: 'Supporting documents',
      mimeTypes: DEFAULT_MIME_TYPES,
      maxMB: LIMITS.defaultUploadMB,
      required: false,
    },
  ];
}
