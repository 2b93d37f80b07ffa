import { RE2JS } from 're2js';

// RE2 never backtracks: a match takes at most program size × text length steps, both bounded here.
const MAX_PROGRAM_SIZE = 2100;
export const MAX_PATTERNED_LENGTH = 1000;

/** Why an agency's pattern cannot be used, or null if it can. */
export function patternFault(pattern: string): string | null {
  try {
    return RE2JS.compile(pattern).programSize() > MAX_PROGRAM_SIZE ? 'it repeats too much' : null;
  } catch (error) {
    return `${(error as Error).message} (look-around and back-references are not supported)`;
  }
}

const KEPT_COMPILED = 250;
const recentlyCompiled = new Map<string, RE2JS>();

/** The first text that matches the pattern from end to end. */
export function firstMatching(pattern: string, texts: string[]): string | undefined {
  if (recentlyCompiled.size > KEPT_COMPILED) recentlyCompiled.clear();
  const compiled = recentlyCompiled.get(pattern) ?? RE2JS.compile(pattern);
  recentlyCompiled.set(pattern, compiled);
  return texts.find((text) => compiled.matches(text));
}
