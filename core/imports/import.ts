import { z } from 'zod';
import { LIMITS, MB } from '../limits';
import { studyInputSchema } from '../studies';

const studies = z
  .array(studyInputSchema.omit({ id: true }))
  .min(1)
  .max(LIMITS.importResults);

export const importPreviewInputSchema = z.object({
  studies,
  /** A study that is being saved again, whose own results are no repeats. */
  exceptStudyId: z.string().max(100).optional(),
});

/** The client makes the id. A long history is sent in several requests that share it. */
export const importInputSchema = z.object({ id: z.uuid(), studies });
export type ImportedStudy = z.input<typeof studies>[number];

export const importPreviewSchema = z.object({
  /** For each study sent, the places of its values that would not be added. */
  repeats: z.array(z.array(z.number())),
  /** Likewise those that would stand beside another result of the same test and day. */
  rivals: z.array(z.array(z.number())),
});
export type ImportPreview = z.infer<typeof importPreviewSchema>;

export const importOutcomeSchema = z.object({ added: z.number(), alreadyThere: z.number() });

/** What is left of an import: its studies may since have been corrected or deleted. */
export const importSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  studyCount: z.number(),
  resultCount: z.number(),
  firstDate: z.string(),
  lastDate: z.string(),
});
export type Import = z.infer<typeof importSchema>;

/** A character takes up to three bytes. */
const PART_LENGTH = (LIMITS.jsonBodyMB * MB) / 3;
/** The server also limits the fields of a body, and a result or a study has up to 15. */
const PART_RECORDS = 1000;

/** Studies in runs that each fit in one request. */
export function inParts(all: ImportedStudy[]): ImportedStudy[][] {
  const parts: ImportedStudy[][] = [];
  let [length, records] = [Infinity, 0];
  for (const study of all) {
    const [ownLength, ownRecords] = [JSON.stringify(study).length, study.values.length + 1];
    if (length + ownLength > PART_LENGTH || records + ownRecords > PART_RECORDS) {
      parts.push([]);
      [length, records] = [0, 0];
    }
    parts.at(-1)?.push(study);
    length += ownLength;
    records += ownRecords;
  }
  return parts;
}
