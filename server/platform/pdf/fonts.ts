import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { remembered } from '@govproc/core/remembered';
import { create, type Font } from 'fontkit';

export type Weight = 'regular' | 'bold';

/** A font file that is opened only once a character may need it. */
interface Fallback {
  mayHave(codePoint: number): boolean;
  open(): Font;
}

const { resolve } = createRequire(import.meta.url);

/** Noto Sans covers Latin, Greek, Cyrillic and Devanagari. */
const MAIN_FILES: Record<Weight, string> = {
  regular: '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
  bold: '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf',
};
/** The Arabic package also holds arrows, mathematical signs and other symbols. */
const FALLBACK_SCRIPTS = 'arabic hebrew thai bengali tamil ethiopic armenian georgian sc jp kr';
const WEIGHT_AXIS: Record<Weight, number> = { regular: 400, bold: 700 };

const opened = new Map<string, Font>();

/** Renamed, because pdfkit would take two weights of one file for the same font. */
function atWeight(font: Font, weight: Weight): Font {
  const value = `${font.postscriptName?.split('-')[0]}-${WEIGHT_AXIS[weight]}`;
  const variation = font.getVariation({ wght: WEIGHT_AXIS[weight] });
  return Object.defineProperty(variation, 'postscriptName', { value });
}

function openFont(path: string, weight: Weight): Font {
  const key = `${weight} ${path}`;
  let font = opened.get(key);
  if (!font) {
    const file = create(readFileSync(path));
    font = 'fonts' in file ? file.fonts[0] : file;
    if (!font) throw new Error(`${path} holds no font.`);
    if (font.variationAxes.wght) font = atWeight(font, weight);
    opened.set(key, font);
  }
  return font;
}

/** These packages cut a font into small files and list the code points of each. */
function bundledFallbacks(script: string, weight: Weight): Fallback[] {
  const root = dirname(resolve(`@fontsource-variable/noto-sans-${script}`));
  const parts: Record<string, string> = JSON.parse(
    readFileSync(join(root, 'unicode.json'), 'utf8'),
  );
  return Object.entries(parts).map(([part, list]) => {
    const ranges = [...list.matchAll(/U\+(\w+)(?:-(\w+))?/g)].map(([, from = '', to = from]) => ({
      from: parseInt(from, 16),
      to: parseInt(to, 16),
    }));
    const name = `noto-sans-${script}-${part.replace(/[[\]]/g, '')}-wght-normal.woff2`;
    return {
      mayHave: (codePoint) => ranges.some(({ from, to }) => from <= codePoint && codePoint <= to),
      open: () => openFont(join(root, 'files', name), weight),
    };
  });
}

/** Read from the environment, since fonts are used in workers, which have no server settings. */
function operatorFallbacks(weight: Weight): Fallback[] {
  const folder = process.env.PDF_FONTS_DIR;
  if (!folder) return [];
  return readdirSync(folder)
    .filter((name) => /\.(ttf|otf|ttc|woff2?)$/i.test(name))
    .sort()
    .map((name) => ({ mayHave: () => true, open: () => openFont(join(folder, name), weight) }));
}

const mainFonts: Partial<Record<Weight, Font>> = {};
const fallbacks: Partial<Record<Weight, Fallback[]>> = {};

export function mainFont(weight: Weight): Font {
  return (mainFonts[weight] ??= openFont(resolve(MAIN_FILES[weight]), weight));
}

function findFont(grapheme: string, weight: Weight): Font | null {
  const codePoints = [...grapheme.replace(/\p{Default_Ignorable_Code_Point}/gu, '')].map(
    (character) => character.codePointAt(0) ?? 0,
  );
  const hasAll = (font: Font) => codePoints.every((point) => font.hasGlyphForCodePoint(point));
  if (hasAll(mainFont(weight))) return mainFont(weight);

  const candidates = (fallbacks[weight] ??= [
    ...operatorFallbacks(weight),
    ...FALLBACK_SCRIPTS.split(' ').flatMap((script) => bundledFallbacks(script, weight)),
  ]);
  const found = candidates.find((font) => codePoints.every(font.mayHave) && hasAll(font.open()));
  return found?.open() ?? null;
}

const fontsIn = (weight: Weight) =>
  remembered(30_000, (grapheme: string) => ({ font: findFont(grapheme, weight) }), String);
const FOUND = { regular: fontsIn('regular'), bold: fontsIn('bold') };

/** The first font that has all of a letter and its accents, or null if none does. */
export const fontFor = (grapheme: string, weight: Weight) => FOUND[weight](grapheme).font;
