import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { openPdf } from '../../pdf/syntax/open-pdf';
import { findSignatures } from '../../verify/find-signatures';
import { readMessage } from '../read-cms';

/** A folder in which to run other programs, removed after the tests. */
export function workbench() {
  const folder = mkdtempSync(join(tmpdir(), 'govproc-signing-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return {
    folder,
    write: (name: string, data: string | Uint8Array) => writeFileSync(join(folder, name), data),
    read: (name: string) => readFileSync(join(folder, name)),
    /** Gives all that the command prints. */
    run(command: string): string {
      const [program = '', ...args] = command.split(' ');
      const { stdout, stderr } = spawnSync(program, args, { cwd: folder, encoding: 'utf8' });
      return stdout + stderr;
    },
  };
}

export async function lastSignature(pdf: Uint8Array) {
  const { contents, covered } = findSignatures(await openPdf(pdf)).at(-1)!;
  return { contents, signedBytes: Buffer.concat(covered!.parts), ...readMessage(contents)! };
}
