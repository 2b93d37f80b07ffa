import type { Procedure } from '@govproc/core/catalog';
import { documentSlots } from '@govproc/core/catalog';
import { formPages, type FieldDef } from '@govproc/core/forms';

export interface Step {
  /** Stays the same when other steps come or go, so a draft reopens where it was left. */
  id: string;
  kind: 'form' | 'documents' | 'location' | 'signature' | 'review';
  title?: string;
  fields: FieldDef[];
}

const plain = (kind: Step['kind']): Step => ({ id: kind, kind, fields: [] });

export function stepsOf(procedure: Procedure): Step[] {
  return [
    ...formPages(procedure.fields).map((page): Step => ({
      id: `form:${page.fields[0]?.key}`,
      kind: 'form',
      ...page,
    })),
    ...(documentSlots(procedure).length > 0 ? [plain('documents')] : []),
    ...(procedure.needsLocation ? [plain('location')] : []),
    ...(procedure.needsSignature ? [plain('signature')] : []),
    plain('review'),
  ];
}

/** Each thing that a procedure asks for, with a `rule` that changes when the demand does. */
export function demandsOf(
  procedure: Procedure,
): { rule: string; label?: string; kind: Step['kind'] }[] {
  const { fields, requiredDocs, needsLocation, needsSignature } = procedure;
  return [
    ...fields.map(({ hint, section, ...field }) => ({
      kind: 'form' as const,
      label: field.label,
      rule: JSON.stringify(field),
    })),
    ...requiredDocs.map(({ key, label, required, mimeTypes, maxMB }) => ({
      kind: 'documents' as const,
      label,
      rule: JSON.stringify([key, required, mimeTypes, maxMB]),
    })),
    ...(needsLocation ? [{ kind: 'location' as const, rule: 'location' }] : []),
    ...(needsSignature ? [{ kind: 'signature' as const, rule: 'signature' }] : []),
  ];
}
