import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fairShare, MOST_PENDING, onBehalfOf } from './scheduler';
import { createTurns } from '@govproc/core/turns';

test('whatever the order, all work ends, nobody holds over half, and the last place is kept for a newcomer', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 2, max: 6 }),
      fc.array(fc.tuple(fc.constantFrom(...'abcd'), fc.nat(4), fc.boolean()), { maxLength: 30 }),
      async (size, tasks) => {
        const inTurn = fairShare(size);
        const running = [];
        async function work(id, turns, fails) {
          const isFirst = !running.includes(id);
          running.push(id);
          expect(running.length).toBeLessThanOrEqual(isFirst ? size : size - 1);
          expect(running.filter((each) => each === id).length).toBeLessThanOrEqual(
            Math.ceil(size / 2),
          );
          for (let turn = 0; turn <= turns; turn++) await nextTurn();
          running.splice(running.indexOf(id), 1);
          if (fails) throw 'failed';
        }
        const ends = await Promise.allSettled(
          tasks.map((task) => onBehalfOf({ id: task[0] }, () => inTurn(() => work(...task)))),
        );
        expect(ends.map(({ reason }) => reason)).toEqual(
          tasks.map((task) => (task[2] ? 'failed' : undefined)),
        );
      },
    ),
    { seed: 15 },
  ));

test('keys are served in rotation, each in its own order', async () => {
  const inTurn = createTurns({ size: 1, share: 1 });
  const order = [];
  const tasks = ['a1', 'a2', 'a3', 'b1', 'b2', 'c1'];
  await Promise.all(tasks.map((name) => inTurn(name[0], async () => order.push(name))));
  expect(order.join(' ')).toBe('a1 a2 b1 c1 a3 b2');
});

test('one requester’s backlog is bounded, and does not count against another', async () => {
  const inTurn = fairShare(2);
  const ask = (id) => onBehalfOf({ id }, () => inTurn(nextTurn));
  const backlog = Array.from({ length: MOST_PENDING }, () => ask('ana'));
  await expect(ask('ana')).rejects.toMatchObject({ code: 'worker_busy' });
  await Promise.all([ask('ben'), ...backlog]);
  await ask('ana');
});
