import { userSchema } from '@govproc/core/accounts';
import { fold } from '@govproc/core/language';
import type { z } from 'zod';
import { addressOf, type UserRow } from '../accounts';
import type { Db } from '../platform/db';

export const applicantSchema = userSchema.pick({
  fullName: true,
  nationalId: true,
  email: true,
  phone: true,
});
export type Applicant = z.infer<typeof applicantSchema>;

export const applicantOf = ({ applicant }: { applicant: string | null }) =>
  JSON.parse(applicant ?? 'null') as Applicant | null;

/** Words without case, accents or punctuation, so that "nunez" finds Núñez and "12-34" finds 1234. */
const termsOf = (text: string) =>
  fold(text)
    .replace(/[^\p{L}\p{N}\s]/gu, '')
    .split(/\s+/)
    .filter(Boolean);

/**
 * What `applicantTerms` must be like to fit a clerk's search. With a digit it is a whole ID number,
 * since a part of one would find other people.
 */
export function searchPatterns(search: string): string[] {
  const terms = termsOf(search.replace(/\p{Pd}/gu, ' '));
  return /\d/.test(search) ? [`% ${terms.join('')}`] : terms.map((term) => `%${term}%`);
}

const columnsFor = (applicant: Applicant) => ({
  applicant: JSON.stringify(applicant),
  applicantTerms: [...termsOf(applicant.fullName), termsOf(applicant.nationalId).join('')].join(
    ' ',
  ),
});

/** The columns that say who files a case, from their account. A guest has none. */
export function applicantColumns(user?: UserRow) {
  if (!user) return { applicant: null, applicantTerms: null };
  return columnsFor(applicantSchema.parse({ ...user, email: addressOf(user) ?? '' }));
}

/** For cases filed before they kept their applicant, the account is the best record there is. */
export async function recordApplicants(db: Db): Promise<void> {
  const filers = await db
    .selectFrom('cases')
    .select(['personId', 'userId', 'applicant'])
    .distinct()
    .where((eb) => eb('userId', 'is not', null).or('applicant', 'is not', null))
    .execute();
  for (const filer of filers) {
    const erased = applicantOf(filer);
    const user = db.selectFrom('users').selectAll().where('id', '=', filer.userId);
    await db
      .updateTable('cases')
      .set(erased ? columnsFor(erased) : applicantColumns(await user.executeTakeFirst()))
      .where('personId', '=', filer.personId)
      .where('status', '!=', 'draft')
      .execute();
  }
}
