/** What search knows about one language. Words arrive in lower case and without accents. */
export interface Grammar {
  /** The same key for a noun's singular and plural. */
  singular(word: string): string;
  /** The same key for a whole family: renew, renewing, renewal. */
  stem(word: string): string;
  /** The same key for spellings that sound alike. */
  sound(word: string): string;
  /** Words that say nothing about what is wanted. */
  stopWords: ReadonlySet<string>;
  /** Words that fit almost any request. They help to order results, and are never needed. */
  lightWords: ReadonlySet<string>;
  /** Verbs and kinds of paper: `renew` or `certificate` matter less than what they are about. */
  actionWords: ReadonlySet<string>;
  /** How a question opens, and the word for a procedure that answers one: `when…` is a `check`. */
  question: { opening: RegExp; answeredBy: string };
  /** Lines of `a, b, c` (all mean the same) or `a, b > c, d` (a and b may be filed under c or d). */
  everydayWords: string;
}

export const wordSet = (text: string): ReadonlySet<string> => new Set(text.trim().split(/\s+/));
