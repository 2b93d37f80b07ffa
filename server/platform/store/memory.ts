import { Readable } from 'node:stream';
import type { FileStore } from '.';
import { notFound } from '../errors';

export function memoryStore(): FileStore {
  const files = new Map<string, Buffer>();
  function find(key: string) {
    const bytes = files.get(key);
    if (!bytes) throw notFound('File');
    return bytes;
  }
  return {
    put: async (key, bytes) => void files.set(key, Buffer.from(bytes)),
    open: async (key) => Readable.from(find(key), { objectMode: false }),
    read: async (key) => Buffer.from(find(key)),
    delete: async (key) => void files.delete(key),
  };
}
