import { acceptsType } from '@govproc/core/cases';
import { mostFiles, type DocRequirement } from '@govproc/core/catalog';
import type { Language } from '@govproc/core/language';
import { MB } from '@govproc/core/limits';
import type { Caller } from '../access';
import type { AgencyRow } from '../agencies';
import { fileMissing, findAttachable, type FileRow } from '../files';
import type { Context } from '../platform';
import type { NewAttachment } from './attachments';
import { TEXT } from './text';

/** Who acts, at which agency, and the language of the messages they get. */
export interface Citizen {
  agency: AgencyRow;
  caller: Caller;
  language: Language;
}

function slotProblem(slot: DocRequirement, files: FileRow[], language: Language) {
  const text = TEXT[language];
  if (files.length === 0) return slot.required ? text.documentRequired(slot) : undefined;
  if (files.length < (slot.minFiles ?? 0)) return text.tooFewFiles(slot);
  if (files.length > mostFiles(slot)) return text.tooManyFiles(slot);
  if (!files.every(({ mime }) => acceptsType(slot.mimeTypes, mime))) return text.wrongType(slot);
  const flaw = files.find((file) => file.flaw)?.flaw;
  if (flaw) return text.flawed[flaw](slot);
  const tooLarge = files.some(({ receivedBytes }) => receivedBytes > slot.maxMB * MB);
  return tooLarge ? text.tooLarge(slot) : undefined;
}

/** Matches the files that were sent to the slots that take them. Problems are keyed by docKey. */
export async function checkDocuments(
  ctx: Context,
  { agency, caller, language }: Citizen,
  slots: DocRequirement[],
  sent: NewAttachment[],
) {
  const fileKeys = sent.map(({ fileKey }) => fileKey);
  const files = await findAttachable(ctx, caller, fileKeys, agency.id);
  const missing = sent.filter(({ fileKey }) => !files.has(fileKey));
  if (missing.length > 0) {
    throw fileMissing(
      Object.fromEntries(missing.map(({ docKey }) => [docKey, TEXT[language].uploadAgain])),
    );
  }

  const problems: Record<string, string> = {};
  for (const slot of slots) {
    const pages = sent.flatMap(
      ({ docKey, fileKey }) => (docKey === slot.key && files.get(fileKey)) || [],
    );
    const problem = slotProblem(slot, pages, language);
    if (problem) problems[slot.key] = problem;
  }
  const attachments = sent.flatMap(({ docKey, fileKey }) => {
    const slot = slots.find(({ key }) => key === docKey);
    if (!slot) problems[docKey] = TEXT[language].notAskedFor;
    return slot ? { docKey, fileKey, label: slot.label } : [];
  });
  return { attachments, problems };
}
