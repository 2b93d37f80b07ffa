import { identity } from './authority';
import { issueRevocationList, type Revocation } from './issue';
import type { ListKey } from './types';

export interface ListRequest {
  key: ListKey;
  /** With serials in hex and ISO times. */
  revoked: { serial: string; at: string; reason: Revocation['reason'] }[];
}

/** A validator notes the time before it fetches a list, and refuses one that is dated later. */
const BACKDATED_MS = 60_000;

export function writeRevocationList({ key, revoked }: ListRequest): Uint8Array {
  const entries = revoked.map(({ serial, at, reason }) => ({
    serial: Buffer.from(serial, 'hex'),
    at: new Date(at),
    reason,
  }));
  const dated = new Date(Date.now() - BACKDATED_MS);
  return issueRevocationList(identity(key.privateKey, key.chain[0]), dated, entries);
}
