import { readFile } from 'node:fs/promises';
import { addStudy, glucose } from '../server/health/testing/studies';
import { SMALL_PDF } from '../server/testing';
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
  untilInstalled,
} from './support';
import { chartPoints, chartReading, lineTouches, readChart } from './support/chart';

const row = (page, name) => page.getByRole('button', { name });
const choose = (page, name) => page.getByRole('radio', { name }).click();
const about = (value) => expect.closeTo(value, 0);
const daysAgo = (days) => new Date(Date.now() - days * 86_400_000).toISOString().slice(0, 10);

async function download(trigger) {
  const [file] = await Promise.all([trigger.page().waitForEvent('download'), trigger.click()]);
  return readFile(await file.path());
}

async function correctValue(page, name, typed) {
  await button(page, 'Correct study').click();
  await button(page, `Edit ${name}`).click();
  await field(page, 'Result').fill(typed);
  await button(page, 'Done').click();
  await row(page, /^Save/).click();
}

async function someone(server) {
  const agency = await server.agency();
  return { agency, citizen: await server.citizen(agency), path: '/health' };
}

/** Glucose from three labs, 100, 400 and 1,000 days after the first. */
async function addYears(citizen) {
  const sodium = (value) => ({ name: 'Sodium', value, unit: 'mmol/L', refLow: 135, refHigh: 145 });
  const inMmol = { name: 'Glucemia', value: 6.5, unit: 'mmol/L', refLow: 3.9, refHigh: 6.1 };
  const { fileKey } = await citizen.upload();
  await addStudy(citizen, {
    date: '2021-01-01',
    values: [glucose(62), glucose(97, { name: 'Meter' })],
  });
  await addStudy(citizen, { date: '2021-04-11', lab: 'Jacaranda', values: [inMmol] });
  await addStudy(citizen, {
    date: '2022-02-05',
    lab: 'Westmere',
    values: [glucose(88, { refLow: null, refHigh: 105 }), sodium(141)],
  });
  await addStudy(citizen, {
    date: '2023-09-28',
    fileKeys: [fileKey],
    values: [sodium(139), glucose(104), { name: 'Nitrite', text: 'Negative' }],
  });
}

test('a chart is true to its axis, answers each tap, and follows the user’s choices', async ({
  page,
  server,
}) => {
  const person = await someone(server);
  await addYears(person.citizen);
  await openApp(page, person);

  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Out of range',
    'Electrolytes',
    'Other tests',
  ]);
  await expect(page.getByTestId('sparkline')).toHaveCount(3);
  expect((await row(page, /^Glucose/).boundingBox()).y).toBeLessThan(320);
  await checkScreen(page, 'health');
  await field(page, 'Search values').fill('glucemia');
  await expect(page.getByTestId('sparkline')).toHaveCount(1);
  await row(page, /Glucose 104 mg\/dL High .* Up 16/).click();

  const points = await readChart(page, 4);
  expect(points).toMatchObject([
    { value: about(62), limits: [100, 70].map(about) },
    { value: about(117.1), limits: [109.9, 70.3].map(about) },
    { value: about(88), limits: [about(105)] },
    { value: about(104), limits: [100, 70].map(about) },
  ]);
  const days = points.map(({ x }) => (1000 * (x - points[0].x)) / (points[3].x - points[0].x));
  expect(days).toEqual([0, 100, 400, 1000].map(about));
  await expect.poll(() => lineTouches(page, points)).toBe(true);

  const readings = [
    /Jan 1, 2021 · Harbour Lab.*Low/,
    /Apr 11, 2021 · Jacaranda.*117.*High.*“Glucemia” 6.5 mmol\/L/,
    /Feb 5, 2022 · Westmere.*In range.*up to 105/,
    /Sep 28, 2023.*104 mg\/dL/,
  ];
  for (const [index, { x, y }] of points.entries()) {
    await page.touchscreen.tap(x, y);
    await expect(chartReading(page)).toHaveText(readings[index]);
  }
  await expect(
    page.getByRole('img', {
      name: /4 results .* Lowest 62 mg\/dL, highest 117 mg\/dL. Out of range: 3 of 4/,
    }),
  ).toContainText(/High.*Low/);
  await checkScreen(page, 'health-chart');

  await choose(page, 'mmol/L');
  await expect(chartReading(page)).toContainText('5.77 mmol/L');
  expect((await readChart(page, 4))[1].value).toBeCloseTo(6.5, 1);
  await button(page, 'Table').click();
  await expect(page.getByRole('row')).toContainText(['Date', '5.77', '4.88', '6.5', '3.44']);
  await checkScreen(page, 'health-table');

  await button(page, 'Merge with another chart').click();
  await choose(page, 'Meter');
  await checkSheet(page, 'health-merge');
  await button(page, 'Merge').click();
  await expect(text(page, /^Glucose: 5 results/)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(text(page, /^Glucose: 4 results/)).toBeVisible();
  await button(page, 'Move one result out').click();
  await choose(page, /^6.5 mmol/);
  await checkSheet(page, 'health-move');
  await button(page, 'Move out').click();
  await expect(text(page, /^Glucose: 3 results/)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(text(page, /^Glucose: 4 results/)).toBeVisible();
  await button(page, 'Split results off').click();
  await page.getByRole('checkbox', { name: 'Glucemia' }).click();
  await checkSheet(page, 'health-split');
  await button(page, 'Split off').click();
  await expect(text(page, /^Glucose: 3 results/)).toBeVisible();
  await button(page, 'Back').click();
  await row(page, /^Glucemia 6.5/).click();
  await button(page, 'Undo').click();
  await expect(chartPoints(page)).toHaveCount(4);
  await button(page, 'Earlier result').click();
  await button(page, 'Open study').click();
  await expect(heading(page, 'Study of Feb 5, 2022')).toBeVisible();
});

