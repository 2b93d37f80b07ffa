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

/**
 * Ways to keep a reasoning model from spending the whole allowance before its first word. Ollama
 * reads only the first field and llama.cpp needs the second. vLLM refuses the second with a Mistral
 * tokenizer, and its older releases refuse the first.
 */
const NO_EFFORT = { reasoning_effort: 'none' };
const NO_THINKING = { chat_template_kwargs: { enable_thinking: false } };
const DIALECTS = [{ ...NO_EFFORT, ...NO_THINKING }, NO_EFFORT, NO_THINKING, {}];
const REFUSALS = [400, 422];

/** Sends the fullest request that the server takes. A refusal comes at once, before any writing. */
async function send(
  model: Model,
  messages: ChatMessage[],
  signal: AbortSignal,
  [dialect, ...plainer] = DIALECTS,
): Promise<Response> {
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
      ...dialect,
    }),
  });
  if (!REFUSALS.includes(response.status) || plainer.length === 0) return response;
  await response.body?.cancel();
  return send(model, messages, signal, plainer);
}

/** One answer from an OpenAI-compatible chat completions route. */
export async function complete(
  model: Model,
  messages: ChatMessage[],
  signal: AbortSignal,
): Promise<string> {
  const response = await send(model, messages, signal);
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
