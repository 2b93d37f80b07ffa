import { LIMITS } from '../limits';
import type { DocRequirement, ProcedureContent } from './procedure';

export const DEFAULT_MIME_TYPES = ['application/pdf', 'image/jpeg', 'image/png'];

/** Guests cannot sign, chat or prove who they are, so needing that overrides `guestAllowed`. */
export function guestMayFile(
  procedure: Pick<
    ProcedureContent,
    'guestAllowed' | 'needsSignature' | 'needsChat' | 'needsIdentity'
  >,
): boolean {
  const { guestAllowed, needsSignature, needsChat, needsIdentity } = procedure;
  return guestAllowed && !needsSignature && !needsChat && !needsIdentity;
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

export const mostFiles = ({ maxFiles }: DocRequirement) => maxFiles ?? LIMITS.filesPerDocument;

/** What the application shows of a procedure. A new description or keyword voids no signature. */
export function signedWording(procedure: ProcedureContent) {
  const { name, fields, groups, requiredDocs, declaration, template, translations } = procedure;
  const documents = requiredDocs.map(({ key, label }) => [key, label]);
  return [name, fields, groups, documents, declaration, template, translations];
}
