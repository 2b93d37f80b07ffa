import { STANDINGS, type CodeRecord, type Verification } from '@govproc/core/signing';
import type { Context } from '../../platform';
import { listRoots } from '../keys/authorities';
import { verifyingWorkers } from '../workers';
import { findCodes } from './codes';

const gravity = ({ standing }: CodeRecord) => (standing ? STANDINGS.indexOf(standing) : -1);

/** The worst standing among a file's signatures is the file's: a later one cannot revive it. */
export async function verifyFile(ctx: Context, pdf: Uint8Array): Promise<Verification> {
  const checked = await verifyingWorkers.run('verifyPdf', {
    pdf,
    roots: await listRoots(ctx),
  });
  const codes = checked.signatures.flatMap(({ verificationCode }) => verificationCode ?? []);
  const records = await findCodes(ctx, codes);
  const record =
    records
      .toSorted((a, b) => gravity(a) - gravity(b) || codes.indexOf(a.code) - codes.indexOf(b.code))
      .at(-1) ?? null;
  return {
    ...checked,
    valid: checked.valid && record?.valid !== false,
    standing: record?.standing ?? null,
    record,
  };
}
