import { type Box, type Picture, pointAlong } from '../pages/picture';
import { median, type Word } from '../pages/word';
import { type Blob, boxAround, directionOf, findText } from './find-text';
import { loadModels, type Models } from './models';
import { type Glyph, readBox } from './read-box';
import { type Frame, frameOf, isLong, mainDirection } from './straighten';

/** Several times the densest report; past it a picture is texture, and would take minutes. */
const MOST_BOXES = 1500;

interface Piece {
  box: Box;
  glyphs: Glyph[];
}

/** The words of a photo or scan, whichever way up it was taken. */
export async function readPicture(picture: Picture): Promise<Word[]> {
  const models = await loadModels();
  const blobs = (await findText(models.detector, picture)).slice(0, MOST_BOXES);
  if (blobs.length === 0) return [];
  const loose = blobs.map((blob) => boxAround(blob, directionOf(blob)));
  const turn = await readingDirection(models, picture, loose);
  const frame = frameOf(loose, turn);
  const usual = median(loose.filter(isLong).map(({ thickness }) => thickness));

  const boxOf = (blob: Blob) => {
    const box = boxAround(blob, frame.angleAt({ x: blob.xs[0] ?? 0, y: blob.ys[0] ?? 0 }));
    // A lone digit's box comes out tight, and the network misreads what fills its frame.
    const thickness = isLong(box) ? box.thickness : Math.max(box.thickness, usual);
    return { ...box, thickness, length: box.length + 0.25 * thickness };
  };
  const pieces: Piece[] = [];
  for (const box of joinTouching(blobs, boxOf, frame))
    pieces.push({ box, glyphs: await readTwice(models, picture, box) });
  const scale = typeScaleOf(pieces);
  return pieces.flatMap((piece) => wordsOf(piece, scale * piece.box.thickness, frame));
}

/** Type size over box height, which varies with the resolution. A letter is about half as wide as high. */
function typeScaleOf(pieces: Piece[]): number {
  const scales = pieces
    .filter(({ glyphs }) => glyphs.length > 5)
    .map(({ glyphs, box }) => {
      const pitch = ((glyphs.at(-1)?.offset ?? 0) - (glyphs[0]?.offset ?? 0)) / (glyphs.length - 1);
      return (2 * pitch) / box.thickness;
    });
  return Math.max(0.68, Math.min(1.25, median(scales)));
}

/** Boxes that overlap along a row would each read the letter between them, or half a number. */
function joinTouching(blobs: Blob[], boxOf: (blob: Blob) => Box, frame: Frame): Box[] {
  const pieceOf = (blob: Blob) => {
    const box = boxOf(blob);
    const { x, y } = frame.level(box);
    return { blob, box, y, left: x - box.length / 2, right: x + box.length / 2 };
  };
  const joined: ReturnType<typeof pieceOf>[] = [];
  for (const piece of blobs.map(pieceOf).sort((a, b) => a.left - b.left)) {
    const { thickness } = piece.box;
    const before = joined.find(
      ({ box, y, right }) =>
        right > piece.left &&
        Math.abs(y - piece.y) < 0.25 * thickness &&
        Math.abs(box.thickness - thickness) < 0.4 * thickness,
    );
    const { xs, ys } = piece.blob;
    if (before)
      Object.assign(
        before,
        pieceOf({ xs: before.blob.xs.concat(xs), ys: before.blob.ys.concat(ys) }),
      );
    else joined.push(piece);
  }
  return joined.map(({ box }) => box);
}

const certainty = (glyphs: Glyph[]) =>
  glyphs.reduce((sum, { confidence }) => sum + confidence ** 4, 0);
const textOf = (glyphs: Glyph[]) => glyphs.map(({ character }) => character).join('');

/** A decimal point is more often lost than invented; any other extra character is suspect. */
function merit(glyphs: Glyph[]): number {
  const text = textOf(glyphs);
  const hasPoint = /\d[.,]\d/.test(text);
  return (
    certainty(glyphs) / (glyphs.length + 0.5) + (hasPoint ? 0.3 : 0) + (/\d/.test(text) ? 0.2 : 0)
  );
}

/** Lines look the same upside down, so a few are read both ways. */
async function readingDirection(models: Models, picture: Picture, boxes: Box[]): Promise<number> {
  const angle = mainDirection(boxes);
  let lead = 0;
  for (const box of boxes.toSorted((a, b) => b.length - a.length).slice(0, 5)) {
    const piece = { ...box, angle, length: Math.min(box.length, 6 * box.thickness) };
    lead += certainty(await readBox(models, picture, piece));
    lead -= certainty(await readBox(models, picture, { ...piece, angle: angle + Math.PI }));
  }
  return lead >= 0 ? angle : angle + Math.PI;
}

/**
 * OCR can be sure of a wrong number, above all of one that lost its point. Short pieces with digits
 * get a second, stretched look, and two readings that differ leave the digits in doubt.
 */
async function readTwice(models: Models, picture: Picture, box: Box): Promise<Glyph[]> {
  const first = await readBox(models, picture, box);
  if (!/^[^a-z\d]{0,3}([\d.,]+( ?[^\d\s-].{0,10})?|.?)$/i.test(textOf(first))) return first;
  const roomier = {
    ...box,
    thickness: 1.1 * box.thickness,
    length: box.length + 0.3 * box.thickness,
  };
  const second = await readBox(models, picture, roomier, 1.5);
  const digits = (glyphs: Glyph[]) => /[<>]?[\d.]+/.exec(textOf(glyphs).replace(/,/g, '.'))?.[0];
  const chosen = merit(second) > merit(first) ? second : first;
  if (digits(first) === digits(second)) return chosen;
  return chosen.map((glyph) => ({ ...glyph, confidence: Math.min(glyph.confidence, 0.6) }));
}

function wordsOf({ glyphs, box }: Piece, size: number, frame: Frame): Word[] {
  if (certainty(glyphs) < 0.05 * glyphs.length) return [];

  // Alone in its cell, a ring is a zero.
  const read = textOf(glyphs).replace(/^[oO]$/, '0');
  return [...read.matchAll(/\S+/g)].map(({ 0: text, index }) => {
    const own = glyphs.slice(index, index + text.length);
    const start = pointAlong(box, (own[0]?.offset ?? 0) - 0.3 * size);
    const end = pointAlong(box, (own.at(-1)?.offset ?? 0) + 0.3 * size);
    return {
      text,
      left: frame.level(start).x,
      right: frame.level(end).x,
      y: frame.level(box).y,
      size,
      confidence: own.map(({ confidence }) => confidence),
      seenAt: [start, end],
    };
  });
}
