import type { ProcedureContent } from '@govproc/core/catalog';

/**
 * How a row that does not say starts. With nothing to fill in, attach, sign or book, filing it in
 * the app would give a case number for an empty request.
 */
export function defaultStart(procedure: ProcedureContent): ProcedureContent['start'] {
  const { fields, requiredDocs, template, needsSignature, needsAppointment } = procedure;
  const asks = fields.length + requiredDocs.length > 0 || template;
  if (
    asks ||
    needsSignature ||
    needsAppointment ||
    procedure.needsLocation ||
    procedure.needsChat
  ) {
    return undefined;
  }
  return procedure.url && procedure.mode !== 'in_person' ? 'link' : 'none';
}
