import { FONTS } from './fonts';

/** A browser swaps fonts in as they arrive, so nothing waits. Here an asset is its address. */
export async function loadFonts(): Promise<void> {
  for (const [family, address] of Object.entries(FONTS)) {
    const face = new FontFace(family, `url("${address}")`);
    document.fonts.add(face);
    face.load().catch(() => {});
  }
}
