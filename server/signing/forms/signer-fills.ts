import type { Fill, Template } from '@govproc/core/catalog';
import { dayIn } from '@govproc/core/forms';

/** What a form can print besides answers. The date of signing is `YYYY-MM-DD`. */
export type Facts = Partial<Record<NonNullable<Fill['value']>, string | null>>;

export interface SignerFills {
  fills: Fill[];
  facts: Facts;
  locale: string;
}

/** What a template prints of one of the other signers, for that signer's `signPdf`. */
export function signerFills(
  template: Template | undefined,
  key: string,
  {
    person,
    date,
    agency,
  }: { person: Facts; date: Date; agency: { locale: string; timeZone: string } },
): SignerFills {
  const { fullName, nationalId, email, phone, caseNumber } = person;
  return {
    fills: template?.fills.filter(({ signer }) => signer === key) ?? [],
    facts: {
      fullName,
      nationalId,
      email,
      phone,
      caseNumber,
      signingDate: dayIn(agency.timeZone, date),
    },
    locale: agency.locale,
  };
}
