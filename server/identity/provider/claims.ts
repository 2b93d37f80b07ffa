import { provenPersonSchema, type SignInSettings } from '@govproc/core/identity';

type Claims = Record<string, unknown>;

/** A claim's name may itself hold dots, as an address does. Otherwise they lead into an object. */
function claimAt(claims: Claims, name: string): unknown {
  const inside = (value: unknown, key: string) => (value as Claims | null | undefined)?.[key];
  return claims[name] ?? name.split('.').reduce(inside, claims);
}

const wordsOf = (claims: Claims, names: string[]) =>
  names
    .flatMap((name) => claimAt(claims, name))
    .filter((value) => typeof value === 'string' || typeof value === 'number')
    .join(' ');

/** Who the claims name, or undefined if they lack the name or the ID number. */
export function personIn(
  claims: Claims,
  { nameClaims, idClaims }: Pick<SignInSettings, 'nameClaims' | 'idClaims'>,
) {
  return provenPersonSchema.safeParse({
    fullName: wordsOf(claims, nameClaims),
    nationalId: wordsOf(claims, idClaims),
  }).data;
}

export const hasEveryClaim = (claims: Claims, names: string[]) =>
  names.every((name) => claimAt(claims, name) !== undefined);
