import { identity } from './authority';
import { issueRevocationList, type Revocation } from './issue';
import type { ListKey } from './types';

export interface ListRequest {
  key: ListKey;
  /** With serials in hex and ISO times. */
  revoked: { serial: string; at: string; reason: Revocation['reason'] }[];
}

export function writeRevocationList({ key, revoked }: ListRequest): Uint8Array {
  const entries = revoked.map(({ serial, at, reason }) => ({
    serial: Buffer.from(serial, 'hex'),
    at: new Date(at),
    reason,
  }));
  return issueRevocationList(identity(key.privateKey, key.chain[0]), new Date(), entries);
}
