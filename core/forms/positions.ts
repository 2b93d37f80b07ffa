const known = new WeakMap<string[], Map<string, number>>();

/** Where each option of a list stands. Kept, since every entry of a group looks them up again. */
export function positionsIn(options: string[]): Map<string, number> {
  const positions = known.get(options) ?? new Map(options.map((option, at) => [option, at]));
  known.set(options, positions);
  return positions;
}
