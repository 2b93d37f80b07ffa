import { inLanguage, signedWording, type Procedure } from '@govproc/core/catalog';
import { useMemo } from 'react';
import { useLanguage } from '@/i18n';
import type { Step } from './steps';
import { useText } from './text';

/** Something that a procedure asks for, with a `rule` that changes when the demand does. */
interface Demand {
  rule: string;
  kind: Step['kind'];
  label?: string;
  /** The field or group that must show for it to matter. */
  key?: string;
}

function demandsOf(procedure: Procedure): Demand[] {
  const { fields, groups = [], requiredDocs, needsLocation, needsSignature } = procedure;
  return [
    ...fields.map(({ hint, section, ...field }): Demand => {
      const { label, group, key } = field;
      return { kind: 'form', label, key: group ?? key, rule: JSON.stringify(field) };
    }),
    ...groups.map(({ hint, ...group }): Demand => {
      return { kind: 'form', label: group.label, key: group.key, rule: JSON.stringify(group) };
    }),
    ...requiredDocs.map(({ key, label, required, mimeTypes, maxMB }): Demand => {
      return { kind: 'documents', label, rule: JSON.stringify([key, required, mimeTypes, maxMB]) };
    }),
    ...(needsLocation ? [{ kind: 'location' as const, rule: 'location' }] : []),
    ...(needsSignature ? [{ kind: 'signature' as const, rule: 'signature' }] : []),
  ];
}

/** A draft is saved at every key, so it keeps a few letters for each demand. */
function digest(text: string): string {
  let hash = 0;
  for (let at = 0; at < text.length; at++)
    hash = (Math.imul(hash, 65599) + text.charCodeAt(at)) | 0;
  return (hash >>> 0).toString(36);
}

/** What a draft records of the procedure as published, so that it can tell what changed since. */
export const askedBy = (procedure: Procedure) =>
  demandsOf(procedure).map(({ rule }) => digest(rule));

/** Changes when the agency changes what a signature on the application covers. */
export const signedTerms = (procedure: Procedure) =>
  digest(JSON.stringify([signedWording(procedure), procedure.signers, procedure.needsIdentity]));

/** The names of what is new or changed since a draft recorded `asked`. */
export function useNews(procedure: Procedure, asked: string[], shows: (key: string) => boolean) {
  const t = useText();
  const language = useLanguage();
  const changed = useMemo(() => {
    const seen = new Set(asked);
    // Drafts from before 0.3.0 hold the rules themselves.
    return demandsOf(procedure).filter(({ rule }) => !seen.has(digest(rule)) && !seen.has(rule));
  }, [procedure, asked]);
  return changed
    .filter(({ key }) => key === undefined || shows(key))
    .map(({ label, kind }) => (label ? inLanguage(procedure, language, label) : t(kind)));
}
