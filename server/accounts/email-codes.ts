import { normalizeCode } from '@govproc/core/cases';
import { queueMail } from '../mail';
import {
  ApiError,
  DAY,
  limitFailures,
  MINUTE,
  networkOf,
  randomCode,
  sha256,
  timestamp,
  type Context,
} from '../platform';
import type { UserRow } from './tables';
import { codeMail, type Purpose } from './text';
import { lockUser } from './users';

/** Whatever it was sent for, a code proves one thing: that its holder reads this address's mail. */
export interface EmailProof {
  email: string;
  code: string;
}

const CODE_LENGTH = 10;
const LIFETIMES: Record<Purpose, number> = { confirm: DAY, reset: 30 * MINUTE };
const WRONG_CODES = { name: 'reset-code', max: 10, windowMs: 15 * MINUTE };

const hashOf = ({ email, code }: EmailProof) => sha256(`${email} ${normalizeCode(code)}`);

export function wrongCode() {
  const message = 'The code is wrong, used or expired';
  return new ApiError(422, 'wrong_code', message, { fields: { code: message } });
}

export function sendCode(
  ctx: Context,
  { id: userId, email, language }: Pick<UserRow, 'id' | 'email' | 'language'>,
  purpose: Purpose,
): Promise<void> {
  const code = randomCode(CODE_LENGTH);
  const lifetimeMs = LIFETIMES[purpose];
  return ctx.transaction(async (tx) => {
    await tx.db
      .insertInto('email_codes')
      .values({ hash: hashOf({ email, code }), userId, expiresAt: timestamp(tx, lifetimeMs) })
      .execute();
    const mail = codeMail(language, purpose, code);
    await queueMail(tx, { ...mail, to: email, personId: userId, lifetimeMs });
  });
}

const findCode = (ctx: Context, proof: EmailProof) =>
  ctx.db
    .selectFrom('email_codes')
    .innerJoin('users', 'users.id', 'email_codes.userId')
    .selectAll('users')
    .where('hash', '=', hashOf(proof))
    .where('heldEmail', '=', proof.email)
    .where('expiresAt', '>', timestamp(ctx))
    .executeTakeFirst();

/** The account at the address that a code proves. It leaves the code good; call it outside a transaction. */
export async function checkCode(ctx: Context, proof: EmailProof, ip: string): Promise<UserRow> {
  const subject = `${proof.email} ${networkOf(ip)}`;
  const user = await limitFailures(ctx, WRONG_CODES, subject, () => findCode(ctx, proof));
  if (!user) throw wrongCode();
  return user;
}

export async function voidCodes(tx: Context, userId: string): Promise<void> {
  await tx.db.deleteFrom('email_codes').where('userId', '=', userId).execute();
}

/** Uses a checked code up, along with the account's others. Returns the account, locked. */
export async function spendCode(tx: Context, userId: string, proof: EmailProof): Promise<UserRow> {
  const user = await lockUser(tx, userId);
  if ((await findCode(tx, proof))?.id !== userId) throw wrongCode();
  await voidCodes(tx, userId);
  return user;
}
