import { ApiError, OutageError } from '../../platform';
import type { Finding } from '../findings';
import type { Wording } from '../wording';
import { checkText } from './check-text';
import { complete } from './client';
import { correctionFor, promptFor } from './prompt';
import type { Model } from './settings';

const ATTEMPTS = 2;

async function checkedAnswer(model: Model, findings: Finding[], say: Wording, signal: AbortSignal) {
  const messages = promptFor(findings, say);
  for (let attempt = 1; ; attempt++) {
    const text = await complete(model, messages, signal);
    const { fault, covered } = checkText(text, findings, say.language);
    if (!fault) return { text, covered };
    if (attempt === ATTEMPTS) throw new OutageError(`The model failed the check: ${fault}`);
    messages.push({ role: 'assistant', content: text }, correctionFor(fault, say));
  }
}

/** A model's text that has passed the check, and the findings that it explains. */
export async function askModel(model: Model, findings: Finding[], say: Wording) {
  const signal = AbortSignal.timeout(model.timeLimitMs);
  try {
    return await checkedAnswer(model, findings, say, signal);
  } catch (error) {
    // The server's log shows the cause; the caller sees only the code.
    const cause = signal.aborted ? new OutageError('The model was too slow') : error;
    throw Object.assign(new ApiError(503, 'reading_unavailable', 'Reading unavailable'), { cause });
  }
}
