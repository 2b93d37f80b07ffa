import { dayIn } from '@govproc/core/forms';
import {
  formatCode,
  hasEnded,
  VERIFICATION_CODE_LENGTH,
  type CodeRecord,
  type Standing,
} from '@govproc/core/signing';
import {
  limitFailures,
  MINUTE,
  networkOf,
  notFound,
  randomCode,
  type Context,
} from '../../platform';
import type { CodeRow } from '../tables';

const FAILED_LOOKUPS = { name: 'failed-verification-code', max: 60, windowMs: MINUTE };
const MAX_INITIALS = 4;

export const newVerificationCode = () => formatCode(randomCode(VERIFICATION_CODE_LENGTH));

export function initialsOf(name: string): string {
  return name
    .split(/\s+/)
    .flatMap((word) => word.match(/\p{L}\p{M}*/u) ?? [])
    .slice(0, MAX_INITIALS)
    .map((letter) => `${letter.toUpperCase()}.`)
    .join(' ');
}

/** A document holds through the whole of its last day, in its agency's zone. */
export function standingOf(
  ctx: Context,
  {
    state,
    validUntil,
    signedAt,
    distrustedFrom,
  }: Pick<CodeRow, 'state' | 'validUntil'> & Record<'signedAt' | 'distrustedFrom', string | null>,
  timeZone: string,
): Standing | null {
  if (distrustedFrom && signedAt && signedAt >= distrustedFrom) return 'revoked';
  const isPast = validUntil !== null && validUntil < dayIn(timeZone, ctx.now());
  return state === 'current' && isPast ? 'expired' : state;
}

export async function findCodes(ctx: Context, codes: string[]): Promise<CodeRecord[]> {
  if (codes.length === 0) return [];
  const rows = await ctx.db
    .selectFrom('verification_codes')
    .leftJoin('agencies', 'agencies.id', 'verification_codes.agencyId')
    .leftJoin('signing_authorities', 'fingerprint', 'authority')
    .selectAll('verification_codes')
    .select(['timeZone', 'distrustedFrom'])
    .where('code', 'in', codes)
    .execute();
  return rows.map((row) => {
    const standing = standingOf(ctx, row, row.timeZone ?? 'UTC');
    const endedAt = row.endedAt ?? (standing === 'revoked' ? row.distrustedFrom : null);
    return {
      ...row,
      endedAt,
      standing,
      valid: !hasEnded(standing),
      nameDeclared: row.nameDeclared === 1,
    };
  });
}

export async function lookUpVerificationCode(
  ctx: Context,
  typed: string,
  address: string,
): Promise<CodeRecord> {
  const found = await limitFailures(ctx, FAILED_LOOKUPS, networkOf(address), async () =>
    (await findCodes(ctx, [formatCode(typed)])).at(0),
  );
  if (!found) throw notFound('Verification code');
  return found;
}

/** Leaves the agency, the dates, the standing and the hash, which say nothing of the person. */
export async function anonymizeCodes(tx: Context, column: 'caseId' | 'signerId', id: string) {
  await tx.db
    .updateTable('verification_codes')
    .set({ initials: null, reason: null, signerId: null, copyKey: null, [column]: null })
    .where(column, '=', id)
    .execute();
}
