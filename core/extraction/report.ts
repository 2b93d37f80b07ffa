import { z } from 'zod';
import { studyValueSchema } from '../studies';
import { DOUBTS } from './doubts';

const referenceSchema = studyValueSchema.pick({
  refLow: true,
  refHigh: true,
  refLowStrict: true,
  refHighStrict: true,
  refText: true,
  category: true,
});
/** What a result is judged by. */
export type Reference = z.infer<typeof referenceSchema>;

const rangeChoiceSchema = referenceSchema.extend({ label: z.string() });
export type RangeChoice = z.infer<typeof rangeChoiceSchema>;

const extractedValueSchema = studyValueSchema.extend({
  doubts: z.array(z.enum(DOUBTS)),
  /** Both readings of a number such as 1.250: with a decimal point, then with a decimal comma. */
  valueChoices: z.array(z.number()),
  /** What changes if the other of those readings is the right one. */
  otherReading: studyValueSchema
    .pick({ value: true, digits: true, refLow: true, refHigh: true })
    .nullable(),
  /** The printed ranges, when the report does not say which one is the patient's. */
  rangeChoices: z.array(rangeChoiceSchema),
  /** The heading that the value stands under. */
  section: z.string().nullable(),
  /** Counted from 1, through all the files. In a workbook, the tab. */
  page: z.number(),
  /** The piece of the page that the value was read from, as a data URI. */
  strip: z.object({ uri: z.string(), width: z.number(), height: z.number() }).nullable(),
});
export type ExtractedValue = z.infer<typeof extractedValueSchema>;
export type Strip = NonNullable<ExtractedValue['strip']>;

const printedPatientSchema = z.object({
  name: z.string().nullable(),
  birthDate: z.string().nullable(),
});
export type PrintedPatient = z.infer<typeof printedPatientSchema>;
export const NOBODY: PrintedPatient = { name: null, birthDate: null };

const extractedStudySchema = z.object({
  /** The day the sample was taken. Null when it is missing or can be read in two ways. */
  date: z.string().nullable(),
  /** What a null date may be. */
  dateChoices: z.array(z.string()),
  /**
   * A doubt that one answer settles for the whole file. With `order`, the choices are day first and
   * month first. With `month`, the file gives no day, and the choice is the month's first.
   */
  dateDoubt: z.enum(['order', 'month']).nullable(),
  lab: z.string().nullable(),
  patient: printedPatientSchema,
  values: z.array(extractedValueSchema),
});
export type ExtractedStudy = z.infer<typeof extractedStudySchema>;

/** Why something in a file was not taken as a result. */
export const OMISSIONS = ['undated', 'notLab', 'inError', 'noResult'] as const;
export type Omission = (typeof OMISSIONS)[number];

/** Its own date, lab, patient and values are those of its newest study. */
export const extractedReportSchema = extractedStudySchema.extend({
  /** One for each collection date, oldest first. */
  studies: z.array(extractedStudySchema),
  leftOut: z.record(z.enum(OMISSIONS), z.number()),
  /** Photos, scanned pages and tabs on which nothing could be read. */
  unreadPages: z.array(z.number()),
  /** What looks like a result or a mark and was not read: a test with what is left, or a row. */
  unreadTests: z.array(z.string()),
});
export type ExtractedReport = z.infer<typeof extractedReportSchema>;
