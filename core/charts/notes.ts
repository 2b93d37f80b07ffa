import { dayOf } from './time-scale';

const YEAR_DAYS = 366;
const MOST_NOTES = 12;

/** The newest notes that a chart can show without squeezing its results into a corner. */
export function notesNear<Dated extends { date: string }>(
  notes: Dated[],
  points: { date: string }[],
): Dated[] {
  const first = dayOf(points[0]?.date ?? '');
  const last = dayOf(points.at(-1)?.date ?? '');
  const reach = Math.max(YEAR_DAYS, (last - first) / 2);
  return notes
    .filter(({ date }) => dayOf(date) >= first - reach && dayOf(date) <= last + reach)
    .slice(-MOST_NOTES);
}

export interface NoteMark {
  x: number;
  /** Its place in the list of notes, or "2+" where the next ones have no room for their own. */
  label: string | null;
}

export function noteMarks(xs: number[], labelWidth: number): NoteMark[] {
  let labelled: NoteMark | undefined;
  return xs.map((x, index) => {
    if (!labelled || x - labelled.x >= labelWidth) return (labelled = { x, label: `${index + 1}` });
    if (!labelled.label?.endsWith('+')) labelled.label += '+';
    return { x, label: null };
  });
}
