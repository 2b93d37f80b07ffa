import { execFileSync } from 'node:child_process';
import { addStudy, glucose, newStudy } from '../server/health/testing/studies';
import { startModel } from '../server/reports/testing/model';
import { requireTool } from '../server/testing';
import { button, checkScreen, expect, heading, openApp, test, text } from './support';
import { chartPoints } from './support/chart';

const row = (page, name) => page.getByRole('button', { name });
const voice = (page) => page.evaluate(() => window.voice);

/** A headless browser has no voices. This one notes what it is told, and never finishes. */
function fakeVoice() {
  window.voice = { said: [], speaking: false };
  speechSynthesis.speak = ({ text, lang }) => {
    window.voice.said.push({ text, lang });
    window.voice.speaking = true;
  };
  speechSynthesis.cancel = () => void (window.voice.speaking = false);
}

test('acceptance 12: two studies chart as two points, and the exported report lists its sources', async ({
  page,
  server,
}) => {
  const agency = await server.agency();
  const citizen = await server.citizen(agency);
  const sodium = { name: 'Sodium', value: 140, unit: 'mmol/L', refLow: 135, refHigh: 145 };
  const picture = { name: '![a](/b.png)', value: 1 };
  await addStudy(citizen);
  const { id } = await addStudy(citizen, {
    date: '2025-01-20',
    values: [sodium, glucose(118), picture],
  });
  await page.addInitScript(fakeVoice);
  await openApp(page, { agency, citizen, path: `/study/${id}` });

  await row(page, /^Glucose/).click();
  await expect(chartPoints(page)).toHaveCount(2);
  await page.goBack();

  await row(page, /^Study reading/).click();
  await expect(text(page, 'From reference notes')).toBeVisible();
  await expect(text(page, /above the lab’s range.*Up from 92 mg\/dL/)).toBeVisible();
  await expect(heading(page, picture.name)).toBeVisible();
  await checkScreen(page, 'reading');

  await button(page, 'Listen').click();
  await expect(button(page, 'Stop')).toBeVisible();
  await expect
    .poll(() => voice(page))
    .toMatchObject({
      speaking: true,
      said: [
        {
          text: expect.stringMatching(/^Educational information\. [^*#]+$/),
          lang: expect.stringMatching(/^en/),
        },
      ],
    });
  await button(page, 'Open the report').click();
  await expect(page.getByRole('link', { name: 'MedlinePlus: Blood glucose test' })).toBeVisible();
  expect(await voice(page)).toMatchObject({ speaking: false });
  await checkScreen(page, 'report');

  await citizen.put(`/studies/${id}`, newStudy({ date: '2025-01-20', values: [glucose(128)] }));
  await page.reload();
  await expect(text(page, /^Outdated/)).toBeVisible();
  await expect(button(page, 'Export PDF')).toBeDisabled();
  await checkScreen(page, 'report-outdated');
  await button(page, 'Update').click();
  await expect(text(page, /128 mg\/dL, above/)).toBeVisible();

  const [file] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export PDF').click(),
  ]);
  expect(file.suggestedFilename()).toBe('report-2025-01-20.pdf');
  test.skip(!requireTool('pdftotext'), 'pdftotext is not installed');
  const printed = execFileSync('pdftotext', [await file.path(), '-']).toString();
  expect(printed).toMatch(/not a diagnosis.*128 mg\/dL.*Sources/s);
  expect(printed).toContain('https://medlineplus.gov/lab-tests/blood-glucose-test/');
});

test('when the model fails, the study stays visible and Retry gets the reading', async ({
  page,
  server,
}) => {
  const model = await startModel();
  try {
    await server.restart({ env: { MODEL_URL: model.url, LOG_LEVEL: 'silent' } });
    const agency = await server.agency();
    const citizen = await server.citizen(agency);
    const { id } = await addStudy(citizen, { values: [glucose(118)] });
    model.answer('Your glucose is 118 mg/dL, so you have diabetes.');
    await openApp(page, { agency, citizen, path: `/study/${id}/reading` });

    await expect(heading(page, 'Reading unavailable')).toBeVisible();
    await expect(row(page, /^Glucose.*118/)).toBeVisible();
    await checkScreen(page, 'reading-unavailable');

    await expect(button(page, 'Retry')).toBeVisible();
    model.answer('**Glucose**\n\n* Your result is 118 mg/dL, above the range.');
    await button(page, 'Retry').click();
    await expect(text(page, 'Written by AI')).toBeVisible();
    await expect(page.getByRole('listitem')).toContainText('Your result is 118 mg/dL');
  } finally {
    model.stop();
  }
});
