import { threadId } from 'node:worker_threads';
import { fold } from '@govproc/core/language';
import { defineTasks, handOver } from '../workers';

let lastGiven: Uint8Array;

export default defineTasks({
  fold,
  reverse: (bytes: Uint8Array) => bytes.reverse(),
  giveBack: ({ bytes }: { bytes: Uint8Array }) => ({ bytes: (lastGiven = handOver(bytes)) }),
  lengthLeft: () => lastGiven.length,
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
