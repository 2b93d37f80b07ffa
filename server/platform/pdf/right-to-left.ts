import bidiFactory from 'bidi-js';
import type { Character } from './characters';

/** The characters that one drawing stands for: a letter, a ligature or a whole word. */
interface Cluster {
  text: string;
  left: number;
  right: number;
  /** In PDFium's order: the cluster before it, and whether a space lies between them. */
  previous?: Cluster;
  followsSpace?: boolean;
}

const bidi = bidiFactory();
export const RIGHT_TO_LEFT = /(?=\p{L})[\p{sc=Arabic}\p{sc=Hebrew}]/u;

function readClusters(line: Character[]): Cluster[] {
  const clusters: Cluster[] = [];
  let space = '';
  // Some programs put a whole word on one of its glyphs, and nothing on the others.
  for (const { text, box } of line.filter(({ isUnnamed }) => !isUnnamed)) {
    const [left, , right] = box;
    const previous = clusters.at(-1);
    if (text === ' ') {
      space = text;
      continue;
    }
    // PDFium forgets that a glyph had no name once it has turned a word round it.
    const isInWord = previous && left > previous.left && right < previous.right;
    if (isInWord && /\p{Sk}|\p{Lm}/u.test(text) && !RIGHT_TO_LEFT.test(text)) continue;
    // PDFium turns such text round letter by letter, also inside a cluster, where it was in order.
    if (previous?.left !== left)
      clusters.push({ text, left, right, previous, followsSpace: Boolean(space) });
    else if (RIGHT_TO_LEFT.test(previous.text + text)) previous.text = text + space + previous.text;
    else previous.text += space + text;
    space = '';
  }
  return clusters;
}

/** The spaces that PDFium infers have no place of their own, so they are found again. */
function isSpaced(left: Cluster, right: Cluster): boolean {
  if (right.previous === left) return Boolean(right.followsSpace);
  return left.previous === right
    ? Boolean(left.followsSpace)
    : right.left - left.right > 1 || right.left === left.left;
}

const fromLeftToRight = (line: Character[]) =>
  readClusters(line)
    .sort((a, b) => a.left - b.left || b.text.length - a.text.length)
    .flatMap((cluster, at, all) => {
      const before = all[at - 1];
      return before && isSpaced(before, cluster) ? [{ ...cluster, text: ' ' }, cluster] : cluster;
    });

/** A line with both directions starts on the side of the page that it keeps to. */
function startsAtRight(clusters: Cluster[], pageWidth: number): boolean {
  const words = clusters.filter(({ text }) => /\p{L}/u.test(text));
  const [first, last] = [words[0], words.at(-1)].map((word) =>
    RIGHT_TO_LEFT.test(word?.text ?? ''),
  );
  if (first === last) return Boolean(first);
  const slack = (clusters[0]?.left ?? 0) + (clusters.at(-1)?.right ?? 0) - pageWidth;
  const fromRight = words.filter(({ text }) => RIGHT_TO_LEFT.test(text));
  const lengthOf = (some: Cluster[]) => some.map(({ text }) => text).join('').length;
  return Math.abs(slack) > pageWidth / 10 ? slack > 0 : lengthOf(fromRight) * 2 > lengthOf(words);
}

function inLogicalOrder(line: Character[], pageWidth: number): string {
  const clusters = fromLeftToRight(line);
  // One stand-in a cluster. PDFium has turned the brackets already, so they must not pair up again.
  const standIns = clusters
    .map(({ text }) => (RIGHT_TO_LEFT.test(text) ? 'א' : text.charAt(0).replace(/[()[\]{}]/, '!')))
    .join('');
  const levels = bidi.getEmbeddingLevels(
    standIns,
    startsAtRight(clusters, pageWidth) ? 'rtl' : 'ltr',
  );
  return bidi
    .getReorderedIndices(standIns, levels)
    .map((at) => clusters[at]?.text)
    .join('')
    .replace(/(?<=\() | (?=\))/g, '');
}

/** A page's text, with its Arabic and Hebrew lines put in order by where their letters stand. */
export function orderedText(characters: Character[], pageWidth: number): string {
  const lines: Character[][] = [];
  let isBroken = true;
  for (const character of characters) {
    isBroken ||= character.text === '\n';
    if (/\p{Cc}/u.test(character.text)) continue;
    // PDFium also breaks such a line where one letter is drawn a little higher than the next.
    const [, bottom = 0, , top = 0] = lines.at(-1)?.at(-1)?.box ?? [];
    const middle = (character.box[1] + character.box[3]) / 2;
    if (isBroken && !(middle > bottom && middle < top)) lines.push([]);
    lines.at(-1)?.push(character);
    isBroken = false;
  }
  const read = (line: Character[]) => {
    const text = line.map((character) => character.text).join('');
    const spread = (side: 0 | 1) =>
      Math.abs((line[0]?.box[side] ?? 0) - (line.at(-1)?.box[side] ?? 0));
    const isTurned = spread(1) > spread(0) + 10;
    return RIGHT_TO_LEFT.test(text) && !isTurned ? inLogicalOrder(line, pageWidth) : text;
  };
  return lines.map(read).join('\n');
}
