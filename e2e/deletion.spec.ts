import { asCitizen, PERMIT, startTestServer } from '../server/testing';
import {
  button,
  checkScreen,
  checkSheet,
  expect,
  field,
  openApp,
  tab,
  test as base,
  text,
} from './support';
import { filedCase } from './support/filed-case';

const test = base.extend({
  async secondServer({}, use) {
    const second = await startTestServer();
    await use(second);
    await second.stop();
  },
});

const GLUCOSE_STUDY = {
  id: crypto.randomUUID(),
  date: '2020-05-04',
  lab: 'Hillside Lab',
  values: [{ name: 'Glucose', value: 91, unit: 'mg/dL' }],
};

async function answer({ agency }, body) {
  const [{ id }] = (await agency.get('/office/deletions')).items;
  await agency.post(`/office/deletions/${id}/answer`, body);
}

test('a deletion request reaches every server, and Profile shows each answer to the end', async ({
  page,
  server,
  secondServer,
}) => {
  const town = await filedCase(server);
  const tax = await filedCase(secondServer, { name: 'Tax Office' });
  await server.agency({
    id: tax.agency.id,
    name: 'Tax Office',
    apiBase: `${secondServer.url}/api`,
  });
  await town.citizen.post('/studies', GLUCOSE_STUDY);
  const passwordAt = ({ url }) => field(page, `Password at ${new URL(url).host}`);
  const answerOf = (name) => page.getByRole('group', { name });

  await openApp(page, { ...town, path: '/health' });
  await expect(text(page, /^Glucose$/)).toBeVisible();
  await tab(page, 'Profile').click();
  await button(page, 'Switch agency').click();
  await page.getByRole('button', { name: 'Tax Office' }).click();
  await field(page, 'Email').fill(tax.citizen.email);
  await field(page, 'Password').fill(tax.citizen.password);
  await button(page, 'Sign in').click();
  await tab(page, 'Profile').click();

  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await expect(text(page, /lab studies and health reports are erased at once/)).toBeVisible();
  await passwordAt(server).fill(town.citizen.password);
  await passwordAt(secondServer).fill('not this one');
  await checkSheet(page, 'deletion-request');
  await button(page, 'Delete my data').click();
  await expect(text(page, 'That password is wrong.')).toBeVisible();
  await expect(passwordAt(server)).toBeHidden();
  await passwordAt(secondServer).fill(tax.citizen.password);
  await button(page, 'Delete my data').click();
  await expect(answerOf('Tax Office')).toContainText('Waiting');
  await expect(answerOf('Riverside Council')).toContainText('Waiting');
  await checkScreen(page, 'deletion-waiting');

  await tab(page, 'Health').click();
  await expect(button(page, 'Add study')).toBeVisible();
  await expect(text(page, /^Glucose$/)).toBeHidden();

  await answer(town, { outcome: 'erased' });
  await page.goto('about:blank');
  await answer(tax, { outcome: 'kept', reason: 'Tax records are kept for five years.' });
  await page.goto('/');
  await expect(text(page, 'Your account was deleted')).toHaveCount(2);
  await expect(answerOf('Riverside Council')).toContainText('Erased');
  await expect(answerOf('Tax Office')).toContainText(/Kept.*five years/);
  await checkScreen(page, 'deletion-done');
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  for (const { citizen } of [town, tax]) expect(stored).not.toContain(citizen.user.id);
});

test('an account with no cases is deleted at once', async ({ page, server }) => {
  const agency = await server.agency();
  const citizen = await server.citizen(agency);
  await openApp(page, { agency, citizen, path: '/profile' });
  await page.getByRole('button', { name: 'Request data deletion' }).click();
  await button(page, 'Delete my data').click();
  await expect(text(page, 'Enter your password.')).toBeVisible();
  await field(page, 'Password').fill(citizen.password);
  await button(page, 'Delete my data').click();
  await expect(text(page, 'Your account was deleted')).toBeInViewport();
  expect(await citizen.outcome('GET', '/users/me')).toBe('401 unauthorized');

  await button(page, 'Remove this notice').click();
  await expect(text(page, 'Your account was deleted')).toBeHidden();
  await button(page, 'Notifications').click();
  await expect(text(page, 'Sign in to get notifications')).toBeVisible();
});

