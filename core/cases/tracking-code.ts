/** A–Z and 2–9 without O and I, which people mistake for 0 and 1. */
export const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const TRACKING_CODE_LENGTH = 10;

const TRACKING_CODE = new RegExp(`^[${CODE_ALPHABET}]{${TRACKING_CODE_LENGTH}}$`);

/** A code as stored, from one typed or pasted in any case, with spaces or dashes. */
export function normalizeCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '');
}

export function isTrackingCode(code: string): boolean {
  return TRACKING_CODE.test(code);
}
