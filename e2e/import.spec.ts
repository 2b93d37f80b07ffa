import { slip } from '../server/labs/testing/slips';
import {
  button,
  checkScreen,
  checkSheet,
  expect,
  field,
  heading,
  openApp,
  pickFiles,
  test,
  text,
} from './support';
import { pdf } from './support/town';

const READING = { timeout: 120_000 };
const YEARS = Array.from({ length: 10 }, (_, index) => 2015 + index);

const csv = (name, rows) => ({ name, mimeType: 'text/csv', buffer: Buffer.from(rows.join('\n')) });

/** Ten years, with dates that read two ways, a test with no unit, and the scales' readings. */
const SPREADSHEET = csv('mine.csv', [
  ['Test', ...YEARS.map((year) => `03/04/${year}`)],
  ['Glucose (mg/dL)', ...YEARS.map((year) => year - 1925)],
  ['LDL', ...YEARS.map((year) => year - 1900)],
  ['Weight', ...YEARS.map(() => 70)],
]);

const report = async (year, patient, more = {}) =>
  pdf(
    `${year}.pdf`,
    await slip({
      dateLine: `Collected: 3 April ${year}`,
      patient,
      rows: [
        ['Glucose', String(year - 1925), 'mg/dL', '70 - 99'],
        ['Potassium', '4.2', 'mmol/L', '3.5 - 5.1'],
      ],
      ...more,
    }),
  );

test('ten years from a spreadsheet and five PDFs are charted in a few taps, and can be undone', async ({
  page,
  server,
}) => {
  test.slow();
  const agency = await server.agency();
  const citizen = await server.citizen(agency);
  const own = citizen.user.fullName.toUpperCase();
  const files = [
    SPREADSHEET,
    ...(await Promise.all([2021, 2022, 2023].map((year) => report(year, own)))),
    await report(2024, own, { password: 'open up' }),
    await report(2020, 'Rosa Quintana'),
    csv('shopping.csv', ['Item,Price', 'Paper,4.50']),
  ];
  await openApp(page, { agency, citizen, path: '/health' });
  let taps = 0;
  const tap = (target) => {
    taps += 1;
    return target.click(READING);
  };

  await tap(button(page, 'Add study').first());
  await pickFiles(button(page, /^Bring in your history/), ...files);
  taps += 1 + files.length + 1;
  await expect(heading(page, 'Review before saving')).toBeVisible(READING);
  await expect(page.getByRole('group', { name: 'shopping.csv' })).toContainText('No lab results');
  await expect(text(page, '10 entries are no lab results')).toBeVisible();
  await expect(text(page, 'This may be someone else’s report')).toHaveCount(1);
  await button(page, /^Save/).click();
  await expect(text(page, 'Answer the questions')).toBeVisible();
  await checkScreen(page, 'import-review');

  await tap(field(page, 'PDF password'));
  await field(page, 'PDF password').fill('open up');
  await tap(button(page, 'Open the PDF'));
  await expect(field(page, 'PDF password')).toBeHidden(READING);
  await tap(page.getByRole('radio', { name: /^Day first/ }));
  await tap(button(page, 'Add a person'));
  await expect(field(page, 'Full name')).toHaveValue('Rosa Quintana');
  await tap(button(page, 'Save'));
  await expect(text(page, 'This may be someone else’s report')).toBeHidden();
  await tap(button(page, 'mg/dL'));

  // The answers outlast a restart. Four glucose results are in both the spreadsheet and a PDF.
  await page.reload();
  await expect(text(page, '4 results are already saved or repeated')).toBeVisible(READING);
  await button(page, /2024\.pdf/).click();
  await expect(page.getByAltText('Potassium, as printed in the report')).toBeVisible();
  await checkScreen(page, 'import-days');
  await tap(button(page, 'Save 26 results'));
  await expect(heading(page, '26 results · 15 studies')).toBeVisible();
  await checkScreen(page, 'import-done');
  await tap(button(page, 'See the charts'));
  await expect(page.getByTestId('sparkline').first()).toBeVisible();
  expect(taps).toBeLessThan(30);

  const { points } = await citizen.get('/studies/series/glucose');
  expect(points.map(({ date, value }) => [date, value])).toEqual(
    YEARS.map((year) => [`${year}-04-03`, year - 1925]),
  );
  expect(points.at(-1)).toMatchObject({ refHigh: 99 });
  const [rosa] = (await citizen.get('/patients')).items;
  expect((await citizen.get(`/studies?patientId=${rosa.id}`)).items).toHaveLength(1);

  await page.goto('/study/new');
  await button(page, /26 results/).click();
  await button(page, 'Undo this import').click();
  await checkSheet(page, 'import-undo');
  await button(page, 'Delete these results').click();
  await expect(heading(page, 'Nothing of this import is left')).toBeVisible();
  expect((await citizen.get('/studies/series')).items).toEqual([]);
});