test('another phone drops health data when its sign-in ends, and the rest when the account goes', async ({
  page,
  server,
}) => {
  const agency = await server.agency();
  const citizen = await server.citizen(agency);
  const { email, password } = citizen;
  await citizen.post('/studies', GLUCOSE_STUDY);
  const copies = () =>
    page.evaluate(async () => {
      const done = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const [{ name }] = await indexedDB.databases();
      const db = await done(indexedDB.open(name));
      const [store] = db.objectStoreNames;
      return JSON.stringify(await done(db.transaction(store).objectStore(store).getAll()));
    });
  await openApp(page, { agency, citizen, path: '/file/permit' });
  await field(page, 'Reason').fill('A private matter');
  await page.goto('/health');
  await expect.poll(copies).toContain('Glucose');

  await citizen.post('/auth/sign-out');
  await expect(text(page, 'Your sign-in has expired')).toBeVisible();
  await expect.poll(copies).not.toContain('Glucose');

  await test.step('also when the token runs out with no server in reach', async () => {
    await field(page, 'Email').fill(email);
    await field(page, 'Password').fill(password);
    await button(page, 'Sign in').click();
    await expect.poll(copies).toContain('Glucose');
    await page.route('**/api/**', (route) => route.abort());
    await page.clock.setSystemTime(Date.now() + 31 * 24 * 3600 * 1000);
    await page.reload();
    await expect.poll(copies).not.toContain('Glucose');
    await page.goto('about:blank');
    await page.unrouteAll();
  });

  const { token } = await server.anonymous.post('/auth/sign-in', { email, password });
  await citizen.with({ authorization: `Bearer ${token}` }).post('/users/deletion', { password });
  await page.goto('/');
  await expect(text(page, 'Your account was deleted')).toBeInViewport();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`A private matter|${citizen.user.id}`));
});

test('an answer’s notification shows it, and a waiting request stops a new case until withdrawn', async ({
  page,
  server,
}) => {
  const { agency, citizen } = await filedCase(server);
  const other = await server.agency({ name: 'Tax Office' });
  await asCitizen(server.url, other.id, citizen.token).fileCase();
  await citizen.post('/users/deletion', { password: citizen.password });
  await answer({ agency }, { outcome: 'kept', reason: 'It is under appeal.' });
  await openApp(page, { agency, citizen, path: '/notifications' });
  await page.getByRole('button', { name: /Unread.*deletion/ }).click();
  await expect(text(page, 'It is under appeal.')).toBeInViewport();
  await checkScreen(page, 'deletion-answers');

  await page.goto('/file/permit');
  await expect(text(page, 'a new case would be erased too')).toBeVisible();
  await button(page, 'Withdraw the request').click();
  await expect(field(page, 'Reason')).toBeVisible();
  expect((await other.get('/office/deletions')).items).toMatchObject([{ outcome: 'withdrawn' }]);
});

test('a guest asks for their case’s deletion, and reads the answer on the same phone', async ({
  page,
  server,
}) => {
  const agency = await server.agency({ procedures: [{ ...PERMIT, fields: [], requiredDocs: [] }] });
  await page.clock.install();
  await openApp(page, { agency, path: '/file/permit' });
  await button(page, 'Submit').click();
  await expect(text(page, 'Case number')).toBeVisible();
  const [{ trackingCode }] = (await agency.get('/office/cases')).items;
  await page.goto('/track');
  await field(page, 'Tracking code').fill(trackingCode);
  await button(page, 'Check status').click();
  await page.getByRole('button', { name: /^Open/ }).click();
  await button(page, 'Ask to delete this case').click();
  await checkSheet(page, 'case-deletion');
  await button(page, 'Ask for deletion').click();
  await expect(text(page, 'Waiting')).toBeVisible();

  await answer({ agency }, { outcome: 'erased' });
  await page.clock.fastForward(10_000);
  await expect(text(page, 'This case was not found')).toBeVisible();
  await expect(text(page, /^Erased$/)).toBeVisible();
  await checkScreen(page, 'case-erased');
  await page.goto('/profile');
  await expect(text(page, 'Erased')).toBeInViewport();
  await button(page, 'Remove this notice').click();
  await expect(text(page, 'Erased')).toBeHidden();
  await page.goto('/track');
  await expect(field(page, 'Tracking code')).toBeVisible();
  await expect(button(page, 'Show the code')).toBeHidden();
});
