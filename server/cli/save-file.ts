import { writeFile } from 'node:fs/promises';
import { errorCode, OperatorError } from '../platform/errors';

interface SaveOptions {
  overwrite?: boolean;
  mode?: number;
}

/** Writes an export. An earlier one may have been worked on since, so it stays unless told. */
export async function saveFile(
  path: string,
  bytes: Uint8Array | string,
  { overwrite, mode }: SaveOptions,
): Promise<void> {
  await writeFile(path, bytes, { flag: overwrite ? 'w' : 'wx', mode }).catch((error) => {
    throw errorCode(error) === 'EEXIST'
      ? new OperatorError(`${path} exists. To replace it, add --overwrite`)
      : error;
  });
}
