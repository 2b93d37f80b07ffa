import { startTestServer } from '../server/testing';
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
  await town.citizen.post('/studies', {
    id: crypto.randomUUID(),
    date: '2020-05-04',
    lab: 'Hillside Lab',
    values: [{ name: 'Glucose', value: 91, unit: 'mg/dL' }],
  });
  const passwordAt = ({ url }) => field(page, `Password at ${new URL(url).host}`);
  const answerOf = (name) => page.getByRole('group', { name });
  async function answer({ agency }, body) {
    const [{ id }] = (await agency.get('/office/deletions')).items;
    await agency.post(`/office/deletions/${id}/answer`, body);
  }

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
