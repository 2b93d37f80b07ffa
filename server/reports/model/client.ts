import { z } from 'zod';
import { OutageError } from '../../platform';
import type { Model } from './settings';

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

const MOST_TOKENS = 2000;
/** Twice what that many tokens come to. It bounds the work of checking the text. */
const LONGEST_ANSWER = 16_000;

const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
    }),
  ),
});

/** Without the thoughts that a reasoning model leaves in, or a code fence around it all. */
function answerIn(content: string): string {
  const answer = content.split('</think>').at(-1) ?? '';
  return answer.replace(/^ *```.*$|\p{Cf}/gmu, '').trim();
}

/** One answer from an OpenAI-compatible chat completions route. */
export async function complete(
  model: Model,
  messages: ChatMessage[],
  signal: AbortSignal,
): Promise<string> {
  const response = await fetch(model.url, {
    method: 'POST',
    signal,
    // Results go to the address that the operator set, and nowhere else.
    redirect: 'error',
    headers: {
      'content-type': 'application/json',
      ...(model.key && { authorization: `Bearer ${model.key}` }),
    },
    body: JSON.stringify({
      model: model.name,
      messages,
      stream: false,
      temperature: 0.3,
      max_tokens: MOST_TOKENS,
      // A reasoning model would spend the whole allowance before its first word.
      chat_template_kwargs: { enable_thinking: false },
    }),
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new OutageError(`The model answered with status ${response.status}`);
  }
  const choice = completionSchema.safeParse(await response.json()).data?.choices[0];
  if (!choice) throw new OutageError('The model’s reply is no chat completion');
  const answer = answerIn(choice.message.content ?? '');
  if (choice.finish_reason === 'length' || answer.length > LONGEST_ANSWER)
    throw new OutageError('The model wrote too much');
  if (!answer || choice.message.refusal || choice.finish_reason === 'content_filter')
    throw new OutageError('The model refused');
  return answer;
}
