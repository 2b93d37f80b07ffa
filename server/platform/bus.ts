import type { Logger } from 'pino';
import type { Context } from './context';

/** Each topic's message. A domain adds its own with `declare module '../platform/bus'`. */
export interface Topics {
  'job.wake': { name: string };
  /** The link between processes was down, so messages may have been missed. */
  'bus.resumed': Record<string, never>;
}

export type Envelope = { [Topic in keyof Topics]: [Topic, Topics[Topic]] }[keyof Topics];

/** Carries messages to the other processes. */
export interface Relay {
  send(envelope: Envelope): void;
  close(): Promise<void>;
}

type Listener = (message: never) => unknown;

/** Tells every process that something changed. Messages are hints: the database is the record. */
export class Bus {
  relay?: Relay;
  private readonly listeners = new Map<keyof Topics, Set<Listener>>();

  constructor(private readonly log: Logger) {}

  /** Returns the function that unsubscribes. */
  subscribe<Topic extends keyof Topics>(
    topic: Topic,
    listener: (message: Topics[Topic]) => unknown,
  ): () => void {
    const listeners = this.listeners.get(topic) ?? new Set();
    this.listeners.set(topic, listeners.add(listener));
    return () => void listeners.delete(listener);
  }

  deliver([topic, message]: Envelope): void {
    this.listeners.get(topic)?.forEach(async (listener) => {
      try {
        await listener(message as never);
      } catch (err) {
        this.log.error({ err, topic }, 'listener failed');
      }
    });
  }
}

/** Sends a message once the transaction commits. Send ids: it must fit 7,000 bytes. */
export function publish<Topic extends keyof Topics>(
  ctx: Context,
  topic: Topic,
  message: Topics[Topic],
): void {
  const envelope = [topic, message] as Envelope;
  ctx.afterCommit(({ bus }) => {
    bus.deliver(envelope);
    bus.relay?.send(envelope);
  });
}
