import type { Office } from '../catalog';
import { fold } from '../language';
import type { Appointment, Slot } from './slot';
import { isOpen, type CaseStatus } from '../cases';

export * from './calendar';

const HOUR = 3_600_000;

/** Booking and cancelling close two hours ahead, so that the office can plan its day. */
export const CLOSES_BEFORE_MS = 2 * HOUR;

/** An approved case may still need a visit, to collect what was issued. */
export function mayBook(status: CaseStatus): boolean {
  return isOpen(status) || status === 'approved';
}

export function mayCancel(startsAt: string, now: number): boolean {
  return Date.parse(startsAt) - now >= CLOSES_BEFORE_MS;
}

/** 24 elapsed hours before, even if the clocks change in between; null if that has passed. */
export function reminderTime(startsAt: string, now: number): string | null {
  const at = Date.parse(startsAt) - 24 * HOUR;
  return at > now ? new Date(at).toISOString() : null;
}

/** One whose time has passed stays `booked` until the agency records who came, but binds nobody. */
export function isUpcoming({ status, startsAt }: Appointment, now: number): boolean {
  return status === 'booked' && Date.parse(startsAt) > now;
}

/** A slot at "Town hall, desk 2" with no address of its own has that of the office "Town hall". */
export function addressOf(
  { office, address }: Pick<Slot, 'office' | 'address'>,
  offices: Office[] = [],
) {
  const parts = [office, ...office.split(/[,(·–]| - /)].map((part) => fold(part).trim());
  const matches = parts.map((part) => offices.find(({ name }) => fold(name) === part)?.address);
  return address || matches.find(Boolean);
}
