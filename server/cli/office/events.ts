import type { FeedEvent } from '../../feed';
import { connect } from '../client';
import { printList, printRecord } from '../output';
import { clockTime, readList, type NewCommand, type Options } from './shared';

export function defineEvents(command: NewCommand): void {
  command('events', 'List the events that are not yet acknowledged').action(
    async (options: Options) =>
      printList(options, await readList<FeedEvent>(options, '/office/events'), {
        ID: ({ id }) => id,
        AT: ({ at }) => clockTime(at),
        TYPE: ({ type }) => type,
        CASE: ({ caseNumber }) => caseNumber,
      }),
  );

  command('ack <event-ids...>', 'Take handled events off the feed').action(
    async (ids: string[], options: Options) => {
      const reply = await connect(options).post<{ acknowledged: number }>('/office/events/ack', {
        ids,
      });
      printRecord(options, reply, { Acknowledged: reply.acknowledged });
    },
  );
}
