import { expect } from '@playwright/test';
import axe from 'axe-core';
import { findLayoutFaults } from './layout-faults';

const USUAL = { name: 'light', width: 390, height: 844, text: '100%', colorScheme: 'light' };
const DARK = { ...USUAL, name: 'dark', colorScheme: 'dark' };
const HARDEST = { ...USUAL, name: 'large', width: 320, height: 640, text: '200%' };

async function show(page, { width, height, text, colorScheme }) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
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
 * Checks what is on screen at 320 px with 200% text: no clipped text, small target or axe failure.
 * With SCREENSHOTS=1 it also checks light and dark, and saves pictures in .cache/screens.
 */
export async function checkScreen(page, name) {
  const { SCREENSHOTS } = process.env;
  for (const look of SCREENSHOTS ? [USUAL, DARK, HARDEST] : [HARDEST]) {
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
