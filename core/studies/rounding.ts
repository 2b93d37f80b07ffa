import type { Point } from './series';

/**
 * A number fit to show. A printed one keeps every digit. A converted one keeps three, about what
 * the lab measured, and never loses whole units.
 */
export function shown(value: number, converted: boolean): number {
  if (!converted) return value;
  return Math.abs(value) >= 100 ? Math.round(value) : Number(value.toPrecision(3));
}

export const decimalsOf = (digits: Point['digits']) => digits?.split('.')[1]?.length ?? 0;
