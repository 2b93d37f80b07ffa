import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

/** Text, a whole reply, or a function that is awaited for either. */
type Answer =
  | string
  | { status?: number; headers?: Record<string, string>; body: unknown }
  | ((request: unknown) => Promise<Answer>);

export const completion = (message: object, finish_reason = 'stop') => ({
  body: {
    object: 'chat.completion',
    choices: [{ index: 0, finish_reason, message: { role: 'assistant', ...message } }],
  },
});

/** A stand-in for llama.cpp's chat completions route. It repeats the last answer it was given. */
export async function startModel() {
  const requests: { path?: string; authorization?: string; body: unknown }[] = [];
  let answers: Answer[] = [];
  const server = createServer(async (request, response) => {
    const body = await json(request);
    requests.push({
      path: request.url,
      authorization: request.headers.authorization,
      body,
    });
    let answer = (answers.length > 1 ? answers.shift() : answers[0]) ?? '';
    while (typeof answer === 'function') answer = await answer(body);
    const reply: Exclude<typeof answer, string> =
      typeof answer === 'string' ? completion({ content: answer }) : answer;
    response.writeHead(reply.status ?? 200, {
      'content-type': 'application/json',
      ...reply.headers,
    });
    response.end(JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    answer(...next: Answer[]) {
      answers = next;
      requests.length = 0;
    },
    stop: () => server.close().closeAllConnections(),
  };
}
