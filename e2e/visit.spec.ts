import { execFileSync } from 'node:child_process';
import { addStudy } from '../server/health/testing/studies';
import { requireTool } from '../server/testing';
import {
  button,
  checkScreen,
  checkSheet,
  expect,
  field,
  heading,
  openApp,
  test,
  text,
} from './support';
import { chartPoints, chartReading } from './support/chart';

const row = (page, name) => page.getByRole('button', { name });
const choose = (page, name) => page.getByRole('radio', { name }).click();
const tick = (page, name) => page.getByRole('checkbox', { name });

async function pdfText(trigger) {
  const [file] = await Promise.all([trigger.page().waitForEvent('download'), trigger.click()]);
  test.skip(!requireTool('pdftotext'), 'pdftotext is not installed');
  const printed = execFileSync('pdftotext', ['-raw', await file.path(), '-']);
  return printed.toString().replace(/\s+/g, ' ');
}

const panel = (egfr, hba1c, protein) => [
  { name: 'eGFR', value: egfr, unit: 'mL/min/1.73m2', refText: '>=60' },
  { name: 'HbA1c', value: hba1c, digits: hba1c.toFixed(1), unit: '%', refText: '<5.7' },
  { name: 'Sodium', value: 140, unit: 'mmol/L', refText: '135-145' },
  { name: 'Protein', text: protein, refText: 'Negative', specimen: 'urine' },
];

test('a mother’s results get their own charts, a target and a note, and go to the doctor as one PDF', async ({
  page,
  server,
}) => {
  const agency = await server.agency();
  const citizen = await server.citizen(agency);
  await addStudy(citizen, { date: '2025-03-01', values: panel(69, 5.7, '3+') });
  await openApp(page, { agency, citizen, path: '/health' });

  await choose(page, 'Studies');
  await row(page, /Mar 1, 2025.*2 out of range/).click();
  await expect(row(page, /^HbA1c 5.7 % High Range: <5.7/)).toBeVisible();
  await button(page, 'Move to another person').click();
  await button(page, 'Add a person').click();
  await field(page, 'Date of birth').fill('2999-01-01');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a name.')).toBeVisible();
  await expect(text(page, 'This date is in the future.')).toBeVisible();
  await field(page, 'Full name').fill('Rosa Díaz');
  await field(page, 'Date of birth').fill('1951-02-03');
  await checkSheet(page, 'health-person');
  await button(page, 'Save').click();
  await button(page, 'Move study').click();
  await expect(text(page, 'Rosa Díaz · Harbour Lab')).toBeVisible();

  const [{ id: patientId }] = (await citizen.get('/patients')).items;
  for (const [year, egfr, hba1c] of [
    [2022, 92, 7.4],
    [2023, 85, 8],
    [2024, 77, 6.6],
  ])
    await addStudy(citizen, {
      patientId,
      date: `${year}-03-01`,
      values: panel(egfr, hba1c, 'Negative'),
    });
  await button(page, 'Back').click();
  await choose(page, 'Values');
  await field(page, 'Search values').fill('protein');
  await row(page, /3\+ Abnormal .* Was “Negative”/).click();
  await expect(page.getByRole('row')).toContainText([
    'Date',
    /2025.*3\+/,
    /2024.*Negative/,
    '2023',
    '2022',
  ]);
  await checkScreen(page, 'health-words');
  await button(page, 'Back').click();
  await button(page, 'Clear search').click();

  await row(page, /A1c/).click();
  await page.getByRole('switch', { name: 'Pin to the top' }).click();
  await button(page, 'Add a target').click();
  await field(page, 'At most').fill('7');
  await checkSheet(page, 'health-target');
  await button(page, 'Save target').click();
  await button(page, 'Add a note').click();
  await field(page, 'What happened').fill('Started metformin');
  await field(page, 'When').fill('2023-04-15');
  // As from a phone whose clock runs ahead.
  await page.route(
    '**/studies/notes',
    async (route) => {
      const postData = { ...route.request().postDataJSON(), date: '2999-01-01' };
      await route.fulfill({ response: await route.fetch({ postData }) });
    },
    { times: 1 },
  );
  await button(page, 'Save note').click();
  await expect(text(page, /^The date is in the future/)).toBeVisible();
  await checkSheet(page, 'health-note');
  await button(page, 'Save note').click();
  await expect(page.getByTestId('chart-note')).toHaveText('1');
  await expect(page.getByTestId('chart-target')).toHaveAttribute('d', /^M0 /);
  await expect(chartReading(page)).toContainText(/5.7 %.*High/);
  expect(await pdfText(button(page, 'Share as PDF'))).toMatch(/Rosa Díaz.*8\.0 % <5.7 High/);

  await button(page, 'See with other tests').click();
  await tick(page, /^Estimated GFR/).click();
  await button(page, 'Done').click();
  await expect(chartPoints(page)).toHaveCount(8);
  const xs = await chartPoints(page).evaluateAll((all) =>
    all.map((one) => one.getBoundingClientRect().x),
  );
  expect(xs.slice(4)).toEqual(xs.slice(0, 4));
  await button(page, 'Earlier result').click();
  await expect(chartReading(page)).toContainText(['6.6', '77']);
  await checkScreen(page, 'health-together');
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText('Pinned');

  await button(page, 'Prepare a visit').click();
  await expect(tick(page, /^Estimated GFR.*Fell at every test/)).toBeChecked();
  await expect(page.getByRole('checkbox')).toHaveCount(3);
  await button(page, 'Add other tests').click();
  await page
    .getByRole('dialog')
    .getByRole('checkbox', { name: /^Sodium/ })
    .click();
  await button(page, 'Done').click();
  await field(page, 'What do you want to ask?').fill(
    'Is the dose still right?\nWhen is the next test?',
  );
  await expect(text(page, /140 mmol\/L, within/)).toBeVisible();
  await expect(button(page, 'Listen')).toBeVisible();
  await checkScreen(page, 'visit');
  const printed = await pdfText(button(page, 'Export PDF'));
  for (const said of [
    'Rosa Díaz · born February 3, 1951',
    'When is the next test?',
    'from 92 to 69',
    'Started metformin',
    'up to 7 %',
    '3+ Negative Abnormal',
    'Sodium',
  ])
    expect(printed).toContain(said);

  await button(page, 'Back').click();
  await button(page, 'Whose results: Rosa Díaz').click();
  await checkSheet(page, 'health-people');
  await button(page, 'Change Rosa Díaz').click();
  await button(page, 'Delete this person').click();
  await button(page, 'Delete for good').click();
  await expect(heading(page, 'See how your results change')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
