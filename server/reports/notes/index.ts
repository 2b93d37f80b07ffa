import type { AnalyteKey } from '@govproc/core/analytes';
import type { Language } from '@govproc/core/language';
import { blood } from './blood';
import { hormones } from './hormones';
import { immunity } from './immunity';
import { kidney } from './kidney';
import { metabolism } from './metabolism';
import type { Note } from './note';
import { nutrients } from './nutrients';
import { organs } from './organs';
import { sourceOf } from './sources';

export { sourceOf };

const NOTES: Record<string, Note> = {
  ...metabolism,
  ...blood,
  ...kidney,
  ...organs,
  ...hormones,
  ...nutrients,
  ...immunity,
} satisfies Record<AnalyteKey, Note>;

export function noteOn(analyteKey: string | null, language: Language) {
  const note = NOTES[analyteKey ?? ''];
  if (!note) return null;
  const [source, en, es] = note;
  return { text: { en, es }[language], source: sourceOf(source, language) };
}
