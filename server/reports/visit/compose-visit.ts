import type { Patient } from '@govproc/core/patients';
import type { ReportSource } from '@govproc/core/reports';
import {
  HISTORY_POINTS,
  isOutOfRange,
  type Note,
  type Point,
  type Series,
  shown,
  shownPoint,
  trendOf,
} from '@govproc/core/studies';
import { type Section, sourcesOn } from '../compose-report';
import { previousIn } from '../findings';
import { noteOn } from '../notes';
import type { Wording } from '../wording';
import { VISIT_TEXT } from './text';

interface Visit {
  patient: Omit<Patient, 'id'>;
  series: Series[];
  /** Chosen, but with no result in the period. */
  untested: Series[];
  notes: Note[];
  questions: string[];
}

export interface VisitContent {
  subtitle: string;
  tests: { series: Series; about: string; description: string }[];
  notes: Note[];
  sections: Record<'questions' | 'notes' | 'untested' | 'labs', Section>;
  sources: ReportSource[];
}

/** Says what the results are and how they moved, and never what that means. */
function describe(
  { points, pointCount, target, inWords, ...series }: Series,
  say: Wording,
): string {
  const t = VISIT_TEXT[say.language];
  const latest = shownPoint({ points });
  if (!latest) return '';
  const unit = inWords ? latest.printed.unit : series.unit;
  const trend = trendOf(points);
  const value = latest.value && shown(latest.value, latest.converted);
  const outside = points.filter(({ flag }) => isOutOfRange(flag)).length;
  return [
    t.latest(say.date(latest.date), say.standing({ ...latest, unit })),
    trend
      ? say.trend(trend, unit)
      : say.change({
          ...latest,
          value,
          unit,
          previous: latest === points.at(-1) ? previousIn(points) : null,
        }),
    outside > 0 && points.length > 1 && t.outside(outside, points.length),
    target && t.target(say.withUnit(say.words.span(target, target.converted), unit)),
    (pointCount > points.length || points.length === HISTORY_POINTS) && t.newestOnly(points.length),
  ]
    .filter(Boolean)
    .join(' ');
}

function periodOf(points: Point[], say: Wording): string {
  const dates = points.map(({ date }) => date).sort();
  return VISIT_TEXT[say.language].period(say.date(dates[0] ?? ''), say.date(dates.at(-1) ?? ''));
}

function labsOf(points: Point[], say: Wording): Section['items'] {
  const t = VISIT_TEXT[say.language];
  const studies = [...new Map(points.map((point) => [point.studyId, point])).values()];
  const byLab = new Map<string, Point[]>(studies.map(({ lab }) => [lab, []]));
  for (const study of studies) byLab.get(study.lab)?.push(study);
  return [...byLab].map(([lab, own]) => ({
    text: `${lab || t.noLab}: ${t.studies(own.length, periodOf(own, say))}`,
  }));
}

export function composeVisit(
  { patient, series, untested, notes, questions }: Visit,
  say: Wording,
): VisitContent {
  const t = VISIT_TEXT[say.language];
  const points = series.flatMap((one) => one.points);
  const born = patient.birthDate && t.born(say.date(patient.birthDate));
  return {
    subtitle: [patient.name, born, periodOf(points, say)].filter(Boolean).join(' · '),
    tests: series.map((one) => ({
      series: one,
      about: noteOn(one.analyteKey, say.language)?.text ?? '',
      description: describe(one, say),
    })),
    notes,
    sections: {
      questions: { title: t.questions, items: questions.filter(Boolean).map((text) => ({ text })) },
      notes: {
        title: t.notes,
        items: notes.map(({ date, text }) => ({ text: `${say.date(date)}: ${text}` })),
      },
      untested: { title: t.untested, items: untested.map((one) => ({ text: say.name(one) })) },
      labs: { title: say.t.sources, items: labsOf(points, say) },
    },
    sources: sourcesOn(series, say),
  };
}

/** What can be read out: all but the charts, tables and sources. */
export function spokenSections({ tests, sections }: VisitContent, say: Wording): Section[] {
  const items = tests.map(({ series, description }) => ({
    name: say.name(series),
    text: description,
  }));
  const results = { title: VISIT_TEXT[say.language].latestResults, items };
  return [results, sections.untested, sections.notes, sections.questions];
}
