import { z } from 'zod';
import { LANGUAGES } from '../language';
import { FLAGS } from './flag';
import { PANELS } from './panels';
import { studySummarySchema, studyValueSchema } from './study';

const names = z.record(z.enum(LANGUAGES), z.string());
export const seriesKeySchema = z.string().min(1).max(100);

export const pointSchema = studyValueSchema
  .pick({ comparator: true, refLow: true, refHigh: true })
  .extend({
    studyId: z.string(),
    date: z.string(),
    lab: z.string(),
    value: z.number(),
    /** Judged on the printed numbers, so a conversion never moves a result across its range. */
    flag: z.enum(FLAGS),
    printed: z.object({ name: z.string(), value: z.number(), unit: z.string() }),
  });
export type Point = z.infer<typeof pointSchema>;

/** One way in which one lab prints a test: the smallest part that can be split from a series. */
export const sourceSchema = z.object({
  name: z.string().max(200),
  unit: z.string().max(40),
  lab: z.string().max(200),
});
export type Source = z.infer<typeof sourceSchema>;

export const sourceId = ({ name, unit, lab }: Source) => `${name}\n${unit}\n${lab}`;

export const seriesSchema = z.object({
  key: z.string(),
  /** In English, or as printed for a test that the table lacks. */
  name: z.string(),
  names,
  analyteKey: z.string().nullable(),
  panel: z.enum(PANELS),
  unit: z.string(),
  /** The units to choose from, `unit` among them. */
  units: z.array(z.string()),
  /** The user's merges and splits that shaped this series, each of which can be undone. */
  edits: z.array(
    z.object({
      id: z.string(),
      kind: z.enum(['merge', 'split']),
      from: z.string(),
      name: z.string(),
    }),
  ),
  pointCount: z.number(),
  /** Oldest first. */
  points: z.array(pointSchema),
});
export type Series = z.infer<typeof seriesSchema>;

/** How many of each series' newest points the overview carries, so its size ignores the years. */
export const OVERVIEW_POINTS = 12;

export const overviewSchema = z.object({
  studyCount: z.number(),
  series: z.array(seriesSchema),
});
export type Overview = z.infer<typeof overviewSchema>;

export const unitChoiceSchema = z.object({
  /** Null goes back to following the newest study. */
  unit: z.string().trim().max(40).nullable(),
});

/** The client makes the id, which a retry repeats and an undo names. */
export const seriesEditSchema = z.discriminatedUnion('kind', [
  z.object({
    id: z.uuid(),
    kind: z.literal('merge'),
    from: seriesKeySchema,
    into: seriesKeySchema,
  }),
  z.object({
    id: z.uuid(),
    kind: z.literal('split'),
    from: seriesKeySchema,
    sources: z.array(sourceSchema).min(1).max(50),
  }),
]);
export type SeriesEdit = z.infer<typeof seriesEditSchema>;

const comparedSchema = studyValueSchema
  .pick({ value: true, text: true, comparator: true })
  .extend({ flag: z.enum(FLAGS), converted: z.boolean() });
export type ComparedResult = z.infer<typeof comparedSchema>;

const comparisonRowSchema = z.object({
  seriesKey: z.string().nullable(),
  names,
  unit: z.string(),
  earlier: comparedSchema.nullable(),
  later: comparedSchema.nullable(),
});
export type ComparisonRow = z.infer<typeof comparisonRowSchema>;

export const comparisonSchema = z.object({
  earlier: studySummarySchema,
  later: studySummarySchema,
  rows: z.array(comparisonRowSchema),
});
export type Comparison = z.infer<typeof comparisonSchema>;

type Measured = Pick<ComparedResult, 'value' | 'comparator'> | null | undefined;

/** The difference between two results; null if either is missing, words, or a limit like `<5`. */
export function changeBetween(earlier: Measured, later: Measured): number | null {
  if (earlier?.value == null || later?.value == null) return null;
  if (earlier.comparator || later.comparator) return null;
  return Number((later.value - earlier.value).toPrecision(10));
}
