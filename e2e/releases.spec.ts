import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import {
  button,
  expect,
  field,
  heading,
  openApp,
  openBlankPage,
  pickFiles,
  test,
  text,
} from './support';
import { pdf } from './support/town';

// Each file in releases/ is what one release left on a phone. Every later release must open it.
const folder = new URL('releases/', import.meta.url);
const RECORDED_AT = 'https://procedures.example.org';

const moved = (json, from, to) =>
  json.replaceAll(from, to).replaceAll(encodeURIComponent(from), encodeURIComponent(to));

/** Runs in the page. Stores what it is given, and returns all that the app has stored. */
async function exchangeStorage(given) {
  Object.assign(localStorage, given.records);
  const held = { records: { ...localStorage } };
  const done = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  for (const [name, database] of [
    ['copies', 'govproc-cache-v1'],
    ['files', 'govproc-files-v1'],
  ]) {
    const opening = indexedDB.open(database);
    opening.onupgradeneeded = () => opening.result.createObjectStore(name);
    const transaction = (await done(opening)).transaction(name, 'readwrite');
    const store = transaction.objectStore(name);
    for (const [key, value] of Object.entries(given[name] ?? {})) {
      store.put(name === 'files' ? new TextEncoder().encode(value).buffer : value, key);
    }
    held[name] = {};
    for (const key of await done(store.getAllKeys())) {
      const value = await done(store.get(key));
      held[name][key] = name === 'files' ? new TextDecoder().decode(value) : value;
    }
    await new Promise((resolve) => (transaction.oncomplete = resolve));
  }
  return held;
}

for (const file of readdirSync(folder)) {
  test(`the phone's stored state ${file} opens whole, with no server`, async ({ page, server }) => {
    const recorded = readFileSync(new URL(file, folder), 'utf8');
    const { caseId, stored } = JSON.parse(moved(recorded, RECORDED_AT, server.url));
    await page.route('**/api/**', (route) => route.abort());
    await page.routeWebSocket(/./, () => {});
    await openBlankPage(page);
    await page.evaluate(exchangeStorage, stored);

    await page.goto('/procedure/permit');
    await expect(page.getByRole('checkbox', { name: 'Proof of address' })).toBeChecked();
    await button(page, 'Continue draft').click();
    await expect(heading(page, 'Documents')).toHaveCSS('color', 'rgb(248, 250, 252)');
    await expect(text(page, 'bill.pdf')).toBeVisible();
    await button(page, 'Back').click();
    await expect(field(page, 'Reason')).toHaveValue('Año nuevo');
    await page.goto(`/case/${caseId}/respond`);
    await expect(field(page, 'Your answer')).toHaveValue('Half an answer');
    await page.goto(`/case/${caseId}/chat`);
    await expect(text(page, 'A queued message')).toBeVisible();
    await page.goto('/study/new');
    await expect(field(page, 'Date of the sample')).toHaveValue('14 March 2024');
    expect(Object.keys(stored.files)).toHaveLength(1);
    expect((await page.evaluate(exchangeStorage, {})).files).toEqual(stored.files);
  });
}

if (process.env.npm_lifecycle_event === 'record-release') {
  test('record this release', async ({ page, server }) => {
    const agency = await server.agency();
    const citizen = await server.citizen(agency);
    const { id: caseId } = await agency.move((await citizen.fileCase()).id, 'action_required');
    await page.routeWebSocket(/./, () => {});
    await openApp(page, { agency, citizen, path: '/profile' });
    await page.getByRole('radio', { name: 'Dark' }).click();
    await page.goto('/procedure/permit');
    await button(page, 'Save for later').click();
    await page.getByRole('checkbox', { name: 'Proof of address' }).click();
    await button(page, 'Start').click();
    await field(page, 'Reason').fill('Año nuevo');
    await button(page, 'Next').click();
    await pickFiles(button(page, 'Choose file'), pdf());
    await expect(text(page, 'Uploaded')).toBeVisible();
    await page.goto(`/case/${caseId}/respond`);
    await field(page, 'Your answer').fill('Half an answer');
    await page.goto(`/case/${caseId}/chat`);
    await field(page, 'Message').fill('A queued message');
    await button(page, 'Send').click();
    await page.goto('/study/new');
    await page.getByRole('button', { name: 'by hand' }).click();
    await field(page, 'Date of the sample').fill('14 March 2024');

    const json = JSON.stringify(
      { caseId, stored: await page.evaluate(exchangeStorage, {}) },
      null,
      2,
    );
    writeFileSync(
      new URL(`${process.env.npm_package_version}.json`, folder),
      `${moved(json, server.url, RECORDED_AT)}\n`,
    );
  });
}
