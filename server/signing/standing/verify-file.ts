import { STANDINGS, type CodeRecord, type Verification } from '@govproc/core/signing';
import type { Context } from '../../platform';
import { listAuthorities } from '../keys/authorities';
import { verifyingWorkers } from '../workers';
import { findCodes } from './codes';

const gravity = ({ standing }: CodeRecord) => (standing ? STANDINGS.indexOf(standing) : -1);

/** Under a distrusted key, only the very files that were recorded before its date count. */
async function checkSignatures(ctx: Context, pdf: Uint8Array) {
  const authorities = await listAuthorities(ctx);
  const request = {
    pdf,
    roots: authorities.map(({ rootPem }) => rootPem),
    distrusted: authorities.flatMap(({ rootPem, distrustedFrom }) =>
      distrustedFrom ? rootPem : [],
    ),
  };
  const checked = await verifyingWorkers.run('verifyPdf', request);
  const doubted = checked.signatures.flatMap(
    ({ isDistrusted, sha256 }) => (isDistrusted && sha256) || [],
  );
  if (doubted.length === 0) return checked;
  const recorded = await ctx.db
    .selectFrom('verification_codes')
    .leftJoin('signing_authorities', 'fingerprint', 'authority')
    .select('sha256')
    .where('sha256', 'in', doubted)
    // Where the root was not recorded, the earliest date of any distrust has to do.
    .where((eb) =>
      eb(
        'signedAt',
        '<',
        eb.fn.coalesce(
          'distrustedFrom',
          eb
            .selectFrom('signing_authorities')
            .select(({ fn }) => fn.min('distrustedFrom').as('earliest')),
        ),
      ),
    )
    .execute();
  if (recorded.length === 0) return checked;
  return verifyingWorkers.run('verifyPdf', {
    ...request,
    recorded: recorded.map(({ sha256 }) => sha256),
  });
}

/** The worst standing among a file's signatures is the file's: a later one cannot revive it. */
export async function verifyFile(ctx: Context, pdf: Uint8Array): Promise<Verification> {
  const checked = await checkSignatures(ctx, pdf);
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
