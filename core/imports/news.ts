import type { ImportedStudy } from './import';
import { overlapsIn } from './overlaps';
import { type ImportPlan, placedStudies, type PlannedValue, type ValueQuestion } from './plan';

/** The places of the values that repeat, or differ from, those that the account has. */
export interface SavedOverlaps {
  repeats: string[];
  rivals: string[];
}

/** What an import would add, and the questions about it. */
export function newsIn(plan: ImportPlan, saved?: SavedOverlaps) {
  const [savedRepeats, savedRivals] = [new Set(saved?.repeats), new Set(saved?.rivals)];
  const placed = placedStudies(plan);
  const { repeats, rivals } = overlapsIn(
    placed.map((study) => ({
      ...study,
      values: study.values
        .filter(({ isRemoved, place }) => !isRemoved && !savedRepeats.has(place))
        .map(({ value }) => value),
    })),
  );
  const isThere = ({ place, value }: PlannedValue) => savedRepeats.has(place) || repeats.has(value);

  function rivalryOf(value: PlannedValue) {
    const isRival = !value.isRemoved && (savedRivals.has(value.place) || rivals.has(value.value));
    const key = `${value.place} rival`;
    return isRival ? { key, answer: plan.answers.values?.[key] } : undefined;
  }
  const isNew = (value: PlannedValue) =>
    !isThere(value) && !value.isRemoved && !rivalryOf(value)?.answer?.isRemoved;

  const questions = new Map<string, ValueQuestion>();
  for (const study of plan.studies) {
    for (const value of study.values.filter((each) => !isThere(each))) {
      for (const question of plan.asked.get(value) ?? []) {
        const first = questions.get(question.key) ?? { ...question, study, count: 0 };
        questions.set(question.key, { ...first, count: first.count + 1 });
      }
      const { key, answer } = rivalryOf(value) ?? {};
      const asked: PlannedValue = { ...value, doubts: ['other_result'] };
      if (key) questions.set(key, { key, study, value: asked, count: 1, isOpen: !answer });
    }
  }
  const studies = placed.flatMap(({ source, date, patientId, lab, values }): ImportedStudy | [] => {
    const added = values.filter(isNew).map(({ value }) => value);
    return added.length === 0
      ? []
      : { date, patientId, lab, fileKeys: source.fileKeys, values: added };
  });
  return {
    studies,
    isThere,
    isNew,
    questions: [...questions.values()],
    added: studies.reduce((sum, { values }) => sum + values.length, 0),
    alreadyThere: placed.flatMap(({ values }) => values).filter(isThere).length,
  };
}
