import {
  formatVerificationCode,
  VERIFICATION_CODE_LENGTH,
  type CodeRecord,
} from '@govproc/core/signing';
import { limitFailures, MINUTE, networkOf, notFound, randomCode, type Context } from '../platform';

const FAILED_LOOKUPS = { name: 'failed-verification-code', max: 60, windowMs: MINUTE };
const MAX_INITIALS = 4;

export const newVerificationCode = () =>
  formatVerificationCode(randomCode(VERIFICATION_CODE_LENGTH));

export function initialsOf(name: string): string {
  return name
    .split(/\s+/)
    .flatMap((word) => word.match(/\p{L}\p{M}*/u) ?? [])
    .slice(0, MAX_INITIALS)
    .map((letter) => `${letter.toUpperCase()}.`)
    .join(' ');
}

export async function lookUpVerificationCode(
  ctx: Context,
  typed: string,
  address: string,
): Promise<CodeRecord> {
  const found = await limitFailures(ctx, FAILED_LOOKUPS, networkOf(address), () =>
    ctx.db
      .selectFrom('verification_codes')
      .selectAll()
      .where('code', '=', formatVerificationCode(typed))
      .executeTakeFirst(),
  );
  if (!found) throw notFound('Verification code');
  return found;
}

/** Leaves the agency, the date and the hash, which say nothing of the person. */
export async function anonymizeCodes(tx: Context, caseId: string): Promise<void> {
  await tx.db
    .updateTable('verification_codes')
    .set({ initials: null, caseId: null })
    .where('caseId', '=', caseId)
    .execute();
}
