import { addStudy } from '../server/health/testing/studies';
import { photograph } from '../server/labs/testing/paper';
import { slip } from '../server/labs/testing/slips';
import { SMALL_PDF } from '../server/testing';
import {
  button,
  checkScreen,
  checkSheet,
  expect,
  expectRefusal,
  field,
  heading,
  openApp,
  pickFiles,
  test,
  text,
} from './support';
import { readChart } from './support/chart';
import { pdf } from './support/town';

const READING = { timeout: 120_000 };
const card = (page, name) => page.getByRole('group', { name, exact: true });

async function openAddStudy(page, server) {
  const agency = await server.agency();
  const citizen = await server.citizen(agency);
  await openApp(page, { agency, citizen, path: '/study/new' });
  await expect(button(page, /^Choose a PDF/)).toBeVisible();
  return citizen;
}

async function save(page) {
  await button(page, 'Save study').click();
  await page.waitForURL(/\/study\/[\da-f-]{36}$/);
}

test('a PDF in mg/dL and a photo in mmol/L become one glucose chart with 2 points', async ({
  page,
  server,
}) => {
  test.slow();
  const citizen = await openAddStudy(page, server);
  // The PDF's copy of this number has a range, so it is no duplicate and takes its place.
  const values = [{ name: 'Glucose', value: 92, unit: 'mg/dL' }];
  await addStudy(citizen, { date: '2024-03-14', values });
  await checkScreen(page, 'study-source');
  await pickFiles(button(page, /^Choose a PDF/), pdf('march.pdf', await slip()));
  await expect(card(page, 'Glucose, fasting')).toContainText('92 mg/dL', READING);
  await expect(page.getByAltText('Glucose, fasting, as printed in the report')).toBeVisible();
  await expect(field(page, 'Lab')).toHaveValue('Alder Creek Diagnostics');
  await save(page);

  await page.goto('/study/new');
  const paper = await slip({
    lab: 'Laboratorio Monte Claro',
    dateLine: 'Fecha de toma: 20/09/2024',
    rows: [
      ['Glucemia', '6,1', 'mmol/L', '3,9 - 5,5'],
      ['Sodio', '139', 'mmol/L', '136 - 145'],
    ],
  });
  const buffer = await photograph(paper, { width: 900 });
  await pickFiles(button(page, /^Take photo/), {
    name: 'page.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await expect(button(page, 'Read the report')).toBeEnabled();
  await checkScreen(page, 'study-pages');
  // A reply that never comes keeps the progress on screen.
  await page.route('**/api/extractions/*', () => {}, { times: 1 });
  await button(page, 'Read the report').click();
  await page.waitForRequest('**/api/extractions/*');
  await checkScreen(page, 'study-progress');
  await expect(page.getByRole('progressbar', { name: 'Reading your report' })).toBeVisible();
  await page.reload();
  await expect(card(page, 'Glucemia')).toContainText('6.1 mmol/L', READING);
  await checkScreen(page, 'study-review-photo');
  await save(page);

  await page.goto('/series/glucose');
  const drawn = (await readChart(page, 2)).map(({ value }) => value);
  expect(drawn).toEqual([expect.closeTo(5.11, 1), expect.closeTo(6.1, 1)]);
  const { unit, points } = await citizen.get('/studies/series/glucose');
  expect({ unit, points }).toMatchObject({
    unit: 'mmol/L',
    points: [
      { date: '2024-03-14', value: expect.closeTo(5.11, 1), flag: 'within' },
      { date: '2024-09-20', value: 6.1, flag: 'high' },
    ],
  });
});

test('a locked PDF is opened, its questions are answered, and a second copy is noticed', async ({
  page,
  server,
}) => {
  test.slow();
  const citizen = await openAddStudy(page, server);
  const locked = await slip({
    password: 'ñandú 77',
    dateLine: 'Collected: 03/04/2025',
    rows: [
      ['Sodium', '140', 'mmol/L', '136 - 145'],
      ['Ferritin', '1.250', 'ng/mL', '30 - 400'],
      ['Potassium', '42', 'mmol/L', '3 - 5'],
    ],
  });
  async function unlock(password) {
    await field(page, 'PDF password').fill(password, READING);
    await button(page, 'Open the PDF').click();
  }
  async function answer() {
    await page.getByRole('radio', { name: 'Apr 3, 2025' }).click(READING);
    await button(page, '1250 ng/mL').click();
  }

  await pickFiles(button(page, /^Choose a PDF/), pdf('locked.pdf', locked));
  await unlock('a guess');
  await expect(text(page, 'That password does not open this PDF.')).toBeVisible(READING);
  await expect(field(page, 'PDF password')).toBeFocused();
  await checkScreen(page, 'study-password');
  await unlock('ñandú 77');

  await expect(heading(page, '2 values to check')).toBeVisible(READING);
  await expect(page.getByRole('heading', { level: 3 })).toHaveText([
    'Ferritin',
    'Potassium',
    'Sodium',
  ]);
  await checkScreen(page, 'study-review');
  await button(page, 'Save study').click();
  await expect(text(page, 'Give the day the sample was taken.')).toBeVisible();
  await expect(page.getByRole('radio').first()).toBeFocused();
  await expect(text(page, 'Choose one first')).toBeVisible();
  expect((await citizen.get('/studies/series')).items).toEqual([]);

  await answer();
  await button(page, 'Change to 4.2').click();
  await button(page, 'Remove Sodium').click();
  await page.reload();
  await expect(text(page, 'Sodium removed')).toBeVisible();
  await save(page);
  const [study] = (await citizen.get('/studies')).items;
  expect(study).toMatchObject({ date: '2025-04-03', values: [{ value: 1250 }, { value: 4.2 }] });

  await page.goto('/study/new');
  await pickFiles(button(page, /^Choose a PDF/), pdf('again.pdf', locked));
  await unlock('ñandú 77');
  await answer();
  await button(page, 'Save study').click();
  await expect(heading(page, '1 value is not checked')).toBeVisible();
  await checkSheet(page, 'study-unchecked');
  await button(page, 'Save anyway').click();
  await expect(heading(page, 'Some of these results are already saved')).toBeVisible();
  await expect(button(page, 'Save the 2 new results')).toBeVisible();
  await checkSheet(page, 'study-duplicate');
  await button(page, 'Discard this copy').click();
  await expect(button(page, 'Save study')).toBeHidden();
  expect((await citizen.get('/studies')).items).toHaveLength(1);
  expect(await citizen.download(study.fileKey)).toEqual(locked);
});

test('a file that cannot be read leads to entry by hand, and the study is then corrected', async ({
  page,
  server,
}) => {
  const citizen = await openAddStudy(page, server);
  await pickFiles(button(page, /^Choose a PDF/), pdf('blank.pdf', SMALL_PDF));
  await expect(heading(page, 'This file could not be read')).toBeVisible(READING);
  await checkScreen(page, 'study-unreadable');
  await button(page, 'Enter by hand').click();

  // The phone's clock runs years ahead, so only the server knows that this day has not come.
  await page.clock.setSystemTime('2099-06-01');
  await field(page, 'Date of the sample').fill('14 March 2099');
  await button(page, 'Add a value').click();
  await field(page, 'Test').fill('ferri');
  await button(page, 'Ferritin').click();
  await button(page, 'ng/mL').click();
  await field(page, 'Result').fill('5 ng');
  await button(page, 'Done').click();
  await expect(text(page, 'Enter the result without its unit')).toBeVisible();
  await checkSheet(page, 'study-value');
  await field(page, 'Result').fill('<5');
  await button(page, 'Cancel').click();
  await checkSheet(page, 'study-drop-edit');
  await button(page, 'Keep editing').click();
  await button(page, 'Done').click();
  await button(page, 'Save study').click();
  await expectRefusal(field(page, 'Date of the sample'), 'This day has not come yet.');
  await field(page, 'Date of the sample').fill('14 March 2024');
  await save(page);
  const [{ id, values }] = (await citizen.get('/studies')).items;
  expect(values).toMatchObject([{ name: 'Ferritin', comparator: '<', value: 5, unit: 'ng/mL' }]);

  await page.getByRole('button', { name: /^Correct/ }).click();
  await button(page, 'Edit Ferritin').click();
  await field(page, 'Result').fill('51,5');
  await field(page, 'Range').fill('>51,5');
  await button(page, 'Done').click();
  await page.reload();
  await expect(card(page, 'Ferritin')).toContainText('51.5');
  await checkScreen(page, 'study-correction');
  await button(page, 'Discard my changes').click();
  await checkSheet(page, 'study-discard');
  await button(page, 'Not now').click();
  await save(page);
  expect(await citizen.get(`/studies/${id}`)).toMatchObject({
    date: '2024-03-14',
    values: [{ comparator: null, value: 51.5, refLow: 51.5, refLowStrict: true }],
    outOfRange: 1,
  });

  // The next entry starts from this one's unit and range, and neither slip passes in silence.
  await page.goto('/study/new');
  await button(page, /^Enter by hand/).click();
  await button(page, 'Add a value').click();
  await field(page, 'Test').fill('Ferritina');
  await expect(field(page, 'Range')).toHaveValue('>51,5');
  await expect(field(page, 'Unit')).toHaveValue('ng/mL');
  await field(page, 'Unit').fill('');
  await field(page, 'Result').fill('6O.9');
  await button(page, 'Done').click();
  await expect(text(page, 'written with a letter')).toBeVisible();
  await button(page, 'It is right').click();
  await button(page, 'ng/mL, as before').click();
  await expect(card(page, 'Ferritina')).toContainText('60.9 ng/mL');
});
