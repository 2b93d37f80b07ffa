/** A pattern for any of these phrases as whole words. Each argument holds some, separated by `|`. */
export const anyOf = (...phrases: string[]) => `\\b(?:${phrases.join('|')})\\b`;

/** The same, compiled. The check matches text in lower case and without accents. */
export const phrases = (...lists: string[]) => new RegExp(anyOf(...lists));

export const everywhere = (pattern: RegExp) => new RegExp(pattern, 'g');
