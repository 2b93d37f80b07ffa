import { threadId } from 'node:worker_threads';
import { fold } from '@govproc/core/language';
import { defineTasks } from '../workers';

export default defineTasks({
  fold,
  reverse: (bytes: Uint8Array) => bytes.reverse(),
  identify: () => `${process.pid}/${threadId}`,
  refuse: (code: string) => {
    throw Object.assign(new Error('Refused'), { code });
  },
  spin: () => {
    for (;;);
  },
  crash: () =>
    new Promise(() =>
      setImmediate(() => {
        throw new Error('Crashed');
      }),
    ),
});
