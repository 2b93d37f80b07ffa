import { OutageError } from '../errors';

export function outage(cause: unknown): never {
  throw new OutageError('The file store is unavailable', { cause });
}
