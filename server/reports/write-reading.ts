import type { Reading } from '@govproc/core/reports';
import { type Context, HOUR, type RateLimit, spend } from '../platform';
import type { Finding } from './findings';
import { askModel } from './model/ask-model';
import { fitForModel } from './model/prompt';
import { modelOf } from './model/settings';
import { noteOn } from './notes';
import { literal, type Wording, wordingFor } from './wording';
import { type Asker, currentWriting } from './writings';

const MODEL_READINGS: RateLimit = { name: 'model-readings', max: 30, windowMs: HOUR };

export function referenceSection(finding: Finding, say: Wording): string {
  const note = noteOn(finding.analyteKey, say.language)?.text ?? say.t.noNote;
  const facts = `${say.t.result(say.standing(finding))} ${say.change(finding)}`.trim();
  return `## ${literal(say.name(finding))}\n\n${note}\n\n${literal(facts)}`;
}

export function writeReading(ctx: Context, asker: Asker): Promise<Reading> {
  const model = modelOf(ctx);
  const say = wordingFor(asker.locale);
  const { t } = say;

  async function modelPart(findings: Finding[]) {
    const given = fitForModel(findings);
    if (!model || given.length === 0) return null;
    await spend(ctx, MODEL_READINGS, asker.userId);
    return askModel(model, given, say);
  }

  return currentWriting(ctx, 'reading', asker, {
    // A reading from the notes gives way once the operator has set a model up.
    serves: ({ writtenBy }, { findings }) =>
      writtenBy === 'model' || !model || fitForModel(findings).length === 0,
    async write({ findings }, common) {
      const written = await modelPart(findings);
      const rest = findings.filter((finding) => !written?.covered.has(finding));
      const parts = [
        `*${t.educational} ${written ? t.fromModel : t.fromNotes}*`,
        written?.text,
        written && rest.length > 0 && `# ${t.rest}`,
        ...rest.map((finding) => referenceSection(finding, say)),
        '---',
        t.closing,
      ];
      return {
        ...common,
        text: parts.filter(Boolean).join('\n\n'),
        writtenBy: written ? 'model' : 'reference',
      };
    },
  });
}