test('awkward results draw well and can each be tapped', async ({ page, server }) => {
  const person = await someone(server);
  const dates = [900, 500, 40, 40].map(daysAgo);
  const awkward = {
    base_excess: [{ name: 'Base excess', unit: 'mmol/L', refLow: -2, refHigh: 2 }, [-4, 0, 3, -1]],
    sodium: [{ name: 'Sodium', unit: 'mmol/L' }, [140, 140, 140, 140]],
    tsh: [{ name: 'TSH', unit: 'mIU/L', refLow: 0.4, refHigh: 4 }, [2]],
    crp: [{ name: 'CRP', unit: 'mg/L', comparator: '<', refHigh: 4 }, [5, 3]],
    alt: [{ name: 'ALT', unit: 'U/L', refLow: 0, refHigh: 40 }, [18, 4200, 35, 12]],
  };
  for (const [visit, date] of dates.entries()) {
    const values = Object.values(awkward)
      .map(([printed, results]) => ({ ...printed, value: results[visit] }))
      .filter(({ value }) => value !== undefined);
    await addStudy(person.citizen, { date, lab: `Lab ${visit}`, values });
  }
  await openApp(page, person);

  for (const { key, name } of (await person.citizen.get('/studies/series')).items) {
    const [, results] = awkward[key];
    await row(page, name).click();
    for (const [visit, { x, y, value }] of (await readChart(page, results.length)).entries()) {
      if (results[visit] < 4200) expect(value).toEqual(about(results[visit]));
      // Two equal results of one day share a spot: one answers just above it, one just below.
      await page.touchscreen.tap(x, y + (visit % 2 ? 3 : -3));
      await expect(chartReading(page)).toContainText(`Lab ${visit}`);
    }
    if (key === 'sodium') await expect(chartReading(page)).toContainText('No range given');
    if (key === 'crp') await expect(text(page, 'Below or above this limit')).toBeVisible();
    if (key === 'alt') {
      await expect(page.getByTestId('chart-tick').last()).toHaveText('4,200');
      await choose(page, '1 yr');
      await expect(chartPoints(page)).toHaveCount(2);
    }
    await button(page, 'Back').click();
  }
});

/** Runs in the page. */
async function namesOfCopies() {
  const done = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const database = await done(indexedDB.open('govproc-cache-v1'));
  return done(database.transaction('copies').objectStore('copies').getAllKeys());
}

test.describe('with the app installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('studies are compared, exported and deleted, and open offline', async ({
    page,
    context,
    server,
  }) => {
    const person = await someone(server);
    await addYears(person.citizen);
    await openApp(page, person);
    await choose(page, 'Studies');
    await expect(page.getByTestId('health-tile')).toContainText([
      '4Studies',
      '4Values',
      '1Out of range now',
    ]);
    await checkScreen(page, 'health-studies');

    await button(page, 'Compare two studies').click();
    await expect(row(page, /Sodium Down 2 141 mmol\/L 139/)).toBeVisible();
    await checkScreen(page, 'health-compare');
    await row(page, /^Earlier/).click();
    await checkSheet(page, 'health-choose');
    await row(page, /Apr 11, 2021/).click();
    await expect(row(page, /Glucose Down 13 117 mg\/dL High 104/)).toBeVisible();
    await button(page, 'Back').click();

    await button(page, 'Export everything').click();
    expect(`${await download(button(page, 'Spreadsheet (CSV)'))}`).toContain(
      'Jacaranda,Glucemia,,6.5',
    );
    expect(JSON.parse(await download(button(page, 'Health record (FHIR R4)'))).resourceType).toBe(
      'Bundle',
    );
    await checkSheet(page, 'health-export');
    await button(page, 'Close').click();

    await row(page, /Sep 28, 2023/).click();
    await expect(text(page, 'Negative')).toBeVisible();
    expect(await download(row(page, /Open document.pdf/))).toEqual(SMALL_PDF);
    await checkScreen(page, 'health-study');
    await button(page, 'Delete study').click();
    await checkSheet(page, 'health-delete');
    await button(page, 'Delete').click();
    await expect(row(page, /\d values?/)).toHaveCount(3);
    await expect(page.getByTestId('health-tile').first()).toContainText('3Studies');
    // The deletion dropped every copy, and the dashboard's and the list's are stored again last.
    await expect
      .poll(() => page.evaluate(namesOfCopies))
      .toEqual(
        expect.arrayContaining(
          [/overview/, /%2Fstudies(?!%2F)/].map((name) => expect.stringMatching(name)),
        ),
      );

    await untilInstalled(page);
    await context.setOffline(true);
    await page.reload();
    await expect(text(page, 'You are offline')).toBeVisible();
    await row(page, /^Glucose 88/).click();
    await expect(chartPoints(page)).toHaveCount(3);
    await button(page, 'Open study').click();
    await expect(row(page, /^Sodium 141/)).toBeVisible();
  });
});

