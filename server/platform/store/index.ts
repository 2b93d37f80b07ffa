import { join } from 'node:path';
import type { Readable } from 'node:stream';
import type { Config } from '../config';
import { folderStore } from './folder';
import { memoryStore } from './memory';

/** Bytes by key. Who may read them is the files domain's business. */
export interface FileStore {
  /** Resolves once the bytes are durable. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  open(key: string): Promise<Readable>;
  /** The whole file, in memory that is the caller's own. */
  read(key: string): Promise<Buffer>;
  /** Succeeds also when the key is gone already. */
  delete(key: string): Promise<void>;
}

export async function openStore(config: Config): Promise<FileStore> {
  if (config.memory) return memoryStore();
  if (config.S3_BUCKET) return (await import('./s3')).s3Store(config);
  return folderStore(join(config.DATA_DIR, 'files'));
}
