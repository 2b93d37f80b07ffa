import { join } from 'node:path';
import { chromium, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import { chartPoints } from '../e2e/support/chart';
import { button, field, heading, text } from '../e2e/support/phone';
import { DEMO_SIGN_IN } from '../server/demo';
import { startTestServer } from '../server/testing';
import { findChromium } from './lib/chromium.js';
import { root } from './lib/run.js';
import { buildWeb } from './lib/web.js';

const STRIP = 'docs/screens.png';
const PHONE = { width: 390, height: 844 };
const GAP = 20;

/** Walks through the demo as its citizen, and returns a picture of each screen. */
async function photographDemo(page: Page): Promise<Buffer[]> {
  const pictures: Buffer[] = [];
  async function photograph(lastToAppear: Locator) {
    await lastToAppear.first().waitFor();
    await page.waitForLoadState('networkidle');
    await page.waitForFunction(() => [...document.images].every(({ complete }) => complete));
    pictures.push(await page.screenshot({ animations: 'disabled' }));
  }

  await page.goto('/');
  await text(page, 'City of Alder Bay').click();
  await field(page, 'Email').fill(DEMO_SIGN_IN.email);
  await field(page, 'Password').fill(DEMO_SIGN_IN.password);
  await button(page, 'Sign in').click();
  await page.waitForURL('/catalog');
  // A notification greets the sign-in, and a reload clears its banner.
  await text(page, /^Case .*: Action required$/).waitFor();
  await page.reload();
  await photograph(text(page, /\d+ days/));

  await page.goto('/procedure/residence-certificate');
  await photograph(button(page, 'Start'));

  await page.goto('/cases');
  await button(page, /Action required.*Request public records/i).click();
  await button(page, 'Sign').click();
  await photograph(page.getByAltText('Picture of page 1.'));

  await page.goto('/cases');
  await photograph(heading(page, 'Action required'));

  await page.goto('/health');
  await photograph(page.getByTestId('sparkline'));

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.goto('/series/glucose');
  await photograph(chartPoints(page));
  return pictures;
}

function framed(picture: Buffer): Promise<Buffer> {
  const { width, height } = PHONE;
  const outline = (paint: string) =>
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect x="0.5" y="0.5" width="${width - 1}" height="${height - 1}" rx="24" ${paint}/></svg>`,
    );
  return sharp(picture)
    .resize(PHONE)
    .composite([
      { input: outline('fill="black"'), blend: 'dest-in' },
      { input: outline('fill="none" stroke="#94A3B8"') },
    ])
    .toBuffer();
}

async function sideBySide(pictures: Buffer[]) {
  const step = PHONE.width + GAP;
  const width = pictures.length * step - GAP;
  const screens = await Promise.all(pictures.map(framed));
  return sharp({ create: { ...PHONE, width, channels: 4, background: 'transparent' } })
    .composite(screens.map((input, index) => ({ input, left: index * step, top: 0 })))
    .png({ palette: true, dither: 0 });
}

buildWeb();
const browser = await chromium.launch({ executablePath: await findChromium() });
const server = await startTestServer({ demo: true });
try {
  const page = await browser.newPage({
    baseURL: server.url,
    viewport: PHONE,
    // Drawn large and scaled down, text is spaced as on a phone.
    deviceScaleFactor: 2,
    isMobile: true,
    locale: 'en-US',
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
  });
  const strip = await sideBySide(await photographDemo(page));
  const { size } = await strip.toFile(join(root, STRIP));
  console.log(`${STRIP}: ${Math.round(size / 1000)} KB`);
} finally {
  await browser.close();
  await server.stop();
}