test.describe('with copies on the phone', () => {
  test.use({ serviceWorkers: 'allow' });

  test('no copy outlives a correction here, or a deletion on another phone', async ({
    page,
    context,
    server,
  }) => {
    const person = await someone(server);
    const studies = [];
    for (let visit = 0; visit < 15; visit++)
      studies.push(
        await addStudy(person.citizen, {
          date: daysAgo(2 + visit * 30),
          values: [glucose(visit ? 80 + visit : 950)],
        }),
      );
    const [newest, other] = studies;
    const offline = async (path, check) => {
      await context.setOffline(true);
      await page.goto(new URL(path, page.url()).href);
      await check();
      await context.setOffline(false);
    };
    await openApp(page, person);
    await untilInstalled(page);
    await row(page, /^Glucose 950/).click();
    await expect(chartPoints(page)).toHaveCount(15);
    await button(page, 'Open study').click();
    await row(page, /^Report/).click();
    await expect(text(page, /950 mg\/dL, above/)).toBeVisible();
    await button(page, 'Back').click();
    await correctValue(page, 'Glucose', '95');
    await expect(row(page, /^Glucose 95 mg/)).toBeVisible();
    await button(page, 'Back').click();
    await expect(chartReading(page)).toContainText('95 mg/dL');

    await offline('/series/glucose', () => expect(chartReading(page)).toContainText('95 mg/dL'));
    await offline(`/study/${newest.id}/report`, () =>
      expect(heading(page, 'You are offline')).toBeVisible(),
    );

    await page.goto(new URL(`/study/${other.id}`, page.url()).href);
    await expect(row(page, /^Glucose 81/)).toBeVisible();
    await person.citizen.delete(`/studies/${other.id}`);
    await page.goto(new URL('/health', page.url()).href);
    await expect(row(page, /^Glucose 95 .* Up 13/)).toBeVisible();
    await offline(`/study/${other.id}`, () =>
      expect(heading(page, 'You are offline')).toBeVisible(),
    );
  });
});

test('a long history loads whole, and its older studies on request', async ({ page, server }) => {
  const person = await someone(server);
  // The study that repeats this bare number with a range takes its place on the chart.
  const bare = glucose(87, { refLow: null, refHigh: null });
  await addStudy(person.citizen, { date: daysAgo(30), values: [bare] });
  for (let visit = 0; visit < 44; visit++)
    await addStudy(person.citizen, {
      date: daysAgo(visit * 30),
      values: [glucose(80 + ((visit * 7) % 30))],
    });
  await openApp(page, person);
  await page.route('**/studies/series/glucose*', (route) => route.abort());
  await row(page, /^Glucose/).click();
  await expect(text(page, /the latest \d+ of \d+ results/)).toBeVisible();
  await checkScreen(page, 'health-partial');
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(page.getByRole('img', { name: /^Glucose: 44 results/ })).toBeVisible();
  await checkScreen(page, 'health-crowded');
  await button(page, 'Back').click();
  await choose(page, 'Studies');
  await button(page, 'Compare two studies').click();
  await row(page, /^Earlier/).click();
  const offered = page.getByRole('dialog').getByRole('button', { name: /Harbour Lab/ });
  for (const count of [39, 44]) {
    await button(page, 'Show older studies').click();
    await expect(offered).toHaveCount(count);
  }
});

test('a guest is asked to sign in, and a new account is shown how to start', async ({
  page,
  server,
}) => {
  const { citizen, ...asGuest } = await someone(server);
  await openApp(page, asGuest);
  await expect(heading(page, 'Sign in required')).toBeVisible();
  await checkScreen(page, 'health-guest');
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(citizen.email);
  await field(page, 'Password').fill(citizen.password);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'See how your results change')).toBeVisible();
  await checkScreen(page, 'health-empty');
});
