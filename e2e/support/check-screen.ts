import { expect, test } from '@playwright/test';
import axe from 'axe-core';
import { findLayoutFaults } from './layout-faults';

const USUAL = { name: 'light', width: 390, height: 844, text: '100%', colorScheme: 'light' };
const DARK = { ...USUAL, name: 'dark', colorScheme: 'dark' };
const LARGE = { ...USUAL, name: 'large-en', width: 320, height: 640, text: '200%' };
// Spanish has the longer words.
const HARDEST = { ...LARGE, name: 'large', language: 'es' };
const inDark = (look) => ({ ...look, name: `${look.name}-dark`, colorScheme: 'dark' });

const { SCREENSHOTS, SWEEP } = process.env;
const LOOKS = [
  ...(SCREENSHOTS || SWEEP ? [USUAL, DARK] : []),
  ...(SWEEP ? [LARGE, inDark(LARGE), inDark(HARDEST)] : []),
  HARDEST,
];

async function show(page, { width, height, text, colorScheme, language }) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await page.evaluate((tag) => {
    if (tag) Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    else delete navigator.languages;
    dispatchEvent(new Event('languagechange'));
  }, language);
  // Texts from the server load again in the new language, and a skeleton would pass.
  await expect(page.locator('[aria-busy=true]:visible')).toHaveCount(0);
  await page.evaluate(async (size) => {
    document.documentElement.style.setProperty('text-size-adjust', size);
    await document.fonts.ready;
    // Layout has settled once the page stays the same for a few frames.
    for (let before, still = 0, frames = 0; still < 6 && frames < 90; frames++) {
      await new Promise(requestAnimationFrame);
      const now = document.body.innerHTML;
      still = now === before ? still + 1 : 0;
      before = now;
    }
  }, text);
}

async function findAxeFaults(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 240)}`),
    );
  });
}

/**
 * Checks what is on screen in Spanish at 320 px with 200% text: no clipped text, small target or axe
 * failure. SWEEP=all adds every language and theme; SCREENSHOTS=1 saves pictures in .cache/screens.
 */
export async function checkScreen(page, name) {
  test.info().annotations.push({ type: 'swept', description: new URL(page.url()).pathname });
  for (const look of LOOKS) {
    await show(page, look);
    const faults = [...(await page.evaluate(findLayoutFaults)), ...(await findAxeFaults(page))];
    expect.soft(faults, `${name} (${look.name})`).toEqual([]);
    if (!SCREENSHOTS) continue;
    // The app scrolls inside its frame, so a taller window shows more of it.
    if (look !== USUAL) await show(page, { ...look, height: 1500 });
    await page.screenshot({ path: `.cache/screens/${name}.${look.name}.png` });
  }
  await show(page, USUAL);
}

/** The same for a sheet. It waits for the sheet to rise, since an empty one would pass. */
export async function checkSheet(page, name) {
  await expect(page.getByRole('dialog').getByRole('heading').first()).toBeInViewport();
  await checkScreen(page, name);
}
