import { z } from 'zod';
import { LANGUAGES } from '../language';
import { FLAGS, STANDINGS } from './flag';
import { noteSchema } from './notes';
import { PANELS } from './panels';
import { resultSchema, SPECIMENS, studySummarySchema, studyValueSchema } from './study';

const names = z.record(z.enum(LANGUAGES), z.string());
export const seriesKeySchema = z.string().min(1).max(100);

/** A result in its series' unit. `digits` and `refText` are null once it has been converted. */
export const pointSchema = studyValueSchema
  .omit({ name: true, unit: true, specimen: true, code: true })
  .extend({
    studyId: z.string(),
    date: z.string(),
    lab: z.string(),
    converted: z.boolean(),
    /** Judged on what was printed, so a conversion never moves a result across its range. */
    flag: z.enum(FLAGS),
    standing: z.enum(STANDINGS),
    printed: studyValueSchema.pick({
      name: true,
      value: true,
      digits: true,
      unit: true,
      refText: true,
    }),
  });
export type Point = z.infer<typeof pointSchema>;
export type NumericPoint = Point & { value: number };

export const isNumeric = (point: Point): point is NumericPoint => point.value !== null;

/** What a person and their doctor aim for. It never changes a flag. */
const targetSchema = z.object({ low: z.number().nullable(), high: z.number().nullable() });
export type Target = z.infer<typeof targetSchema>;

export const targetChoiceSchema = z
  .object({
    low: resultSchema.nullable().default(null),
    high: resultSchema.nullable().default(null),
    unit: z.string().trim().max(40),
  })
  .refine(({ low, high }) => (low ?? high) !== null, {
    path: ['high'],
    message: 'Give low, high or both.',
  })
  .refine(({ low, high }) => low === null || high === null || low <= high, {
    path: ['high'],
    message: 'The target ends below its start.',
  });
export type TargetChoice = z.infer<typeof targetChoiceSchema>;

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
  specimen: z.enum(SPECIMENS).nullable(),
  /** Its points have `text` in place of `value`. */
  inWords: z.boolean(),
  pinned: z.boolean(),
  /** In `unit`. */
  target: targetSchema.extend({ converted: z.boolean() }).nullable(),
  unit: z.string(),
  /** The units to choose from, `unit` among them. */
  units: z.array(z.string()),
  /** The user's merges, splits and moves that shaped this series, each of which can be undone. */
  edits: z.array(
    z.object({
      id: z.string(),
      kind: z.enum(['merge', 'split', 'move']),
      from: z.string(),
      name: z.string(),
    }),
  ),
  /** How many points it has in all. In the overview, bare copies that give way may count too. */
  pointCount: z.number(),
  /** Oldest first. */
  points: z.array(pointSchema),
});
export type Series = z.infer<typeof seriesSchema>;

/** How many of each series' newest points the overview carries, so its size ignores the years. */
export const OVERVIEW_POINTS = 12;

export const overviewSchema = z.object({
  /** Grows with any change to the account's health data, so a phone can tell stale copies. */
  version: z.number(),
  studyCount: z.number(),
  series: z.array(seriesSchema),
  /** The series of results in words. */
  words: z.array(seriesSchema),
  /** Oldest first. */
  notes: z.array(noteSchema),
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
  z.object({
    id: z.uuid(),
    kind: z.literal('move'),
    from: seriesKeySchema,
    studyId: z.string().max(100),
    /** The one result to move out, as printed: its number, or else its words. */
    result: z.union([z.number(), z.string().max(200)]),
  }),
]);
export type SeriesEdit = z.infer<typeof seriesEditSchema>;

const comparedSchema = pointSchema.extend({ unit: z.string() });
export type ComparedResult = z.infer<typeof comparedSchema>;

const comparisonRowSchema = z.object({
  seriesKey: z.string(),
  names,
  unit: z.string(),
  earlier: comparedSchema.nullable(),
  later: comparedSchema.nullable(),
  /** False when the two are in units that do not convert, or only one is a number. */
  comparable: z.boolean(),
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
