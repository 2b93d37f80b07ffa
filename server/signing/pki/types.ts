/** An agency's signing keys, all as PEM. Plain JSON: encrypt it whole before storing it. */
export interface Authority {
  version: 1;
  /** PKCS #8 key of the first certificate in `chain`. */
  privateKey: string;
  /** The issuing certificate first and the root last; one entry when they are the same. */
  chain: string[];
  /** Revocation lists for the certificates above the issuer, from an operator's own hierarchy. */
  revocationLists: string[];
  /** The built-in timestamp unit, used unless a request names an outside service. */
  timestamping: { privateKey: string; certificate: string };
}

/** What signing a revocation list takes. */
export type ListKey = Pick<Authority, 'privateKey' | 'chain'>;

/** An operator's own certification authority, as read from their PEM files. */
export interface OperatorKeys {
  /** The issuing certificate and those above it, in any order, and any revocation lists. */
  certificates: string;
  privateKey: string;
  passphrase?: string;
}

/** An operator's RFC 3161 service. Credentials in the URL are sent as basic authentication. */
export interface TimestampService {
  url: string;
}

/** How the agency confirmed a name: at its desk, or through the government's sign-in. */
export type Confirmation = 'desk' | 'oidc';

/** A citizen signs under a name that is declared or confirmed; an agency seals under its own. */
export type Signer =
  { kind: 'citizen'; name: string; confirmedBy?: Confirmation | null } | { kind: 'agency' };

export interface SigningAgency {
  id: string;
  name: string;
}
