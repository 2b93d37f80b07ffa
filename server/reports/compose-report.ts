import type { ReportSource } from '@govproc/core/reports';
import { isOutOfRange, trendOf } from '@govproc/core/studies';
import type { Finding } from './findings';
import { noteOn, sourceOf } from './notes';
import { literal, type Wording } from './wording';

export interface Section {
  title: string;
  items: { name?: string; text: string }[];
  /** Said in place of an empty list. Without it, an empty section is left out. */
  empty?: string;
}

export interface ReportContent {
  sections: Record<'outOfRange' | 'changes' | 'others' | 'questions', Section>;
  sources: ReportSource[];
}

const MOST_NAMES_IN_A_QUESTION = 5;

function questionsAbout(findings: Finding[], { t, name, locale }: Wording): string[] {
  const names = [...new Set(findings.filter(({ flag }) => isOutOfRange(flag)).map(name))];
  const listed =
    names.length > MOST_NAMES_IN_A_QUESTION
      ? t.flaggedTests
      : new Intl.ListFormat(locale).format(names);
  return [
    ...(names.length > 0 ? [t.askMeaning(listed), t.askInfluence] : []),
    ...(findings.some(
      ({ previous, value, text }) =>
        previous && (previous.value !== value || previous.text !== text),
    )
      ? [t.askChanges]
      : []),
    ...(findings.some(({ flag }) => flag === 'unknown') ? [t.askUnflagged] : []),
    t.askHistory,
    t.askRepeat,
  ];
}

/** Gives no all-clear for what could not be judged. */
function whenNoneOutside(findings: Finding[], { t, name, locale }: Wording): string {
  const unjudged = findings.filter(({ flag }) => flag === 'unknown');
  if (unjudged.length === 0) return t.noneOutOfRange;
  const names = new Intl.ListFormat(locale).format(new Set(unjudged.map(name)));
  return `${t.notJudged(names)} ${unjudged.length < findings.length ? t.othersWithin : ''}`.trim();
}

/** The source of each test's note, once, and a general one. */
export function sourcesOn(tests: Pick<Finding, 'analyteKey'>[], { language }: Wording) {
  const sources = [
    ...tests.flatMap(({ analyteKey }) => noteOn(analyteKey, language)?.source ?? []),
    sourceOf('general', language),
  ];
  return [...new Map(sources.map((source) => [source.url, source])).values()];
}

/** A report needs no model, so it is there even when the reading is not. */
export function composeReport(findings: Finding[], say: Wording): ReportContent {
  const { t, language } = say;
  const note = ({ analyteKey }: Finding) => noteOn(analyteKey, language);
  const listed = (wanted: (finding: Finding) => unknown, text: (finding: Finding) => string) =>
    findings.filter(wanted).map((finding) => ({ name: say.name(finding), text: text(finding) }));
  const explained = (finding: Finding) =>
    `${say.standing(finding)} ${note(finding)?.text ?? t.noNote}`;
  const changed = (finding: Finding) => {
    const trend = trendOf(finding.history);
    return `${say.change(finding)} ${trend ? say.trend(trend, finding.unit) : ''}`.trim();
  };

  return {
    sections: {
      outOfRange: {
        title: t.outOfRange,
        items: listed(({ flag }) => isOutOfRange(flag), explained),
        empty: whenNoneOutside(findings, say),
      },
      changes: {
        title: t.changes,
        items: listed(({ previous }) => previous, changed),
        empty: t.noChanges,
      },
      questions: {
        title: t.questions,
        items: questionsAbout(findings, say).map((text) => ({ text })),
      },
      others: { title: t.others, items: listed(({ flag }) => !isOutOfRange(flag), say.standing) },
    },
    sources: sourcesOn(findings, say),
  };
}

export function sectionsMarkdown(sections: Section[], { t }: Wording): string {
  const parts = sections.flatMap(({ title, items, empty }) => {
    const lines = items.map(
      ({ name, text }) => `- ${name ? `**${literal(name)}:** ` : ''}${literal(text)}`,
    );
    const body = lines.join('\n') || literal(empty ?? '');
    return body ? [`## ${title}`, body] : [];
  });
  return [`*${t.educational}*`, ...parts].join('\n\n');
}
