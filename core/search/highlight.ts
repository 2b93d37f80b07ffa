import { WORD, wordsOf } from './tokens';

export interface Segment {
  text: string;
  matched: boolean;
}

/** Cuts a text into matched and unmatched pieces, which together are the text unchanged. */
export function highlight(text: string, isMatch: (word: string) => boolean): Segment[] {
  const words = Array.from(text.matchAll(WORD), ({ 0: raw, index }) => ({
    word: wordsOf(raw).join(''),
    start: index,
    end: index + raw.length,
    matched: false,
  }));
  words.forEach((here, at) => {
    if (isMatch(here.word)) here.matched = true;
    // A form number is asked for as one word and printed as two: I-130.
    const next = words[at + 1];
    if (next?.start === here.end + 1 && /\d/.test(here.word + next.word)) {
      if (isMatch(here.word + next.word)) here.matched = next.matched = true;
    }
  });

  const segments: Segment[] = [];
  let done = 0;
  for (const { start, end } of words.filter(({ matched }) => matched)) {
    const last = segments.at(-1);
    if (last && start - done === 1) last.text += text.slice(done, end);
    else {
      if (start > done) segments.push({ text: text.slice(done, start), matched: false });
      segments.push({ text: text.slice(start, end), matched: true });
    }
    done = end;
  }
  if (done < text.length) segments.push({ text: text.slice(done), matched: false });
  return segments;
}
