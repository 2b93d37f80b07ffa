import { Readable } from 'node:stream';
import type { FileStore } from '.';
import { notFound } from '../errors';

export function memoryStore(): FileStore {
  const files = new Map<string, Buffer>();
  return {
    put: async (key, bytes) => void files.set(key, Buffer.from(bytes)),
    async open(key) {
      const bytes = files.get(key);
      if (!bytes) throw notFound('File');
      return Readable.from(bytes, { objectMode: false });
    },
    delete: async (key) => void files.delete(key),
  };
}
