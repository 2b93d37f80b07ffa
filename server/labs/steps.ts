import { readLayout } from './layout/read-layout';
import type { PageSource } from './pages/open-picture';
import type { Word } from './pages/word';

// Each step loads its own libraries, so a text PDF never pays for OCR, nor a photo for pdf.js.
const pictures = () => import('./pages/open-picture');

/** The slow parts of reading a report. The server runs them in workers; the CLI, where it is. */
export const steps = {
  async readText({ bytes, password }: { bytes: Uint8Array; password?: string }) {
    return (await import('./pages/pdf-text')).readPdfText(bytes, password);
  },

  countPages: async (bytes: Uint8Array) => (await pictures()).countImagePages(bytes),

  hasArtwork: async (source: PageSource) => (await pictures()).hasArtwork(source),

  async recognise(source: PageSource) {
    const { readPicture } = await import('./ocr/read-picture');
    return readPicture(await (await pictures()).openPicture(source));
  },

  readLayout: async (pages: Word[][]) => readLayout(pages),

  async readHistory(bytes: Uint8Array) {
    return (await import('./histories/read-history')).readHistory(bytes);
  },

  async drawStrips({ source, rows }: { source: PageSource; rows: Word[][] }) {
    const { drawStrip, inkOf } = await import('./pages/strips');
    const picture = await (await pictures()).openPicture(source);
    const isInPoints = source.pdf && !rows[0]?.[0]?.confidence;
    const scale = isInPoints && source.pdf ? picture.width / source.pdf.width : 1;
    return Promise.all(
      rows.map(async (words) => ({
        strip: await drawStrip(picture, words, scale),
        // The light on a photo is too uneven to tell inks by.
        ink: isInPoints && words[0] ? inkOf(picture, words[0], scale) : 0,
      })),
    );
  },
};

export type Steps = typeof steps;
