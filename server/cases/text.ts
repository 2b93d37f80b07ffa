import { mostFiles, type DocRequirement as Slot, type Procedure } from '@govproc/core/catalog';
import type { Language } from '@govproc/core/language';
import type { CaseRow } from './tables';

const en = {
  documentRequired: ({ label }: Slot) => `${label} is required`,
  tooManyFiles: (slot: Slot) => `${slot.label} takes ${mostFiles(slot)} files at most`,
  tooFewFiles: ({ label, minFiles }: Slot) => `${label} needs ${minFiles} files at least`,
  wrongType: ({ label, mimeTypes }: Slot) => `${label} must be of type ${mimeTypes.join(', ')}`,
  tooLarge: ({ label, maxMB }: Slot) => `${label} may be ${maxMB} MB at most`,
  flawed: {
    cut_short: ({ label }: Slot) => `${label}: the PDF is damaged, as its end is missing`,
    locked: ({ label }: Slot) => `${label}: the PDF needs a password. Send a copy without one`,
  },
  notAskedFor: 'The agency does not ask for this document',
  uploadAgain: 'Upload this file again',
  notOpen: {
    not_yet: ({ opensOn }: Procedure) => `This procedure opens on ${opensOn}`,
    closed: ({ closesOn }: Procedure) => `This procedure closed on ${closesOn}`,
    elsewhere: () => 'This procedure is not filed in the app',
  },
  locationRequired: 'This procedure must record your location',
  otherDocuments: 'Other documents',
  notToCorrect: 'The agency did not ask to correct this answer',
  emptyResponse: 'Write an answer or attach a document',
  codeMail: (agencyName: string, { procedureName, number, trackingCode }: CaseRow) => ({
    subject: `Your tracking code for case ${number}`,
    text: `${agencyName} has received your case ${number}: ${procedureName}.\n\nYour tracking code is:\n\n${trackingCode}\n\nType it under Track in the app to see how your case is going.\n`,
  }),
};

const es: typeof en = {
  documentRequired: ({ label }) => `Falta adjuntar: ${label}`,
  tooManyFiles: (slot) => `${slot.label} admite ${mostFiles(slot)} archivos como máximo`,
  tooFewFiles: ({ label, minFiles }) => `${label} necesita ${minFiles} archivos como mínimo`,
  wrongType: ({ label, mimeTypes }) => `${label} debe ser de tipo ${mimeTypes.join(', ')}`,
  tooLarge: ({ label, maxMB }) => `${label} puede ocupar ${maxMB} MB como máximo`,
  flawed: {
    cut_short: ({ label }) => `${label}: el PDF está dañado, pues le falta el final`,
    locked: ({ label }) => `${label}: el PDF pide contraseña. Envíe una copia sin ella`,
  },
  notAskedFor: 'El organismo no pide este documento',
  uploadAgain: 'Vuelva a subir este archivo',
  notOpen: {
    not_yet: ({ opensOn }) => `Este trámite abre el ${opensOn}`,
    closed: ({ closesOn }) => `Este trámite cerró el ${closesOn}`,
    elsewhere: () => 'Este trámite no se presenta en la aplicación',
  },
  locationRequired: 'Este trámite debe registrar su ubicación',
  otherDocuments: 'Otros documentos',
  notToCorrect: 'El organismo no pidió corregir esta respuesta',
  emptyResponse: 'Escriba una respuesta o adjunte un documento',
  codeMail: (agencyName, { procedureName, number, trackingCode }) => ({
    subject: `Su código de seguimiento del caso ${number}`,
    text: `${agencyName} recibió su caso ${number}: ${procedureName}.\n\nSu código de seguimiento es:\n\n${trackingCode}\n\nEscríbalo en la aplicación para ver cómo avanza su trámite.\n`,
  }),
};

export const TEXT: Record<Language, typeof en> = { en, es };
