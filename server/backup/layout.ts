import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { z } from 'zod';
import type { FileRow } from '../files';
import { ApiError, sha256 } from '../platform';
import type { FileStore } from '../platform/store';
import { folderStore } from '../platform/store/folder';
import type { Row } from './tables';

export type Progress = (step: string, done: number, total?: number) => void;

/** Written last, so a folder without one is an unfinished backup. */
export const manifestSchema = z.object({
  format: z.literal(1),
  release: z.string(),
  createdAt: z.string(),
  /** How many migrations each domain had. */
  versions: z.record(z.string(), z.number()),
  rowCounts: z.record(z.string(), z.number()),
  /** Tells the right `KEYS_SECRET` from a wrong one. */
  keysSecretHash: z.string(),
  /** Files that had a row but not all their bytes: lost, or attached to nothing and arriving or being removed. */
  absentFiles: z.array(z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

const FILES_AT_ONCE = 4;

/** Undefined if the bytes are missing or not the file's, as while it arrives or if a crash cut that. */
export async function readWhole(store: FileStore, file: FileRow): Promise<Buffer | undefined> {
  const bytes = await store.read(file.fileKey).catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
  });
  return bytes && sha256(bytes) === file.sha256 ? bytes : undefined;
}

/** The parts of a backup folder. Each line of a table's file is a JSON array of rows. */
export function backupAt(folder: string) {
  const tableFile = (table: string) => join(folder, `${table}.jsonl.gz`);

  async function* rowsOf<Shape = Row>(table: string): AsyncGenerator<Shape[]> {
    const input = pipeline(createReadStream(tableFile(table)), createGunzip(), () => {});
    for await (const line of createInterface({ input })) yield JSON.parse(line) as Shape[];
  }

  async function forEachFile(
    total: number | undefined,
    progress: Progress,
    copy: (file: FileRow) => Promise<void>,
  ) {
    let done = 0;
    await Readable.from(rowsOf<FileRow>('files'))
      .flatMap((files: FileRow[]) => files)
      .forEach((file: FileRow) => copy(file).then(() => progress('Files', ++done, total)), {
        concurrency: FILES_AT_ONCE,
      });
  }

  return {
    manifestFile: join(folder, 'manifest.json'),
    keysSecretFile: join(folder, 'keys-secret'),
    files: folderStore(join(folder, 'files')),
    tableFile,
    rowsOf,
    forEachFile,
  };
}
