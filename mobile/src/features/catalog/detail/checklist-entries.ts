import type { DocRequirement, Procedure } from '@govproc/core/catalog';

export interface Entry {
  /** Survives a republished catalog, so that a tick stays on its own line. */
  key: string;
  label: string;
  isHeading?: boolean;
  document?: DocRequirement;
}

const KEY_LENGTH = 200;

const isHeading = (line: string) => line.endsWith(':');

/** The declared documents, then the free-text requirements under their headings. */
export function checklistEntries(
  { requiredDocs, requirements }: Pick<Procedure, 'requiredDocs' | 'requirements'>,
  othersHeading: string,
): Entry[] {
  const documents = requiredDocs.map((document) => ({
    key: `document:${document.key}`,
    label: document.label,
    document,
  }));

  // The same paper is often listed again for another kind of applicant.
  const seen = new Map<string, number>();
  const lines = requirements.map((label, index) => {
    const text = label.slice(0, KEY_LENGTH);
    seen.set(text, (seen.get(text) ?? 0) + 1);
    const leadsOn = isHeading(label) && index < requirements.length - 1;
    return { key: `line:${seen.get(text)}:${text}`, label, isHeading: leadsOn };
  });

  const needsDivider = documents.length > 0 && lines[0]?.isHeading === false;
  const divider = needsDivider ? [{ key: 'others', label: othersHeading, isHeading: true }] : [];
  return [...documents, ...divider, ...lines];
}

/** Optional documents can be ticked, but nobody needs them to be ready. */
export const isNeeded = (entry: Entry) => !entry.isHeading && entry.document?.required !== false;
